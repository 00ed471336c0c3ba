import Constants from 'expo-constants';
import { Platform } from 'react-native';

function backendOrigin(): string {
  if (Platform.OS === 'web') return window.location.origin;
  const origin: unknown = Constants.expoConfig?.extra?.backendUrl;
  if (typeof origin !== 'string')
    throw new Error('This build has no backend. Set BACKEND_URL and build it again.');
  return origin;
}

/** The whole address of a path on the backend, which is the only host that the app talks to. */
export function backendUrl(path: string): string {
  return backendOrigin() + path;
}
