import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { isImageEdit } from '../../store/slices/imagesSlice';
import { outboxItemRefused } from '../../store/slices/outboxSlice';
import { useActionListener } from '../useActionListener';
import { useToast } from '../useToast';

export function useImageEditRefusalToast(): void {
  const showToast = useToast();
  useActionListener(outboxItemRefused, (item) => {
    if (!isImageEdit(item)) return;
    showToast(`Your photos were not changed. ${describeRefusal(item.refusal)}`, 'error');
  });
}
