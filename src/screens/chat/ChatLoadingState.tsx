import { LoadingState } from '../../components/LoadingState';
import { OfflineState } from '../../components/OfflineState';
import { useIsOnline } from '../../hooks/useIsOnline';

export function ChatLoadingState() {
  const isOnline = useIsOnline();
  if (isOnline) return <LoadingState />;
  return <OfflineState text="This chat loads when you reconnect." />;
}
