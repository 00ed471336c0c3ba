import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { resetStores } from 'zustand';
import { clearCache } from '../../services/offlineCache';
import { noteServerTime } from '../../services/serverClock';
import { writeToken } from '../../services/tokenStorage';
import { backend } from './backend';

// Timers and replies update the app by themselves, and the tests wait for what they show.
const errors = [];
console.error = (...parts) => void (String(parts[0]).includes('not wrapped in act') || errors.push(parts));

beforeEach(() => {
  globalThis.fetch = backend.fetch;
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
});

afterEach(async () => {
  cleanup();
  jest.useRealTimers();
  backend.reset();
  resetStores();
  noteServerTime(new Date().toISOString());
  await clearCache();
  await writeToken(null);
  await AsyncStorage.clear();
  // The crash guard would let a test pass over a broken screen.
  expect(errors.splice(0)).toEqual([]);
});
