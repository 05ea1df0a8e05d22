import { describeRefusal } from '@daylit/domain/contract/refusalMessages';
import { noop } from 'es-toolkit';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useBoostCredits, useBoostRemainingMs } from '../../hooks/plus/useBoost';
import { useOpenStore } from '../../hooks/plus/useOpenStore';
import { usePerkSwitches } from '../../hooks/plus/usePerkSwitches';
import { useMainPhoto } from '../../hooks/useMainPhoto';
import { useOperation } from '../../hooks/useOperation';
import { usePorts } from '../../hooks/usePorts';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useToast } from '../../hooks/useToast';

type BoostActionsProps = { onClose: () => void };

/** Offers the one step that currently leads towards a boost. */
export function BoostActions({ onClose }: BoostActionsProps) {
  const navigation = useRootNavigation();
  const { haptics } = usePorts();
  const showToast = useToast();
  const openStore = useOpenStore();
  const switches = usePerkSwitches();
  const mainPhoto = useMainPhoto();
  const isRunning = useBoostRemainingMs() > 0;
  const { hasWeeklyBoost, purchasedCount } = useBoostCredits();
  const { runOperation, isPending } = useOperation('startBoost');

  async function startBoost() {
    const outcome = await runOperation({});
    if (outcome.ok) haptics.playSuccess();
    else showToast(describeRefusal(outcome.refusal), 'error');
  }

  if (isRunning) return <Button variant="secondary" label="Done" onPress={onClose} />;
  if (mainPhoto === null) {
    return (
      <>
        <Banner icon="camera" text={describeRefusal({ code: 'noLivePhoto' })} />
        <Button label="Take a new photo" onPress={() => navigation.navigate('Camera')} />
      </>
    );
  }
  if (switches.isIncognito) {
    return (
      <>
        <Banner icon="user-secret" text={describeRefusal({ code: 'boostWhileIncognito' })} />
        <Button
          label="Turn incognito off"
          busy={switches.isPending}
          onPress={() => switches.setIncognito(false)}
        />
      </>
    );
  }
  if (!hasWeeklyBoost && purchasedCount === 0) {
    // The Store only returns to this sheet: the member chooses when a boost starts.
    return <Button label="Get boosts" onPress={() => openStore('boosts', noop)} />;
  }
  return (
    <Button
      icon="bolt"
      label={hasWeeklyBoost ? 'Start free boost' : 'Start boost'}
      busy={isPending}
      onPress={() => void startBoost()}
    />
  );
}
