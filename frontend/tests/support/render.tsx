import '../../services/texts';
import type { Me } from '@boxing/core/schemas/account';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, cleanupAsync, render, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { resetStores } from 'zustand';
import { navigationRef } from '../../app/routes';
import { Shell } from '../../app/Shell';
import { openAccount } from '../../services/account';
import { saveCache } from '../../services/offlineCache';
import { queryClient } from '../../services/queryClient';
import { usePreferences } from '../../store/preferences';
import { readStores } from '../../store/stored';
import { backend } from './backend';

interface Start {
  /** Starts signed in as this account, which the fake backend then serves and lets the app patch. */
  me?: Me;
  lang?: Me['lang'];
  theme?: Me['theme'];
}

async function start(ui, path: string | null, { me, ...choices }: Start) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path && `https://backend.test${path}`);
  if (Object.keys(choices).length) usePreferences.setState(choices);
  if (me) {
    let account = { ...me, ...choices };
    backend.on('GET /api/me', () => account);
    backend.on('PATCH /api/me', ({ body }) => (account = { ...account, ...body }));
    await openAccount({ token: 'test-token', me: account });
  }
  render(ui);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () => {});
}

/** Starts the whole app, as a link to `path` would. */
export async function renderApp({ path = null, ...options }: Start & { path?: string | null } = {}) {
  const { App } = jest.requireActual('../../app/App');
  await start(<App />, path, options);
}

/** Kills the app and starts it again, with only what it had stored. */
export async function restartApp(path: string | null = null) {
  await saveCache();
  await cleanupAsync();
  queryClient.clear();
  // Resetting a stored store overwrites its copy, which a kill would not.
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetStores();
  await AsyncStorage.multiSet(stored);
  await readStores();
  await renderApp({ path });
}

const Stack = createNativeStackNavigator();
const PAGES = ['Search', 'Tournament', 'Boxer', 'Bout', 'Board', 'Inbox', 'SignIn', 'Role', 'Coach'];

/** Shows one component on the app's frame. Every page that it may open is blank: see `currentRoute`. */
export async function renderPart(ui, options: Start = {}) {
  const app = (
    <Shell>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs">{() => ui}</Stack.Screen>
        {PAGES.map((name) => (
          <Stack.Screen key={name} name={name}>
            {() => null}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </Shell>
  );
  await start(app, null, options);
}

export function currentRoute() {
  const { name, params } = navigationRef.getCurrentRoute();
  return { name, params };
}

/** Lets time go by under `jest.useFakeTimers()`. */
export function pass(ms: number) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}
