import type { ServerContext } from '@daylit/functions/core/context';
import { expect } from '@playwright/test';
import type { MemberOptions } from '../../../dev/seed/createMember';
import { createDevApiClient } from '../../../dev/services/devApi';
import { findSignInCode } from '../../../dev/services/findSignInCode';
import { createServerHelpers } from '../createServerHelpers';
import { testStack } from '../testStack';
import { allocatePosition } from './allocatePosition';
import { getIllustrationOptions } from './illustrations';

const callDevApi = createDevApiClient(testStack.ports);

async function readInbox(destination: string) {
  const messages = await callDevApi('listInboxMessages');
  return messages.filter(({ to }) => to === destination);
}

async function readPushes(userId: string) {
  const records = await callDevApi('listPushes');
  return records.map(({ message }) => message).filter(({ recipientId }) => recipientId === userId);
}

/** The server helpers on the project that the browser uses, at a position of this test's own. */
export function createStackServer(context: ServerContext, hasIllustrations: boolean) {
  const helpers = createServerHelpers(context, allocatePosition());
  const readCountByDestination = new Map<string, number>();

  /** Waits for a new message to `destination`, a lower-case address or an E.164 number. */
  async function waitForSignInCode(destination: string) {
    await expect
      .poll(async () => (await readInbox(destination)).length, `a message to ${destination}`)
      .toBeGreaterThan(readCountByDestination.get(destination) ?? 0);
    const messages = await readInbox(destination);
    readCountByDestination.set(destination, messages.length);
    const code = findSignInCode(messages.at(-1)?.body ?? '');
    if (!code) throw new Error(`The latest message to ${destination} has no sign-in code`);
    return code;
  }

  return {
    ...helpers,
    createMember: (options: MemberOptions = {}) =>
      helpers.createMember({
        ...(hasIllustrations && getIllustrationOptions(options)),
        ...options,
      }),
    readInbox,
    readPushes,
    waitForSignInCode,
  };
}
