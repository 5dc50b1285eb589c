// Runs the app's phone code in Node. Expo's own JavaScript is the real one; only the native modules are fakes.
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { FakeDisk, type PhoneOs } from './fakeDisk';
import { fileSystemModule, legacyFileSystemModule } from './fakeFileSystem';
import { sharingModule } from './fakeSharing';

type PhoneExports = typeof import('@/src/audio/engine/appEngine') &
  typeof import('@/src/audio/engine/engineCheck') &
  typeof import('@/src/audio/engine/pageSettings') &
  typeof import('@/src/storage/files/deviceFiles') &
  typeof import('@/src/storage/files/pageStore') &
  typeof import('@/src/storage/files/phonePaths');

const ENTRY = `
  export * from './src/audio/engine/appEngine';
  export * from './src/audio/engine/engineCheck';
  export * from './src/audio/engine/pageSettings';
  export * from './src/storage/files/deviceFiles';
  export * from './src/storage/files/pageStore';
  export * from './src/storage/files/phonePaths';
`;

let bundle: string | undefined;

export function loadPhoneApp(os: PhoneOs) {
  bundle ??= buildSync({
    stdin: { contents: ENTRY, resolveDir: join(import.meta.dirname, '../../..') },
    bundle: true,
    format: 'cjs',
    write: false,
    external: ['expo-modules-core', 'react-native'],
    logLevel: 'error',
  }).outputFiles[0].text;

  const disk = new FakeDisk(os);
  const natives = {
    FileSystem: fileSystemModule(disk),
    ExponentFileSystem: legacyFileSystemModule(disk),
    ExpoCrypto: { randomUUID },
    ExpoDocumentPicker: { getDocumentAsync: async (): Promise<object> => ({ canceled: true, assets: null }) },
    ExpoSharing: sharingModule(disk),
  };
  const packages = {
    'react-native': { Platform: { OS: os } },
    'expo-modules-core': {
      NativeModule: Object,
      requireNativeModule: (name: keyof typeof natives) => natives[name],
      requireOptionalNativeModule: (name: keyof typeof natives) => natives[name],
    },
  };
  const module = { exports: {} as PhoneExports };
  new Function('module', 'require', 'process', '__DEV__', bundle)(
    module,
    (name: keyof typeof packages) => packages[name],
    { env: { EXPO_OS: os } },
    false,
  );
  return { ...module.exports, disk, natives };
}
