import { Refusal } from '@boxing/core/refusal';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../app/routes';
import { readToken } from '../services/tokenStorage';
import { aMe, backend, currentRoute, pass, renderApp, restartApp } from './support';

const SEND = 'POST /api/auth/code';
const VERIFY = 'POST /api/auth/verify';
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const typeCode = async (code) => fireEvent.changeText(await screen.findByLabelText('Код из сообщения'), code);

async function askForCode(typed = '8 701 234-56-78') {
  fireEvent.changeText(await screen.findByLabelText('Номер телефона'), typed);
  press('Получить код');
  await pass(10);
}

function acceptCodeAs(me) {
  backend.on(VERIFY, { token: 'new-token', me });
  backend.on('GET /api/me', me);
}

beforeEach(() => {
  jest.useFakeTimers();
  backend.on(SEND, { resendInSeconds: 60, validSeconds: 300 });
});

test('a phone and a code typed any usual way sign in, and lead back to where the user was', async () => {
  acceptCodeAs(aMe());
  await renderApp({ path: '/settings' });
  press('Войти');
  await askForCode('(701) 234 56 78');
  await typeCode('123 456');
  await waitFor(() => expect(currentRoute().name).toBe('Settings'));
  expect(backend.calls(VERIFY).map(({ body }) => body)).toEqual([
    { phone: '+77012345678', code: '123456', lang: 'ru' },
  ]);
  expect(await readToken()).toBe('new-token');
});

test.each([
  ['/sign-in', 'Role'],
  ['/sign-in?reason=follow', 'Tournaments'],
])('a first sign-in from %s goes on to %s', async (path, next) => {
  acceptCodeAs(aMe({ roleChosen: false }));
  await renderApp({ path });
  await askForCode();
  await typeCode('123456');
  await waitFor(() => expect(currentRoute().name).toBe(next));
});

test.each(['', '701 234', '+49 170 1234567'])(
  'the phone "%s" gets an error beside the field, and no request',
  async (typed) => {
    await renderApp({ path: '/sign-in' });
    await askForCode(typed);
    expect(screen.getByText(/Нужен номер на \+7/)).toBeOnTheScreen();
    expect(backend.calls(SEND)).toEqual([]);
  },
);

test('a new code can be asked for after 60 seconds', async () => {
  await renderApp({ path: '/sign-in' });
  await askForCode();
  await pass(58_000);
  expect(screen.getByRole('button', { name: /Новый код через 0:0[23]/ })).toBeDisabled();
  await pass(3_000);
  press('Отправить код ещё раз');
  await screen.findByText('Отправили новый код');
  expect(backend.calls(SEND)).toHaveLength(2);
});

test('a code that was sent a moment ago can still be entered', async () => {
  backend.on(SEND, new Refusal('resend_too_soon', '', { retryAfterSeconds: 42 }));
  await renderApp({ path: '/sign-in' });
  await askForCode();
  expect(screen.getByText('Новый код через 0:42')).toBeOnTheScreen();
});

test('a wrong code says how many tries are left, and the lock counts down and ends', async () => {
  await renderApp({ path: '/sign-in' });
  await askForCode();
  backend.on(VERIFY, new Refusal('wrong_code', '', { attemptsLeft: 1 }));
  await typeCode('111111');
  await screen.findByText(/Осталось попыток: 1/);

  backend.on(VERIFY, new Refusal('locked', '', { retryAfterSeconds: 900 }));
  await typeCode('222222');
  await screen.findByText('15:00');
  await pass(61_000);
  expect(screen.getByRole('timer')).toHaveTextContent(/^(13:59|14:00)/);
  await pass(840_000);
  expect(screen.getByLabelText('Номер телефона')).toHaveDisplayValue(/701.234.56.78/);
});

test('without a messenger gateway, sign-in says that it is unavailable', async () => {
  backend.on(SEND, new Refusal('sign_in_unavailable', ''));
  await renderApp({ path: '/sign-in' });
  await askForCode();
  expect(screen.getByText('Вход сейчас недоступен')).toBeOnTheScreen();
});

test('an app killed while the user fetches the code starts again at the code', async () => {
  await renderApp({ path: '/sign-in?reason=follow' });
  await askForCode();
  await restartApp();
  expect(currentRoute()).toEqual({ name: 'SignIn', params: { reason: 'follow' } });

  acceptCodeAs(aMe({ roleChosen: false }));
  await typeCode('123456');
  await waitFor(() => expect(currentRoute().name).toBe('Tournaments'));
});

test.each([
  ['the user left it', () => act(() => navigationRef.goBack())],
  ['the code has expired', () => pass(301_000)],
])('Sign-in does not come back at the start when %s', async (_, then) => {
  await renderApp({ path: '/sign-in' });
  await askForCode();
  await then();
  await restartApp();
  expect(currentRoute().name).toBe('Tournaments');
});
