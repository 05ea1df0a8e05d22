import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import { sizes } from '../config/theme';
import { getToneColor, type Tone } from './AppText';

export type IconName = FontAwesome6SolidIconName;

type IconProps = {
  name: IconName;
  size?: number;
  tone?: Tone;
};

/** Decorative: the enclosing control or adjacent text carries the accessible name. */
export function Icon({ name, size = sizes.icon, tone = 'primary' }: IconProps) {
  return (
    <FontAwesome6
      iconStyle="solid"
      name={name}
      size={size}
      color={getToneColor(tone)}
      accessible={false}
      aria-hidden
    />
  );
}
