import { StyleSheet, View } from 'react-native';
import { spacing } from '../config/theme';
import { AppText } from './AppText';
import { FreshnessRing } from './FreshnessRing';

type WordmarkProps = { size?: number };

export function Wordmark({ size = 26 }: WordmarkProps) {
  return (
    <View style={styles.row}>
      <FreshnessRing size={size} />
      <AppText
        allowFontScaling={false}
        style={[styles.name, { fontSize: size, lineHeight: size * 1.25 }]}
      >
        Daylit
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { fontWeight: '900', letterSpacing: -0.3 },
});
