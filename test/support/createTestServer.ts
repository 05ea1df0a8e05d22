import { createServerContext } from '@daylit/functions/core/context';
import type { ServerPorts } from '@daylit/functions/ports';
import { deleteApp } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';
import { createFakeVerifier } from '../../dev/billing/createFakeVerifier';
import { createAdminApp } from '../../dev/createAdminApp';
import { clearProject } from '../../dev/launcher/emulatorControl';
import { LISBON } from '../../dev/seed/cities';
import { createServerSettings } from '../../dev/serverSettings';
import { createServerHelpers } from './createServerHelpers';
import {
  createMemoryMail,
  createMemoryMediaStore,
  createMemoryPushSender,
  createMemorySms,
  createTestClock,
} from './memoryPorts';
import { testStack } from './testStack';

const pendingCleanups: (() => Promise<void>)[] = [];
/** Reused, because the emulator takes about 100 ms to set up each new project. */
const clearedProjectIds: string[] = [];

export type TestServer = ReturnType<typeof createTestServer>;

/** An in-process server on an empty emulator project of its own, where no trigger fires. */
export function createTestServer(portOverrides: Partial<ServerPorts> = {}) {
  const projectId = clearedProjectIds.pop() ?? `demo-test-${randomUUID().slice(0, 8)}`;
  const adminApp = createAdminApp(testStack.ports, projectId);
  const clock = createTestClock();
  const memoryPorts = {
    clock,
    mail: createMemoryMail(),
    sms: createMemorySms(),
    mediaStore: createMemoryMediaStore(clock),
    pushSender: createMemoryPushSender(),
  };
  const context = createServerContext(
    adminApp,
    { ...memoryPorts, billingVerifier: createFakeVerifier(), ...portOverrides },
    createServerSettings(testStack.ports),
  );
  pendingCleanups.push(async () => {
    await context.firestore.terminate();
    await Promise.all([deleteApp(adminApp), clearProject(testStack, projectId)]);
    clearedProjectIds.push(projectId);
  });
  return { ...createServerHelpers(context, LISBON), ...memoryPorts, projectId };
}

/** Runs after each test file. */
export async function closeTestServers() {
  await Promise.all(pendingCleanups.splice(0).map((cleanUp) => cleanUp()));
}
