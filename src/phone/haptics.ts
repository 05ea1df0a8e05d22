import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../services/ports';

export const haptics: Haptics = {
  playLight: () => trigger('impactLight'),
  playSuccess: () => trigger('notificationSuccess'),
};
