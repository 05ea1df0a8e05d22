import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useClearAccount } from '../../hooks/account/useClearAccount';

/** Shown on each of the member's phones while the server is removing their data. */
export function AccountDeletedScreen() {
  const clearAccount = useClearAccount();
  return (
    <Screen scroll>
      <EmptyState
        icon="trash-can"
        title="Deleting your account"
        text="Your profile is already hidden. You don’t need to wait for the rest."
        actions={[{ label: 'Sign out', onPress: () => void clearAccount() }]}
      />
    </Screen>
  );
}
