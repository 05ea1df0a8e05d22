import { createContext, useContext, useEffect, useId } from 'react';
import { Toast, type ToastProps } from './Toast';

interface ToastOutletState {
  toast: ToastProps | null;
  activeOutletId: string | undefined;
  /** Returns the function that unregisters the outlet. */
  registerOutlet: (outletId: string) => () => void;
}

export const ToastOutletContext = createContext<Partial<ToastOutletState>>({});

/** Draws the toast inside a native window that covers the app. The last mounted outlet is active. */
export function ToastOutlet() {
  const outletId = useId();
  const { toast, activeOutletId, registerOutlet } = useContext(ToastOutletContext);
  useEffect(() => registerOutlet?.(outletId), [registerOutlet, outletId]);
  return toast && activeOutletId === outletId ? <Toast {...toast} /> : null;
}
