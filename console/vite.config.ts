import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { parseConsoleSettings } from './src/settings';

/** Fails the build, so that a console with missing settings is never deployed. */
const settingsCheck: Plugin = {
  name: 'settings-check',
  configResolved({ env }) {
    parseConsoleSettings(env);
  },
};

export default defineConfig({
  plugins: [react(), settingsCheck],
  build: { chunkSizeWarningLimit: 1500 },
});
