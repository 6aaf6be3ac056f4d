import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expo } from '../../app.json';
import { readLibraryManifests } from './autolinking';
import { runTool } from './commands';

const EXPECTED_ANDROID_PERMISSIONS = ['CAMERA', 'RECORD_AUDIO', 'VIBRATE'];
const EXPECTED_IOS_PERMISSIONS = [
  'Camera',
  'Microphone',
  'PhotoLibrary',
  'PhotoLibraryAdd',
  'SpeechRecognition',
];

type ReadFile = (relativePath: string) => string;

function checkIosProject(readFile: ReadFile) {
  const infoPlist = readFile('ios/Sheaf/Info.plist');
  const permissions = [...infoPlist.matchAll(/NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g)]
    // expo-dev-client adds this one and removes it from release builds.
    .filter(([, name]) => name !== 'LocalNetwork');
  assert.deepEqual(permissions.map(([, name]) => name).sort(), EXPECTED_IOS_PERMISSIONS);
  for (const [, , text = ''] of permissions) assert.match(text, /^Sheaf /);
  assert.match(infoPlist, /UIFileSharingEnabled<\/key>\s*<true\/>/);
  assert.match(infoPlist, /LSSupportsOpeningDocumentsInPlace<\/key>\s*<true\/>/);
  assert.match(infoPlist, /LSItemContentTypes<\/key>\s*<array>\s*<string>com\.adobe\.pdf</);
  assert.doesNotMatch(readFile('ios/Sheaf/Sheaf.entitlements'), /icloud|ubiquity/i);
  assert.match(readFile('ios/Podfile.properties.json'), /barcode-scanner-enabled": "false"/);
}

/** Applies the rule of Gradle's manifest merger: every request counts unless a manifest removes it. */
function listMergedPermissions(manifests: string[]): string[] {
  const elements = manifests.flatMap((manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? []);
  const getName = (element: string) => /android:name="[\w.]*\.(\w+)"/.exec(element)?.[1] ?? element;
  const removedNames = elements.filter((element) => element.includes('"remove"')).map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

function checkAndroidProject(readFile: ReadFile) {
  const appManifest = readFile('android/app/src/main/AndroidManifest.xml');
  const releaseManifest = readFile('android/app/src/release/AndroidManifest.xml');
  const manifests = [appManifest, releaseManifest, ...readLibraryManifests()];
  assert.deepEqual(listMergedPermissions(manifests), EXPECTED_ANDROID_PERMISSIONS);
  assert.match(appManifest, /android:allowBackup="false"/);
  assert.match(appManifest, /android:mimeType="application\/pdf"/);
  assert.match(readFile('android/gradle.properties'), /barcode-scanner-enabled=false/);
  assert.match(
    readFile(
      `android/app/src/main/java/${expo.android.package.replaceAll('.', '/')}/MainActivity.kt`,
    ),
    /savedInstanceState != null\) intent\.data = null.*super\.onCreate/s,
  );

  const storageManifest =
    manifests.find((manifest) => manifest.includes('DOCUMENTS_PROVIDER')) ?? '';
  assert.match(storageManifest, /android:permission="android\.permission\.MANAGE_DOCUMENTS"/);
  assert.match(storageManifest, /android:dataExtractionRules=/);
}

/** Runs prebuild on a copy, so that a developer's own ios/ and android/ stay as they are. */
export function checkNativeProjects(): void {
  const directory = mkdtempSync(path.join(tmpdir(), 'sheaf-prebuild-'));
  try {
    for (const name of ['app.json', 'package.json', 'assets', 'modules', 'plugins']) {
      cpSync(name, path.join(directory, name), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
    runTool(['expo', 'prebuild', '--no-install'], directory);
    const readFile: ReadFile = (relativePath) =>
      readFileSync(path.join(directory, relativePath), 'utf8');
    checkIosProject(readFile);
    checkAndroidProject(readFile);
  } finally {
    rmSync(directory, { recursive: true });
  }
  assert.match(
    readFileSync('modules/document-storage/ios/StorageDirectories.swift', 'utf8'),
    /isExcludedFromBackup = true/,
  );
}
