// Android recreates an activity when a phone is folded, or its display or text size changes. expo-av then stops
// listening for unplugged headphones, and never starts again.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const editTemplate = require('./editTemplate.cjs');

const HANDLED_CHANGES = 'smallestScreenSize|density|fontScale';

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withLastingActivity(config) {
  return withAndroidManifest(config, (manifest) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults).$;
    const changes = activity['android:configChanges'] ?? '';
    if (changes.includes(HANDLED_CHANGES)) return manifest;
    activity['android:configChanges'] = editTemplate(changes, {
      plugin: 'withLastingActivity',
      file: "the main activity's configChanges",
      pattern: /\bscreenSize\b/,
      replacement: `$&|${HANDLED_CHANGES}`,
    });
    return manifest;
  });
};
