import { StyleSheet } from 'react-native';
import { StatusPill } from '../../components/StatusPill';
import { spacing } from '../../config/theme';
import { useSwipeQueue } from '../../hooks/discover/useSwipeQueue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatCount } from '../../utils/formatCount';

export function SwipeQueuePill() {
  const isOnline = useIsOnline();
  const { queuedCount, isStalled } = useSwipeQueue();
  const swipes = formatCount(queuedCount, 'swipe');

  if (!isOnline) {
    const detail = queuedCount === 0 ? 'swipes will send later' : `${swipes} waiting`;
    return <StatusPill icon="cloud" label={`Offline · ${detail}`} style={styles.pill} />;
  }
  if (!isStalled || queuedCount === 0) return null;
  return <StatusPill busy label={`Sending ${swipes}…`} style={styles.pill} />;
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center', paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
