import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runTool } from './commands';

const EXPECTED_MODULES = {
  apple: ['document-storage', 'ocr-engine', 'speech-availability'],
  android: ['document-storage', 'ocr-engine'],
};

interface Resolution {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
  configuration?: { buildFromSource?: string[] };
}

function resolveModules(platform: keyof typeof EXPECTED_MODULES): Resolution {
  const output = runTool(['expo-modules-autolinking', 'resolve', '--platform', platform, '--json']);
  return JSON.parse(output) as Resolution;
}

/** The manifests that Gradle merges into the app's. */
export function readLibraryManifests(): string[] {
  const expoDirectories = resolveModules('android').modules.flatMap(({ projects = [] }) =>
    projects.map(({ sourceDir }) => sourceDir),
  );
  const { dependencies } = JSON.parse(
    runTool(['expo-modules-autolinking', 'react-native-config', '--platform', 'android', '--json']),
  ) as { dependencies: Record<string, { platforms: { android: { sourceDir: string } } }> };
  const reactNativeDirectories = Object.values(dependencies).map(
    ({ platforms }) => platforms.android.sourceDir,
  );
  return [...expoDirectories, ...reactNativeDirectories]
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

export function checkAutolinking(): void {
  const resolutions = { apple: resolveModules('apple'), android: resolveModules('android') };
  for (const platform of ['apple', 'android'] as const) {
    const linkedNames = resolutions[platform].modules.map(({ packageName }) => packageName);
    for (const name of EXPECTED_MODULES[platform]) {
      assert.ok(linkedNames.includes(name), `module ${name} is not linked on ${platform}`);
    }
  }
  assert.ok(
    resolutions.android.configuration?.buildFromSource?.includes('expo-camera'),
    'expo-camera must be built from source, because its prebuilt artifact depends on ML Kit',
  );
}
