import type { PasskeySummary } from '@daylit/domain/contract/signIn';
import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { Refusal } from '@daylit/domain/refusal';
import { useState } from 'react';
import type { Passkeys } from '../../services/ports';
import { callOperation } from '../../store/callOperation';
import { useAppDispatch } from '../../store/hooks';
import { invalidateOperations } from '../../store/serverApi';
import { useConfirm } from '../useConfirm';
import { useOperation } from '../useOperation';
import { useOperationQuery } from '../useOperationQuery';
import { usePorts } from '../usePorts';
import { useToast } from '../useToast';

/** `addPasskey` is null on a device without passkey support. */
export function usePasskeys() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const { passkeys: passkeyPort } = usePorts();
  const query = useOperationQuery('listPasskeys', {});
  const removal = useOperation('removePasskey');
  const [isAdding, setIsAdding] = useState(false);

  async function registerPasskey(port: Passkeys) {
    setIsAdding(true);
    try {
      const { options } = await dispatch(callOperation('startPasskeyRegistration', {}));
      const credential = await port.createCredential(options);
      if (!credential) return;
      const { challenge } = options;
      await dispatch(callOperation('finishPasskeyRegistration', { challenge, credential }));
      showToast('Passkey added.', 'success');
    } catch (error) {
      const refusal = error instanceof Refusal ? error : new Refusal('passkeyNotCreated');
      showToast(describeRefusal(refusal.data), 'error');
    } finally {
      setIsAdding(false);
      dispatch(invalidateOperations('listPasskeys'));
    }
  }

  async function removePasskey(passkey: PasskeySummary) {
    const isConfirmed = await confirm({
      title: 'Remove this passkey?',
      message: 'It will no longer sign you in. Your other ways to sign in keep working.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await removal.runOperation({ passkeyId: passkey.id });
    if (outcome.ok) dispatch(invalidateOperations('listPasskeys'));
    else showToast(describeRefusal(outcome.refusal), 'error');
  }

  return {
    query,
    addPasskey: passkeyPort && (() => registerPasskey(passkeyPort)),
    isAdding,
    removePasskey,
    isRemoving: removal.isPending,
  };
}
