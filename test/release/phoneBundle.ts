import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { assertReleaseSources, readSourceMapSources } from './releaseSources';
import { runCommand, runTool } from './runTool';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

const HERMES_HOST = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_HOST}/hermesc`;

/** Bundles as the native release builds do, which leave minification to Hermes. */
export function writePhoneBundle(platform: Platform): string {
  const outputDirectory = path.join('out/phone', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  mkdirSync(outputDirectory, { recursive: true });
  runTool('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

export function checkPhoneBundle(platform: Platform): void {
  const bundlePath = writePhoneBundle(platform);
  assertReleaseSources(readSourceMapSources(`${bundlePath}.map`), 'src/phone/');
  // -O0 skips the optimizer, which takes most of the time and rejects no syntax.
  runCommand(HERMES_COMPILER, ['-emit-binary', '-O0', '-w', `-out=${bundlePath}.hbc`, bundlePath]);
}
