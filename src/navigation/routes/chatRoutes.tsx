import { ChatScreen } from '../../screens/chat/ChatScreen';
import { RootStack } from '../RootStack';

export type ChatRouteParams = {
  Chat: { matchId: string };
};

export const chatRoutes = (
  <>
    <RootStack.Screen name="Chat" component={ChatScreen} />
  </>
);
