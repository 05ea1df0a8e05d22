import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors, radii, spacing } from '../../config/theme';

type ActivityWeekProps = { days: readonly { date: string; isActive: boolean }[] };

export function ActivityWeek({ days }: ActivityWeekProps) {
  return (
    <View aria-hidden style={styles.week}>
      {days.map(({ date, isActive }) => (
        <View key={date} style={[styles.day, isActive && styles.activeDay]}>
          <AppText variant="captionStrong" tone={isActive ? 'onLight' : 'secondary'}>
            {format(parseISO(date), 'EEEEE')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  day: {
    flex: 1,
    maxWidth: 36,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  activeDay: { backgroundColor: colors.gold },
});
