import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRouteParams } from './routes/accountRoutes';
import type { ChatRouteParams } from './routes/chatRoutes';
import type { DiscoverRouteParams } from './routes/discoverRoutes';
import type { PhotoRouteParams } from './routes/photoRoutes';
import type { PurchaseRouteParams } from './routes/purchaseRoutes';
import type { SafetyRouteParams } from './routes/safetyRoutes';
import type { SettingsRouteParams } from './routes/settingsRoutes';

export type TabRouteParams = {
  Discover: undefined;
  Matches: { section: 'chats' | 'likedYou' } | undefined;
  MyProfile: undefined;
};

export type RootRouteParams = {
  Tabs: NavigatorScreenParams<TabRouteParams> | undefined;
  AccountLoading: undefined;
  AccountDeleted: undefined;
} & AccountRouteParams &
  ChatRouteParams &
  DiscoverRouteParams &
  PhotoRouteParams &
  PurchaseRouteParams &
  SafetyRouteParams &
  SettingsRouteParams;

export type RootScreenProps<Name extends keyof RootRouteParams> = NativeStackScreenProps<
  RootRouteParams,
  Name
>;
