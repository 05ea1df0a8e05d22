import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import path from 'node:path';

/** Returns stdout. Throws with the whole output when the exit code is not 0. */
export function runCommand(
  command: string,
  args: string[],
  options: SpawnSyncOptions = {},
): string {
  const env = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...options.env };
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    ...options,
    env,
    encoding: 'utf8',
  });
  if (error) throw error;
  if (status !== 0)
    throw new Error(`${path.basename(command)} exited with ${status}\n${stdout}${stderr}`);
  return stdout;
}

export function runTool(name: string, args: string[], options?: SpawnSyncOptions): string {
  return runCommand(path.resolve('node_modules/.bin', name), args, options);
}
