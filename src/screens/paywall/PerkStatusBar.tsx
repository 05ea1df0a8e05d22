import { formatDuration } from '@daylit/domain/formatDuration';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { StatusPill } from '../../components/StatusPill';
import { spacing } from '../../config/theme';
import { useBoostRemainingMs } from '../../hooks/plus/useBoost';
import { useOpenTravel } from '../../hooks/plus/useOpenTravel';
import { usePerkSwitches } from '../../hooks/plus/usePerkSwitches';
import { BoostSheet } from '../boost/BoostSheet';
import { formatCountdown } from '../boost/formatCountdown';
import { IncognitoDialog } from './IncognitoDialog';
import { PERK_COPY } from './perkCopy';

type PerkStatusBarProps = { style?: StyleProp<ViewStyle> };

/** Has its own gutter, and takes no space while no boost, incognito or trip is on. */
export function PerkStatusBar({ style }: PerkStatusBarProps) {
  const { isIncognito, isIncognitoLapsed, travelCityName, returnHome, isPending } =
    usePerkSwitches();
  const boostRemainingMs = useBoostRemainingMs();
  const openTravel = useOpenTravel();
  const [openOverlay, setOpenOverlay] = useState<'boost' | 'incognito' | null>(null);
  const closeOverlay = () => setOpenOverlay(null);

  return (
    <>
      {(boostRemainingMs > 0 || isIncognito || travelCityName !== null) && (
        <View style={[styles.bar, style]}>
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
        </View>
      )}
      <BoostSheet visible={openOverlay === 'boost'} onClose={closeOverlay} />
      <IncognitoDialog visible={openOverlay === 'incognito'} onClose={closeOverlay} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
});
