import { useImageEditRefusalToast } from '../../hooks/photos/useImageEditRefusalToast';
import { useMatchImageCleanup } from '../../hooks/photos/useMatchImageCleanup';

export function PhotoEffects() {
  useImageEditRefusalToast();
  useMatchImageCleanup();
  return null;
}
