import { setLogLevel } from 'firebase/firestore';
import { createRulesEnvironment } from '../support/createRulesEnvironment';

/** A new project that holds `documentsByPath`. Denials are not logged. */
export async function createSeededEnvironment(documentsByPath: Record<string, object>) {
  setLogLevel('silent');
  const environment = await createRulesEnvironment();
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    const batch = firestore.batch();
    for (const [path, data] of Object.entries(documentsByPath)) {
      batch.set(firestore.doc(path), data);
    }
    await batch.commit();
  });
  return environment;
}
