import { describeRefusedItem } from '../store/outbox/describeRefusedItem';
import { outboxItemRefused } from '../store/slices/outboxSlice';
import { useActionListener } from './useActionListener';
import { useToast } from './useToast';

export function useOutboxRefusalToasts(): void {
  const showToast = useToast();
  useActionListener(outboxItemRefused, (item) => {
    const text = describeRefusedItem(item);
    if (text) showToast(text, 'error');
  });
}
