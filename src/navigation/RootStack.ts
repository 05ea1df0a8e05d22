import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootRouteParams } from './routeParams';

export const RootStack = createNativeStackNavigator<RootRouteParams>();
