import { Button } from '../components/Button';
import { LoadingState } from '../components/LoadingState';
import { OfflineState } from '../components/OfflineState';
import { Screen } from '../components/Screen';
import { useSignOut } from '../hooks/account/useSignOut';
import { useIsOnline } from '../hooks/useIsOnline';

export function AccountLoadingScreen() {
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  return (
    <Screen
      scroll
      footer={<Button variant="link" label="Use another account" onPress={() => void signOut()} />}
    >
      {isOnline ? (
        <LoadingState label="Opening your account" />
      ) : (
        <OfflineState text="Daylit will open your account as soon as you’re back online." />
      )}
    </Screen>
  );
}
