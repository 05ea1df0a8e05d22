import type { PermissionResult } from '../../services/ports';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { pushPermissionChecked, pushPromptAnswered } from '../../store/slices/notificationsSlice';
import { usePorts } from '../usePorts';

export function usePushPermission() {
  const { push } = usePorts();
  const dispatch = useAppDispatch();
  const { hasPermission, hasAnsweredPrompt } = useAppSelector((state) => state.notifications);
  const needsPermission = push !== null && hasPermission === false;

  async function requestPermission(): Promise<PermissionResult> {
    const permission = (await push?.requestPermission()) ?? 'denied';
    dispatch(pushPromptAnswered());
    dispatch(pushPermissionChecked(permission === 'granted'));
    return permission;
  }

  return {
    needsPermission,
    shouldPrompt: needsPermission && !hasAnsweredPrompt,
    requestPermission,
    dismissPrompt: () => dispatch(pushPromptAnswered()),
  };
}
