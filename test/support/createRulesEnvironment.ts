import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { LOOPBACK_HOST } from '../../dev/stackPorts';
import { testStack } from './testStack';

/** Loads firestore.rules into `projectId`, a new project by default. Call `cleanup` afterwards. */
export function createRulesEnvironment(projectId = `demo-rules-${randomUUID().slice(0, 8)}`) {
  return initializeTestEnvironment({
    projectId,
    firestore: {
      host: LOOPBACK_HOST,
      port: testStack.ports.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
}
