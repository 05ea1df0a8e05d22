import { startServices } from '../../../dev/launcher/lifecycle';
import { ensureEmptyEmulators } from '../../../dev/launcher/testEmulators';
import { serveProductionBuild } from '../../../dev/launcher/webTargets';
import { startDevServices } from '../../../dev/services/startDevServices';
import { testStack } from '../testStack';

export default function startBrowserStack() {
  return startServices(async (group) => {
    await group.addServices(
      ensureEmptyEmulators(testStack),
      serveProductionBuild(testStack, 'app'),
      serveProductionBuild(testStack, 'console'),
    );
    await group.addServices(startDevServices(testStack));
  });
}
