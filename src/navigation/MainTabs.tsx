import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Avatar } from '../components/Avatar';
import { TabCapsule } from '../components/TabCapsule';
import { useHasUnreadMatches } from '../hooks/useHasUnreadMatches';
import { useMainPhoto } from '../hooks/useMainPhoto';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { MatchesScreen } from '../screens/matches/MatchesScreen';
import { MyProfileScreen } from '../screens/myProfile/MyProfileScreen';
import type { TabRouteParams } from './routeParams';

const Tabs = createBottomTabNavigator<TabRouteParams>();

export function MainTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Discover" component={DiscoverScreen} />
      <Tabs.Screen name="Matches" component={MatchesScreen} />
      <Tabs.Screen name="MyProfile" component={MyProfileScreen} />
    </Tabs.Navigator>
  );
}

function TabBar({ state, navigation }: BottomTabBarProps) {
  const mainPhoto = useMainPhoto();
  const hasUnreadMatches = useHasUnreadMatches();

  function bindRoute(name: keyof TabRouteParams) {
    return {
      selected: state.routeNames[state.index] === name,
      onPress: () => navigation.navigate(name),
    };
  }

  return (
    <TabCapsule
      items={[
        { label: 'Discover', icon: 'sun', ...bindRoute('Discover') },
        { label: 'Matches', icon: 'comment', dot: hasUnreadMatches, ...bindRoute('Matches') },
        {
          label: 'Profile',
          customIcon: <Avatar image={mainPhoto} size={24} />,
          ...bindRoute('MyProfile'),
        },
      ]}
    />
  );
}
