import { LoadingState } from '../components/LoadingState';
import { OfflineState } from '../components/OfflineState';
import { Screen } from '../components/Screen';
import { useIsOnline } from '../hooks/useIsOnline';

export function AccountLoadingScreen() {
  const isOnline = useIsOnline();
  return (
    <Screen scroll>
      {isOnline ? (
        <LoadingState label="Opening your account" />
      ) : (
        <OfflineState text="Daylit will open your account as soon as you’re back online." />
      )}
    </Screen>
  );
}
