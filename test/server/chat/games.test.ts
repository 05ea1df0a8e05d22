import { beforeAll, describe, expect, test } from 'vitest';
import {
  buildGuessStory,
  setMemberStatus,
  startGame,
  THIS_OR_THAT,
  TWO_TRUTHS,
} from '../../support/chatFixtures';
import { expectRefusal } from '../../support/expectRefusal';
import { createChat } from './chatHelpers';
import { countOutcomes } from '../countOutcomes';

async function readCreditCount(server, member) {
  return (await server.readDocument(`balances/${member.id}`)).games;
}

describe('answering', () => {
  async function createOpenGame() {
    const chat = await createChat();
    const messageId = await startGame(chat.server, chat.sam, chat.matchId);
    const answerGame = (member, choices = [0]) =>
      chat.server.call(member, 'answerGame', { messageId, choices });
    return { ...chat, messageId, answerGame };
  }

  /** For the tests that leave the game open. */
  let sharedGame;

  beforeAll(async () => {
    sharedGame = await createOpenGame();
  });

  test('keeps the solution out of an open game', async () => {
    const { sam, matchId, messageId, readMessage } = sharedGame;
    expect(await readMessage(messageId)).toEqual({
      id: messageId,
      channelId: matchId,
      senderId: sam.id,
      kind: 'game',
      game: 'twoTruths',
      payload: { questions: [{ options: TWO_TRUTHS.statements }], photo: null },
      answers: {},
      state: 'open',
      createdAt: expect.anything(),
      answeredAt: null,
    });
  });

  test('publishes the solution with the answer', async () => {
    const { sam, maya, messageId, readMessage, answerGame } = await createOpenGame();
    await answerGame(maya, [2]);
    expect(await readMessage(messageId)).toMatchObject({
      state: 'answered',
      answers: { [sam.id]: [TWO_TRUTHS.solutionIndex], [maya.id]: [2] },
    });
  });

  test('refuses the sender', async () => {
    const { sam, answerGame } = sharedGame;
    await expectRefusal(answerGame(sam), 'ownGame');
  });

  test('refuses a second answer', async () => {
    const { maya, answerGame } = await createOpenGame();
    await answerGame(maya, [0]);
    await expectRefusal(answerGame(maya, [1]), 'gameAlreadyAnswered');
  });

  test('accepts one of three simultaneous answers', async () => {
    const { maya, answerGame } = await createOpenGame();
    const answers = [0, 1, 2].map((choice) => answerGame(maya, [choice]));
    expect(await countOutcomes(answers)).toEqual({ accepted: 1, gameAlreadyAnswered: 2 });
  });

  test('refuses an option that does not exist', async () => {
    const { maya, answerGame } = sharedGame;
    await expectRefusal(answerGame(maya, [3]), 'incompleteAnswer');
  });

  test('refuses a stranger', async () => {
    const { server, answerGame } = sharedGame;
    await expectRefusal(answerGame(await server.createMember()), 'conversationEnded');
  });

  test('refuses an ex-match', async () => {
    const { server, sam, maya, answerGame } = await createOpenGame();
    await server.call(sam, 'unmatchMember', { userId: maya.id });
    await expectRefusal(answerGame(maya), 'conversationEnded');
  });
});

describe('starting', () => {
  test('refuses a stranger', async () => {
    const { server, matchId } = await createChat();
    const stranger = await server.createMember();
    await expectRefusal(startGame(server, stranger, matchId), 'conversationEnded');
  });

  test('refuses while the peer is suspended', async () => {
    const { server, sam, maya, matchId } = await createChat();
    await setMemberStatus(server, maya, 'suspended');
    await expectRefusal(startGame(server, sam, matchId), 'peerUnavailable');
  });

  test('refuses an operation id that is the id of another message', async () => {
    const { server, sam, maya, matchId, storeText } = await createChat();
    const operationId = await storeText(maya, 1000);
    const input = { matchId, setup: TWO_TRUTHS, canSpendCredit: false };
    await expectRefusal(server.call(sam, 'startGame', input, { operationId }), 'messageRejected');
  });
});

describe('cost', () => {
  async function createChatWithUsedRound(creditCount: number) {
    const chat = await createChat();
    await startGame(chat.server, chat.sam, chat.matchId);
    await chat.server.grantCredits(chat.sam, { games: creditCount });
    return chat;
  }

  test('is nothing for the first round of another game', async () => {
    const { server, sam, matchId } = await createChatWithUsedRound(1);
    await startGame(server, sam, matchId, THIS_OR_THAT);
    expect(await readCreditCount(server, sam)).toBe(1);
  });

  test("is nothing for the peer's first round of the same game", async () => {
    const { server, maya, matchId } = await createChatWithUsedRound(0);
    await expect(startGame(server, maya, matchId)).resolves.toEqual(expect.any(String));
  });

  test('is one credit for a second round, even when it is replayed', async () => {
    const { server, sam, matchId } = await createChatWithUsedRound(2);
    const input = { matchId, setup: TWO_TRUTHS, canSpendCredit: true };
    const options = { operationId: 'second-round' };
    const result = await server.call(sam, 'startGame', input, options);
    expect(await server.call(sam, 'startGame', input, options)).toEqual(result);
    expect(await readCreditCount(server, sam)).toBe(1);
  });

  test('refuses a second round without a credit', async () => {
    const { server, sam, matchId } = await createChatWithUsedRound(0);
    await expectRefusal(startGame(server, sam, matchId), 'noCredit');
  });

  test('spends no credit on a game that was offered as free', async () => {
    const { server, sam, matchId } = await createChatWithUsedRound(1);
    const input = { matchId, setup: TWO_TRUTHS, canSpendCredit: false };
    await expectRefusal(server.call(sam, 'startGame', input), 'gameNotFree');
    expect(await readCreditCount(server, sam)).toBe(1);
  });

  test.each([
    { level: 1, revokedAt: null, remainingCount: 0 },
    { level: 2, revokedAt: null, remainingCount: 1 },
    { level: 2, revokedAt: 1, remainingCount: 0 },
  ])(
    'leaves $remainingCount of 1 credit with a badge of level $level and revokedAt $revokedAt',
    async ({ remainingCount, ...badge }) => {
      const { server, sam, matchId } = await createChatWithUsedRound(1);
      await server.collections.earnedBadges
        .doc(`${sam.id}_respectful`)
        .set({ userId: sam.id, type: 'respectful', ...badge });
      await startGame(server, sam, matchId);
      expect(await readCreditCount(server, sam)).toBe(remainingCount);
    },
  );

  test('gives simultaneous starts one free round', async () => {
    const { server, sam, matchId } = await createChat();
    const starts = [1, 2, 3].map(() => startGame(server, sam, matchId));
    expect(await countOutcomes(starts)).toEqual({ accepted: 1, noCredit: 2 });
  });
});

describe('Guess the Story', () => {
  async function createStory() {
    const chat = await createChat({ uploadCount: 1 });
    const { server, maya, matchId } = chat;
    const id = await startGame(server, maya, matchId, buildGuessStory(maya.uploadIds[0]));
    async function canSeePhoto(member) {
      const input = { images: [{ kind: 'gamePhoto', id }] };
      return (await server.call(member, 'renewImageLinks', input)).images.length === 1;
    }
    return { ...chat, canSeePhoto };
  }

  test('survives the removal of its photo', async () => {
    const { server, sam, maya, canSeePhoto } = await createStory();
    const [id] = maya.uploadIds;
    const { storagePath } = await server.readDocument(`uploads/${id}`);
    await server.call(maya, 'deleteOwnImage', { kind: 'upload', id });

    expect(await canSeePhoto(sam)).toBe(true);
    expect(server.mediaStore.files.has(storagePath)).toBe(true);
  });

  test('hides the photo from a stranger', async () => {
    const { server, canSeePhoto } = await createStory();
    expect(await canSeePhoto(await server.createMember())).toBe(false);
  });

  test('hides the photo from an ex-match', async () => {
    const { server, sam, maya, canSeePhoto } = await createStory();
    await server.call(maya, 'unmatchMember', { userId: sam.id });
    expect(await canSeePhoto(sam)).toBe(false);
  });

  test("refuses another member's photo", async () => {
    const { server, sam, maya, matchId } = await createChat({ uploadCount: 1 });
    const setup = buildGuessStory(maya.uploadIds[0]);
    await expectRefusal(startGame(server, sam, matchId, setup), 'photoNotFound');
  });
});
