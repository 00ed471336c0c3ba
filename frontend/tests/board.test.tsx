import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { navigationRef } from '../app/routes';
import { checkConnection } from '../services/http';
import { aBout, aMe, aSchedule, aStandingsEvent, aTournament, backend, renderApp } from './support';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
  getAvailableVoicesAsync: jest.fn(),
}));

const PATH = '/tournaments/t1/board/2';
let bouts;

beforeEach(() => {
  jest.clearAllMocks();
  getAvailableVoicesAsync.mockResolvedValue([{ language: 'ru-RU' }]);
  backend.setClock('2027-03-12T10:00:00+05:00');
  bouts = [
    aBout({ id: 'x1', number: 1, status: 'called' }),
    aBout({ id: 'x2', number: 2 }),
    aBout({ id: 'x3', number: 3 }),
  ];
  backend.on('GET /api/tournaments/t1', { ...aTournament(), currentRound: 1, days: ['2027-03-12'] });
  backend.on('GET /api/tournaments/t1/schedule', () => aSchedule(bouts));
});

function store(number: number, changes = {}) {
  const version = Math.max(...bouts.map((bout) => bout.version)) + 1;
  bouts = bouts.map((bout) =>
    bout.number === number ? { ...bout, status: 'called', version, ...changes } : bout,
  );
  return bouts[number - 1];
}
const emitQueue = (changes = {}) =>
  backend.emit(aStandingsEvent({ queues: [{ ...aSchedule(bouts).queues[0], ...changes }] }));
async function call(number: number, changes = {}) {
  await backend.emit({ type: 'bout', id: `x${number}`, bout: store(number, changes) });
  await emitQueue();
}
const seeInRing = (number: number, title = 'На ринге') =>
  waitFor(() => within(screen.getByLabelText(title)).getByText(new RegExp(`№${number}`)));

async function openBoard(options = {}) {
  await renderApp({ path: PATH, ...options });
  await seeInRing(1, options.lang === 'kk' ? 'Рингте' : 'На ринге');
  // The schedule is read once on opening, and again when the stream starts.
  await waitFor(() => expect(backend.calls('GET /api/tournaments/t1/schedule')).toHaveLength(2));
}

test('the board keeps the screen awake and speaks once for a new call, not for the one it opened on', async () => {
  await openBoard();
  expect(useKeepAwake).toHaveBeenCalled();
  expect(speak).not.toHaveBeenCalled();
  await call(2);
  await call(2, { number: 22 });
  await seeInRing(22);
  expect(speak.mock.calls).toEqual([
    [expect.stringMatching(/Ринг 2.*Касымов Али.*Ким Артём/), { language: 'ru' }],
  ]);
});

test('a repeated call is spoken again', async () => {
  await openBoard();
  await call(1, { call: 9 });
  await waitFor(() => expect(speak).toHaveBeenCalledTimes(1));
});

test('it shows a break, a withdrawn boxer, and that a hidden pair is next', async () => {
  bouts[1].withdrawnIds = ['b2'];
  await openBoard();
  within(screen.getByLabelText('Следующая пара')).getByText('участие снято');
  await emitQueue({ breakUntil: '2027-03-12T13:00:00+05:00', waiting: [null, 'x2'] });
  expect(await screen.findByText('Перерыв до 13:00')).toBeOnTheScreen();
  within(screen.getByLabelText('Следующая пара')).getByText('Пары — после окончания круга');
});

test('a call made since the stored copy is not spoken on opening', async () => {
  await openBoard();
  act(() => navigationRef.goBack());
  store(2);
  act(() => navigationRef.navigate('Board', { tournamentId: 't1', ring: 2 }));
  await seeInRing(2);
  expect(speak).not.toHaveBeenCalled();
});

test('a call missed while offline is not spoken on reconnecting, and the next one is', async () => {
  await openBoard();
  backend.setReachable(false);
  await act(checkConnection);
  await screen.findByText(/Вы не в сети/);
  store(2);
  backend.setReachable(true);
  await act(checkConnection);
  await seeInRing(2);
  expect(speak).not.toHaveBeenCalled();
  await call(3);
  await waitFor(() => expect(speak).toHaveBeenCalledTimes(1));
});

test('without a stream, a call found by polling is spoken', async () => {
  await openBoard();
  backend.setStreaming(false);
  store(2);
  await seeInRing(2);
  expect(speak).toHaveBeenCalledTimes(1);
});

test('muting cuts the voice off, and unmuting does not repeat a call', async () => {
  await openBoard();
  fireEvent.press(screen.getByLabelText('Выключить голос'));
  expect(stop).toHaveBeenCalled();
  await call(2);
  await seeInRing(2);
  fireEvent.press(screen.getByLabelText('Включить голос'));
  expect(speak).not.toHaveBeenCalled();
});

test('the board is silent under another screen, and on coming back', async () => {
  await openBoard();
  act(() => navigationRef.navigate('SignIn'));
  await call(2);
  await screen.findByText(/№2/, { includeHiddenElements: true });
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  act(() => navigationRef.goBack());
  await seeInRing(2);
  expect(speak).not.toHaveBeenCalled();
});

test.each([
  ['kk-KZ', 'kk', /Қызыл бұрышта — Қасымов Әли/, 0],
  ['ru-RU', 'ru', /В красном углу — Касымов Али/, 1],
])(
  'in Kazakh, a phone with a %s voice speaks %s, and says so if that is Russian',
  async (voice, language, text, notes) => {
    getAvailableVoicesAsync.mockResolvedValue([{ language: voice }]);
    await openBoard({ lang: 'kk' });
    await call(2);
    await waitFor(() => expect(speak).toHaveBeenCalledWith(expect.stringMatching(text), { language }));
    expect(screen.queryAllByText(/қазақша дауыс жоқ/)).toHaveLength(notes);
  },
);

test("the tournament's ring staff open in organizer mode, and can switch to the board", async () => {
  await renderApp({ path: PATH, me: aMe({ staffTournamentIds: ['t1'] }) });
  await screen.findByText('Режим организатора');
  fireEvent.press(screen.getByLabelText('Табло'));
  await seeInRing(1);
});

test("another tournament's staff see only the board", async () => {
  await openBoard({ me: aMe({ staffTournamentIds: ['t2'] }) });
  expect(screen.queryByLabelText('Режим организатора')).toBeNull();
  expect(screen.queryByText('Режим организатора')).toBeNull();
});
