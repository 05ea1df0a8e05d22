import { getLoopbackUrl } from '../stackPorts';
import { isPortInUse } from './network';
import type { Stack } from './stack';

async function sendRequest(method: string, port: number, pathname: string): Promise<unknown> {
  const response = await fetch(`${getLoopbackUrl(port)}${pathname}`, { method });
  if (!response.ok) throw new Error(`${method} ${pathname} returned HTTP ${response.status}`);
  return response.json();
}

export async function listRunningEmulators({ ports }: Stack): Promise<string[]> {
  if (!(await isPortInUse(ports.hub))) return [];
  return Object.keys((await sendRequest('GET', ports.hub, '/emulators')) as object);
}

/** Deletes every Firestore document and Auth account of `projectId`. */
export async function clearProject({ ports }: Stack, projectId: string): Promise<void> {
  const projectPath = `/emulator/v1/projects/${projectId}`;
  await Promise.all([
    sendRequest('DELETE', ports.firestore, `${projectPath}/databases/(default)/documents`),
    sendRequest('DELETE', ports.auth, `${projectPath}/accounts`),
  ]);
}

/** Re-enabling the triggers also restarts every function process from the current bundle. */
export async function runWithoutTriggers<Result>(
  { ports }: Stack,
  action: () => Promise<Result>,
): Promise<Result> {
  await sendRequest('PUT', ports.hub, '/functions/disableBackgroundTriggers');
  try {
    return await action();
  } finally {
    await sendRequest('PUT', ports.hub, '/functions/enableBackgroundTriggers');
  }
}
