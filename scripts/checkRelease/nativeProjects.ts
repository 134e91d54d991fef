import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from '../support/project';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const REQUESTED_PERMISSIONS = ['INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT', 'VIBRATE'];
const BLOCKED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

function listPermissions(manifest: string, isBlocked: boolean): string[] {
  return [...manifest.matchAll(/<uses-permission [^>]*?name="[\w.]*\.(\w+)"[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === isBlocked)
    .map(([, name]) => name)
    .sort();
}

function checkAndroidProject(directory: string): void {
  const manifest = readText(directory, 'app/src/main/AndroidManifest.xml');
  assert.deepEqual(listPermissions(manifest, false), REQUESTED_PERMISSIONS);
  assert.deepEqual(listPermissions(manifest, true), BLOCKED_PERMISSIONS);
  assert.match(manifest, /allowBackup="false"/);
  assert.match(manifest, /dataExtractionRules="@xml\/data_extraction_rules"/);
  assert.match(manifest, /firebase_messaging_auto_init_enabled" android:value="false"/);
  assert.match(
    readText(directory, 'app/src/main/res/xml/data_extraction_rules.xml'),
    /<device-transfer>\s*<exclude/,
  );
  assert.match(readText(directory, 'gradle.properties'), /AsyncStorage_db_size_in_MB=64/);
}

function checkIosProject(directory: string): void {
  const infoPlist = readText(directory, 'Cupel/Info.plist');
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g), ['NSFaceIDUsageDescription']);
  assert.doesNotMatch(
    infoPlist,
    /RCTAsyncStorageExcludeFromBackup|UIFileSharingEnabled|UIBackgroundModes/,
  );
  assert.doesNotMatch(readText(directory, 'Cupel/Cupel.entitlements'), /aps-environment|icloud/);
}

/** Generates the native projects in `directory`, and checks their permissions and backup flags. */
export function checkNativeProjects(directory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], directory);
  checkAndroidProject(path.join(directory, 'android'));
  checkIosProject(path.join(directory, 'ios'));
}
