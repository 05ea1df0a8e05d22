import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Plugin } from 'vite';
import { dependencies } from '../../package.json';
import { ROOT_DIRECTORY } from '../launcher/stack';

const CACHE_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'out/cache/worklets',
  dependencies['react-native-worklets'],
);

async function compileWorklets(code: string, filename: string): Promise<string> {
  const { transformAsync } = await import('@babel/core');
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'] },
    plugins: [
      ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
    ],
  });
  return result?.code ?? code;
}

/**
 * Reanimated learns a hook's dependencies from the worklets Babel plugin, in the browser too.
 * Babel dominates the build time, so its output is cached by content hash.
 */
export const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: /\.vite\// },
      code: /['"](worklet|react-native-reanimated)['"]/,
    },
    async handler(code, filename) {
      const hash = createHash('sha256').update(filename).update(code).digest('hex');
      const cacheFile = path.join(CACHE_DIRECTORY, `${process.env.NODE_ENV}-${hash}`);
      if (!existsSync(cacheFile)) {
        mkdirSync(CACHE_DIRECTORY, { recursive: true });
        writeFileSync(cacheFile, await compileWorklets(code, filename));
      }
      return { code: readFileSync(cacheFile, 'utf8'), map: null };
    },
  },
};
