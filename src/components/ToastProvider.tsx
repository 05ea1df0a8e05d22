import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { motion } from '../config/theme';
import { ToastContext, type ToastTone } from '../hooks/useToast';
import { Toast, type ToastProps } from './Toast';
import { ToastOutletContext } from './ToastOutlet';

const READING_MS_PER_CHARACTER = 70;

type ToastProviderProps = { children: ReactNode };

/** Mount it inside `SafeAreaProvider` and outside `ConfirmProvider` and every overlay. */
export function ToastProvider({ children }: ToastProviderProps) {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);

  const showToast = useCallback((text: string, tone: ToastTone = 'info') => {
    setToast({ text, tone, visible: true });
    AccessibilityInfo.announceForAccessibility(text);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const displayMs = Math.max(motion.toastMs, toast.text.length * READING_MS_PER_CHARACTER);
    const timer = toast.visible
      ? setTimeout(() => setToast({ ...toast, visible: false }), displayMs)
      : setTimeout(() => setToast(null), motion.fadeMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const registerOutlet = useCallback((outletId: string) => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, []);

  const activeOutletId = outletIds.at(-1);
  const outletState = useMemo(
    () => ({ toast, activeOutletId, registerOutlet }),
    [toast, activeOutletId, registerOutlet],
  );

  return (
    <ToastContext value={showToast}>
      <ToastOutletContext value={outletState}>{children}</ToastOutletContext>
      {toast && activeOutletId === undefined && <Toast {...toast} />}
    </ToastContext>
  );
}
