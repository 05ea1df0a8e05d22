import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import type { DocumentId } from '../../config/documents/documents';
import { sizes, spacing } from '../../config/theme';
import { useRootNavigation } from '../../hooks/useRootNavigation';

export function LegalNotice() {
  const navigation = useRootNavigation();

  function renderLink(documentId: DocumentId, label: string) {
    return (
      <Touchable
        role="link"
        onPress={() => navigation.navigate('Document', { documentId })}
        style={styles.link}
      >
        <AppText variant="captionStrong" tone="accent">
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.notice}>
      <AppText variant="caption" tone="muted">
        By continuing you accept our
      </AppText>
      {renderLink('terms', 'Terms')}
      <AppText variant="caption" tone="muted">
        and
      </AppText>
      {renderLink('privacy', 'Privacy policy')}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    // The links' touch targets already provide the space that the screen adds below its content.
    marginBottom: -spacing.xxl,
  },
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
