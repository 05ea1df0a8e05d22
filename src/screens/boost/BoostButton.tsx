import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { useBoostCredits, useBoostRemainingMs } from '../../hooks/plus/useBoost';
import { BoostSheet } from './BoostSheet';

type BoostButtonProps = { size?: number };

export function BoostButton({ size }: BoostButtonProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isRunning = useBoostRemainingMs() > 0;
  const { hasWeeklyBoost } = useBoostCredits();
  return (
    <>
      <IconButton
        icon="bolt"
        tone="boost"
        label="Boost"
        size={size}
        glow={isRunning}
        dot={hasWeeklyBoost && !isRunning}
        onPress={() => setIsSheetOpen(true)}
      />
      <BoostSheet visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
