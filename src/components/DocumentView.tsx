import { StyleSheet, View } from 'react-native';
import { spacing } from '../config/theme';
import { AppText } from './AppText';
import { SectionHeader } from './SectionHeader';

type DocumentViewProps = {
  title?: string;
  intro?: string;
  sections: readonly { heading: string; paragraphs: readonly string[] }[];
};

/** Render it inside a scrolling container. It takes focus so a hardware keyboard can scroll it. */
export function DocumentView({ title, intro, sections }: DocumentViewProps) {
  return (
    <View role="document" tabIndex={0} style={styles.document}>
      {title ? <AppText variant="title">{title}</AppText> : null}
      {intro ? <AppText style={styles.paragraph}>{intro}</AppText> : null}
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <SectionHeader title={heading} />
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} selectable tone="secondary" style={styles.paragraph}>
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  document: { gap: spacing.md },
  section: { gap: spacing.sm, paddingTop: spacing.md },
  paragraph: { lineHeight: 24 },
});
