import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../config/theme';
import { useBottomInsets } from '../hooks/useBottomInsets';
import { AppText, type Tone } from './AppText';
import type { ButtonProps } from './Button';
import { ButtonStack } from './ButtonStack';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { KeyboardSafeView } from './KeyboardSafeView';
import { Overlay } from './Overlay';

type AlertDialogProps = {
  visible: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** The first action defaults to the primary variant. Actions do not close the dialog. */
  actions: readonly ButtonProps[];
  children?: ReactNode;
};

export function AlertDialog({
  visible,
  onClose,
  title,
  message,
  icon,
  tone = 'accent',
  actions,
  children,
}: AlertDialogProps) {
  const { top } = useSafeAreaInsets();
  const { edgeInset } = useBottomInsets();
  return (
    <Overlay visible={visible} onClose={onClose} label={title}>
      <KeyboardSafeView bottomInset={edgeInset}>
        <View
          style={[styles.container, { paddingTop: top + spacing.lg, paddingBottom: edgeInset }]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.dialog}
            contentContainerStyle={styles.content}
          >
            {icon && (
              <View style={styles.icon}>
                <IconDisc icon={icon} size={64} tone={tone} glow />
              </View>
            )}
            <AppText variant="dialog" align="center">
              {title}
            </AppText>
            {message ? (
              <AppText tone="secondary" align="center">
                {message}
              </AppText>
            ) : null}
            {children}
            <ButtonStack actions={actions} style={styles.actions} />
          </ScrollView>
        </View>
      </KeyboardSafeView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.dialog,
    backgroundColor: colors.sheet,
  },
  content: { gap: spacing.sm, padding: spacing.xxl },
  icon: { alignSelf: 'center', marginVertical: spacing.sm },
  actions: { marginTop: spacing.lg },
});
