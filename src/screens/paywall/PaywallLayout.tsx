import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { PlusTag } from '../../components/PlusTag';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../config/theme';
import { useRootNavigation } from '../../hooks/useRootNavigation';

type PaywallLayoutProps = { headline: string; footer?: ReactNode; children: ReactNode };

export function PaywallLayout({ headline, footer, children }: PaywallLayoutProps) {
  const navigation = useRootNavigation();
  return (
    <Screen
      scroll
      background="purchase"
      header={
        <ScreenHeader onClose={() => navigation.goBack()}>
          <PlusTag size="large" />
        </ScreenHeader>
      }
      footer={footer}
      contentStyle={styles.content}
    >
      <AppText variant="hero">{headline}</AppText>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
