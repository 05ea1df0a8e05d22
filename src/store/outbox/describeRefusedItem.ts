import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import type { RefusalData } from '@daylit/domain/refusal';
import { canResendReport } from '../slices/noticesSlice';
import type { OutboxItem } from './outboxItem';

/** Null for an item whose refusal is shown elsewhere, or needs no explanation. */
export function describeRefusedItem(item: OutboxItem & { refusal: RefusalData }): string | null {
  const cause = describeRefusal(item.refusal);
  switch (item.type) {
    case 'writeProfile':
    case 'unblockMember':
      return cause;
    case 'reorderImages':
    case 'deleteOwnImage':
      return `Your photos weren’t changed. ${cause}`;
    case 'answerGame':
      return `Your answer wasn’t sent. ${cause}`;
    case 'unmatchMember':
      return `That match wasn’t removed. ${cause}`;
    case 'blockMember':
      return `${item.input.name} couldn’t be blocked. ${cause}`;
    case 'reportMember':
      return canResendReport(item.refusal)
        ? `${cause} We’ve saved your report and will send it for you.`
        : cause;
    default:
      return null;
  }
}
