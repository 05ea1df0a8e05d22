import { Sheet } from '../../components/Sheet';
import { BoostActions } from './BoostActions';
import { BoostSummary } from './BoostSummary';

type BoostSheetProps = { visible: boolean; onClose: () => void };

export function BoostSheet({ visible, onClose }: BoostSheetProps) {
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title="Boost"
      hideTitle
      footer={<BoostActions onClose={onClose} />}
    >
      <BoostSummary />
    </Sheet>
  );
}
