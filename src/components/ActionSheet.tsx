import { Button } from './Button';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Panel } from './Panel';
import { Sheet } from './Sheet';

interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  subtitle?: string;
  danger?: boolean;
  disabled?: boolean;
}

type ActionSheetProps = {
  visible: boolean;
  /** Also called before the chosen action's `onPress`. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
};

export function ActionSheet({ actions, onClose, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet
      onClose={onClose}
      footer={<Button label="Cancel" variant="secondary" size="medium" onPress={onClose} />}
      {...sheetProps}
    >
      <Panel divided>
        {actions.map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            title={label}
            chevron={false}
            onPress={() => {
              onClose();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </Panel>
    </Sheet>
  );
}
