import type { GameType } from '@daylit/domain/model/messages';
import { ChatScreen } from '../../screens/chat/ChatScreen';
import { GameComposerScreen } from '../../screens/chat/games/GameComposerScreen';
import { RootStack } from '../RootStack';

export type ChatRouteParams = {
  Chat: { matchId: string };
  GameComposer: { matchId: string; game: GameType; peerName: string };
};

export const chatRoutes = (
  <>
    <RootStack.Screen name="Chat" component={ChatScreen} />
    <RootStack.Screen name="GameComposer" component={GameComposerScreen} />
  </>
);
