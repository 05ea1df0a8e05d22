import { onSchedule } from 'firebase-functions/scheduler';
import { createBillingFunctions } from './billing/cloudFunctions';
import { createChatFunctions } from './chat/cloudFunctions';
import { createRouterCallable } from './core/callable';
import type { ContextProvider, ServerContext } from './core/context';
import { assertFormatVersion } from './core/formatVersion';
import { createDiscoveryFunctions } from './discovery/cloudFunctions';
import { JOB_NAMES, JOB_TIMEOUT_SECONDS, JOBS, runJob, type JobName } from './jobs';

/** Every Cloud Function. `createContext` is called at an instance's first invocation. */
export function createServer(createContext: () => ServerContext) {
  const getContext = createContextProvider(createContext);
  return {
    signIn: createRouterCallable('signIn', {}, getContext),
    api: createRouterCallable('api', { memory: '1GiB', concurrency: 20 }, getContext),
    // Decoding the largest accepted image takes about 600 MB.
    photos: createRouterCallable('photos', { memory: '2GiB', concurrency: 2 }, getContext),
    moderation: createRouterCallable('moderation', {}, getContext),
    ...createBillingFunctions(getContext),
    ...createChatFunctions(getContext),
    ...createDiscoveryFunctions(getContext),
    jobs: Object.fromEntries(JOB_NAMES.map((name) => [name, scheduleJob(name, getContext)])),
  };
}

function createContextProvider(createContext: () => ServerContext): ContextProvider {
  let context: ServerContext | undefined;
  let isFormatChecked = false;
  return async () => {
    context ??= createContext();
    if (!isFormatChecked) {
      await assertFormatVersion(context);
      isFormatChecked = true;
    }
    return context;
  };
}

function scheduleJob(name: JobName, getContext: ContextProvider) {
  return onSchedule(
    {
      schedule: JOBS[name].schedule,
      timeZone: 'Etc/UTC',
      timeoutSeconds: JOB_TIMEOUT_SECONDS,
      memory: '512MiB',
    },
    async () => runJob(await getContext(), name),
  );
}
