import { Refusal } from '@daylit/domain/refusal';
import * as logger from 'firebase-functions/logger';
import type { ServerPorts } from '../ports';
import type { ServerContext } from './context';

export function requirePort<Name extends keyof ServerPorts>(
  context: ServerContext,
  name: Name,
): NonNullable<ServerPorts[Name]> {
  const port = context.ports[name];
  if (port) return port;
  logger.error(`ServerPorts.${name} is null: this deployment has not supplied the port`);
  throw new Refusal('unavailable');
}
