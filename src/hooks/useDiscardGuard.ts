import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm, type ConfirmOptions } from './useConfirm';

/** While `hasUnsavedWork`, asks before any button, gesture or back press closes the screen. */
export function useDiscardGuard(hasUnsavedWork: boolean, options?: Partial<ConfirmOptions>): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasUnsavedWork, ({ data }) => {
    void confirm({
      title: 'Discard your changes?',
      message: 'They haven’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
      ...options,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
