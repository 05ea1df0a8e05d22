import { PROFILE_LIMITS } from '@daylit/domain/limits/profile';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { IdentityBadgePicker } from '../../components/IdentityBadgePicker';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { spacing } from '../../config/theme';
import { useProfileForm } from '../../hooks/photos/useProfileForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { RootScreenProps } from '../../navigation/routeParams';
import { AboutFields } from './AboutFields';

const TABS = [
  { value: 'about', label: 'About you' },
  { value: 'badges', label: 'Badges' },
] as const;

export type EditProfileTab = (typeof TABS)[number]['value'];

export function EditProfileScreen({ navigation, route }: RootScreenProps<'EditProfile'>) {
  const form = useProfileForm();
  const scrollRef = useRef<ScrollView>(null);
  const [tab, setTab] = useState<EditProfileTab>(route.params?.tab ?? 'about');
  const { identityBadgeIds } = form.values;

  useDiscardGuard(form.hasUnsavedChanges);
  useEffect(() => {
    if (form.isSaved) navigation.goBack();
  }, [form.isSaved, navigation]);

  function handleSavePress() {
    const invalidField = form.submitForm();
    if (invalidField === undefined) return;
    setTab(invalidField === 'identityBadgeIds' ? 'badges' : 'about');
    if (invalidField === 'seeking') scrollRef.current?.scrollToEnd();
    else scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      scroll
      scrollProps={{ ref: scrollRef }}
      header={<ScreenHeader title="Edit profile" onBack={() => navigation.goBack()} />}
      footer={
        <Button label="Save changes" disabled={!form.hasUnsavedChanges} onPress={handleSavePress} />
      }
      contentStyle={styles.content}
    >
      <SegmentedTabs options={TABS} value={tab} onChange={setTab} />
      {tab === 'about' ? (
        <AboutFields form={form} />
      ) : (
        <>
          <AppText tone="secondary">
            {identityBadgeIds.length} of {PROFILE_LIMITS.maxIdentityBadges} picked. People who share
            them come first.
          </AppText>
          <FieldError message={form.getFieldError('identityBadgeIds')} />
          <IdentityBadgePicker
            selectedIds={identityBadgeIds}
            onChange={(selectedIds) => form.changeValues({ identityBadgeIds: selectedIds })}
            maxCount={PROFILE_LIMITS.maxIdentityBadges}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl } });
