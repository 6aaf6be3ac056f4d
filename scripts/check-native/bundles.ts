import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runTool } from './commands';
import { listMissingBuiltIns } from './hermesBuiltIns';

const OUTPUT_DIRECTORY = 'build/native';
const DEVELOPMENT_SOURCE =
  /^\/?(dev|test|e2e|bench)\/|node_modules\/(tesseract\.js|sql\.js|sharp|react-native-web)\//;

export function checkBundles(): void {
  // React Native ships no Hermes compiler for Linux on Arm.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  runTool([
    ...'expo export --platform ios --platform android --max-workers 2 --source-maps --output-dir'.split(
      ' ',
    ),
    OUTPUT_DIRECTORY,
    ...bytecodeFlags,
  ]);
  const contentsByPath = new Map<string, string>();
  for (const platform of ['ios', 'android']) {
    const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
    const mapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
    assert.ok(mapName, `${directory} has no source map`);
    const { sources, sourcesContent } = JSON.parse(
      readFileSync(path.join(directory, mapName), 'utf8'),
    ) as { sources: string[]; sourcesContent: string[] };
    sources.forEach((source, index) => contentsByPath.set(source, sourcesContent[index] ?? ''));
    assert.ok(
      sources.some((source) => /^\/?src\/device\/index\.ts$/.test(source)),
      `the ${platform} bundle lacks the device services`,
    );
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
      [],
    );
  }
  const missingBuiltIns = listMissingBuiltIns(contentsByPath);
  assert.ok(missingBuiltIns.length === 0, `Hermes lacks:\n${missingBuiltIns.join('\n')}`);
}
