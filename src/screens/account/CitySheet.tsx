import type { City } from '@daylit/domain/contract/accounts';
import { formatDuration } from '@daylit/domain/formatDuration';
import { PROFILE_LIMITS } from '@daylit/domain/limits/profile';
import { CitySearch } from '../../components/CitySearch';
import { Sheet } from '../../components/Sheet';

type CitySheetProps = {
  visible: boolean;
  isSaving?: boolean;
  onSelect: (city: City) => void;
  onClose: () => void;
};

export function CitySheet({ visible, isSaving, onSelect, onClose }: CitySheetProps) {
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      fullHeight
      title="Where do you live?"
      subtitle={`You can change your city once every ${formatDuration(PROFILE_LIMITS.manualCityCooldownMs)}.`}
    >
      <CitySearch autoFocus disabled={isSaving} onSelect={onSelect} />
    </Sheet>
  );
}
