import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { motion } from '../config/theme';
import { OverlayStackContext } from '../hooks/useOverlayStack';
import { ToastContext, type ToastTone } from '../hooks/useToast';
import { Toast, type ToastProps } from './Toast';

const READING_MS_PER_CHARACTER = 70;

type ToastProviderProps = { children: ReactNode };

/** Mount it inside `SafeAreaProvider` and outside `ConfirmProvider` and every overlay. */
export function ToastProvider({ children }: ToastProviderProps) {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const [overlayIds, setOverlayIds] = useState<string[]>([]);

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

  const pushOverlay = useCallback((overlayId: string) => {
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, []);

  const topOverlayId = overlayIds.at(-1);
  const overlayStack = useMemo(
    () => ({ topOverlayId, pushOverlay, toast: toast && <Toast {...toast} /> }),
    [topOverlayId, pushOverlay, toast],
  );

  return (
    <ToastContext value={showToast}>
      <OverlayStackContext value={overlayStack}>{children}</OverlayStackContext>
      {topOverlayId === undefined && overlayStack.toast}
    </ToastContext>
  );
}
