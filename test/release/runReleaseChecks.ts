import { checkAutolinking } from './autolinking';
import { checkConsoleRelease } from './consoleRelease';
import { checkFunctionsRelease } from './functionsRelease';
import { checkPhoneBundle } from './phoneBundle';
import { checkIndexFile } from './queries/indexFile';
import { runTool } from './runTool';

const CHECKS: Record<string, () => unknown> = {
  indexes: checkIndexFile,
  'unused-code': () => runTool('knip', ['--no-progress']),
  'autolinking-android': () => checkAutolinking('android'),
  'autolinking-ios': () => checkAutolinking('ios'),
  functions: checkFunctionsRelease,
  console: checkConsoleRelease,
  'bundle-android': () => checkPhoneBundle('android'),
  'bundle-ios': () => checkPhoneBundle('ios'),
};

/** Runs the checks whose name contains `filter`. */
async function runChecks(filter = ''): Promise<void> {
  const checks = Object.entries(CHECKS).filter(([name]) => name.includes(filter));
  if (checks.length === 0)
    throw new Error(`"${filter}" matches none of: ${Object.keys(CHECKS).join(', ')}`);
  let failedCount = 0;
  for (const [name, runCheck] of checks) {
    try {
      await runCheck();
      console.log(`PASS ${name}`);
    } catch (error) {
      failedCount += 1;
      console.error(`FAIL ${name}\n${String(error)}`);
    }
  }
  console.log(`${checks.length - failedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount === 0 ? 0 : 1;
}

void runChecks(process.argv[2]);
