import { ensureDataEmulators } from '../../dev/launcher/testEmulators';
import { testStack } from './testStack';

export default function startEmulators() {
  return ensureDataEmulators(testStack);
}
