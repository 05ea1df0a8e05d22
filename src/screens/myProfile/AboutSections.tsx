import { getIdentityBadges } from '@daylit/domain/catalog/identityBadges';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BadgeChip } from '../../components/BadgeChip';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/ChipRow';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../config/theme';
import { useOwnUser } from '../../hooks/useAccount';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { EditProfileTab } from './EditProfileScreen';

export function AboutSections() {
  const { bio, identityBadgeIds } = useOwnUser();
  return (
    <>
      <EditableSection title="Identity badges" tab="badges">
        <ChipRow>
          {getIdentityBadges(identityBadgeIds).map((badge) => (
            <BadgeChip key={badge.id} badge={badge} />
          ))}
        </ChipRow>
      </EditableSection>
      <EditableSection title="Bio" tab="about">
        <AppText tone={bio ? 'primary' : 'secondary'}>
          {bio || 'Add a few lines, so that a match has something to ask about.'}
        </AppText>
      </EditableSection>
    </>
  );
}

type EditableSectionProps = { title: string; tab: EditProfileTab; children: ReactNode };

function EditableSection({ title, tab, children }: EditableSectionProps) {
  const navigation = useRootNavigation();
  const editButton = (
    <Button
      variant="link"
      label="Edit"
      accessibilityLabel={`Edit ${title.toLowerCase()}`}
      onPress={() => navigation.navigate('EditProfile', { tab })}
      style={styles.editButton}
    />
  );
  return (
    <View style={styles.section}>
      <SectionHeader title={title} right={editButton} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.sm },
  editButton: { marginRight: -spacing.md },
});
