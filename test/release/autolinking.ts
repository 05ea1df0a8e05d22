import assert from 'node:assert/strict';
import { difference } from 'es-toolkit';
import { existsSync } from 'node:fs';
import packageJson from '../../package.json';
import type { Platform } from './phoneBundle';
import { runTool } from './runTool';

/** Runs the two commands that settings.gradle and the Podfile run. */
function listLinkedPackages(platform: Platform): string[] {
  const readConfig = (command: string, platformName: string): unknown =>
    JSON.parse(
      runTool('expo-modules-autolinking', [command, '--json', `--platform=${platformName}`]),
    );
  const { dependencies } = readConfig('react-native-config', platform) as { dependencies: object };
  const { modules } = readConfig('resolve', platform === 'ios' ? 'apple' : platform) as {
    modules: { packageName: string }[];
  };
  return [...Object.keys(dependencies), ...modules.map((module) => module.packageName)];
}

export function checkAutolinking(platform: Platform): void {
  const nativePackages = Object.keys(packageJson.dependencies).filter((name) =>
    existsSync(`node_modules/${name}/${platform}`),
  );
  assert.ok(nativePackages.length > 0, `No dependency has an ${platform} directory`);
  const unlinkedPackages = difference(nativePackages, listLinkedPackages(platform));
  assert.ok(unlinkedPackages.length === 0, `Not linked: ${unlinkedPackages.join(', ')}`);
}
