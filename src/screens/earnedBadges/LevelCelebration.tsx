import { useEffect } from 'react';
import { AlertDialog } from '../../components/AlertDialog';
import { EARNED_BADGE_DISPLAY } from '../../config/earnedBadgeDisplay';
import { useNewLevel } from '../../hooks/earnedBadges/useNewLevel';
import { usePorts } from '../../hooks/usePorts';
import { LevelBenefits } from './LevelBenefits';

export function LevelCelebration() {
  const { haptics } = usePorts();
  const newLevel = useNewLevel();
  const type = newLevel?.type;

  useEffect(() => {
    if (type) haptics.playSuccess();
  }, [type, haptics]);

  if (!newLevel) return null;
  const { icon, label } = EARNED_BADGE_DISPLAY[newLevel.type];
  return (
    <AlertDialog
      key={type}
      visible
      onClose={newLevel.dismissLevel}
      icon={icon}
      tone="gold"
      title={`${label}, level ${newLevel.level}`}
      message="You’ve earned it. It shines on your card, and brings you:"
      actions={[{ label: 'Lovely', variant: 'gold', onPress: newLevel.dismissLevel }]}
    >
      <LevelBenefits level={newLevel.level} />
    </AlertDialog>
  );
}
