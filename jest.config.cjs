// These publish only ES modules for React Native.
const UNTRANSPILED = 'uuid|immer|@reduxjs/toolkit|react-redux|birpc';

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [packages, ...others] = preset.transformIgnorePatterns;
  return {
    ...preset,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', ...preset.moduleNameMapper },
    transformIgnorePatterns: [packages.replace('(?!(', `(?!(${UNTRANSPILED}|`), ...others],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  };
}

// The first test of a file pays for transforming the app.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
