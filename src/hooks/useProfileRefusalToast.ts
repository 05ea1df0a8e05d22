import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { outboxItemRefused } from '../store/slices/outboxSlice';
import { useActionListener } from './useActionListener';
import { useToast } from './useToast';

export function useProfileRefusalToast(): void {
  const showToast = useToast();
  useActionListener(outboxItemRefused, ({ type, refusal }) => {
    if (type === 'writeProfile') showToast(describeRefusal(refusal), 'error');
  });
}
