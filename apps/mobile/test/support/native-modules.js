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

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItem: (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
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
