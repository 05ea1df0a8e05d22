import { useAppDispatch } from '../../store/hooks';
import { memberRemoved } from '../../store/memberRemoved';
import { outboxItemQueued } from '../../store/slices/outboxSlice';
import { useToast } from '../useToast';

/** A menu action. It asks for no confirmation, so that harassment can be stopped in two taps. */
export function useBlockAction(userId: string, name: string, onBlocked?: () => void) {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  function blockMember() {
    dispatch(outboxItemQueued({ type: 'blockMember', input: { userId, name } }));
    dispatch(memberRemoved({ userId }));
    showToast(`${name} is blocked.`, 'success');
    onBlocked?.();
  }

  return {
    label: 'Block',
    subtitle: 'Hides you from each other, and ends any match',
    icon: 'ban',
    danger: true,
    onPress: blockMember,
  } as const;
}
