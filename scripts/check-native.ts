// Checks what can be checked of the phone builds without their SDKs: the bundles, and the generated projects.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig } = configPlugins;
const root = join(import.meta.dirname, '..');
const scratch = mkdtempSync(join(tmpdir(), 'audio-cleanup-native-'));
process.once('exit', () => rmSync(scratch, { recursive: true, force: true }));

const IOS_APP = 'ios/AudioCleanupMastering';
const APP_DELEGATE = `${IOS_APP}/AppDelegate.swift`;
/** The first with WebAssembly's SIMD. */
const LOWEST_IOS = '16.4';

/** None of these shows the user a prompt. */
const ALLOWED_PERMISSIONS = ['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE'];
/** Libraries' own manifests ask for the last two, and only a removal rule keeps them out of the merged one. */
const REMOVED_PERMISSIONS = ['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'];

function expo(cwd: string, ...args: string[]): void {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [join(root, 'node_modules/expo/bin/cli'), ...args], {
    cwd,
    env,
    stdio: ['ignore', 'inherit', 'pipe'],
  });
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
function copyProject(): void {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(join(root, name), join(scratch, name), { recursive: true });
  symlinkSync(join(root, 'node_modules'), join(scratch, 'node_modules'));
}

function prebuild(): void {
  expo(scratch, 'prebuild', '--no-install', '--template', join(root, 'node_modules/expo/template.tgz'));
}

const generated = (path: string): string => readFileSync(join(scratch, path), 'utf8');

/** White space is ignored. Each part must be there once, and in this order. */
function assertHolds(path: string, ...parts: string[]): void {
  const [text, ...wanted] = [generated(path), ...parts].map((part) => part.replace(/\s/g, ''));
  wanted.forEach((part, at) => {
    assert.equal(text.split(part).length - 1, 1, `${path} should hold this once: ${parts[at]}`);
    assert.ok(
      at === 0 || text.indexOf(part) > text.indexOf(wanted[at - 1]),
      `${path} has this too early: ${parts[at]}`,
    );
  });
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

  const activity = Manifest.getMainActivityOrThrow(android);
  const handled = activity.$['android:configChanges']?.split('|') ?? [];
  for (const change of ['orientation', 'screenSize', 'screenLayout', 'smallestScreenSize', 'density', 'fontScale'])
    assert.equal(handled.filter((name) => name === change).length, 1, `configChanges should hold ${change} once.`);

  const filters = activity['intent-filter'] ?? [];
  const accepted = filters.flatMap(({ data = [] }) =>
    data.map(({ $ }) => [$['android:scheme'], $['android:mimeType']]),
  );
  assert.deepEqual(accepted.sort(), [
    ['audiocleanup', undefined],
    ['content', 'application/ogg'],
    ['content', 'audio/*'],
  ]);
}

function checkIosProject(): void {
  const info = `${IOS_APP}/Info.plist`;
  assert.ok(!generated(info).includes('UsageDescription'), 'The iOS app asks for a permission.');
  for (const entry of [
    '<key>UIFileSharingEnabled</key><true/>',
    '<key>LSSupportsOpeningDocumentsInPlace</key><true/>',
    '<key>LSItemContentTypes</key><array><string>public.audio</string>',
    '<key>CFBundleURLSchemes</key><array><string>audiocleanup</string>',
  ])
    assertHolds(info, entry);
  assertHolds(
    info,
    '<key>UIApplicationSceneManifest</key>',
    '<key>UIApplicationSupportsMultipleScenes</key><false/>',
    '<key>UISceneDelegateClassName</key><string>$(PRODUCT_MODULE_NAME).SceneDelegate</string>',
  );
}

/** Follows a link that starts the app, from the scene to the router, through the sources that each step relies on. */
function checkColdStartLink(): void {
  assertHolds(
    APP_DELEGATE,
    'super.application(app, open: url, options: options) || RCTLinkingManager.application(',
    'class SceneDelegate: UIResponder, UIWindowSceneDelegate',
    'self.scene(scene, openURLContexts: connectionOptions.urlContexts)',
    'UIWindow(',
    'startReactNative(withModuleName: "main", in:',
    'context.url.startAccessingSecurityScopedResource()',
    'app.application(UIApplication.shared, open: context.url, options: [:])',
  );
  assertHolds(
    'node_modules/react-native/Libraries/AppDelegate/RCTReactNativeFactory.h',
    'startReactNativeWithModuleName:(NSString *)moduleName inWindow:(UIWindow *_Nullable)window launchOptions:',
  );
  assertHolds(
    'node_modules/expo-linking/ios/LinkingAppDelegateSubscriber.swift',
    'open url: URL, options: [UIApplication.OpenURLOptionsKey: Any] = [:]) -> Bool { ExpoLinkingRegistry.shared.initialURL = url',
  );
  assertHolds('node_modules/expo-router/build/link/linking.js', 'Linking.getLinkingURL()');
}

function checkIosTargets(): void {
  const targets = generated(`${IOS_APP}.xcodeproj/project.pbxproj`)
    .split('isa = XCBuildConfiguration')
    .filter((settings) => settings.includes('PRODUCT_BUNDLE_IDENTIFIER'))
    .map((settings) => /IPHONEOS_DEPLOYMENT_TARGET = "?([\d.]+)/.exec(settings)?.[1]);
  assert.deepEqual(targets, [LOWEST_IOS, LOWEST_IOS]);
  assertHolds('ios/Podfile.properties.json', `"ios.deploymentTarget": "${LOWEST_IOS}"`);
  assertHolds(
    'ios/Podfile',
    'post_install do |installer|',
    'installer.pods_project.targets',
    "['IPHONEOS_DEPLOYMENT_TARGET'] = podfile_properties.fetch('ios.deploymentTarget')",
  );
}

function checkChangedTemplate(): void {
  writeFileSync(join(scratch, APP_DELEGATE), 'class AppDelegate: ExpoAppDelegate {}');
  assert.throws(prebuild, /withSceneLifeCycle expected .* docs\/phones\.md/);
}

copyProject();
prebuild();
// A second run edits the projects that the first one made, and must add nothing twice.
prebuild();
await checkAndroidProject();
checkIosProject();
checkColdStartLink();
checkIosTargets();
checkChangedTemplate();
checkBundles();
console.log('The iOS and Android projects and bundles are as expected.');
