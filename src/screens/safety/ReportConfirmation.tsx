import { StyleSheet, View } from 'react-native';
import { AlertDialog } from '../../components/AlertDialog';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { spacing } from '../../config/theme';
import { useReportConfirmation } from '../../hooks/safety/useReportSubmission';
import { useIsOnline } from '../../hooks/useIsOnline';

export function ReportConfirmation() {
  const { reportedName, closeConfirmation } = useReportConfirmation();
  const isOnline = useIsOnline();
  const steps: { icon: IconName; text: string }[] = [
    { icon: 'ban', text: `${reportedName ?? ''} is blocked, and won’t be told who reported.` },
    {
      icon: 'user-shield',
      text: isOnline
        ? 'A moderator will review your report.'
        : 'Your report goes to a moderator as soon as you’re back online.',
    },
    { icon: 'bell', text: 'We’ll let you know here once it’s been reviewed.' },
  ];

  return (
    <AlertDialog
      visible={reportedName !== null}
      onClose={closeConfirmation}
      icon="shield-heart"
      tone="success"
      title="Thanks for telling us"
      actions={[{ label: 'Done', onPress: closeConfirmation }]}
    >
      {steps.map(({ icon, text }) => (
        <View key={icon} style={styles.step}>
          <IconDisc icon={icon} size={36} />
          <AppText variant="small" tone="secondary" style={styles.stepText}>
            {text}
          </AppText>
        </View>
      ))}
    </AlertDialog>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xs },
  stepText: { flex: 1 },
});
