import { createServer } from 'node:http';
import { createStoreHandlers } from '../billing/createStoreHandlers';
import { createDiskMediaStore } from '../fakes/diskMediaStore';
import { createFileClock } from '../fakes/fileClock';
import { startServices, type StopService } from '../launcher/lifecycle';
import { assertPortsFree, listenOnLoopback } from '../launcher/network';
import type { Stack } from '../launcher/stack';
import { createDevApiListener } from './devApiServer';
import { createInbox } from './inbox';
import { createPushService } from './pushService';

/** Starts the simulated external services: mail, SMS, push, media hosting and the app store. */
export async function startDevServices(stack: Stack): Promise<StopService> {
  const { ports } = stack;
  await assertPortsFree([ports.devApi, ports.smtp]);
  const clock = createFileClock(stack.clockFile);
  const mediaStore = createDiskMediaStore(stack, clock);
  const inbox = createInbox();
  const handlers = {
    ...inbox.handlers,
    ...createPushService(),
    ...createStoreHandlers(stack, clock),
  };
  return startServices((group) =>
    group.addServices(
      listenOnLoopback(inbox.smtpServer, ports.smtp),
      listenOnLoopback(createServer(createDevApiListener(mediaStore, handlers)), ports.devApi),
    ),
  );
}
