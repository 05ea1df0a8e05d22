import { POWER_UPS } from '@daylit/domain/model/billing';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../config/theme';
import { useOpenStore } from '../../hooks/plus/useOpenStore';
import { useAccountDocument } from '../../hooks/useAccount';
import { POWER_UP_COPY } from '../powerUpStore/powerUpCopy';

export function BalancesSection() {
  const openStore = useOpenStore();
  const balance = useAccountDocument('balance');
  return (
    <View style={styles.section}>
      <SectionHeader title="Power-ups" />
      {balance ? (
        <View style={styles.grid}>
          {POWER_UPS.map((powerUp) => {
            const { title, icon, tone } = POWER_UP_COPY[powerUp];
            return (
              <Touchable
                key={powerUp}
                label={`${title}: ${balance[powerUp]}. Get more`}
                onPress={() => openStore(powerUp)}
                style={styles.cell}
              >
                <Panel style={styles.card}>
                  <View style={styles.count}>
                    <Icon name={icon} tone={tone} size={16} />
                    <AppText variant="header">{balance[powerUp]}</AppText>
                  </View>
                  <AppText variant="caption" tone="secondary">
                    {title}
                  </AppText>
                </Panel>
              </Touchable>
            );
          })}
        </View>
      ) : (
        <Skeleton height={150} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '30%' },
  card: { alignItems: 'center', gap: spacing.xs, padding: spacing.md },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
