import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { spacing } from '../../config/theme';
import type { Checkout } from '../../hooks/plus/useCheckout';
import { usePorts } from '../../hooks/usePorts';
import { useRootNavigation } from '../../hooks/useRootNavigation';

type PaywallLinksProps = { checkout: Checkout };

export function PaywallLinks({ checkout }: PaywallLinksProps) {
  const navigation = useRootNavigation();
  const { billing } = usePorts();
  return (
    <View style={styles.row}>
      {billing && (
        <Button
          variant="link"
          label="Restore purchases"
          busy={checkout.activeTask === 'restore'}
          onPress={checkout.restoreSubscription}
          style={styles.link}
        />
      )}
      <Button
        variant="link"
        label="Terms"
        onPress={() => navigation.navigate('Document', { documentId: 'terms' })}
        style={styles.link}
      />
      <Button
        variant="link"
        label="Privacy"
        onPress={() => navigation.navigate('Document', { documentId: 'privacy' })}
        style={styles.link}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { paddingHorizontal: spacing.sm },
});
