import { gameSetupSchema } from '@daylit/domain/chat/gameSchemas';
import { getGameSolution } from '@daylit/domain/chat/games';
import { GAME_LIMITS } from '@daylit/domain/limits/chat';
import { getMatchId } from '@daylit/domain/model/matching';
import { getMessages } from '@daylit/functions/chat/collections';
import { handleNewMessage } from '@daylit/functions/chat/handleNewMessage';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { buildTextMessage } from '../../../dev/seed/seedMessages';
import { buildGuessStory, THIS_OR_THAT, TWO_TRUTHS } from '../../support/chatFixtures';
import { sendRequest } from '../sendRequest';
import {
  readEarnedLevels,
  type ActionContext,
  type ActionTable,
  type SimulatedMember,
} from '../simulation';
import { drawLivePhotoId, hasLivePhoto } from './photoActions';

const hasMatch = (member: SimulatedMember) => member.gamesByPeerId.size > 0;

function drawConversation({ member, members, random }: ActionContext) {
  const [peerId, startedGames] = random.drawItem([...member.gamesByPeerId]);
  const peer = members.find(({ id }) => id === peerId);
  return { matchId: getMatchId(member.id, peerId), peer, startedGames };
}

async function startGame(context: ActionContext, rawSetup: object) {
  const setup = gameSetupSchema.parse(rawSetup);
  const { matchId, peer, startedGames } = drawConversation(context);
  const hasFreeGames =
    Math.max(...(await readEarnedLevels(context))) >= GAME_LIMITS.freeGamesBadgeLevel;
  // Only a repeated game costs a credit, so half of the actions start it twice.
  for (let count = context.random.drawInteger(1, 2); count > 0; count--) {
    const { messageId } = await sendRequest(context, 'startGame', {
      matchId,
      setup,
      canSpendCredit: true,
    });
    if (startedGames.has(setup.game) && !hasFreeGames) context.member.ledger.spendCredit('games');
    startedGames.add(setup.game);
    peer.unansweredGames.push({ messageId, choices: getGameSolution(setup) });
  }
}

export const chatActions: ActionTable = {
  sendMessage: {
    weight: 18,
    isEligible: hasMatch,
    async run(context) {
      const { server, member, random, now } = context;
      const { matchId } = drawConversation(context);
      const id = randomUUID();
      // The Admin SDK bypasses the security rules; this operation refuses what they would deny.
      await server.call(member, 'resolveDeniedMessage', { matchId, messageId: id });
      const message = buildTextMessage({
        id,
        channelId: matchId,
        senderId: member.id,
        text: 'Hello',
        sentAt: now,
      });
      await getMessages(server.context).doc(id).create(message);
      const triggerDeliveries = range(random.drawInteger(1, 2));
      await Promise.all(triggerDeliveries.map(() => handleNewMessage(server.context, message)));
    },
  },
  startTextGame: {
    weight: 5,
    isEligible: hasMatch,
    run: (context) => startGame(context, context.random.drawItem([THIS_OR_THAT, TWO_TRUTHS])),
  },
  startPhotoGame: {
    weight: 4,
    isEligible: (member, now) => hasMatch(member) && hasLivePhoto(member, now),
    run(context) {
      const photo = context.random.drawItem([
        { kind: 'freshPhoto', id: drawLivePhotoId(context) },
        ...[...context.member.uploadIds].map((id) => ({ kind: 'upload', id })),
      ]);
      return startGame(context, { ...buildGuessStory(photo.id), photo });
    },
  },
  answerGame: {
    weight: 6,
    isEligible: (member) => member.unansweredGames.length > 0,
    async run(context) {
      await sendRequest(context, 'answerGame', context.member.unansweredGames.pop());
    },
  },
};
