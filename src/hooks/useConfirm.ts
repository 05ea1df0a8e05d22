import { createContext, useContext } from 'react';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmControls {
  requestConfirmation: Confirm;
  cancelConfirmation: () => void;
}

export const ConfirmContext = createContext<ConfirmControls | null>(null);

export function useConfirmControls(): ConfirmControls {
  const controls = useContext(ConfirmContext);
  if (!controls) throw new Error('useConfirmControls was called outside ConfirmProvider');
  return controls;
}

/** The returned function resolves to false when cancelled, also by a newer call or by navigation. */
export function useConfirm(): Confirm {
  return useConfirmControls().requestConfirmation;
}
