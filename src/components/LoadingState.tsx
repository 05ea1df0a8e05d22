import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../config/theme';
import { AppText } from './AppText';

type LoadingStateProps = { label?: string };

export function LoadingState({ label }: LoadingStateProps) {
  return (
    <View accessible role="progressbar" aria-label={label ?? 'Loading'} style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      {label ? (
        <AppText tone="secondary" align="center">
          {label}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
});
