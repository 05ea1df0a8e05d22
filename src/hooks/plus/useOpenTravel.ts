import { useRootNavigation } from '../useRootNavigation';
import { usePlusGate } from './usePlusGate';

export function useOpenTravel() {
  const navigation = useRootNavigation();
  const requirePlus = usePlusGate();
  return () => requirePlus('travel', () => navigation.navigate('Travel'));
}
