import { BlurView } from './BlurView';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { createFileSharing } from './fileSharing';
import { gallery } from './gallery';
import { GradientView } from './GradientView';
import { haptics } from './haptics';
import { location } from './location';
import { createNotifications } from './notifications';

/** The ports that need neither settings nor a hosted service. */
export function createDevicePorts() {
  return {
    camera,
    gallery,
    location,
    haptics,
    connectivity,
    notifications: createNotifications(),
    fileSharing: createFileSharing(),
    GradientView,
    BlurView,
  };
}
