import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { waitForExit, waitUntilReady, type StopService } from './lifecycle';
import { assertPortsFree, isPortInUse } from './network';
import { SetupError } from './prerequisites';
import { getChildEnvironment, ROOT_DIRECTORY, type Stack } from './stack';

const SHARED_INPUTS = ['package-lock.json', 'domain/src', 'dev'];

export const WEB_TARGETS = {
  app: { entryDirectory: 'dev/web', inputs: [...SHARED_INPUTS, 'App.tsx', 'src'] },
  console: {
    entryDirectory: 'dev/console',
    inputs: [...SHARED_INPUTS, 'console/src', 'src/config', 'src/services/firebaseClient.ts'],
  },
};

export type WebTarget = keyof typeof WEB_TARGETS;

export function getBuildDirectory(stack: Stack, target: WebTarget): string {
  return path.join(stack.outputDirectory, target);
}

function spawnVite(stack: Stack, target: WebTarget, command: 'dev' | 'build' | 'preview') {
  const configFile = path.join(WEB_TARGETS[target].entryDirectory, 'vite.config.mts');
  return spawn('node_modules/.bin/vite', [command, '--config', configFile], {
    cwd: ROOT_DIRECTORY,
    env: { ...getChildEnvironment(stack), VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' },
    stdio: ['ignore', process.stderr, process.stderr],
  });
}

function listModificationTimes(input: string): string[] {
  const stats = statSync(input, { throwIfNoEntry: false });
  if (!stats) return [];
  if (!stats.isDirectory()) return [`${input}:${stats.mtimeMs}`];
  return readdirSync(input).flatMap((name) => listModificationTimes(path.join(input, name)));
}

function hashBuildInputs(stack: Stack, target: WebTarget): string {
  const modificationTimes = WEB_TARGETS[target].inputs.flatMap((input) =>
    listModificationTimes(path.join(ROOT_DIRECTORY, input)),
  );
  return createHash('sha256')
    .update(JSON.stringify([stack.ports, modificationTimes]))
    .digest('hex');
}

/** Makes the production build of `target`, unless no input has changed since the last build. */
async function buildWebTarget(stack: Stack, target: WebTarget): Promise<void> {
  const hashFile = path.join(getBuildDirectory(stack, target), 'inputs.sha256');
  const inputHash = hashBuildInputs(stack, target);
  if (existsSync(hashFile) && readFileSync(hashFile, 'utf8') === inputHash) return;
  const exitCode = await waitForExit(spawnVite(stack, target, 'build'));
  if (exitCode !== 0) throw new SetupError(`The Vite build of the ${target} failed.`);
  writeFileSync(hashFile, inputHash);
}

async function startVite(stack: Stack, target: WebTarget, command: 'dev' | 'preview') {
  const port = stack.ports[target];
  await assertPortsFree([port]);
  const vite = spawnVite(stack, target, command);
  process.once('exit', () => vite.kill());
  await waitUntilReady(vite, () => isPortInUse(port), `Vite failed to serve the ${target}.`);
  return async () => {
    vite.kill();
    await waitForExit(vite);
  };
}

export function serveSources(stack: Stack, target: WebTarget): Promise<StopService> {
  return startVite(stack, target, 'dev');
}

export async function serveProductionBuild(stack: Stack, target: WebTarget): Promise<StopService> {
  await buildWebTarget(stack, target);
  return startVite(stack, target, 'preview');
}
