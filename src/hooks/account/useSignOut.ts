import { useAppSelector } from '../../store/hooks';
import { useConfirm } from '../useConfirm';
import { useClearAccount } from './useClearAccount';

/** Asks first only when something is unsent. */
export function useSignOut(): () => Promise<void> {
  const confirm = useConfirm();
  const clearAccount = useClearAccount();
  const hasUnsentData = useAppSelector((state) => state.outbox.items.length > 0);

  return async () => {
    const isConfirmed =
      !hasUnsentData ||
      (await confirm({
        title: 'Some things haven’t been sent',
        message: 'If you sign out now, your unsent messages, likes and changes will be lost.',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        destructive: true,
      }));
    if (!isConfirmed) return;
    await clearAccount();
  };
}
