/* eslint-disable @typescript-eslint/no-require-imports -- a mock's factory cannot use imports */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import '@/locales';
import { phone as mockPhone } from './phone';

// Stand-ins for native code only. Everything above it, and the server, is real.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock('expo-linking', () => ({
  openSettings: jest.fn(async () => {}),
  openURL: jest.fn(async () => true),
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

jest.mock('expo-crypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
  getRandomBytes: (length: number) => Uint8Array.from(require('node:crypto').randomBytes(length)),
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (name: string) => mockPhone.keychain.get(name) ?? null,
  deleteItemAsync: async (name: string) => void mockPhone.keychain.delete(name),
  async setItemAsync(name: string, value: string) {
    if (!/^[\w.-]+$/.test(name) || value.length > 2048) throw new Error('The keychain refused the item');
    mockPhone.keychain.set(name, value);
  },
}));

jest.mock('expo-notifications', () => {
  const permission = async () => ({ granted: mockPhone.noticesAllowed, canAskAgain: false });
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    getPermissionsAsync: permission,
    requestPermissionsAsync: permission,
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    scheduleNotificationAsync: jest.fn(async () => ''),
    cancelAllScheduledNotificationsAsync: jest.fn(async () => {}),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: jest.fn(),
  };
});

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache:' },
  File: function (...parts: string[]) {
    const uri = parts.join('/');
    if (uri.startsWith('cache:'))
      return { uri, create() {}, write: (text: string) => mockPhone.cache.set(uri, text) };
    const bytes = require('node:fs').readFileSync(uri);
    return { name: uri, size: bytes.length, arrayBuffer: async () => bytes };
  },
  Directory: function (...parts: string[]) {
    const inside = [...mockPhone.cache.keys()].filter((uri) => uri.startsWith(`${parts.join('/')}/`));
    return { exists: inside.length > 0, delete: () => inside.forEach((uri) => mockPhone.cache.delete(uri)) };
  },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

jest.mock('expo-local-authentication', () => ({
  hasHardwareAsync: async () => true,
  isEnrolledAsync: async () => true,
  authenticateAsync: async () => ({ success: mockPhone.fingerMatches }),
}));

jest.mock('expo-camera', () => ({
  useCameraPermissions: () => [{ granted: mockPhone.cameraAllowed }, jest.fn(), jest.fn()],
  CameraView({ onBarcodeScanned }: { onBarcodeScanned(result: { data: string }): void }) {
    require('react').useEffect(() => {
      mockPhone.showToCamera = (data) => onBarcodeScanned({ data });
      return () => void (mockPhone.showToCamera = undefined);
    });
    return null;
  },
}));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(70),
  };
});

// Replies from a real server arrive when they will, so React cannot be told to expect each one.
const report = console.error;
console.error = (...parts) => void (/not wrapped in act/.test(String(parts[0])) || report(...parts));

configure({ asyncUtilTimeout: 30_000 });
beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});
// RTK Query keeps a 500 ms timer after the last screen unmounts.
afterAll(() => new Promise((resolve) => setTimeout(resolve, 600)));
