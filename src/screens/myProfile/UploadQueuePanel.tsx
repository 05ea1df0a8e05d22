import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { colors, sizes, spacing } from '../../config/theme';
import type { QueuedUpload } from '../../hooks/photos/useUploadQueue';

const STATUS_TEXT = { waiting: 'Waiting', sending: 'Adding…', added: 'Added', failed: 'Not added' };

type UploadQueuePanelProps = {
  queue: QueuedUpload[];
  onRetry: (upload: QueuedUpload) => void;
  onDismiss: (upload: QueuedUpload) => void;
};

export function UploadQueuePanel({ queue, onRetry, onDismiss }: UploadQueuePanelProps) {
  if (queue.length === 0) return null;
  return (
    <Panel divided>
      {queue.map((upload, index) => {
        const { id, image, state } = upload;
        return (
          <View key={id} style={styles.upload}>
            <View style={styles.row}>
              <Image
                source={image.previewUri}
                cachePolicy="none"
                accessibilityLabel=""
                style={styles.preview}
              />
              <AppText variant="label" style={styles.status}>
                {STATUS_TEXT[state.status]}
              </AppText>
              {state.status === 'sending' && (
                <ActivityIndicator aria-hidden color={colors.accent} />
              )}
              {state.status === 'added' && <Icon name="circle-check" tone="success" />}
              {state.status === 'failed' && state.canRetry && (
                <IconButton
                  icon="rotate-right"
                  label={`Try upload ${index + 1} again`}
                  onPress={() => onRetry(upload)}
                />
              )}
              {state.status === 'failed' && (
                <IconButton
                  icon="xmark"
                  label={`Dismiss upload ${index + 1}`}
                  onPress={() => onDismiss(upload)}
                />
              )}
            </View>
            {state.status === 'failed' && <FieldError message={state.errorText} />}
          </View>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  upload: { gap: spacing.sm, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  preview: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: spacing.sm,
    backgroundColor: colors.imagePlaceholder,
  },
  status: { flex: 1, marginLeft: spacing.sm },
});
