import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { keys } from '../services/keys';
import { queryClient } from '../services/queryClient';
import {
  aBout,
  aBoxerRow,
  aMe,
  aNextBout,
  aQueue,
  aSchedule,
  aStandingsEvent,
  aStanding,
  aTournament,
  backend,
  renderApp,
} from './support';

const mockDrawn = [];

jest.mock('../components/tournament/PairCard', () => {
  const { Profiler } = jest.requireActual('react');
  const { PairCard } = jest.requireActual('../components/tournament/PairCard');
  return {
    PairCard: (props) => (
      <Profiler id={props.bout.id} onRender={(id) => mockDrawn.push(id)}>
        <PairCard {...props} />
      </Profiler>
    ),
  };
});

test('of 400 bouts only those on screen are drawn, and one changed bout redraws one row', async () => {
  const bouts = Array.from({ length: 400 }, (_, index) => aBout({ id: `x${index}`, number: index + 1 }));
  backend.on('GET /api/tournaments/t1', { ...aTournament(), currentRound: 1, days: ['2027-03-12'] });
  backend.on('GET /api/tournaments/t1/schedule', aSchedule(bouts));
  // Each reading moves the followed boxer's standing, as it does after a bout.
  let boutsAhead = 100;
  backend.on('GET /api/follows', () => ({
    follows: [aBoxerRow({ standing: aStanding({ nextBout: aNextBout({ boutsAhead: boutsAhead-- }) }) })],
  }));
  const followsRead = (times: number) =>
    waitFor(() => expect(backend.calls('GET /api/follows').length).toBeGreaterThanOrEqual(times));
  await renderApp({ path: '/tournaments/t1?tab=schedule', me: aMe() });
  await screen.findAllByLabelText('в подписках');
  await followsRead(2);
  expect(new Set(mockDrawn).size).toBeLessThan(50);

  mockDrawn.length = 0;
  const readings = backend.calls('GET /api/follows').length;
  await backend.emit({ type: 'bout', id: 'x3', bout: { ...bouts[3], status: 'called', version: 2 } });
  await screen.findByText('На ринге');
  await act(() => queryClient.invalidateQueries({ queryKey: keys.follows }));
  await followsRead(readings + 1);
  expect(mockDrawn).toEqual(['x3']);
});

test('a day opens at the last results, keeps its rows as bouts end, and shows the earlier ones on request', async () => {
  const finished = { status: 'finished', winnerId: aBout().redBoxerId, resultType: 'points' };
  const bouts = Array.from({ length: 8 }, (_, index) =>
    aBout({ id: `x${index}`, number: index + 1, ...(index < 6 && finished) }),
  );
  backend.on('GET /api/tournaments/t1', { ...aTournament(), currentRound: 1, days: ['2027-03-12'] });
  backend.on('GET /api/tournaments/t1/schedule', aSchedule(bouts));
  await renderApp({ path: '/tournaments/t1?tab=schedule' });
  await screen.findByText(/пара №5/);
  expect(screen.queryByText(/пара №4/)).toBeNull();

  await backend.emit({ type: 'bout', id: 'x6', bout: { ...bouts[6], ...finished, version: 2 } });
  await waitFor(() => expect(screen.getAllByText('Завершён')).toHaveLength(3));
  await fireEvent.press(screen.getByText('Показать прошедшие: 4'));
  await screen.findByText(/пара №1/);
  expect(screen.queryByText(/Показать прошедшие/)).toBeNull();
});

test("a pair list shows its opening and starts, follows the ring's queue, and counts hidden pairs", async () => {
  const at = (time) => `2027-03-12T${time}:00+05:00`;
  const bouts = [1, 2].map((number) =>
    aBout({ id: `x${number}`, number, plannedAt: at('10:00'), sharesTime: true }),
  );
  const starts = ['10:00', '10:10'].map((time) => Date.parse(at(time)) / 1000);
  const queue = aQueue({ waiting: ['x1', 'x2'], starts, sessions: [{ from: 0, opensAt: at('10:00') }] });
  backend.setClock(at('09:00'));
  backend.on('GET /api/tournaments/t1', { ...aTournament(), currentRound: 1, days: ['2027-03-12'] });
  backend.on('GET /api/tournaments/t1/schedule', {
    bouts,
    queues: [aQueue({ ring: 1, waiting: [null, null, null] }), queue],
  });
  await renderApp({ path: '/tournaments/t1?tab=schedule' });
  for (const text of ['Начало боёв в 10:00', /^≈.10:10 · пара №2$/, '3 боя', 'Пары — после окончания круга'])
    expect(await screen.findByText(text)).toBeOnTheScreen();

  Object.assign(queue, { waiting: ['x2', 'x1'], breakUntil: at('09:50') });
  await backend.emit(aStandingsEvent({ queues: [queue] }));
  for (const text of [/^≈.10:10 · пара №1$/, 'Перерыв до 09:50'])
    expect(await screen.findByText(text)).toBeOnTheScreen();
});
