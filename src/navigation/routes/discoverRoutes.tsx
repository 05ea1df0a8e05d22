import type { MemberCard } from '@daylit/domain/contract/cards';
import { FiltersScreen } from '../../screens/filters/FiltersScreen';
import { ProfileViewScreen } from '../../screens/profileView/ProfileViewScreen';
import { RootStack } from '../RootStack';

export type DiscoverRouteParams = {
  Filters: undefined;
  /** `card` is shown at once, while the profile refreshes. */
  ProfileView: { userId: string; card?: MemberCard };
};

export const discoverRoutes = (
  <>
    <RootStack.Screen name="Filters" component={FiltersScreen} />
    <RootStack.Screen name="ProfileView" component={ProfileViewScreen} />
  </>
);
