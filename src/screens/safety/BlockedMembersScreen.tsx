import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import type { BlockedMember } from '@daylit/domain/contract/safety';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../config/theme';
import { useBlockedMembers } from '../../hooks/safety/useBlockedMembers';
import { useBottomInsets } from '../../hooks/useBottomInsets';
import { useConfirm } from '../../hooks/useConfirm';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useToast } from '../../hooks/useToast';
import { formatShortDate } from '../../utils/formatDate';

export function BlockedMembersScreen() {
  const navigation = useRootNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { edgeInset } = useBottomInsets();
  const { members, unblockMember, refusal, isFetching, hasNextPage, loadNextPage, reloadPages } =
    useBlockedMembers();

  async function requestUnblock({ userId, name }: BlockedMember) {
    const isConfirmed = await confirm({
      title: `Unblock ${name}?`,
      message: 'You may see each other in Discover again. A match that ended won’t come back.',
      confirmLabel: 'Unblock',
    });
    if (!isConfirmed) return;
    unblockMember(userId);
    showToast(`${name} is unblocked.`, 'success');
  }

  function renderMember({ item: member }: { item: BlockedMember }) {
    return (
      <Panel divided>
        <ListRow
          title={member.name}
          subtitle={`Since ${formatShortDate(member.blockedAt)}`}
          right={
            <Button
              label="Unblock"
              accessibilityLabel={`Unblock ${member.name}`}
              variant="secondary"
              size="small"
              onPress={() => void requestUnblock(member)}
            />
          }
        />
      </Panel>
    );
  }

  function renderPlaceholder() {
    if (members) {
      return (
        <EmptyState
          icon="user-shield"
          title="You haven’t blocked anyone"
          text="You can block someone from their profile or your chat. We never tell them."
        />
      );
    }
    if (!refusal) return <LoadingState />;
    return (
      <ErrorState message={describeRefusal(refusal)} onRetry={reloadPages} busy={isFetching} />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Blocked members" onBack={() => navigation.goBack()} />}
      padded={false}
      bleedBottom
    >
      <FlatList
        data={members}
        keyExtractor={(member) => member.userId}
        renderItem={renderMember}
        ListHeaderComponent={
          members?.length ? (
            <AppText tone="secondary" style={styles.intro}>
              You and these people can’t see or message each other. They haven’t been told.
            </AppText>
          ) : null
        }
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          <>
            {members && refusal && (
              <Banner icon="circle-exclamation" text={describeRefusal(refusal)} />
            )}
            {hasNextPage && (
              <Button
                label="Show more"
                variant="secondary"
                size="medium"
                busy={isFetching}
                onPress={loadNextPage}
              />
            )}
          </>
        }
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={[styles.list, { paddingBottom: edgeInset }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
  footer: { gap: spacing.sm },
  intro: { marginVertical: spacing.sm },
});
