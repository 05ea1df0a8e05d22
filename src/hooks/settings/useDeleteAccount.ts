import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { useState } from 'react';
import { useClearAccount } from '../account/useClearAccount';
import { useOperation } from '../useOperation';
import { usePorts } from '../usePorts';
import { useToast } from '../useToast';

export function useDeleteAccount() {
  const { firebase, appleSignIn, crashReporter } = usePorts();
  const { runOperation } = useOperation('deleteAccount');
  const clearAccount = useClearAccount();
  const showToast = useToast();
  const [isDeleting, setIsDeleting] = useState(false);

  const providers = firebase.auth.currentUser?.providerData ?? [];
  const appleAccount = providers.some(({ providerId }) => providerId === 'apple.com')
    ? appleSignIn
    : null;

  /** False only when the member cancels Apple's sheet: a failure there must not keep the account. */
  async function revokeAppleToken(): Promise<boolean> {
    if (!appleAccount) return true;
    try {
      const credential = await appleAccount.requestCredential();
      if (!credential) return false;
      await appleAccount.revokeToken(credential.authorizationCode);
    } catch (error) {
      crashReporter.reportError(error);
    }
    return true;
  }

  async function deleteAccount() {
    setIsDeleting(true);
    const outcome = (await revokeAppleToken()) ? await runOperation({}) : null;
    if (outcome?.ok) {
      await clearAccount();
      showToast('Your account has been deleted.', 'success');
    } else if (outcome) {
      showToast(describeRefusal(outcome.refusal), 'error');
    }
    setIsDeleting(false);
  }

  return { deleteAccount, isDeleting, needsAppleConfirmation: appleAccount !== null };
}
