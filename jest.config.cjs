// These publish only ES modules for React Native.
const UNTRANSPILED = 'uuid|immer|@reduxjs/toolkit|react-redux|birpc|quickselect';

function project(platform, skipped = []) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [packages, ...others] = preset.transformIgnorePatterns;
  return {
    ...preset,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    testPathIgnorePatterns: skipped,
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Its source, as Metro takes it: the CommonJS build hides the gesture callbacks from the worklet compiler.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      ...preset.moduleNameMapper,
    },
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [packages.replace('(?!(', `(?!(${UNTRANSPILED}|`), ...others],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  };
}

module.exports = {
  // These actions and the database are the same code on both platforms, so their long tests run once.
  projects: [
    project('ios'),
    project('android', ['/src/actions/(recovery|project|wash|previews)\\.test', '/src/storage/migrations']),
  ],
  // The first test of a file pays for transforming the app.
  testTimeout: 120_000,
};
