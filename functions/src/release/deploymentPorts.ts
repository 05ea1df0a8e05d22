import type { defineSecret } from 'firebase-functions/params';
import type { ServerPorts } from '../ports';

/** The adapters' secrets. Each one is bound to every function. */
export const DEPLOYMENT_SECRETS: ReturnType<typeof defineSecret>[] = [];

/** A deployment supplies these four adapters: see docs/ports.md. */
export function createDeploymentPorts(): Omit<ServerPorts, 'clock' | 'mail'> {
  return {
    mediaStore: null,
    billingVerifier: null,
    pushSender: null,
    sms: null,
  };
}
