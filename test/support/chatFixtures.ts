import { THIS_OR_THAT_PAIRS } from '@daylit/domain/catalog/thisOrThatPairs';
import { GAME_LIMITS } from '@daylit/domain/limits/chat';
import { syncMemberIndex } from '@daylit/functions/discovery/syncMemberIndex';
import { randomUUID } from 'node:crypto';
import { writeMessages } from '../../dev/seed/seedMessages';

export const TWO_TRUTHS = {
  game: 'twoTruths',
  statements: ['I have run a night marathon', 'I grew up on a houseboat', 'I keep bees'],
  solutionIndex: 1,
};

export const THIS_OR_THAT = {
  game: 'thisOrThat',
  picks: THIS_OR_THAT_PAIRS.slice(0, GAME_LIMITS.thisOrThatPairCount).map((pair) => ({
    pairId: pair.id,
    optionIndex: 0,
  })),
};

export function buildGuessStory(uploadId: string) {
  return {
    game: 'guessStory',
    photo: { kind: 'upload', id: uploadId },
    statements: ['I got lost on the way here', 'I won this trip in a raffle', 'My aunt lives here'],
    solutionIndex: 0,
  };
}

/** Sam and Maya, matched. `mayaOptions` are options of `createMember`. */
export async function createMatchedPair(server, mayaOptions = {}) {
  const identityBadgeIds = ['outdoorsy', 'bookworm'];
  const [sam, maya] = await Promise.all([
    server.createMember({ name: 'Sam', gender: 'man', identityBadgeIds }),
    server.createMember({ name: 'Maya', identityBadgeIds, ...mayaOptions }),
  ]);
  return { sam, maya, matchId: await server.createMatch(sam, maya) };
}

/** Stores `[sender, text]` entries one second apart, the last of them at `endTime`. */
export function storeConversation(server, matchId: string, entries, endTime = Date.now()) {
  return writeMessages(
    server.context,
    entries.map(([sender, text], index) => ({
      id: randomUUID(),
      channelId: matchId,
      senderId: sender.id,
      text,
      sentAt: endTime - (entries.length - 1 - index) * 1000,
    })),
  );
}

/** Returns the message id. */
export async function startGame(server, sender, matchId: string, setup = TWO_TRUTHS) {
  const input = { matchId, setup, canSpendCredit: true };
  return (await server.call(sender, 'startGame', input)).messageId;
}

export async function setMemberStatus(server, member, status: string) {
  await server.collections.users.doc(member.id).update({ status });
  await syncMemberIndex(server.context, member.id);
}
