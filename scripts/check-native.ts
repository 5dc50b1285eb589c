// Checks what can be checked of the phone builds without their SDKs: the bundles, and the generated projects.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig } = configPlugins;
const root = join(import.meta.dirname, '..');
const scratch = mkdtempSync(join(tmpdir(), 'audio-cleanup-native-'));
process.once('exit', () => rmSync(scratch, { recursive: true, force: true }));

/** None of these shows the user a prompt. */
const ALLOWED_PERMISSIONS = ['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE'];
/** Libraries' own manifests ask for the last two, and only a removal rule keeps them out of the merged one. */
const REMOVED_PERMISSIONS = ['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'];

function expo(cwd: string, ...args: string[]): void {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [join(root, 'node_modules/expo/bin/cli'), ...args], { cwd, env, stdio: 'inherit' });
}

function checkBundles(): void {
  const output = join(root, 'dist/native');
  // React Native ships Hermes's compiler for x86 Linux, but not for Arm.
  const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  expo(root, 'export', '--platform', 'ios', '--platform', 'android', '--output-dir', output, ...flags);
  for (const platform of ['ios', 'android']) {
    const folder = join(output, '_expo/static/js', platform);
    const [bundle] = readdirSync(folder).map((name) => readFileSync(join(folder, name)));
    assert.ok(bundle.includes('Content-Security-Policy'), `The ${platform} bundle lacks the engine's page.`);
    assert.ok(!bundle.includes('This browser is too old'), `The ${platform} bundle holds the web host.`);
  }
  rmSync(output, { recursive: true });
}

/** Prebuild rewrites package.json, so it runs in a copy. */
function prebuild(): void {
  for (const name of ['app.json', 'package.json', 'assets'])
    cpSync(join(root, name), join(scratch, name), { recursive: true });
  symlinkSync(join(root, 'node_modules'), join(scratch, 'node_modules'));
  expo(scratch, 'prebuild', '--no-install', '--template', join(root, 'node_modules/expo/template.tgz'));
}

async function checkAndroidProject(): Promise<void> {
  const { Manifest } = AndroidConfig;
  const android = await Manifest.readAndroidManifestAsync(join(scratch, 'android/app/src/main/AndroidManifest.xml'));
  const permissions = (isRemoved: boolean): string[] =>
    (android.manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions(false).sort(), ALLOWED_PERMISSIONS);
  for (const name of REMOVED_PERMISSIONS) assert.ok(permissions(true).includes(name), `${name} is not removed.`);
  assert.equal(Manifest.getMainApplicationOrThrow(android).$['android:allowBackup'], 'false', 'Cloud backup is on.');

  const filters = Manifest.getMainActivityOrThrow(android)['intent-filter'] ?? [];
  const accepted = filters.flatMap(({ data = [] }) =>
    data.map(({ $ }) => [$['android:scheme'], $['android:mimeType']]),
  );
  assert.deepEqual(accepted.sort(), [
    ['audiocleanup', undefined],
    ['content', 'audio/*'],
  ]);
}

function checkIosProject(): void {
  const info = readFileSync(join(scratch, 'ios/AudioCleanupMastering/Info.plist'), 'utf8').replace(/\s/g, '');
  assert.ok(!info.includes('UsageDescription'), 'The iOS app asks for a permission.');
  for (const entry of [
    '<key>UIFileSharingEnabled</key><true/>',
    '<key>LSSupportsOpeningDocumentsInPlace</key><true/>',
    '<key>LSItemContentTypes</key><array><string>public.audio</string>',
    '<key>CFBundleURLSchemes</key><array><string>audiocleanup</string>',
  ])
    assert.ok(info.includes(entry), `Info.plist lacks ${entry}`);
}

prebuild();
await checkAndroidProject();
checkIosProject();
checkBundles();
console.log('The iOS and Android projects and bundles are as expected.');
