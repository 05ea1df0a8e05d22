import { useImageEditRefusalToast } from '../../hooks/photos/useImageEditRefusalToast';

export function PhotoEffects() {
  useImageEditRefusalToast();
  return null;
}
