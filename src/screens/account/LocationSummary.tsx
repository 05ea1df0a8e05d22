import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconDisc } from '../../components/IconDisc';
import { colors, radii, spacing } from '../../config/theme';

type LocationSummaryProps = { title?: string; text?: string };

export function LocationSummary({ title, text }: LocationSummaryProps) {
  return (
    <View style={styles.summary}>
      <View style={styles.ring}>
        <View style={styles.ring}>
          <IconDisc icon="location-dot" size={72} tone="accent" glow />
        </View>
      </View>
      {title ? (
        <AppText variant="dialog" align="center">
          {title}
        </AppText>
      ) : null}
      {text ? (
        <AppText tone="secondary" align="center">
          {text}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  ring: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.accentTint,
    borderRadius: radii.pill,
  },
});
