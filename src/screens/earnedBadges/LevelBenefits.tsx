import { GAME_LIMITS } from '@daylit/domain/limits/chat';
import { DAILY_ALLOWANCES, RANKING_WEIGHTS } from '@daylit/domain/limits/discovery';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { spacing } from '../../config/theme';
import { formatCount } from '../../utils/formatCount';

type LevelBenefitsProps = { level: number };

/** What reaching `level` adds to the level below it. */
export function LevelBenefits({ level }: LevelBenefitsProps) {
  const { likesPerEarnedLevel, superLikesPerEarnedLevel } = DAILY_ALLOWANCES;
  return (
    <Panel style={styles.panel}>
      <Benefit icon="heart" text={`+${formatCount(likesPerEarnedLevel, 'like')} a day`} />
      <Benefit icon="star" text={`+${formatCount(superLikesPerEarnedLevel, 'super like')} a day`} />
      <Benefit
        icon="eye"
        text={`+${RANKING_WEIGHTS.perEarnedLevel * 100}% visibility in Discover`}
      />
      {level === GAME_LIMITS.freeGamesBadgeLevel && (
        <Benefit icon="dice" text="Every game for free" />
      )}
    </Panel>
  );
}

function Benefit({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size={15} tone="gold" />
      </View>
      <AppText variant="label" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { width: 20, alignItems: 'center' },
  text: { flex: 1 },
});
