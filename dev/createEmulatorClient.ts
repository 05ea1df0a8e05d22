import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClient } from '../src/services/firebaseClient';
import type { FirebaseClient } from '../src/services/ports';
import { FUNCTIONS_REGION, LOOPBACK_HOST, PROJECT_ID, type StackPorts } from './stackPorts';

export function createEmulatorClient(ports: StackPorts, persistence: Persistence): FirebaseClient {
  const options = { projectId: PROJECT_ID, apiKey: 'emulator-api-key' };
  // A streamed snapshot from the emulator is sometimes held back until the next heartbeat.
  const client = createFirebaseClient(options, FUNCTIONS_REGION, persistence, {
    experimentalForceLongPolling: true,
  });
  connectAuthEmulator(client.auth, `http://${LOOPBACK_HOST}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(client.firestore, LOOPBACK_HOST, ports.firestore);
  connectFunctionsEmulator(client.functions, LOOPBACK_HOST, ports.functions);
  return client;
}
