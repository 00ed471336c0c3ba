import { useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Text } from '../components/kit';
import { queries } from '../hooks/queries';
import { useLiveTournaments } from '../hooks/useLive';
import { queryClient } from '../services/queryClient';
import { useConnection } from '../store/connection';
import { aBout, aMe, aSchedule, backend, pass, renderPart } from './support';

const SCHEDULE = 'GET /api/tournaments/t1/schedule';
const FOLLOWS = 'GET /api/follows';
const [FIRST, SECOND] = [aBout({ id: 'x1' }), aBout({ id: 'x2', number: 48 })];

const cachedBouts = () => queryClient.getQueryData(queries.schedule('t1').queryKey).bouts;
const emitBout = (bout) => backend.emit({ type: 'bout', id: bout.id, bout });
const emitRefetch = () => backend.emit({ type: 'refetch', tournamentId: 't1', categoryIds: null });
const expectShown = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const setAppState = (state) =>
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([name, listener]) => name === 'change' && listener(state)),
  );

function Schedule() {
  useLiveTournaments(['t1']);
  useQuery(queries.follows);
  const { data } = useQuery(queries.schedule('t1'));
  return (
    <>
      <Text>{data?.bouts.map(({ status }) => status).join()}</Text>
      <Text>{useConnection(({ live }) => live) ? 'live' : 'not live'}</Text>
    </>
  );
}

function Interest({ ids }) {
  useLiveTournaments(ids);
  return null;
}

async function showSchedule() {
  backend.on(SCHEDULE, aSchedule([FIRST, SECOND]));
  await renderPart(<Schedule />);
  await pass(1_000);
  backend.requests = [];
}

beforeEach(() => jest.useFakeTimers());

test('screens share one stream, for all of their tournaments', async () => {
  await renderPart(
    <>
      <Interest ids={['t2', 't1']} />
      <Interest ids={['t1', undefined, 't3']} />
    </>,
  );
  expect(backend.openStreams()).toEqual(['https://backend.test/api/events?tournaments=t1,t2,t3']);
});

test('a guest who watches nothing holds no stream', async () => {
  await renderPart(<Interest ids={[]} />);
  expect(backend.openStreams()).toEqual([]);
});

test('a signed-in user holds a stream for alerts', async () => {
  await renderPart(<Interest ids={[]} />, { me: aMe() });
  expect(backend.openStreams()).toEqual(['https://backend.test/api/events']);
});

test('an event patches its bout with no request, and the other bouts keep their identity', async () => {
  await showSchedule();
  const untouched = cachedBouts()[1];
  await emitBout({ ...FIRST, version: 2, status: 'called' });
  await pass(1_000);
  expectShown('called,scheduled');
  expect(cachedBouts()[1]).toBe(untouched);
  expect(backend.calls(SCHEDULE)).toEqual([]);
});

test('a new bout brings the schedule again, and the bouts that it shifts keep their identity', async () => {
  await showSchedule();
  const [first, second] = cachedBouts();
  const added = aBout({ id: 'x0', status: 'preparing' });
  backend.on(SCHEDULE, aSchedule([added, FIRST, SECOND]));
  await emitBout(added);
  await pass(1_000);
  expectShown('preparing,scheduled,scheduled');
  expect(cachedBouts()[1]).toBe(first);
  expect(cachedBouts()[2]).toBe(second);
});

test('an older event never overwrites a newer one', async () => {
  await showSchedule();
  await emitBout({ ...FIRST, version: 3, status: 'finished' });
  await emitBout({ ...FIRST, version: 2, status: 'called' });
  await pass(1_000);
  expectShown('finished,scheduled');
});

test('a slow reply never overwrites the event that overtook it', async () => {
  backend.on(
    SCHEDULE,
    () => new Promise((resolve) => setTimeout(resolve, 3_000, aSchedule([FIRST, SECOND]))),
  );
  await renderPart(<Schedule />);
  await emitBout({ ...FIRST, version: 2, status: 'called' });
  await pass(3_100);
  expectShown('called,scheduled');
});

test('a backend restored from a backup is believed, though its versions are lower', async () => {
  await showSchedule();
  await emitBout({ ...FIRST, version: 9, status: 'finished' });
  backend.setStreaming(false);
  await pass(6_000);
  expectShown('scheduled,scheduled');
});

test('a burst of refetch events costs one request for the standings', async () => {
  await showSchedule();
  for (let events = 0; events < 4; events++) await emitRefetch();
  await pass(2_000);
  expect(backend.calls(FOLLOWS)).toHaveLength(1);
});

test('an event during a slow request brings another request after it', async () => {
  await showSchedule();
  backend.on(FOLLOWS, () => new Promise((resolve) => setTimeout(resolve, 4_000, { follows: [] })));
  await emitRefetch();
  await pass(1_000);
  await emitRefetch();
  await pass(2_000);
  expect(backend.calls(FOLLOWS)).toHaveLength(1);
  await pass(2_000);
  expect(backend.calls(FOLLOWS)).toHaveLength(2);
});

test('a round that is hidden again leaves the schedule', async () => {
  await showSchedule();
  backend.on(SCHEDULE, aSchedule([FIRST]));
  await backend.emit({ type: 'refetch', tournamentId: 't1', categoryIds: ['k1'] });
  await pass(1_000);
  expectShown('scheduled');
});

test('while the stream is down the app polls every 5 seconds, and it stops once the stream is back', async () => {
  await showSchedule();
  backend.setStreaming(false);
  await pass(20_000);
  expectShown('not live');
  expect(backend.calls(SCHEDULE)).toHaveLength(4);

  backend.setStreaming(true);
  for (let waited = 0; waited < 31 && !screen.queryByText('live'); waited++) await pass(1_000);
  await pass(1_000);
  expectShown('live');
  backend.requests = [];
  await pass(12_000);
  expect(backend.calls(SCHEDULE)).toEqual([]);
});

test('a stream that misses its heartbeat is replaced, and what it lost is read again', async () => {
  await showSchedule();
  await pass(14_000);
  await backend.emit({ type: 'ping', now: new Date().toISOString() });
  backend.on(SCHEDULE, aSchedule([{ ...FIRST, version: 2, status: 'finished' }]));
  await pass(19_000);
  expectShown('live');

  await pass(1_500);
  expectShown('not live');
  await pass(3_000);
  expectShown('live');
  expectShown('finished');
});

test('in the background there is no stream and no polling, and waking reads everything again', async () => {
  await showSchedule();
  await setAppState('background');
  backend.on(SCHEDULE, aSchedule([{ ...FIRST, version: 2, status: 'finished' }]));
  await pass(60_000);
  expect(backend.openStreams()).toEqual([]);
  expect(backend.requests).toEqual([]);

  await setAppState('active');
  await pass(1_000);
  expectShown('finished');
  expect(backend.openStreams()).toHaveLength(1);
});
