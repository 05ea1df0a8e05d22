import type { ServerSettings } from '@daylit/functions/ports';
import { getPageUrl, type StackPorts } from './stackPorts';

export const SUPPORT_EMAIL = 'support@daylit.example';

export function createServerSettings(ports: StackPorts): ServerSettings {
  return {
    hashKey: 'dev-hash-key',
    supportEmail: SUPPORT_EMAIL,
    passkeyRelyingPartyId: 'localhost',
    passkeyOrigins: [getPageUrl(ports.app), getPageUrl(ports.secondApp)],
  };
}
