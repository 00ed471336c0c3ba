/* eslint-disable @typescript-eslint/no-require-imports -- jest hoists these factories above any import */
/** Stand-ins for the native modules. */
import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

// A screen is compiled when it first opens, which on a cold cache counts against the wait for it.
configure({ asyncUtilTimeout: 60_000 });

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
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
jest.mock('expo/fetch', () => ({ fetch: (url, init) => require('./backend').backend.fetch(url, init) }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'standalone',
    expoConfig: {
      scheme: 'boxing-tournament',
      version: '0.1.0',
      extra: { backendUrl: 'https://backend.test' },
    },
  },
}));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('expo-haptics');
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [],
  speak: jest.fn(),
  stop: async () => {},
}));
jest.mock('expo-notifications/build/setNotificationChannelAsync', () => ({
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'ru' }] }));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(80),
  };
});

// Every zustand store, whoever made it, starts each test as a fresh install has it.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const stores = [];
  const track = (creator) => {
    stores.push(zustand.create(creator));
    return stores.at(-1);
  };
  return {
    ...zustand,
    create: (creator) => (creator ? track(creator) : track),
    resetStores: () => stores.forEach((store) => store.setState(store.getInitialState(), true)),
  };
});
