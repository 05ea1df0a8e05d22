import { PERKS, type Perk } from '@daylit/domain/model/billing';
import { union } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { spacing, typography } from '../../config/theme';
import { PERK_COPY } from './perkCopy';

type PerkListProps = { leadingPerk: Perk | undefined };

export function PerkList({ leadingPerk }: PerkListProps) {
  const perks = leadingPerk ? union([leadingPerk], PERKS) : PERKS;
  return (
    <View role="list" style={styles.list}>
      {perks.map((perk) => {
        const { icon, name, description } = PERK_COPY[perk];
        return (
          <View key={perk} role="listitem" style={styles.row}>
            <View style={styles.icon}>
              <Icon name={icon} size={16} tone="gold" />
            </View>
            {perk === leadingPerk ? (
              <View style={styles.text}>
                <AppText variant="bodyStrong">{name}</AppText>
                <AppText variant="small" tone="secondary">
                  {description}
                </AppText>
              </View>
            ) : (
              <AppText tone="secondary" style={styles.text}>
                {name}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  icon: {
    width: spacing.xxl,
    height: typography.body.lineHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
