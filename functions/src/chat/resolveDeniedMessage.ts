import { CHAT_LIMITS } from '@daylit/domain/limits/chat';
import { Refusal } from '@daylit/domain/refusal';
import { assertActive } from '../core/authorization';
import type { MemberContext } from '../core/context';
import type { ParsedInput } from '../core/handlerTypes';
import { commitOptimistically, updateIfUnchanged } from '../core/optimisticCommit';
import { getMessageCounters, getMessages } from './collections';
import { requireOpenConversation } from './conversationAccess';

export async function resolveDeniedMessage(
  context: MemberContext,
  { matchId, messageId }: ParsedInput<'resolveDeniedMessage'>,
) {
  // The rules deny a resend after a lost acknowledgement, because it would be an edit.
  const message = await getMessages(context).doc(messageId).get();
  if (message.data()?.senderId === context.userId) return { isStored: true };

  assertActive(context.user);
  await requireOpenConversation(context, matchId);
  await resetFullCounter(context);
  return { isStored: false };
}

/** A counter is reset only when it is full, and at most once per `messageWindowMs`. */
function resetFullCounter(context: MemberContext): Promise<void> {
  return commitOptimistically(context, async (batch) => {
    const snapshot = await getMessageCounters(context).doc(context.userId).get();
    const { messageCount = 0, resetAt = 0 } = snapshot.data() ?? {};
    if (messageCount < CHAT_LIMITS.maxMessagesPerWindow) return;

    const retryAfterMs = resetAt + CHAT_LIMITS.messageWindowMs - context.now;
    if (retryAfterMs > 0) throw new Refusal('messageLimit', { retryAfterMs });
    updateIfUnchanged(batch, snapshot, { messageCount: 0, resetAt: context.now });
  });
}
