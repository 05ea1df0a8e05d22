import { PlusTag } from '../../components/PlusTag';
import { ToggleRow } from '../../components/ToggleRow';
import { useBoostRemainingMs } from '../../hooks/plus/useBoost';
import { usePerkSwitches } from '../../hooks/plus/usePerkSwitches';
import { useIsSubscriber } from '../../hooks/useAccount';
import { useConfirm } from '../../hooks/useConfirm';
import { PERK_COPY } from './perkCopy';

const BOOST_WARNING = {
  title: 'Your boost is still running',
  message: 'While you’re incognito, it only reaches people you like.',
  confirmLabel: 'Go incognito',
};

export function IncognitoRow() {
  const { isIncognito, isIncognitoLapsed, setIncognito, isPending } = usePerkSwitches();
  const isSubscriber = useIsSubscriber();
  const isBoosted = useBoostRemainingMs() > 0;
  const confirm = useConfirm();

  async function changeIncognito(enabled: boolean) {
    if (enabled && isBoosted && !(await confirm(BOOST_WARNING))) return;
    setIncognito(enabled);
  }

  return (
    <ToggleRow
      icon={PERK_COPY.incognito.icon}
      iconTone="gold"
      title="Incognito"
      subtitle={
        isIncognitoLapsed
          ? 'Plus has ended and you’re still hidden. Renew or turn this off to swipe.'
          : PERK_COPY.incognito.description
      }
      right={!isSubscriber && <PlusTag />}
      value={isIncognito}
      onChange={(enabled) => void changeIncognito(enabled)}
      disabled={isPending}
    />
  );
}
