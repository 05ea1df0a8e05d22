import { RestrictedScreen } from '../../screens/safety/RestrictedScreen';
import { BlockedMembersScreen } from '../../screens/safety/BlockedMembersScreen';
import { RootStack } from '../RootStack';

export type SafetyRouteParams = {
  Restricted: undefined;
  BlockedMembers: undefined;
};

export const restrictedRoutes = (
  <>
    <RootStack.Screen name="Restricted" component={RestrictedScreen} />
  </>
);

export const safetyRoutes = (
  <>
    <RootStack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
  </>
);
