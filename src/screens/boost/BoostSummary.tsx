import { BOOST_LIMITS } from '@daylit/domain/limits/billing';
import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { PlusTag } from '../../components/PlusTag';
import { ProgressBar } from '../../components/ProgressBar';
import { spacing } from '../../config/theme';
import { useBoostCredits, useBoostRemainingMs } from '../../hooks/plus/useBoost';
import { useIsSubscriber } from '../../hooks/useAccount';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { POWER_UP_COPY } from '../powerUpStore/powerUpCopy';
import { formatCountdown } from './formatCountdown';

export function BoostSummary() {
  const navigation = useRootNavigation();
  const remainingMs = useBoostRemainingMs();
  const credits = useBoostCredits();
  const isSubscriber = useIsSubscriber();
  const isRunning = remainingMs > 0;

  return (
    <>
      <View style={styles.icon}>
        <IconDisc icon="bolt" tone="boost" size={72} glow />
      </View>
      <AppText variant="dialog" align="center">
        {isRunning ? 'Your boost is running' : 'Be seen sooner'}
      </AppText>
      {isRunning && (
        <>
          <AppText role="timer" variant="hero" align="center" style={styles.countdown}>
            {formatCountdown(remainingMs)}
          </AppText>
          <ProgressBar label="Boost time left" fraction={remainingMs / BOOST_LIMITS.durationMs} />
        </>
      )}
      <AppText tone="secondary" align="center">
        {isRunning
          ? 'One boost runs at a time. We’ll tell you how this one went when it ends.'
          : POWER_UP_COPY.boosts.description}
      </AppText>
      <Panel divided>
        {isSubscriber ? (
          <ListRow title="Free weekly boost" subtitle={describeWeeklyBoost(credits)} />
        ) : (
          <ListRow
            title="Free weekly boost"
            right={<PlusTag />}
            onPress={() => navigation.navigate('Paywall', { perk: 'weeklyBoost' })}
          />
        )}
        <ListRow title="Bought boosts" value={`${credits.purchasedCount} left`} />
      </Panel>
    </>
  );
}

function describeWeeklyBoost(credits: ReturnType<typeof useBoostCredits>): string {
  const { hasWeeklyBoost, nextWeeklyBoostAt } = credits;
  const status = hasWeeklyBoost ? 'Ready to use.' : 'Used this week.';
  if (nextWeeklyBoostAt === null) return status;
  const date = format(nextWeeklyBoostAt, 'EEE d MMM');
  return hasWeeklyBoost ? `${status} Yours until ${date}.` : `${status} Next on ${date}.`;
}

const styles = StyleSheet.create({
  icon: { alignSelf: 'center', marginTop: spacing.xxl, marginBottom: spacing.xs },
  countdown: { fontVariant: ['tabular-nums'] },
});
