import { ListRow } from '../../components/ListRow';
import { PlusTag } from '../../components/PlusTag';
import { useOpenTravel } from '../../hooks/plus/useOpenTravel';
import { usePerkSwitches } from '../../hooks/plus/usePerkSwitches';
import { useIsSubscriber } from '../../hooks/useAccount';
import { PERK_COPY } from '../paywall/perkCopy';

export function TravelRow() {
  const { travelCityName } = usePerkSwitches();
  const isSubscriber = useIsSubscriber();
  const openTravel = useOpenTravel();
  const { icon, name, description } = PERK_COPY.travel;
  return (
    <ListRow
      icon={icon}
      iconTone="gold"
      title={name}
      subtitle={travelCityName === null ? description : `Visiting ${travelCityName}`}
      right={!isSubscriber && <PlusTag />}
      onPress={openTravel}
    />
  );
}
