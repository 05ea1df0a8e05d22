import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { SHORTCUTS, useShortcut, type ShortcutName } from '../hooks/useShortcut';

type ShortcutButtonProps = {
  shortcut: ShortcutName;
  icon: IconDefinition;
  variant?: 'secondary' | 'primary' | 'danger';
  onPress: () => void;
};

/** Its shortcut works exactly while the button is on screen. */
export function ShortcutButton({ shortcut, icon, variant, onPress }: ShortcutButtonProps) {
  const { key, description } = SHORTCUTS[shortcut];
  useShortcut(shortcut, onPress);
  return (
    <button className="button" data-variant={variant} aria-keyshortcuts={key} onClick={onPress}>
      <FontAwesomeIcon icon={icon} />
      {description}
      <kbd aria-hidden>{key}</kbd>
    </button>
  );
}
