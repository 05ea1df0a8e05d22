import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors, radii, spacing } from '../../config/theme';

type SavingTagProps = { percent: number };

export function SavingTag({ percent }: SavingTagProps) {
  return percent > 0 ? (
    <View style={styles.tag}>
      <AppText variant="captionStrong" tone="onLight" maxFontSizeMultiplier={1.5}>
        Save {percent}%
      </AppText>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  tag: {
    paddingVertical: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
});
