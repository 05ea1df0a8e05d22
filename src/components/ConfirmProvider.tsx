import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { ConfirmContext, type ConfirmOptions } from '../hooks/useConfirm';
import { AlertDialog } from './AlertDialog';

type ConfirmProviderProps = { children: ReactNode };

export function ConfirmProvider({ children }: ConfirmProviderProps) {
  const [request, setRequest] = useState<(ConfirmOptions & { id: number }) | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const requestConfirmation = useCallback((options: ConfirmOptions) => {
    resolveRef.current?.(false);
    setRequest((previous) => ({ ...options, id: (previous?.id ?? 0) + 1 }));
    setIsVisible(true);
    return new Promise<boolean>((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  const settleRequest = useCallback((isConfirmed: boolean) => {
    setIsVisible(false);
    resolveRef.current?.(isConfirmed);
  }, []);

  const controls = useMemo(
    () => ({ requestConfirmation, cancelConfirmation: () => settleRequest(false) }),
    [requestConfirmation, settleRequest],
  );

  return (
    <ConfirmContext value={controls}>
      {children}
      {request && (
        <AlertDialog
          // Remounting puts each request above overlays that opened since the previous one.
          key={request.id}
          visible={isVisible}
          onClose={() => settleRequest(false)}
          title={request.title}
          message={request.message}
          actions={[
            {
              label: request.confirmLabel,
              variant: request.destructive ? 'danger' : 'primary',
              onPress: () => settleRequest(true),
            },
            { label: request.cancelLabel ?? 'Cancel', onPress: () => settleRequest(false) },
          ]}
        />
      )}
    </ConfirmContext>
  );
}
