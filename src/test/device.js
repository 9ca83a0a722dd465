// What a phone would provide, for every Jest test.
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { AppState } from 'react-native';

configure({ asyncUtilTimeout: 15_000 });
AppState.currentState = 'active';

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
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
// The stack navigator still reads InteractionManager, and React Native would say so in every file.
jest.mock('react-native/Libraries/Utilities/warnOnce');
jest.mock('expo-font', () => ({ isLoaded: () => true }));

jest.mock('expo-crypto', () => {
  const { createHash, randomBytes } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    getRandomBytes: (count) => Uint8Array.from(randomBytes(count)),
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, text) => void secrets.set(key, text),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Nothing is laid out here, so the list is told that it has a tall window of short rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(100),
  };
});

// The stand-in's port is not known when the app loads: renderApp.js routes this address to it.
jest.mock('../platform/serverAddress', () => 'http://server.test');
