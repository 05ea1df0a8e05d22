import { sumBy } from 'es-toolkit';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { runProgram } from '../dev/launcher/lifecycle';
import {
  assertEmulatorPrerequisites,
  getChromiumLaunchOptions,
} from '../dev/launcher/prerequisites';

const REPORT_DIRECTORY = path.resolve('out/reports');

interface TestCounts {
  passed: number;
  failed: number;
}

interface Step {
  /** The npm script that runs the step. */
  script: string;
  getArguments?: (reportFile: string) => string[];
  /** A step without this counts as one test. */
  parseCounts?: (reportFile: string, output: string) => TestCounts;
}

const readReport = (reportFile: string) => JSON.parse(readFileSync(reportFile, 'utf8'));

/** Vitest's JSON report has Jest's format. */
function parseJestReport(reportFile: string) {
  const { numPassedTests, numFailedTests } = readReport(reportFile);
  return { passed: numPassedTests, failed: numFailedTests };
}

function parsePlaywrightReport(reportFile: string) {
  const { expected, unexpected } = readReport(reportFile).stats;
  return { passed: expected, failed: unexpected };
}

function parseTotalsLine(_reportFile: string, output: string) {
  const [, passed = 0, failed = 1] = /^(\d+) passed, (\d+) failed$/m.exec(output) ?? [];
  return { passed: Number(passed), failed: Number(failed) };
}

function createVitestStep(script: string): Step {
  return {
    script,
    getArguments: (file) => ['--reporter=dot', '--reporter=json', `--outputFile.json=${file}`],
    parseCounts: parseJestReport,
  };
}

// The two sequences run side by side, one for each core of a small machine.
const EMULATOR_STEPS: Step[] = [
  createVitestStep('test:server'),
  {
    script: 'test:browser',
    getArguments: () => ['--reporter=list,json', '--forbid-only'],
    parseCounts: parsePlaywrightReport,
  },
];
const STANDALONE_STEPS: Step[] = [
  { script: 'format:check' },
  { script: 'typecheck' },
  { script: 'lint' },
  createVitestStep('test:unit'),
  {
    script: 'test:phone',
    getArguments: (file) => ['--runInBand', '--json', `--outputFile=${file}`],
    parseCounts: parseJestReport,
  },
  { script: 'test:release', parseCounts: parseTotalsLine },
];

async function runScript(script: string, args: string[], reportFile: string) {
  const child = spawn('npm', ['run', '--silent', script, '--', ...args], {
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  process.once('exit', () => child.kill());
  const chunks: Buffer[] = [];
  child.stdout.on('data', (chunk) => chunks.push(chunk));
  child.stderr.on('data', (chunk) => chunks.push(chunk));
  const [exitCode] = await once(child, 'close');
  return { hasSucceeded: exitCode === 0, output: Buffer.concat(chunks).toString() };
}

async function runStep({ script, getArguments, parseCounts }: Step): Promise<TestCounts> {
  const reportFile = path.join(REPORT_DIRECTORY, `${script.replace(':', '-')}.json`);
  const startTime = performance.now();
  const args = getArguments?.(reportFile) ?? [];
  const { hasSucceeded, output } = await runScript(script, args, reportFile);

  let counts = { passed: hasSucceeded ? 1 : 0, failed: 0 };
  try {
    if (parseCounts) counts = parseCounts(reportFile, output);
  } catch {
    counts = { passed: 0, failed: 1 };
  }
  // A step can fail outside any test, for example when a test file does not load.
  if (!hasSucceeded) counts.failed = Math.max(counts.failed, 1);

  if (counts.failed > 0) console.log(output);
  const seconds = Math.round((performance.now() - startTime) / 1000);
  const total = counts.passed + counts.failed;
  const verdict = counts.failed > 0 ? 'FAIL' : 'PASS';
  console.log(`${verdict} npm run ${script} (${counts.passed}/${total}, ${seconds} s)`);
  return counts;
}

async function runSequence(steps: Step[]) {
  const results: TestCounts[] = [];
  for (const step of steps) results.push(await runStep(step));
  return results;
}

runProgram(async () => {
  assertEmulatorPrerequisites();
  console.log(`Running all checks with ${getChromiumLaunchOptions().executablePath}`);
  rmSync(REPORT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(REPORT_DIRECTORY, { recursive: true });

  const results = (await Promise.all([EMULATOR_STEPS, STANDALONE_STEPS].map(runSequence))).flat();
  const failedCount = sumBy(results, ({ failed }) => failed);
  console.log(`\n${sumBy(results, ({ passed }) => passed)} passed, ${failedCount} failed`);
  process.exitCode = failedCount > 0 ? 1 : 0;
});
