import { browserLocalPersistence } from 'firebase/auth';
import { createEmulatorClient } from '../createEmulatorClient';
import { createDevApiClient } from '../services/devApi';
import type { StackPorts } from '../stackPorts';

/** Defined by the Vite configuration. */
declare const STACK_PORTS: StackPorts;

export const stackPorts = STACK_PORTS;
export const firebase = createEmulatorClient(stackPorts, browserLocalPersistence);
export const callDevApi = createDevApiClient(stackPorts);
