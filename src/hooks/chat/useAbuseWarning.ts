import { isAbusive } from '@daylit/domain/safety/wordFilter';
import { useConfirm } from '../useConfirm';

/** The returned function calls `send` at once, or after a confirmation if any text is abusive. */
export function useAbuseWarning() {
  const confirm = useConfirm();

  return function sendAfterWarning(texts: readonly string[], send: () => void): void {
    if (!texts.some((text) => isAbusive(text))) {
      send();
      return;
    }
    void confirm({
      title: 'Are you sure?',
      message: 'This could come across as hurtful, and may break our community standards.',
      confirmLabel: 'Send anyway',
      cancelLabel: 'Keep editing',
      destructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) send();
    });
  };
}
