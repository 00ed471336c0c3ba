import { fireEvent, screen } from '@testing-library/react-native';
import {
  aBout,
  aBoxerRow,
  aMe,
  aNextBout,
  aQueue,
  aStanding,
  aStandingsEvent,
  backend,
  pass,
  renderApp,
  restartApp,
} from './support';

const FOLLOWS = 'GET /api/follows';
const at = (time) => `2027-03-12T${time}:00+05:00`;
const inList = aNextBout({ plannedAt: null, number: 18, estimatedAt: at('12:42'), opensAt: at('10:00') });
const ali = aBoxerRow({ standing: aStanding({ state: 'queued', nextBout: inList }) });
const club = ['Абаев', 'Беков', 'Волков', 'Гаев', 'Досов'].map((surname, index) => ({
  ...ali,
  id: `c${index}`,
  surname,
}));
const expectShown = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

async function openFollowing(follows) {
  backend.setClock(at('09:00'));
  backend.on(FOLLOWS, { follows });
  await renderApp({ path: '/following', me: aMe() });
  await pass(2_000);
  backend.requests = [];
}

async function emitWin() {
  const bout = aBout({
    version: 2,
    status: 'finished',
    winnerId: 'b1',
    resultType: 'points',
    finishedAt: at('09:00'),
  });
  const change = {
    boxerId: 'b1',
    tournamentId: 't1',
    state: 'awaiting_pairs',
    place: null,
    nextBoutId: null,
    lastBoutId: 'x1',
  };
  await backend.emit({ type: 'bout', id: bout.id, bout });
  await backend.emit(aStandingsEvent({ boxers: [change] }));
}

const emitStart = (time) =>
  backend.emit(
    aStandingsEvent({
      queues: [aQueue({ waiting: [null, 'x1'], starts: [null, Date.parse(at(time)) / 1000] })],
    }),
  );

beforeEach(() => jest.useFakeTimers());

test('a pair list gives a start from the morning on, and the stream alone brings the queue and the result', async () => {
  await openFollowing([ali]);
  [/^≈.12:40$/, 'пара №18', 'Начало боёв в 10:00'].forEach(expectShown);
  await emitStart('09:21');
  await pass(2_000);
  [/^≈.09:21$/, 'Впереди 1 бой'].forEach(expectShown);

  await emitWin();
  await backend.emit({ type: 'refetch', tournamentId: 't1', categoryIds: ['k1'] });
  await backend.emit({ type: 'alerts', notifications: [{ id: '1', tournamentId: 't1', read: true }] });
  await pass(2_000);
  expectShown('Победа по очкам');
  expect(backend.calls(FOLLOWS)).toEqual([]);
});

test('it is still read once a minute, however many events come', async () => {
  await openFollowing([ali]);
  for (const time of ['09:21', '09:22', '09:23']) {
    await emitStart(time);
    await pass(14_000);
    await backend.emit({ type: 'ping', now: at('09:01') });
    await pass(7_000);
  }
  expect(backend.calls(FOLLOWS)).toHaveLength(1);
});

test('a slow reply does not take back the result that overtook it', async () => {
  await openFollowing([ali]);
  backend.on(FOLLOWS, () => new Promise((resolve) => setTimeout(resolve, 4_000, { follows: [ali] })));
  await backend.emit({ type: 'refetch', tournamentId: 't1', categoryIds: null });
  await pass(1_000);
  await emitWin();
  await pass(5_000);
  expectShown('Победа по очкам');
});

test('an event that names a bout which the phone has not heard of brings one reading', async () => {
  await openFollowing([ali]);
  await backend.emit(
    aStandingsEvent({ boxers: [{ boxerId: 'b1', tournamentId: 't1', nextBoutId: 'x9', lastBoutId: null }] }),
  );
  await pass(2_000);
  expect(backend.calls(FOLLOWS)).toHaveLength(1);
});

test.each([
  [3, 3],
  [5, 2],
])('of %i boxers, %i get a card and the rest a line', async (count, cards) => {
  await openFollowing(club.slice(0, count));
  expect(screen.getAllByText(/^≈.12:40$/)).toHaveLength(cards);
  expect(screen.queryAllByText(/^≈.12:40 · ринг 2 · пара №18$/)).toHaveLength(count - cards);
});

test('a double tap on a heart removes one boxer, and Undo brings back all that it was offered for', async () => {
  let follows = club.slice(0, 3);
  await openFollowing(follows);
  for (const { id } of club)
    backend.on(`DELETE /api/follows/${id}`, () => ({
      follows: (follows = follows.filter((row) => row.id !== id)),
    }));
  backend.on('POST /api/follows', ({ body }) => ({
    follows: (follows = [...follows, club.find(({ id }) => id === body.boxerId)]),
  }));
  const hearts = () => screen.getAllByRole('button', { name: /^Не следить/ });
  for (const pause of [200, 1_000]) {
    fireEvent.press(hearts()[0]);
    await pass(pause);
  }
  expect(hearts()).toHaveLength(2);
  fireEvent.press(hearts()[0]);
  await pass(1_000);
  expect(follows).toHaveLength(1);
  fireEvent.press(screen.getByRole('button', { name: 'Вернуть' }));
  await pass(1_000);
  expect(follows).toHaveLength(3);
});

test('after a restart with no signal, a phone whose clock is an hour off still counts down truly', async () => {
  jest.setSystemTime(Date.parse(at('10:00')));
  await openFollowing([ali]);
  backend.setReachable(false);
  await restartApp('/following');
  await pass(2_000);
  expectShown('через 3 ч 40 мин');
});
