import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../config/theme';
import { AppText, type Tone } from './AppText';
import type { ButtonProps } from './Button';
import { ButtonStack } from './ButtonStack';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

type EmptyStateProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  text?: string;
  /** The first action defaults to the primary variant, the others to secondary. */
  actions?: readonly ButtonProps[];
};

/** Render it inside a scrolling container: at large text sizes it outgrows a small phone. */
export function EmptyState({ icon, tone = 'accent', title, text, actions = [] }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} size={80} tone={tone} glow />
      <View style={styles.group}>
        <AppText variant="dialog" align="center">
          {title}
        </AppText>
        {text ? (
          <AppText tone="secondary" align="center">
            {text}
          </AppText>
        ) : null}
      </View>
      <ButtonStack actions={actions} style={styles.group} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  group: { width: '100%', maxWidth: sizes.dialogMaxWidth, gap: spacing.sm },
});
