import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { assertReleaseSources, readSourceMapSources } from './releaseSources';
import { runTool } from './runTool';

export function checkConsoleRelease(): void {
  const outputDirectory = path.resolve('out/console-release');
  const env = parseEnv(readFileSync('console/.env.example', 'utf8')) as NodeJS.ProcessEnv;
  runTool(
    'vite',
    ['build', 'console', '--sourcemap', '--emptyOutDir', `--outDir=${outputDirectory}`],
    { env },
  );

  const assetDirectory = path.join(outputDirectory, 'assets');
  const sourcePaths = readdirSync(assetDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => readSourceMapSources(path.join(assetDirectory, fileName)))
    .map((source) => path.resolve(assetDirectory, source));
  assertReleaseSources(sourcePaths, 'console/src/');
}
