import { getGameCost, getGameQuestions, getGameSolution } from '@daylit/domain/chat/games';
import { documentIdSchema } from '@daylit/domain/contract/common';
import { getEarnedLevels } from '@daylit/domain/earnedBadges/levels';
import type { Match } from '@daylit/domain/model/matching';
import { Refusal } from '@daylit/domain/refusal';
import { union } from 'es-toolkit';
import { FieldValue, type DocumentSnapshot, type WriteBatch } from 'firebase-admin/firestore';
import { readEarnedBadges } from '../badges/readEarnedBadges';
import { spendCredit } from '../billing/spendCredit';
import type { MemberContext } from '../core/context';
import { requireData } from '../core/documents';
import type { ParsedInput } from '../core/handlerTypes';
import { commitOnce } from '../core/idempotency';
import { updateIfUnchanged } from '../core/optimisticCommit';
import { getGameSolutions, getMessages } from './collections';
import { requireOpenConversation } from './conversationAccess';
import { holdGamePhoto } from './gamePhotos';

export function startGame(context: MemberContext, input: ParsedInput<'startGame'>) {
  const { userId, operationId: messageId } = context;
  const { matchId, setup } = input;

  return commitOnce(context, async (batch) => {
    const match = await requireOpenConversation(context, matchId);
    await assertUnusedMessageId(context, messageId);
    await chargeGame(context, batch, match, input);
    const photo =
      setup.game === 'guessStory'
        ? await holdGamePhoto(context, batch, setup.photo, messageId)
        : null;

    batch.create(getGameSolutions(context).doc(messageId), {
      userId,
      channelId: matchId,
      choices: getGameSolution(setup),
      photo,
    });
    batch.create(getMessages(context).doc(messageId), {
      id: messageId,
      channelId: matchId,
      senderId: userId,
      kind: 'game',
      game: setup.game,
      payload: {
        questions: getGameQuestions(setup),
        photo: photo && { thumbhash: photo.thumbhash },
      },
      answers: {},
      state: 'open',
      // Text messages carry Firestore's time, and a conversation must be ordered by one clock.
      createdAt: FieldValue.serverTimestamp(),
      answeredAt: null,
    });
    return { messageId };
  });
}

async function assertUnusedMessageId(context: MemberContext, messageId: string): Promise<void> {
  const isValid = documentIdSchema.safeParse(messageId).success;
  if (!isValid || (await getMessages(context).doc(messageId).get()).exists) {
    throw new Refusal('messageRejected');
  }
}

async function chargeGame(
  context: MemberContext,
  batch: WriteBatch,
  match: DocumentSnapshot<Match>,
  { setup, canSpendCredit }: ParsedInput<'startGame'>,
): Promise<void> {
  const { collections, userId } = context;
  const { startedGames = {} } = requireData(match);
  const ownGames = startedGames[userId] ?? [];
  const earnedLevels = getEarnedLevels(await readEarnedBadges(context, userId));

  if (getGameCost(setup.game, ownGames, earnedLevels) === 'credit') {
    if (!canSpendCredit) throw new Refusal('gameNotFree');
    spendCredit(batch, await collections.balances.doc(userId).get(), 'games');
  }
  // The precondition also fails the batch if the match ends first.
  updateIfUnchanged(batch, match, {
    startedGames: { ...startedGames, [userId]: union(ownGames, [setup.game]) },
  });
}
