import { createContext, useContext } from 'react';

export type ToastTone = 'info' | 'success' | 'error';

type ShowToast = (text: string, tone?: ToastTone) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** The returned function has a stable identity. A new toast replaces the current one. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast was called outside ToastProvider');
  return showToast;
}
