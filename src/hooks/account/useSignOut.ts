import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/storeTypes';
import { useConfirm } from '../useConfirm';
import { useClearAccount } from './useClearAccount';

const UNSENT_WARNING = {
  title: 'Some things haven’t been sent',
  message: 'If you sign out now, your drafts and anything else that hasn’t been sent will be lost.',
};
const ONBOARDING_WARNING = {
  title: 'Your profile isn’t finished',
  message: 'If you sign out now, your answers so far will be lost.',
};

function selectSignOutWarning(state: RootState) {
  const { account, onboarding, outbox, conversations, notices, images } = state;
  if (!account.user && onboarding.name !== '') return ONBOARDING_WARNING;
  const hasUnsentData =
    outbox.items.length > 0 ||
    images.unsentUploadCount > 0 ||
    notices.deferredReports.length > 0 ||
    Object.keys(conversations.drafts).length > 0 ||
    conversations.settledItems.some(({ delivery }) => delivery.status === 'failed');
  return hasUnsentData ? UNSENT_WARNING : null;
}

/** Asks first only when something exists on this phone alone. */
export function useSignOut(): () => Promise<void> {
  const confirm = useConfirm();
  const clearAccount = useClearAccount();
  const warning = useAppSelector(selectSignOutWarning);

  return async () => {
    const labels = { confirmLabel: 'Sign out anyway', cancelLabel: 'Stay signed in' };
    if (warning && !(await confirm({ ...warning, ...labels, destructive: true }))) return;
    await clearAccount();
  };
}
