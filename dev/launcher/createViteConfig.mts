import react from '@vitejs/plugin-react';
import path from 'node:path';
import type { UserConfig } from 'vite';
import { LOOPBACK_HOST } from '../stackPorts';
import { getInheritedStack, ROOT_DIRECTORY } from './stack';
import { getBuildDirectory, WEB_TARGETS, type WebTarget } from './webTargets';

/** The Vite settings that the app and the console share. */
export function createViteConfig(target: WebTarget): UserConfig {
  const stack = getInheritedStack();
  const address = { host: LOOPBACK_HOST, port: stack.ports[target], strictPort: true };
  return {
    root: path.join(ROOT_DIRECTORY, WEB_TARGETS[target].entryDirectory),
    cacheDir: path.join(ROOT_DIRECTORY, 'node_modules/.vite', target),
    logLevel: 'warn',
    clearScreen: false,
    plugins: [react()],
    define: { STACK_PORTS: JSON.stringify(stack.ports) },
    server: address,
    preview: address,
    build: {
      outDir: getBuildDirectory(stack, target),
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 5000,
    },
  };
}
