import { useState } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { useBlockAction } from '../../hooks/safety/useBlockAction';
import { ReportSheet } from './ReportSheet';

type SafetyMenuProps = {
  visible: boolean;
  onClose: () => void;
  userId: string;
  name: string;
  /** Called after a report or a block. */
  onRemoved?: () => void;
};

/** Keep it mounted after `onClose`, because the report sheet opens as the menu closes. */
export function SafetyMenu({ visible, onClose, userId, name, onRemoved }: SafetyMenuProps) {
  const blockAction = useBlockAction(userId, name, onRemoved);
  const [isReporting, setIsReporting] = useState(false);

  return (
    <>
      <ActionSheet
        visible={visible}
        onClose={onClose}
        title={name}
        actions={[
          {
            label: 'Report',
            subtitle: 'Tell a moderator, and block them too',
            icon: 'flag',
            danger: true,
            onPress: () => setIsReporting(true),
          },
          blockAction,
        ]}
      />
      <ReportSheet
        visible={isReporting}
        onClose={() => setIsReporting(false)}
        userId={userId}
        name={name}
        onReported={onRemoved}
      />
    </>
  );
}
