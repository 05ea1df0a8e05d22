import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import type { RefusalData } from '@daylit/domain/refusal';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { spacing } from '../../config/theme';
import { useFailedItemActions } from '../../hooks/chat/useOutgoingItems';
import { useOpenStore } from '../../hooks/plus/useOpenStore';
import { useAccountDocument } from '../../hooks/useAccount';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { OutgoingItem } from '../../store/conversations/outgoingItems';

type DeliveryFailureProps = { item: OutgoingItem; refusal: RefusalData };

export function DeliveryFailure({ item, refusal }: DeliveryFailureProps) {
  const { resendItem, discardItem } = useFailedItemActions(item);
  const openStore = useOpenStore();
  const creditCount = useAccountDocument('balance')?.games ?? 0;
  const reason = `Not sent. ${describeRefusal(refusal)}`;
  useAnnouncement(reason);

  return (
    <View style={styles.failure}>
      <AppText role="alert" variant="caption" tone="danger" align="right">
        {reason}
      </AppText>
      <View style={styles.actions}>
        <Button label="Delete" variant="link" onPress={discardItem} />
        {refusal.code === 'noCredit' && creditCount === 0 ? (
          <Button
            label="Get credits"
            variant="link"
            onPress={() => openStore('games', resendItem)}
          />
        ) : (
          <Button label="Send again" variant="link" onPress={resendItem} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { maxWidth: '100%', paddingTop: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginRight: -spacing.md,
  },
});
