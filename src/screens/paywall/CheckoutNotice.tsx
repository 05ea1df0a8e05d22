import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { Banner } from '../../components/Banner';
import type { CheckoutResult } from '../../hooks/plus/useCheckout';

const NOTICES = {
  pending: {
    icon: 'hourglass-half',
    text: 'Your payment is waiting for approval. Your purchase arrives as soon as it clears.',
  },
  delayed: {
    icon: 'hourglass-half',
    text: 'Your payment is safe. Your purchase arrives as soon as Daylit can be reached.',
  },
  failed: { tone: 'error', text: 'The payment didn’t go through. You haven’t been charged.' },
  storeUnreachable: {
    tone: 'error',
    text: 'The store can’t be reached. Check your connection and try again.',
  },
  expired: { text: 'That purchase has ended or was refunded.' },
  nothingToRestore: { text: 'There’s no running subscription on this store account.' },
} as const;

type CheckoutNoticeProps = { result: CheckoutResult | null };

export function CheckoutNotice({ result }: CheckoutNoticeProps) {
  if (!result || result.status === 'delivered' || result.status === 'cancelled') return null;
  if (result.status === 'refused') {
    return <Banner tone="error" text={describeRefusal(result.refusal)} />;
  }
  return <Banner {...NOTICES[result.status]} />;
}
