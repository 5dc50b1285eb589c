import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'corpus/**', 'src/testing/**'];
const KERNELS = ['modules/audio-engine/assembly/**'];

// Each platform package has one home, which keeps the move to a later Expo SDK small.
const PLAYER = { group: ['expo-av'], message: 'Only src/audio/player/expoSound.ts imports expo-av.' };
const FILES = { group: ['expo-file-system', 'expo-file-system/*'], message: 'Use src/storage/files.' };
const SQL = { group: ['expo-sqlite', 'drizzle-orm', 'drizzle-orm/*'], message: 'SQL stays in src/storage.' };
const ENGINE_INSIDES = {
  regex: '^audio-engine/(?!worker/|generated/)',
  message: 'The app imports only types and rules from audio-engine; its insides run in the worker.',
};
const BELOW_ACTIONS = {
  regex: '^@/src/(storage/(?!records$)|audio/engine/(?!EngineView$))',
  message: 'Screens reach storage and the engine through actions and hooks.',
};
const SCREENS = { group: ['@/src/components/*', '@/app/*'], message: 'Nothing below the screens imports them.' };
const APP = {
  regex: '^(react|expo|@expo/|@/)',
  message: 'The engine imports nothing from React, Expo or the app.',
};

const forbid = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig([
  globalIgnores(['dist', '.expo', 'expo-env.d.ts', 'test-results', 'modules/audio-engine/generated']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^(@/|audio-engine)' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These re-parse every imported package to find what tsc finds already.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, ...KERNELS],
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  forbid(['src/**'], [PLAYER, FILES, SQL, ENGINE_INSIDES, SCREENS]),
  forbid(['src/storage/**'], [PLAYER, FILES, ENGINE_INSIDES, SCREENS]),
  forbid(['src/storage/files/**'], [PLAYER, SQL, ENGINE_INSIDES, SCREENS]),
  forbid(['src/audio/player/expoSound.ts'], [FILES, SQL, ENGINE_INSIDES, SCREENS]),
  forbid(['app/**', 'src/components/**'], [PLAYER, FILES, SQL, ENGINE_INSIDES, BELOW_ACTIONS]),
  forbid(['modules/audio-engine/**'], [APP]),
]);
