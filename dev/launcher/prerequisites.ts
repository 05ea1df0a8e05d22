import { existsSync } from 'node:fs';
import path from 'node:path';

/** A problem with the machine's set-up, reported as one line without a stack trace. */
export class SetupError extends Error {
  override stack = this.message;
}

function findExecutable(names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return names
    .flatMap((name) => directories.map((directory) => path.join(directory, name)))
    .find(existsSync);
}

export function assertEmulatorPrerequisites(): void {
  if (!findExecutable(['firebase'])) {
    throw new SetupError('The Firebase CLI (firebase) is not on PATH. See README.md.');
  }
  if (!findExecutable(['java'])) {
    throw new SetupError('Java is not on PATH; the Firestore emulator needs it. See README.md.');
  }
}

export function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? findExecutable(['chromium', 'chromium-browser', 'google-chrome']);
  if (!executablePath) {
    throw new SetupError('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
      '--no-proxy-server',
      '--host-resolver-rules=MAP localhost 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}
