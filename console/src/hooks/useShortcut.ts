import { useHotkeys } from 'react-hotkeys-hook';

export const SHORTCUTS = {
  queue: { key: 'q', group: 'Anywhere', description: 'Go to the queue' },
  auditLog: { key: 'a', group: 'Anywhere', description: 'Go to the audit log' },
  help: { key: '?', group: 'Anywhere', description: 'Show these shortcuts' },
  nextRow: { key: 'j', group: 'In a list', description: 'Move down' },
  previousRow: { key: 'k', group: 'In a list', description: 'Move up' },
  openRow: { key: 'o', group: 'In a list', description: 'Open the case' },
  dismiss: { key: 'd', group: 'In a case', description: 'Dismiss' },
  warn: { key: 'w', group: 'In a case', description: 'Warn' },
  suspend: { key: 's', group: 'In a case', description: 'Suspend' },
  ban: { key: 'b', group: 'In a case', description: 'Ban' },
  reverse: { key: 'r', group: 'In a case', description: 'Reverse' },
  nextCase: { key: 'n', group: 'In a case', description: 'Next open case' },
} as const;

export type ShortcutName = keyof typeof SHORTCUTS;

/** Leaves the browser's own shortcuts alone, and the page behind a dialog. */
function shouldIgnoreKey(event: KeyboardEvent): boolean {
  const isDialogOpen = document.querySelector('dialog[open]') !== null;
  return isDialogOpen || event.ctrlKey || event.metaKey || event.altKey;
}

export function useShortcut(name: ShortcutName, onPress: () => void): void {
  useHotkeys(SHORTCUTS[name].key, onPress, {
    // Matches the character on any keyboard layout, whether or not it needs Shift.
    useKey: true,
    ignoreModifiers: true,
    ignoreEventWhen: shouldIgnoreKey,
    // Keeps the character out of a note field that the shortcut focuses.
    preventDefault: true,
  });
}
