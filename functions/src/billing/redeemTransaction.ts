import { isPackPaid } from '@daylit/domain/billing/ledger';
import type { MemberContext } from '../core/context';
import type { ParsedInput } from '../core/handlerTypes';
import { applyStoreEvent } from './applyStoreEvent';
import { hasSubscription } from './subscriptionCheck';

export async function redeemTransaction(
  context: MemberContext,
  { signedPayload }: ParsedInput<'redeemTransaction'>,
) {
  const { userId, benefit, events } = await applyStoreEvent(context, signedPayload, context.userId);
  if (benefit === 'plus') return { isGranted: await hasSubscription(context) };
  return { isGranted: userId === context.userId && isPackPaid(events) };
}
