import { Refusal } from '@boxing/core/refusal';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { onSignOut } from '../services/account';
import { saveCache } from '../services/offlineCache';
import { readToken } from '../services/tokenStorage';
import { aMe, backend, pass, renderApp, restartApp } from './support';

const choose = (name) => fireEvent.press(screen.getByRole('radio', { name }));
const pressLast = (name) => fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
const storedText = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

beforeEach(() => jest.useFakeTimers());

test("a guest's language and theme apply at once, and survive a restart", async () => {
  await renderApp({ path: '/settings' });
  choose('Тёмная');
  choose('Қазақша');
  expect(screen.getByRole('heading', { name: 'Баптаулар' })).toHaveStyle({ color: '#F4F7F5' });

  await restartApp();
  expect(screen.getByRole('heading', { name: 'Ринг' })).toHaveStyle({ color: '#F4F7F5' });
  expect(screen.getByRole('tab', { name: 'Турнирлер' })).toBeOnTheScreen();
});

test('a choice made offline reaches the account once the backend is back', async () => {
  await renderApp({ path: '/settings', me: aMe() });
  backend.setReachable(false);
  choose('Қазақша');
  await pass(6_000);
  backend.setReachable(true);
  await pass(12_000);
  expect(backend.calls('PATCH /api/me').map(({ body }) => body)).toEqual([{ lang: 'kk' }]);
  expect(screen.getByRole('radio', { name: 'Қазақша' })).toBeChecked();
});

test("a choice made on another device becomes this one's", async () => {
  await renderApp({ path: '/settings', me: aMe({ lang: 'kk', theme: 'dark' }) });
  expect(await screen.findByRole('radio', { name: 'Қараңғы' })).toBeChecked();
  expect(backend.calls('PATCH /api/me')).toEqual([]);
});

test.each([true, false])(
  'signing out leaves nothing of the account (backend reachable: %s)',
  async (reachable) => {
    const cleanUp = jest.fn();
    const unregister = onSignOut(cleanUp);
    backend.on('POST /api/auth/sign-out', { ok: true });
    await renderApp({ path: '/settings', me: aMe() });
    await pass(2_000);
    await saveCache();
    expect(await storedText()).toContain('+77012345678');

    backend.setReachable(reachable);
    pressLast('Выйти');
    pressLast('Выйти');
    await screen.findByText('Вы не вошли');
    await pass(2_000);
    expect(await storedText()).not.toContain('+77012345678');
    expect(await readToken()).toBeNull();
    expect(cleanUp).toHaveBeenCalledTimes(1);
    expect(backend.calls('POST /api/auth/sign-out').map(({ token }) => token)).toEqual(
      reachable ? ['test-token'] : [],
    );
    unregister();
  },
);

test('deleting the account asks first, and keeps the user signed in if it fails', async () => {
  await renderApp({ path: '/settings', me: aMe() });
  backend.on('DELETE /api/me', new Refusal('internal', ''));
  pressLast('Удалить аккаунт');
  expect(backend.calls('DELETE /api/me')).toEqual([]);
  pressLast('Удалить');
  await screen.findByText(/Ошибка на сервере/);
  expect(await readToken()).toBe('test-token');

  backend.on('DELETE /api/me', { ok: true });
  pressLast('Удалить аккаунт');
  pressLast('Удалить');
  await screen.findByText('Аккаунт удалён');
  await waitFor(async () => expect(await readToken()).toBeNull());
});
