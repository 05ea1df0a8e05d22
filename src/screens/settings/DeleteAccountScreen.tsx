import { CHAT_LIMITS } from '@daylit/domain/limits/chat';
import { DAY_MS } from '@daylit/domain/time';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../config/theme';
import { useSubscriptionManagement } from '../../hooks/plus/useSubscriptionManagement';
import { useDeleteAccount } from '../../hooks/settings/useDeleteAccount';
import { useAccountDocument } from '../../hooks/useAccount';
import { useConfirm } from '../../hooks/useConfirm';
import type { RootScreenProps } from '../../navigation/routeParams';
import { DocumentRow } from './DocumentRow';
import { ExportDataRow } from './ExportDataRow';

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>) {
  const managementAction = useSubscriptionManagement();
  const hasProfile = Boolean(useAccountDocument('user'));
  const entitlement = useAccountDocument('entitlement');
  const confirm = useConfirm();
  const { deleteAccount, isDeleting, needsAppleConfirmation } = useDeleteAccount();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete your account for good?',
      message: needsAppleConfirmation
        ? 'This can’t be undone. Apple will ask you to confirm it’s you.'
        : 'This can’t be undone.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      destructive: true,
    });
    if (isConfirmed) await deleteAccount();
  }

  return (
    <Screen
      scroll
      header={<ScreenHeader title="Delete account" onBack={() => navigation.goBack()} />}
      footer={
        <Button
          variant="danger"
          label="Delete my account"
          busy={isDeleting}
          onPress={() => void confirmDeletion()}
        />
      }
      contentStyle={styles.content}
    >
      {entitlement?.willRenew && (
        <Banner
          icon="crown"
          tone="gold"
          title="Your store will keep billing you"
          text="Deleting your account doesn’t cancel Daylit Plus. Cancel it in your app store first."
          action={managementAction}
        />
      )}
      <Panel divided>
        <ListRow
          icon="user"
          title="Your profile goes"
          subtitle="With your photos, album and badges."
        />
        <ListRow
          icon="comment"
          title="Your matches end"
          subtitle="Neither of you can read the chat."
        />
        <ListRow
          icon="bolt"
          title="Your power-ups are lost"
          subtitle="A store subscription runs until you cancel it there."
        />
      </Panel>
      <AppText variant="small" tone="secondary">
        To keep others safe, your messages stay on our servers, unseen, for{' '}
        {CHAT_LIMITS.endedMatchRetentionMs / DAY_MS} days. The privacy page lists all that we keep.
      </AppText>
      <Panel divided>
        {hasProfile && <ExportDataRow />}
        <DocumentRow documentId="privacy" />
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
});
