import { useSwipeRefusals } from '../../hooks/discover/useSwipeRefusals';
import { MatchModal } from './MatchModal';

export function DiscoverEffects() {
  useSwipeRefusals();
  return <MatchModal />;
}
