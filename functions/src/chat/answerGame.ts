import { GAME_NAMES, isCompleteAnswer } from '@daylit/domain/chat/games';
import { decodeMessage } from '@daylit/domain/model/messages';
import { Refusal } from '@daylit/domain/refusal';
import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';
import type { MemberContext } from '../core/context';
import { readDocuments, requireData } from '../core/documents';
import type { ParsedInput } from '../core/handlerTypes';
import { commitOnce } from '../core/idempotency';
import { requireUnchanged } from '../core/optimisticCommit';
import { getGameSolutions, getMessages } from './collections';
import { requireOpenConversation } from './conversationAccess';
import { notifyPeer } from './notifyPeer';
import { updateMatchActivity } from './updateMatchActivity';

export async function answerGame(context: MemberContext, input: ParsedInput<'answerGame'>) {
  const { game } = await commitOnce(context, (batch) => writeAnswer(context, batch, input));

  // Both steps are idempotent, so a replay completes a call that stopped after its commit.
  const snapshot = await getMessages(context).doc(input.messageId).get();
  const match = await updateMatchActivity(context, decodeMessage(requireData(snapshot)));
  if (match) {
    await notifyPeer(context, match, context.userId, {
      id: `answer-${input.messageId}`,
      kind: 'game',
      body: `Answered your ${GAME_NAMES[game]}. See how it went.`,
    });
  }
  return {};
}

async function writeAnswer(
  context: MemberContext,
  batch: WriteBatch,
  { messageId, choices }: ParsedInput<'answerGame'>,
) {
  const [snapshot, solution] = await readDocuments(context, [
    getMessages(context).doc(messageId),
    getGameSolutions(context).doc(messageId),
  ]);
  const message = snapshot.data();
  if (message?.kind !== 'game') throw new Refusal('conversationEnded');
  requireUnchanged(batch, await requireOpenConversation(context, message.channelId));
  if (message.senderId === context.userId) throw new Refusal('ownGame');
  if (message.state === 'answered') throw new Refusal('gameAlreadyAnswered');
  if (!isCompleteAnswer(message.payload, choices)) throw new Refusal('incompleteAnswer');

  batch.update(
    snapshot.ref,
    {
      state: 'answered',
      answers: { [message.senderId]: requireData(solution).choices, [context.userId]: choices },
      answeredAt: FieldValue.serverTimestamp(),
    },
    { lastUpdateTime: snapshot.updateTime },
  );
  return { game: message.game };
}
