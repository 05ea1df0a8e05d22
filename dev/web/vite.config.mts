import { defineConfig, mergeConfig, type UserConfig } from 'vite';
import { createViteConfig } from '../launcher/createViteConfig.mts';
import { workletsPlugin } from './workletsPlugin.mts';

// React Native libraries ship their browser implementations as `.web` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) =>
  mergeConfig(createViteConfig('app'), {
    plugins: [workletsPlugin],
    define: {
      __DEV__: JSON.stringify(mode !== 'production'),
      global: 'globalThis',
      'process.env.EXPO_OS': '"web"',
    },
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        shimMissingExports: true,
        plugins: [workletsPlugin],
      },
    },
    server: { warmup: { clientFiles: ['./renderApp.tsx'] } },
    build: {
      rolldownOptions: {
        shimMissingExports: true,
        checks: { bundlerTimings: false, eval: false },
        // Warnings about dependencies' sources cannot be fixed in this repository.
        onLog(level, log, handleLog) {
          if (!log.message.includes('node_modules/')) handleLog(level, log);
        },
      },
    },
  } satisfies UserConfig),
);
