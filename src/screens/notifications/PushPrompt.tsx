import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconDisc } from '../../components/IconDisc';
import { Panel } from '../../components/Panel';
import { spacing } from '../../config/theme';
import { usePushPermission } from '../../hooks/notifications/usePushPermission';

type PushPromptProps = {
  /** What notifications would bring on the screen that shows the prompt. */
  text: string;
};

/** Precedes the system's dialog, which iOS shows only once. Hidden once it has been answered. */
export function PushPrompt({ text }: PushPromptProps) {
  const { shouldPrompt, requestPermission, dismissPrompt } = usePushPermission();
  if (!shouldPrompt) return null;
  return (
    <Panel style={styles.panel}>
      <View style={styles.message}>
        <IconDisc icon="bell" size={36} tone="accent" />
        <AppText variant="small" style={styles.text}>
          {text}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button variant="link" size="small" label="No thanks" onPress={dismissPrompt} />
        <Button
          variant="white"
          size="small"
          label="Notify me"
          onPress={() => void requestPermission()}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingBottom: spacing.sm },
  message: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
});
