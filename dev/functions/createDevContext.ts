import { createServerContext, type ServerContext } from '@daylit/functions/core/context';
import { createSmtpMail } from '@daylit/functions/core/smtpMail';
import type { App } from 'firebase-admin/app';
import { createFakeVerifier } from '../billing/createFakeVerifier';
import { createFakePushSender, createFakeSms } from '../fakes/devApiSenders';
import { createDiskMediaStore } from '../fakes/diskMediaStore';
import { createFileClock } from '../fakes/fileClock';
import type { Stack } from '../launcher/stack';
import { createServerSettings, SUPPORT_EMAIL } from '../serverSettings';
import { createDevApiClient } from '../services/devApi';
import { LOOPBACK_HOST } from '../stackPorts';

export function createDevContext(adminApp: App, stack: Stack): ServerContext {
  const clock = createFileClock(stack.clockFile);
  const callDevApi = createDevApiClient(stack.ports);
  const serverPorts = {
    clock,
    mail: createSmtpMail(`smtp://${LOOPBACK_HOST}:${stack.ports.smtp}`, SUPPORT_EMAIL),
    sms: createFakeSms(callDevApi),
    mediaStore: createDiskMediaStore(stack, clock),
    pushSender: createFakePushSender(callDevApi),
    billingVerifier: createFakeVerifier(),
  };
  return createServerContext(adminApp, serverPorts, createServerSettings(stack.ports));
}
