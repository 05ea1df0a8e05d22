import { spawn } from 'node:child_process';
import { closeSync, existsSync, openSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LOOPBACK_HOST, PROJECT_ID } from '../stackPorts';
import { waitForExit, waitUntilReady, type StopService } from './lifecycle';
import { assertPortsFree } from './network';
import { assertEmulatorPrerequisites, SetupError } from './prerequisites';
import { getChildEnvironment, ROOT_DIRECTORY, type Stack } from './stack';

export type EmulatorName = 'auth' | 'firestore' | 'functions';
export const ALL_EMULATORS: EmulatorName[] = ['auth', 'firestore', 'functions'];

const LISTENERS = [...ALL_EMULATORS, 'hub', 'logging', 'eventarc', 'tasks'] as const;
const READY_LINE = 'emulators-ready';

/** Trades the JVM's peak speed, which only benchmarks need, for less CPU time and memory. */
const LOW_OVERHEAD_JVM_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

/** The Functions emulator starts one process per concurrent request, so concurrency is capped. */
const TUNING_BY_STACK = {
  dev: { concurrentRequests: 2, jvmOptions: LOW_OVERHEAD_JVM_OPTIONS },
  test: { concurrentRequests: 2, jvmOptions: LOW_OVERHEAD_JVM_OPTIONS },
  bench: { concurrentRequests: 4, jvmOptions: '' },
};

async function writeJsonFile(file: string, value: unknown) {
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, JSON.stringify(value, null, 2));
}

function createFirebaseConfig({ name, ports }: Stack) {
  const addresses = Object.fromEntries(
    LISTENERS.map((listener) => [listener, { host: LOOPBACK_HOST, port: ports[listener] }]),
  );
  return {
    firestore: { rules: path.join(ROOT_DIRECTORY, 'firestore.rules') },
    // Only the dev stack reloads on a file change; a reload in mid-test would restart functions.
    functions: { source: 'functions', runtime: 'nodejs20', ignore: name === 'dev' ? [] : ['dist'] },
    emulators: {
      ...addresses,
      firestore: { ...addresses.firestore, websocketPort: ports.firestoreWebsocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Keeps the CLI off the network and separates its hub locator file from other stacks'. */
async function createCliEnvironment(stack: Stack, temporaryDirectory: string) {
  await writeJsonFile(path.join(temporaryDirectory, 'configstore/firebase-tools.json'), {
    motd: { fetched: Date.now() },
    usage: false,
  });
  const { concurrentRequests, jvmOptions } = TUNING_BY_STACK[stack.name];
  return {
    FUNCTIONS_EMULATOR_PARALLEL: String(concurrentRequests),
    ...getChildEnvironment(stack),
    TMPDIR: temporaryDirectory,
    XDG_CONFIG_HOME: temporaryDirectory,
    METADATA_SERVER_DETECTION: 'none',
    GCLOUD_PROJECT: PROJECT_ID,
    CI: 'true',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    // Discovers functions through a file instead of a server on a random port.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    JAVA_TOOL_OPTIONS: `${jvmOptions} ${process.env.JAVA_TOOL_OPTIONS ?? ''}`,
  };
}

function getPersistenceArguments({ name, exportDirectory }: Stack): string[] {
  if (name !== 'dev') return [];
  const importArguments = existsSync(exportDirectory) ? ['--import', exportDirectory] : [];
  return [...importArguments, '--export-on-exit', exportDirectory];
}

/** The CLI only logs a failure to load the functions bundle, and keeps running. */
export async function assertFunctionsLoaded({ logFile }: Stack): Promise<void> {
  const log = await readFile(logFile, 'utf8');
  if (log.lastIndexOf('Failed to load function') > log.lastIndexOf('Loaded functions')) {
    throw new SetupError(`The functions bundle failed to load. See ${logFile}.`);
  }
}

export async function startEmulators(stack: Stack, names: EmulatorName[]): Promise<StopService> {
  const { ports, outputDirectory, logFile } = stack;
  assertEmulatorPrerequisites();
  await assertPortsFree([ports.firestoreWebsocket, ...LISTENERS.map((name) => ports[name])]);
  await writeJsonFile(path.join(outputDirectory, 'firebase.json'), createFirebaseConfig(stack));
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'daylit-'));

  // `cat` exits when its stdin closes, so the CLI shuts down cleanly even if this process is
  // killed. The CLI is detached because a signal from the terminal would race that shutdown.
  const logDescriptor = openSync(logFile, 'w');
  const cli = spawn(
    'firebase',
    [
      'emulators:exec',
      `echo ${READY_LINE} && cat`,
      ...['--project', PROJECT_ID, '--only', names.join(',')],
      ...getPersistenceArguments(stack),
    ],
    {
      cwd: outputDirectory,
      env: await createCliEnvironment(stack, temporaryDirectory),
      stdio: ['pipe', logDescriptor, logDescriptor],
      detached: true,
    },
  );
  closeSync(logDescriptor);

  async function stopEmulators() {
    cli.stdin?.end();
    await waitForExit(cli);
    await rm(temporaryDirectory, { recursive: true, force: true });
  }

  try {
    const isReady = async () => (await readFile(logFile, 'utf8')).includes(`\n${READY_LINE}\n`);
    await waitUntilReady(cli, isReady, `The emulators failed to start. See ${logFile}.`);
    await assertFunctionsLoaded(stack);
    return stopEmulators;
  } catch (error) {
    await stopEmulators();
    throw error;
  }
}
