import { BlurView as NativeBlurView } from '@react-native-community/blur';
import { colors } from '../config/theme';
import type { BlurViewProps } from '../services/ports';

export function BlurView({ radius, style }: BlurViewProps) {
  return (
    <NativeBlurView
      style={style}
      blurType="dark"
      // On Android the library clamps blurAmount, but throws for a blurRadius above 25.
      blurAmount={radius}
      overlayColor={colors.transparent}
      reducedTransparencyFallbackColor={colors.imagePlaceholder}
    />
  );
}
