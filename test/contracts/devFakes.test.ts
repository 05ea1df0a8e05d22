import path from 'node:path';
import { beforeAll } from 'vitest';
import { createFakePush } from '../../dev/fakes/createFakePush';
import { createFakePushSender, createFakeSms } from '../../dev/fakes/devApiSenders';
import { createDiskMediaStore } from '../../dev/fakes/diskMediaStore';
import { createFileClock } from '../../dev/fakes/fileClock';
import { createDevApiClient, PUSH_TOKEN_PREFIX } from '../../dev/services/devApi';
import { startDevServices } from '../../dev/services/startDevServices';
import { testStack } from '../support/testStack';
import { describeMediaStoreContract } from './mediaStoreContract';
import { describePushContract } from './pushContract';
import { describePushSenderContract } from './pushSenderContract';
import { describeSmsContract } from './smsContract';

// Its own ports and clock file let this suite run beside tests that use the shared services.
const stack = {
  ...testStack,
  ports: {
    ...testStack.ports,
    devApi: testStack.ports.contractDevApi,
    smtp: testStack.ports.contractSmtp,
  },
  clockFile: path.join(testStack.dataDirectory, 'contract-clock-offset'),
};
const callDevApi = createDevApiClient(stack.ports);
const clock = createFileClock(stack.clockFile);
const pushSender = createFakePushSender(callDevApi);

function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
  };
}

beforeAll(() => startDevServices(stack));

describeMediaStoreContract('disk store', {
  mediaStore: createDiskMediaStore(stack, clock),
  advanceTime: clock.advanceTime,
});

describeSmsContract('dev inbox', {
  sms: createFakeSms(callDevApi),
  phoneNumber: '+447700900123',
  listReceivedBodies: async () => (await callDevApi('listInboxMessages')).map(({ body }) => body),
});

describePushSenderContract('dev push service', {
  pushSender,
  validToken: `${PUSH_TOKEN_PREFIX}contract`,
  invalidToken: 'unregistered-token',
  listDeliveredMessages: async () => (await callDevApi('listPushes')).map(({ message }) => message),
});

describePushContract('dev push service', {
  pushSender,
  createPush: (promptAnswer) =>
    createFakePush({
      callDevApi,
      storage: createMemoryStorage(),
      promptForPermission: async () => promptAnswer,
    }),
});
