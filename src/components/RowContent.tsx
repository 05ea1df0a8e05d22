import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../config/theme';
import { AppText, type Tone } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

export type RowContentProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Drawn before the text, such as an avatar. */
  left?: ReactNode;
  /** Drawn after the text, such as a tag. */
  right?: ReactNode;
  danger?: boolean;
};

/** The layout shared by list, toggle and radio rows. `children` is the trailing control. */
export function RowContent({
  title,
  subtitle,
  icon,
  iconTone,
  left,
  right,
  danger,
  children,
}: RowContentProps & { children?: ReactNode }) {
  const tone = danger ? 'danger' : 'primary';
  return (
    <View style={styles.row}>
      {left}
      {icon && <IconDisc icon={icon} size={36} tone={iconTone ?? tone} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" tone={tone}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {right ? <View style={styles.right}>{right}</View> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  // Leaves the title room at large text sizes.
  right: { maxWidth: '42%' },
});
