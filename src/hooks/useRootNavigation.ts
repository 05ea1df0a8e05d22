import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootRouteParams } from '../navigation/routeParams';

/** Outside a screen only `navigate`, `goBack` and `dispatch` exist. */
export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootRouteParams>>();
}
