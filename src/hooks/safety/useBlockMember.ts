import { useAppDispatch } from '../../store/hooks';
import { memberRemoved } from '../../store/memberRemoved';
import { outboxItemQueued } from '../../store/slices/outboxSlice';
import { useConfirm } from '../useConfirm';
import { useToast } from '../useToast';

/** The returned function asks first, and resolves to true once the block is queued. */
export function useBlockMember() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();

  return async ({ userId, name }: { userId: string; name: string }): Promise<boolean> => {
    const isConfirmed = await confirm({
      title: `Block ${name}?`,
      message: 'You won’t see each other on Daylit, and any match ends. We won’t tell them.',
      confirmLabel: 'Block',
      destructive: true,
    });
    if (!isConfirmed) return false;
    dispatch(outboxItemQueued({ type: 'blockMember', input: { userId, name } }));
    dispatch(memberRemoved({ userId }));
    showToast(`${name} is blocked.`, 'success');
    return true;
  };
}
