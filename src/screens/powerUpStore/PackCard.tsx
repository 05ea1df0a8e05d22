import type { Offer } from '@daylit/domain/billing/offers';
import type { Pack } from '@daylit/domain/billing/products';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../config/theme';
import { inflectNoun } from '../../utils/formatCount';
import { SavingTag } from '../paywall/SavingTag';
import { POWER_UP_COPY } from './powerUpCopy';

type PackCardProps = { offer: Offer<Pack>; selected: boolean; onPress: () => void };

export function PackCard({ offer, selected, onPress }: PackCardProps) {
  const { icon, tone, unit } = POWER_UP_COPY[offer.benefit];
  const textTone = selected ? 'onLight' : 'primary';
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.card, selected && styles.selectedCard]}
    >
      <Icon name={icon} size={20} tone={selected ? 'onLight' : tone} />
      <View style={styles.quantity}>
        <AppText role="none" variant="hero" tone={textTone}>
          {offer.quantity}
        </AppText>
        <AppText variant="small" tone={selected ? 'onLight' : 'secondary'}>
          {inflectNoun(offer.quantity, unit)}
        </AppText>
      </View>
      <AppText variant="button" tone={textTone}>
        {offer.displayPrice}
      </AppText>
      <SavingTag percent={offer.savingPercent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minWidth: 88,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.selected, backgroundColor: colors.selected },
  quantity: { alignItems: 'center' },
});
