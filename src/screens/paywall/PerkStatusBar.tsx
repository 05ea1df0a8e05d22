import { formatDuration } from '@daylit/domain/formatDuration';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { StatusPill } from '../../components/StatusPill';
import { spacing } from '../../config/theme';
import { useBoostRemainingMs } from '../../hooks/plus/useBoost';
import { useOpenIncognitoDialog } from '../../hooks/plus/useIncognitoDialog';
import { useOpenTravel } from '../../hooks/plus/useOpenTravel';
import { usePerkSwitches } from '../../hooks/plus/usePerkSwitches';
import { BoostSheet } from '../boost/BoostSheet';
import { formatCountdown } from '../boost/formatCountdown';
import { PERK_COPY } from './perkCopy';

/** Has its own gutter, and takes no space while no boost, incognito or trip is on. */
export function PerkStatusBar() {
  const { isIncognito, isIncognitoLapsed, travelCityName, returnHome, isPending } =
    usePerkSwitches();
  const boostRemainingMs = useBoostRemainingMs();
  const openTravel = useOpenTravel();
  const openIncognitoDialog = useOpenIncognitoDialog();
  const [isBoostSheetOpen, setIsBoostSheetOpen] = useState(false);
  const perkCount = compact([boostRemainingMs > 0, isIncognito, travelCityName !== null]).length;

  return (
    <>
      {perkCount > 0 && (
        <View style={styles.pills}>
          {boostRemainingMs > 0 && (
            <StatusPill
              icon="bolt"
              tone="boost"
              label={`Boost ${formatCountdown(boostRemainingMs)}`}
              accessibilityLabel={`Boost running, ${formatDuration(boostRemainingMs)} left`}
              onPress={() => setIsBoostSheetOpen(true)}
            />
          )}
          {isIncognito && (
            <StatusPill
              icon={PERK_COPY.incognito.icon}
              tone="gold"
              label={isIncognitoLapsed ? 'Still hidden · Swiping is paused' : 'Incognito is on'}
              onPress={openIncognitoDialog}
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
              {perkCount > 1 ? (
                <IconButton
                  icon="house"
                  label="Back home"
                  disabled={isPending}
                  onPress={returnHome}
                />
              ) : (
                <StatusPill icon="house" label="Back home" busy={isPending} onPress={returnHome} />
              )}
            </>
          )}
        </View>
      )}
      <BoostSheet visible={isBoostSheetOpen} onClose={() => setIsBoostSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
});
