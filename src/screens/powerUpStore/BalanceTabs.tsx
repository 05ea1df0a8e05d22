import { POWER_UPS, type PowerUp } from '@daylit/domain/model/billing';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useAccountDocument } from '../../hooks/useAccount';
import { POWER_UP_COPY } from './powerUpCopy';

/** In a narrower window the five titles do not fit in one row. */
const MIN_TITLED_WIDTH = 360;

type BalanceTabsProps = { selected: PowerUp; onSelect: (powerUp: PowerUp) => void };

export function BalanceTabs({ selected, onSelect }: BalanceTabsProps) {
  const balance = useAccountDocument('balance');
  const hasTitles = useWindowDimensions().width >= MIN_TITLED_WIDTH;
  return (
    <View role="tablist" aria-label="Your power-ups" style={styles.tabs}>
      {POWER_UPS.map((powerUp) => {
        const { icon, tone, title } = POWER_UP_COPY[powerUp];
        const isSelected = powerUp === selected;
        return (
          <Touchable
            key={powerUp}
            role="tab"
            label={balance ? `${title}, you have ${balance[powerUp]}` : title}
            aria-selected={isSelected}
            onPress={() => onSelect(powerUp)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <View style={styles.count}>
              <Icon name={icon} size={13} tone={isSelected ? 'onLight' : tone} />
              <AppText variant="button" tone={isSelected ? 'onLight' : 'primary'}>
                {balance?.[powerUp] ?? '–'}
              </AppText>
            </View>
            {hasTitles && (
              <AppText variant="caption" tone={isSelected ? 'onLight' : 'secondary'}>
                {title}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.photo,
    backgroundColor: colors.photoPill,
  },
  selectedTab: { backgroundColor: colors.selected },
  count: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
