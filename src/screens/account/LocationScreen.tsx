import type { LocationChoice } from '@daylit/domain/contract/accounts';
import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { formatDuration } from '@daylit/domain/formatDuration';
import { getManualCityState, type ManualCityState } from '@daylit/domain/profile/manualCity';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { ButtonStack } from '../../components/ButtonStack';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { spacing } from '../../config/theme';
import { useDeviceLocator } from '../../hooks/account/useDeviceLocator';
import { useHasDevicePosition } from '../../hooks/account/useHasDevicePosition';
import { useOwnUser } from '../../hooks/useAccount';
import { useOperation } from '../../hooks/useOperation';
import { useServerTime } from '../../hooks/useServerTime';
import { useToast } from '../../hooks/useToast';
import type { RootScreenProps } from '../../navigation/routeParams';
import { TravelRow } from '../travel/TravelRow';
import { CitySheet } from './CitySheet';
import { LocationSummary } from './LocationSummary';
import { LocatorFailureBanner } from './LocatorFailureBanner';

function describeCityState(state: ManualCityState): string | null {
  if (state.phase === 'changeable') return null;
  return state.phase === 'correctable'
    ? `Wrong city? You have ${formatDuration(state.remainingMs)} to correct it.`
    : describeRefusal({ code: 'cityChangeTooSoon', retryAfterMs: state.remainingMs });
}

export function LocationScreen({ navigation }: RootScreenProps<'Location'>) {
  const showToast = useToast();
  const user = useOwnUser();
  const cityState = getManualCityState(user.manualCitySetAt, useServerTime());
  const { hasDevicePosition, checkDevicePosition } = useHasDevicePosition();
  const { locateDevice, isLocating, failure, dismissFailure, openSystemSettings } =
    useDeviceLocator();
  const { runOperation: setLocation, isPending: isSaving } = useOperation('setLocation');
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  const isFollowingDevice = user.locationSource === 'device' && hasDevicePosition !== false;
  const canChooseCity = cityState.phase !== 'locked';
  const cityNotice = isFollowingDevice ? null : describeCityState(cityState);

  function describeSource(): string {
    if (user.locationSource === 'city')
      return 'You chose this city. It’s used until your phone can find you.';
    return isFollowingDevice
      ? 'From your phone. It updates each time you open Daylit.'
      : 'This is where your phone last found you.';
  }

  async function saveLocation(location: LocationChoice) {
    const outcome = await setLocation({ location });
    if (!outcome.ok) {
      showToast(describeRefusal(outcome.refusal), 'error');
      return;
    }
    setIsSearchOpen(false);
    dismissFailure();
    showToast('Location updated.', 'success');
  }

  async function saveDevicePosition() {
    const location = await locateDevice();
    if (!location) return;
    checkDevicePosition();
    await saveLocation(location);
  }

  const actions = [
    {
      label: 'Use my location',
      icon: 'location-arrow',
      busy: isLocating || isSaving,
      onPress: () => void saveDevicePosition(),
    },
    {
      label: 'Choose a city',
      icon: 'magnifying-glass',
      disabled: !canChooseCity,
      onPress: () => setIsSearchOpen(true),
    },
  ] as const;

  return (
    <Screen
      scroll
      header={<ScreenHeader title="Location" onBack={() => navigation.goBack()} />}
      footer={!isFollowingDevice && <ButtonStack actions={actions} />}
      contentStyle={styles.content}
    >
      <LocatorFailureBanner
        failure={failure}
        canChooseCity={canChooseCity}
        onOpenSettings={openSystemSettings}
      />
      {cityNotice ? <Banner icon="clock" text={cityNotice} /> : null}
      <LocationSummary title={user.cityName} text={describeSource()} />
      <Panel divided>
        <ListRow
          icon="shield-halved"
          title="Your position stays private"
          subtitle="We keep only your rough area. People see a rounded distance."
        />
        <TravelRow />
      </Panel>
      <CitySheet
        visible={isSearchOpen}
        isSaving={isSaving}
        onClose={() => setIsSearchOpen(false)}
        onSelect={(city) => void saveLocation({ source: 'city', cityId: city.id })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
