import { NOTIFICATION_KINDS, type NotificationKind } from '@daylit/domain/push';
import { useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Panel } from '../../components/Panel';
import type { RowContentProps } from '../../components/RowContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ToggleRow } from '../../components/ToggleRow';
import { spacing } from '../../config/theme';
import { usePushPermission } from '../../hooks/notifications/usePushPermission';
import { useOwnUser, useSaveProfile } from '../../hooks/useAccount';
import type { RootScreenProps } from '../../navigation/routeParams';

const ROWS: Record<NotificationKind, RowContentProps> = {
  match: { icon: 'heart', title: 'New matches' },
  message: { icon: 'comment', title: 'Messages', subtitle: 'Their text is never shown.' },
  game: { icon: 'dice', title: 'Games' },
  superLike: { icon: 'star', title: 'Super likes' },
  photoReminder: { icon: 'camera', title: 'Photo reminders', subtitle: 'Before a photo expires.' },
};

export function NotificationSettingsScreen({
  navigation,
}: RootScreenProps<'NotificationSettings'>) {
  const { notifications } = useOwnUser();
  const saveProfile = useSaveProfile();
  const { needsPermission, requestPermission } = usePushPermission();
  const [isBlocked, setIsBlocked] = useState(false);

  async function allowNotifications() {
    setIsBlocked((await requestPermission()) === 'blocked');
  }

  return (
    <Screen
      scroll
      header={<ScreenHeader title="Notifications" onBack={() => navigation.goBack()} />}
      contentStyle={styles.content}
    >
      {needsPermission && (
        <Banner
          icon="bell-slash"
          tone="accent"
          title="Notifications are off on this phone"
          text={
            isBlocked
              ? 'Allow them for Daylit in your phone’s settings.'
              : 'Allow them to hear about the things you choose below.'
          }
          action={
            isBlocked
              ? { label: 'Open settings', onPress: () => void Linking.openSettings() }
              : { label: 'Allow notifications', onPress: () => void allowNotifications() }
          }
        />
      )}
      <Panel divided>
        {NOTIFICATION_KINDS.map((kind) => (
          <ToggleRow
            key={kind}
            {...ROWS[kind]}
            value={notifications[kind]}
            onChange={(isEnabled) =>
              saveProfile({ notifications: { ...notifications, [kind]: isEnabled } })
            }
          />
        ))}
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
});
