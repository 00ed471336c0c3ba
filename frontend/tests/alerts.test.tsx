import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { forgetAccount } from '../services/account';
import { pushChannel } from '../services/push/channel';
import type { LocalChannel } from '../services/push/localChannel';
import { noteServerTime } from '../services/serverClock';
import { aBoxerRow, aMe, aNextBout, aStanding, backend, currentRoute, renderApp } from './support';

jest.mock('../services/push/channel', () => ({
  pushChannel: jest.requireActual('../services/push/localChannel').createLocalChannel(),
}));

const channel = pushChannel as LocalChannel;
const at = (time: string) => `2027-03-12T${time}:00+05:00`;
const aNotice = (changes = {}) => ({
  id: 'n1',
  type: 'ring',
  boutId: 'x1',
  tournamentId: 't1',
  categoryId: 'k1',
  sentAt: at('10:00'),
  text: 'Скоро бой.',
  read: false,
  batch: '1',
  ...changes,
});
const inject = (...notices) => act(async () => channel.inject(...notices));
const reminder = () => channel.system.scheduled.get('x1');
const minutesToReminder = () => Math.round((reminder().at - Date.now()) / 60_000);

async function startFollowing(me = aMe(), path = '/following') {
  backend.setClock(at('10:00'));
  backend.on('GET /api/follows', { follows: [aBoxerRow()] });
  await renderApp({ path, me });
  await waitFor(() => expect(channel.system.questions).toBe(1));
}

beforeEach(() => channel.reset());

test('the device registers, and permission is not asked before the first follow', async () => {
  await renderApp({ me: aMe() });
  await waitFor(() =>
    expect(backend.calls('PUT /api/me/device')[0]?.body).toEqual({ pushToken: 'local:fake-token' }),
  );
  expect(channel.system.questions).toBe(0);
});

test('a refusal shows the banner, which opens the system’s settings', async () => {
  channel.system.answer = 'denied';
  await startFollowing();
  fireEvent.press(await screen.findByText('Включить в настройках'));
  await waitFor(() => expect(channel.system.settingsOpened).toBe(1));
  expect(reminder()).toBeUndefined();
});

test('a reminder says as of when, moves with the bout and leaves with the account', async () => {
  await startFollowing();
  await waitFor(() => expect(reminder()?.text).toMatch(/Ринг 2.*Ким Артём.*По данным на 10:0/));
  expect(minutesToReminder()).toBe(10);
  const moved = aNextBout({ version: 2, plannedAt: at('11:30') });
  backend.on('GET /api/follows', { follows: [aBoxerRow({ standing: aStanding({ nextBout: moved }) })] });
  await backend.emit({ type: 'bout', id: 'x1', bout: moved });
  await waitFor(() => expect(minutesToReminder()).toBe(60));
  await act(forgetAccount);
  expect(reminder()).toBeUndefined();
});

test('a reminder that has fired silences its twin', async () => {
  await startFollowing();
  await waitFor(() => expect(reminder()).toBeDefined());
  backend.setClock(at('10:10'));
  noteServerTime('2027-03-12T10:10:01+05:00');
  channel.system.scheduled.delete('x1');
  await inject(aNotice({ sentAt: at('10:10') }), aNotice({ id: 'n2', type: 'result', sentAt: at('10:10') }));
  await waitFor(() => expect(channel.system.shown.map(({ title }) => title)).toEqual(['Результат']));
});

test('alerts that come together make one sound, and a repeated or old one none', async () => {
  await startFollowing();
  await waitFor(() => expect(reminder()).toBeDefined());
  const batch = [aNotice({ id: 'n2', type: 'bracket', boutId: null }), aNotice({ type: 'result' })];
  await inject(...batch);
  await inject(...batch, aNotice({ id: 'n3', sentAt: at('09:30') }));
  expect(channel.system.shown.map(({ title, sound }) => [title, sound])).toEqual([
    ['Результат', true],
    ['Сетка', false],
  ]);
});

test('turning the messenger on turns reminders off, and Settings says so', async () => {
  await startFollowing(aMe({ messengerAvailable: true }), '/settings');
  await waitFor(() => expect(reminder()).toBeDefined());
  fireEvent.press(screen.getByText('Через мессенджер'));
  await screen.findByText('Все выбранные оповещения придут в мессенджер.');
  await waitFor(() => expect(reminder()).toBeUndefined());
});

test.each([
  [{ boutId: 'x1' }, { name: 'Bout', params: { id: 'x1' } }],
  [
    { tournamentId: 't1', categoryId: 'k1' },
    { name: 'Tournament', params: { id: 't1', tab: 'brackets', categoryId: 'k1' } },
  ],
])('a tap on %j opens its page from a cold start', async (target, route) => {
  channel.tap(target);
  await renderApp({ me: aMe() });
  await waitFor(() => expect(currentRoute()).toEqual(route));
});

test('an unread alert in the inbox opens its bout and is marked read', async () => {
  backend.on('GET /api/notifications', { notifications: [aNotice()], unread: 1 });
  backend.on('POST /api/notifications/read', { notifications: [aNotice({ read: true })], unread: 0 });
  await renderApp({ me: aMe() });
  fireEvent.press(await screen.findByLabelText('Оповещения, непрочитанных: 1'));
  fireEvent.press(await screen.findByText('Скоро бой.'));
  expect(currentRoute()).toEqual({ name: 'Bout', params: { id: 'x1' } });
  await waitFor(() =>
    expect(backend.calls('POST /api/notifications/read')[0]?.body).toEqual({ ids: ['n1'] }),
  );
});
