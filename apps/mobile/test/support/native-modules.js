// Stand-ins for what needs a real phone. Everything above them is the app's own code.
require('@rnmapbox/maps/setup-jest');
require('react-native-gesture-handler/jestSetup');

const ReactNative = require('react-native');
jest.spyOn(ReactNative, 'findNodeHandle', 'get').mockReturnValue(() => 1);
Object.assign(ReactNative.NativeModules.RNMBXModule.EventTypes, {
  CameraChanged: 'camerachanged',
  MapIdle: 'mapidle',
});
ReactNative.NativeModules.RNMBXOfflineModuleLegacy.resetDatabase = async () => {};

for (const [name, value] of Object.entries(global.nodeNetwork)) {
  Object.defineProperty(global, name, { value, configurable: true, writable: true });
}

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID, subtle } = require('node:crypto');
  const name = 'AES-GCM';
  const keyOf = async (bytes) => ({
    secret: await subtle.importKey('raw', bytes, name, false, ['encrypt', 'decrypt']),
    encoded: async (encoding) => bytes.toString(encoding),
  });
  return {
    randomUUID,
    AESEncryptionKey: {
      generate: () => keyOf(randomBytes(32)),
      import: (text, encoding) => keyOf(Buffer.from(text, encoding)),
    },
    AESSealedData: { fromCombined: (bytes) => ({ iv: bytes.slice(0, 12), data: bytes.slice(12) }) },
    async aesEncryptAsync(plain, { secret }) {
      const iv = randomBytes(12);
      const data = new Uint8Array(await subtle.encrypt({ name, iv }, secret, plain));
      return { combined: async () => new Uint8Array(Buffer.concat([iv, data])) };
    },
    aesDecryptAsync: async ({ iv, data }, { secret }) =>
      new Uint8Array(await subtle.decrypt({ name, iv }, secret, data)),
  };
});

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
    getItem: (key) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
}));

// Loaded now, or the router's test library swaps it for a mock that the bottom sheet cannot run on.
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated'));
const { configureReanimatedLogger, ReanimatedLogLevel } = require('react-native-reanimated');
// The bottom sheet draws a warning about its own hooks with every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(async () => {}),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[test]' })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
}));

for (const picker of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${picker}`, () => ({}));
}

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
