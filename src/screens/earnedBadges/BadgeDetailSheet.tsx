import { getNextLevelProgress } from '@daylit/domain/earnedBadges/progression';
import { EARNED_BADGE_LIMITS as LIMITS } from '@daylit/domain/limits/earnedBadges';
import type { EarnedBadge, EarnedBadgeType } from '@daylit/domain/model/earnedBadges';
import { DAY_MS, HOUR_MS } from '@daylit/domain/time';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { EARNED_BADGE_DISPLAY } from '../../config/earnedBadgeDisplay';
import { spacing } from '../../config/theme';
import { getLevelStatus } from './badgeStatus';
import { LevelBenefits } from './LevelBenefits';

const NIGHTLY_RULE =
  'Each night that’s true counts towards the next level, and a night that isn’t costs one.';
const RULES: Record<EarnedBadgeType, string> = {
  active: `Open Daylit on ${LIMITS.minActiveDays} of the last ${LIMITS.activityWindowDays} days. ${NIGHTLY_RULE}`,
  engaged: `Answer a first message within ${LIMITS.replyDeadlineMs / HOUR_MS} hours in ${LIMITS.minReplyPercent}% of your new chats. ${NIGHTLY_RULE} Chats you end never count against you.`,
  respectful: `Keep to the community standards. Once you’ve been here ${LIMITS.minRespectfulAccountAgeMs / DAY_MS} days, every day you open Daylit counts. An upheld report takes the badge away for ${LIMITS.upheldReportWindowMs / DAY_MS} days.`,
};

type BadgeDetailSheetProps = { badge: EarnedBadge | null; onClose: () => void };

export function BadgeDetailSheet({ badge, onClose }: BadgeDetailSheetProps) {
  return (
    <Sheet
      visible={badge !== null}
      onClose={onClose}
      title={badge ? `${EARNED_BADGE_DISPLAY[badge.type].label} badge` : ''}
      footer={<Button variant="secondary" label="Got it" onPress={onClose} />}
    >
      {badge && <BadgeDetails badge={badge} />}
    </Sheet>
  );
}

function BadgeDetails({ badge }: { badge: EarnedBadge }) {
  const { text, fraction } = getLevelStatus(badge);
  const nextLevel = getNextLevelProgress(badge)?.nextLevel;
  return (
    <View style={styles.details}>
      <AppText tone="secondary" align="center">
        {RULES[badge.type]}
      </AppText>
      <View style={styles.group}>
        <AppText variant="label">{text}</AppText>
        <ProgressBar fraction={fraction} label={text} />
      </View>
      {nextLevel !== undefined && (
        <View style={styles.group}>
          <AppText variant="label" tone="gold">
            Level {nextLevel} brings
          </AppText>
          <LevelBenefits level={nextLevel} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xl },
  group: { gap: spacing.sm },
});
