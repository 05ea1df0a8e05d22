import { DISCOVERY_LIMITS } from '@daylit/domain/limits/discovery';
import { SEEKING_LABELS } from '@daylit/domain/profile/genderLabels';
import { isEqual, omit } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { PreferenceSliders } from '../../components/PreferenceSliders';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../config/theme';
import { usePerkSwitches } from '../../hooks/plus/usePerkSwitches';
import { useOwnUser, useSaveProfile } from '../../hooks/useAccount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { RootScreenProps } from '../../navigation/routeParams';
import { HardFilterRow } from '../paywall/HardFilterRow';
import { TravelRow } from '../travel/TravelRow';
import { PreferredBadges } from './PreferredBadges';

export function FiltersScreen({ navigation }: RootScreenProps<'Filters'>) {
  const user = useOwnUser();
  const savedPrefs = omit(user.prefs, ['hard']);
  const { hasHardFilters } = usePerkSwitches();
  const saveProfile = useSaveProfile();
  const [prefs, setPrefs] = useState(savedPrefs);
  const [isSaved, setIsSaved] = useState(false);
  const hasChanges = !isEqual(prefs, savedPrefs);
  const nearbyKm = Math.max(DISCOVERY_LIMITS.nearbyKm, prefs.distanceKm);

  useDiscardGuard(hasChanges && !isSaved);
  // Closing waits for the render that lifts the discard guard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function saveFilters() {
    if (hasChanges) saveProfile({ prefs });
    setIsSaved(true);
  }

  return (
    <Screen
      scroll
      header={<ScreenHeader title="Filters" onBack={() => navigation.goBack()} />}
      footer={<Button label="Save filters" onPress={saveFilters} />}
      contentStyle={styles.content}
    >
      {hasHardFilters ? (
        <Banner
          tone="gold"
          icon="filter"
          text="Hard filters are on. You only see people who fit."
        />
      ) : (
        <Banner
          text={`People who fit your filters rank higher. You still see everyone else within ${nearbyKm} km.`}
        />
      )}
      <PreferenceSliders value={prefs} onChange={setPrefs} />
      <PreferredBadges
        badgeIds={prefs.badgeIds}
        isRequired={hasHardFilters}
        onChange={(badgeIds) => setPrefs({ ...prefs, badgeIds })}
      />
      <Panel divided>
        <HardFilterRow />
        <TravelRow />
      </Panel>
      <Panel divided>
        <ListRow
          icon="user-group"
          title="Who you want to see"
          subtitle={user.seeking.map((gender) => SEEKING_LABELS[gender]).join(', ')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
