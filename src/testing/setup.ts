/* eslint-disable @typescript-eslint/no-require-imports -- a jest.mock factory cannot import */
// Puts a stand-in behind each native module that the app uses. A test file may mock any of them its own way.
import 'react-native-gesture-handler/jestSetup';

jest.mock('expo-sqlite', () => require('./standInSqlite'));
jest.mock('expo-av', () => require('./standInSound'));
jest.mock('@/src/storage/files/deviceFiles', () => require('./standInFiles'));
jest.mock('@/src/audio/engine/appEngine', () => require('./standInAppEngine'));
jest.mock('@/src/audio/engine/EngineView', () => ({ EngineView: () => null }));

jest.mock('expo-crypto', () => ({
  getRandomBytes: (count: number) => Uint8Array.from(require('node:crypto').randomBytes(count)),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true, isInternetReachable: true })),
  addNetworkStateListener: jest.fn(() => ({ remove: () => {} })),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true, loadAsync: async () => {} }));
jest.mock('expo-glass-effect', () => ({
  GlassView: require('react-native').View,
  isLiquidGlassAvailable: () => false,
  isGlassEffectAPIAvailable: () => false,
}));
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  scheduleOnRN: (work: (...args: unknown[]) => void, ...args: unknown[]) => work(...args),
}));
