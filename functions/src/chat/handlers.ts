import type { chatOperations } from '@daylit/domain/contract/chat';
import type { HandlerTable } from '../core/handlerTypes';
import { answerGame } from './answerGame';
import { getMatchPeers } from './getMatchPeers';
import { resolveDeniedMessage } from './resolveDeniedMessage';
import { startGame } from './startGame';

export const chatHandlers: HandlerTable<typeof chatOperations> = {
  getMatchPeers,
  resolveDeniedMessage,
  startGame,
  answerGame,
};
