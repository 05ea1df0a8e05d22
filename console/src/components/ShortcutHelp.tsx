import { groupBy } from 'es-toolkit';
import { SHORTCUTS } from '../hooks/useShortcut';
import { ModalDialog } from './ModalDialog';

const SHORTCUT_GROUPS = groupBy(
  [
    ...Object.values(SHORTCUTS),
    { key: 'Ctrl or ⌘ + Enter', group: 'In a dialog', description: 'Confirm' },
    { key: 'Esc', group: 'In a dialog', description: 'Close' },
  ],
  (shortcut) => shortcut.group,
);

type ShortcutHelpProps = { onClose: () => void };

export function ShortcutHelp({ onClose }: ShortcutHelpProps) {
  return (
    <ModalDialog title="Keyboard shortcuts" onClose={onClose}>
      <div className="shortcut-groups">
        {Object.entries(SHORTCUT_GROUPS).map(([group, shortcuts]) => (
          <section key={group}>
            <h3 className="caption">{group}</h3>
            <ul>
              {shortcuts.map(({ key, description }) => (
                <li key={key}>
                  {description} <kbd>{key}</kbd>
                </li>
              ))}
            </ul>
          </section>
        ))}
      </div>
    </ModalDialog>
  );
}
