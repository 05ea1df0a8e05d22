import { StyleSheet, View } from 'react-native';
import { spacing } from '../config/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

type FieldErrorProps = { message: string | null | undefined };

export function FieldError({ message }: FieldErrorProps) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="circle-exclamation" size={13} tone="danger" />
      <AppText role="alert" variant="small" tone="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  message: { flexShrink: 1 },
});
