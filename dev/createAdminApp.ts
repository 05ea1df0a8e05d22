import './disableMetadataLookup';
import { initializeApp, type App } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';
import { LOOPBACK_HOST, PROJECT_ID, type StackPorts } from './stackPorts';

/** An Admin SDK app on the emulators, for code that runs outside the Functions emulator. */
export function createAdminApp(ports: StackPorts, projectId = PROJECT_ID): App {
  process.env.GCLOUD_PROJECT = PROJECT_ID;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  return initializeApp({ projectId }, randomUUID());
}
