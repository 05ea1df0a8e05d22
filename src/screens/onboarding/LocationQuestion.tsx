import type { City } from '@daylit/domain/contract/accounts';
import { compact, uniq } from 'es-toolkit';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { useDeviceLocator } from '../../hooks/account/useDeviceLocator';
import { useOnboardingDraft } from '../../hooks/onboarding/useOnboardingDraft';
import { CitySheet } from '../account/CitySheet';
import { LocationSummary } from '../account/LocationSummary';
import { LocatorFailureBanner } from '../account/LocatorFailureBanner';
import { OnboardingPage } from './OnboardingPage';
import type { QuestionProps } from './onboardingSteps';

export function LocationQuestion({ onDone }: QuestionProps) {
  const { draft, updateDraft } = useOnboardingDraft();
  const { locateDevice, isLocating, failure, dismissFailure, openSystemSettings } =
    useDeviceLocator();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  async function chooseDevicePosition() {
    const choice = await locateDevice();
    if (!choice) return;
    setIsSearchOpen(false);
    updateDraft({ location: { choice, label: 'Your current area' } });
    onDone();
  }

  function chooseCity({ id, name, region, country }: City) {
    setIsSearchOpen(false);
    dismissFailure();
    updateDraft({
      location: {
        choice: { source: 'city', cityId: id },
        label: uniq(compact([name, region, country])).join(', '),
      },
    });
  }

  const deviceAction = {
    label: 'Use my location',
    icon: 'location-arrow',
    busy: isLocating,
    onPress: () => void chooseDevicePosition(),
  } as const;
  const cityAction = {
    label: 'Choose a city',
    icon: 'magnifying-glass',
    onPress: () => setIsSearchOpen(true),
  } as const;
  const choiceActions = failure ? [cityAction, deviceAction] : [deviceAction, cityAction];
  const actions = draft.location ? [{ label: 'Continue', onPress: onDone }] : choiceActions;

  return (
    <OnboardingPage
      step="location"
      title="Where are you?"
      subtitle="So we can show you people nearby. They see a rounded distance, never where you are."
      footer={actions.map((action, index) => (
        <Button key={action.label} variant={index === 0 ? 'primary' : 'link'} {...action} />
      ))}
    >
      <LocatorFailureBanner failure={failure} canChooseCity onOpenSettings={openSystemSettings} />
      {draft.location && (
        <Panel divided>
          <ListRow
            icon="check"
            iconTone="success"
            title={draft.location.label}
            right={
              <Button
                variant="link"
                label="Change"
                accessibilityLabel="Change location"
                onPress={() => updateDraft({ location: null })}
              />
            }
          />
        </Panel>
      )}
      <LocationSummary />
      <CitySheet
        visible={isSearchOpen}
        onClose={() => setIsSearchOpen(false)}
        onSelect={chooseCity}
      />
    </OnboardingPage>
  );
}
