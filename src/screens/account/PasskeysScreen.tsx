import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import type { PasskeySummary } from '@daylit/domain/contract/signIn';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../config/theme';
import { usePasskeys } from '../../hooks/account/usePasskeys';
import type { RootScreenProps } from '../../navigation/routeParams';
import { formatShortDate } from '../../utils/formatDate';

const EXPLANATION =
  'A passkey signs you in with your face, fingerprint or screen lock. There’s no code to wait for.';

function describeUsage({ createdAt, lastUsedAt }: PasskeySummary): string {
  const lastUse = lastUsedAt === null ? 'Not used yet' : `Last used ${formatShortDate(lastUsedAt)}`;
  return `Added ${formatShortDate(createdAt)}\n${lastUse}`;
}

export function PasskeysScreen({ navigation }: RootScreenProps<'Passkeys'>) {
  const { query, addPasskey, isAdding, removePasskey, isRemoving } = usePasskeys();
  const { data, refusal, isFetching, reloadData } = query;

  function renderContent() {
    if (!data && refusal) {
      return (
        <ErrorState message={describeRefusal(refusal)} busy={isFetching} onRetry={reloadData} />
      );
    }
    if (!data) return <LoadingState />;
    if (data.passkeys.length === 0) {
      return <EmptyState icon="key" title="No passkeys yet" text={EXPLANATION} />;
    }
    return (
      <>
        <AppText tone="secondary">{EXPLANATION}</AppText>
        <Panel divided>
          {data.passkeys.map((passkey) => (
            <ListRow
              key={passkey.id}
              icon="key"
              title={passkey.name}
              subtitle={describeUsage(passkey)}
              right={
                <IconButton
                  icon="trash"
                  tone="danger"
                  label={`Remove ${passkey.name}, added ${formatShortDate(passkey.createdAt)}`}
                  disabled={isRemoving}
                  onPress={() => void removePasskey(passkey)}
                />
              }
            />
          ))}
        </Panel>
      </>
    );
  }

  const footer = addPasskey ? (
    <Button label="Add a passkey" icon="plus" busy={isAdding} onPress={() => void addPasskey()} />
  ) : (
    <Banner text="This phone can’t add passkeys." />
  );

  return (
    <Screen
      scroll
      header={<ScreenHeader title="Passkeys" onBack={() => navigation.goBack()} />}
      footer={data && footer}
      contentStyle={styles.content}
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
