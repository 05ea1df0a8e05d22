import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const DEV_ONLY_PATTERN = /^(dev|test|bench)\//;

export function readSourceMapSources(sourceMapPath: string): string[] {
  return (JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }).sources;
}

/** `expectedPrefix` proves that the paths resolve from the repository root. */
export function assertReleaseSources(sourcePaths: string[], expectedPrefix: string): void {
  const relativePaths = sourcePaths.map((sourcePath) => path.relative('.', sourcePath));
  assert.ok(
    relativePaths.some((sourcePath) => sourcePath.startsWith(expectedPrefix)),
    `The build has no source under ${expectedPrefix}`,
  );
  const devOnlyPaths = relativePaths.filter((sourcePath) => DEV_ONLY_PATTERN.test(sourcePath));
  assert.ok(devOnlyPaths.length === 0, `The build contains ${devOnlyPaths.join(', ')}`);
}
