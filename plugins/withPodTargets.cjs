// Xcode 27 refuses a target below iOS 15. React Native raises the pods, but not their resource bundles,
// and react-native-svg's asks for 12.4.
const { withPodfile } = require('expo/config-plugins');

const editTemplate = require('./editTemplate.cjs');

/** expo-build-properties writes the app's own target into these properties. */
const RAISE_TARGETS = `    installer.pods_project.targets.flat_map(&:build_configurations).each do |build|
      build.build_settings['IPHONEOS_DEPLOYMENT_TARGET'] = podfile_properties.fetch('ios.deploymentTarget')
    end
`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withPodTargets(config) {
  return withPodfile(config, (podfile) => {
    if (podfile.modResults.contents.includes(RAISE_TARGETS)) return podfile;
    podfile.modResults.contents = editTemplate(podfile.modResults.contents, {
      plugin: 'withPodTargets',
      file: 'Podfile',
      pattern: /post_install do \|installer\|\n/,
      replacement: `$&${RAISE_TARGETS}`,
    });
    return podfile;
  });
};
