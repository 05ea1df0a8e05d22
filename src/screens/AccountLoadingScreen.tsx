import { EmptyState } from '../components/EmptyState';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { useIsOnline } from '../hooks/useIsOnline';

export function AccountLoadingScreen() {
  const isOnline = useIsOnline();
  return (
    <Screen scroll>
      {isOnline ? (
        <LoadingState label="Opening your account" />
      ) : (
        <EmptyState
          icon="wifi"
          title="You’re offline"
          text="Daylit will open your account as soon as you’re connected."
        />
      )}
    </Screen>
  );
}
