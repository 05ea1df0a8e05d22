import { PlusTag } from '../../components/PlusTag';
import { ToggleRow } from '../../components/ToggleRow';
import { usePerkSwitches } from '../../hooks/plus/usePerkSwitches';
import { useIsSubscriber } from '../../hooks/useAccount';
import { PERK_COPY } from './perkCopy';

export function HardFilterRow() {
  const { hasHardFilters, setHardFilters, isPending } = usePerkSwitches();
  const isSubscriber = useIsSubscriber();
  return (
    <ToggleRow
      icon={PERK_COPY.hardFilters.icon}
      iconTone="gold"
      title="Hard filters"
      subtitle={PERK_COPY.hardFilters.description}
      right={!isSubscriber && <PlusTag />}
      value={hasHardFilters}
      onChange={setHardFilters}
      disabled={isPending}
    />
  );
}
