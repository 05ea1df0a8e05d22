import { createContext, useContext, useEffect, useId, type ReactNode } from 'react';

interface OverlayStack {
  topOverlayId?: string;
  toast?: ReactNode;
  /** Returns the function that removes the overlay from the stack. */
  pushOverlay?: (overlayId: string) => () => void;
}

export const OverlayStackContext = createContext<OverlayStack>({});

/**
 * Keeps the calling overlay on the stack while `isOpen`. An overlay's native window covers the app,
 * so the top one receives the toast to draw.
 */
export function useOverlayStack(isOpen: boolean): { isCovered: boolean; toast: ReactNode } {
  const overlayId = useId();
  const { topOverlayId = overlayId, toast, pushOverlay } = useContext(OverlayStackContext);
  useEffect(
    () => (isOpen ? pushOverlay?.(overlayId) : undefined),
    [isOpen, pushOverlay, overlayId],
  );

  const isTop = topOverlayId === overlayId;
  return { isCovered: !isTop, toast: isOpen && isTop ? toast : null };
}
