import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../config/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

type QuestionLayoutProps = { title: string; subtitle?: string; children?: ReactNode };

/** The content of a page that asks one question. Render it inside a scrolling `Screen`. */
export function QuestionLayout({ title, subtitle, children }: QuestionLayoutProps) {
  useAnnouncement(title);
  return (
    <View style={styles.layout}>
      <View style={styles.question}>
        <AppText variant="title">{title}</AppText>
        {subtitle ? <AppText tone="secondary">{subtitle}</AppText> : null}
      </View>
      <View style={styles.answer}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flexGrow: 1, gap: spacing.xxl, paddingTop: spacing.lg },
  question: { gap: spacing.sm },
  answer: { flexGrow: 1, gap: spacing.lg },
});
