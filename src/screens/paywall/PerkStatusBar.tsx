import { formatDuration } from '@daylit/domain/formatDuration';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { StatusPill } from '../../components/StatusPill';
import { spacing } from '../../config/theme';
import { useBoostRemainingMs } from '../../hooks/plus/useBoost';
import { useOpenTravel } from '../../hooks/plus/useOpenTravel';
import { usePerkSwitches } from '../../hooks/plus/usePerkSwitches';
import { BoostSheet } from '../boost/BoostSheet';
import { formatCountdown } from '../boost/formatCountdown';
import { IncognitoDialog } from './IncognitoDialog';
import { PERK_COPY } from './perkCopy';

/** One row with its own gutter. It takes no space while no boost, incognito or trip is on. */
export function PerkStatusBar() {
  const { isIncognito, isIncognitoLapsed, travelCityName, returnHome, isPending } =
    usePerkSwitches();
  const boostRemainingMs = useBoostRemainingMs();
  const openTravel = useOpenTravel();
  const [openOverlay, setOpenOverlay] = useState<'boost' | 'incognito' | null>(null);
  const closeOverlay = () => setOpenOverlay(null);

  return (
    <>
      {(boostRemainingMs > 0 || isIncognito || travelCityName !== null) && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.bar}
          contentContainerStyle={styles.pills}
        >
          {boostRemainingMs > 0 && (
            <StatusPill
              icon="bolt"
              tone="boost"
              label={`Boost ${formatCountdown(boostRemainingMs)}`}
              accessibilityLabel={`Boost running, ${formatDuration(boostRemainingMs)} left`}
              onPress={() => setOpenOverlay('boost')}
            />
          )}
          {isIncognito && (
            <StatusPill
              icon={PERK_COPY.incognito.icon}
              tone="gold"
              label={isIncognitoLapsed ? 'Still hidden · Swiping is paused' : 'Incognito is on'}
              onPress={() => setOpenOverlay('incognito')}
            />
          )}
          {travelCityName !== null && (
            <>
              <StatusPill
                icon={PERK_COPY.travel.icon}
                tone="gold"
                label={`Visiting ${travelCityName}`}
                onPress={openTravel}
              />
              <StatusPill icon="house" label="Back home" busy={isPending} onPress={returnHome} />
            </>
          )}
        </ScrollView>
      )}
      <BoostSheet visible={openOverlay === 'boost'} onClose={closeOverlay} />
      <IncognitoDialog visible={openOverlay === 'incognito'} onClose={closeOverlay} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  pills: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
