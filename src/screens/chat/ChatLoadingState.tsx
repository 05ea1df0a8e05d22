import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { useIsOnline } from '../../hooks/useIsOnline';

export function ChatLoadingState() {
  const isOnline = useIsOnline();
  if (isOnline) return <LoadingState />;
  return (
    <EmptyState icon="wifi" title="You’re offline" text="This chat loads when you reconnect." />
  );
}
