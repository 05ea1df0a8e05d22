import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Wordmark } from '../../components/Wordmark';
import { spacing } from '../../config/theme';
import { useIsSubscriber, useOwnUser } from '../../hooks/useAccount';
import { usePorts } from '../../hooks/usePorts';
import type { RootScreenProps } from '../../navigation/routeParams';
import { IncognitoRow } from '../paywall/IncognitoRow';
import { AccountActionsPanel } from './AccountActionsPanel';
import { DocumentRow } from './DocumentRow';
import { SupportRow } from './SupportRow';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { appInfo, push, passkeys } = usePorts();
  const { cityName } = useOwnUser();
  const isSubscriber = useIsSubscriber();

  return (
    <Screen
      scroll
      header={<ScreenHeader title="Settings" onBack={() => navigation.goBack()} />}
      contentStyle={styles.content}
    >
      <Panel divided>
        <ListRow
          icon="crown"
          iconTone="gold"
          title="Daylit Plus"
          value={isSubscriber ? 'Your plan' : 'See the perks'}
          onPress={() => navigation.navigate('Paywall')}
        />
        <IncognitoRow />
      </Panel>
      <SettingsGroup title="Preferences">
        {push && (
          <ListRow
            icon="bell"
            title="Notifications"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        )}
        <ListRow
          icon="location-dot"
          title="Location"
          value={cityName}
          onPress={() => navigation.navigate('Location')}
        />
      </SettingsGroup>
      <SettingsGroup title="Safety and help">
        <ListRow
          icon="ban"
          title="Blocked members"
          onPress={() => navigation.navigate('BlockedMembers')}
        />
        <DocumentRow documentId="standards" />
        <DocumentRow documentId="safetyTips" />
        <SupportRow title="Contact support" />
      </SettingsGroup>
      <View style={styles.group}>
        <SectionHeader title="Account" />
        <AccountActionsPanel>
          {passkeys && (
            <ListRow icon="key" title="Passkeys" onPress={() => navigation.navigate('Passkeys')} />
          )}
        </AccountActionsPanel>
      </View>
      <SettingsGroup title="Legal">
        <DocumentRow documentId="terms" />
        <DocumentRow documentId="privacy" />
        <DocumentRow documentId="licenses" />
      </SettingsGroup>
      <View style={styles.version}>
        <Wordmark />
        <AppText variant="caption" tone="muted">
          Version {appInfo.version}
        </AppText>
      </View>
    </Screen>
  );
}

function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      <SectionHeader title={title} />
      <Panel divided>{children}</Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl, paddingTop: spacing.sm },
  group: { gap: spacing.sm },
  version: { alignItems: 'center', gap: spacing.xs },
});
