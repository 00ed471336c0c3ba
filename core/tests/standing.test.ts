import { expect, test } from 'vitest';
import { advancingOf, detailOf } from '../tournament/overview';
import { runOf } from '../tournament/run';
import { standingOf } from '../tournament/standing';
import { deskOf } from './support/desk';
import { at, lines, tournamentOf } from './support/tournaments';

const four = () => deskOf(tournamentOf('t', [['a', 'b', 'c', 'd']]));

test('a boxer goes from the schedule through the ring to a medal, with the last result beside the next bout', () => {
  const desk = four();
  expect(desk.standing('a')).toMatchObject({
    state: 'scheduled',
    lastBout: null,
    nextBout: { plannedAt: at('10:00'), ring: 1, opponent: { id: 'b' } },
  });
  desk.patch('t-k1-r1p0', { status: 'preparing' });
  expect(desk.standing('a').state).toBe('preparing');
  desk.patch('t-k1-r1p0', { status: 'called' });
  expect(desk.standing('a').state).toBe('in_ring');
  desk.score('t-k1-r1p0', 'a');
  expect(desk.standing('a')).toMatchObject({ state: 'awaiting_pairs', nextBout: null });
  expect(desk.standing('b').state).toBe('out');
  desk.score('t-k1-r1p1', 'c');
  expect(desk.standing('a')).toMatchObject({ nextBout: { id: 't-k1-r2p0' }, lastBout: { id: 't-k1-r1p0' } });
  desk.score('t-k1-r2p0', 'c');
  expect(['a', 'b'].map((id) => desk.standing(id))).toMatchObject([
    { state: 'medal', place: '2' },
    { state: 'medal', place: '3a' },
  ]);
});

test('a boxer with no bout to wait for is told why', () => {
  const desk = deskOf(
    tournamentOf('t', [
      ['bye', null, 'x', 'y'],
      ['alone'],
      ['early', 'z'],
      ['gone', 'w'],
      ['off', 'v'],
      ['untimed', 'u'],
    ]),
  );
  desk.put({
    categories: [{ id: 't-k3', published: false }],
    entries: [{ boxerId: 'gone', status: 'withdrawn' }],
  });
  desk.patch('t-k5-r1p0', { status: 'cancelled' });
  desk.patch('t-k6-r1p0', { ring: 2, plannedTime: null });
  expect(['bye', 'alone', 'early', 'gone', 'off', 'untimed'].map((id) => desk.standing(id).state)).toEqual([
    'bye',
    'no_opponent',
    'awaiting_draw',
    'withdrawn',
    'cancelled',
    'time_not_set',
  ]);
});

test('a bout that is 15 minutes late is delayed', () => {
  const desk = four();
  desk.setTime('10:01');
  expect(desk.standing('a').state).toBe('scheduled');
  desk.setTime('10:15');
  expect(desk.standing('a').state).toBe('delayed');
});

test("the hall's date decides a tournament's status, its last day included, unless the organizer has set one", () => {
  const desk = four();
  const status = (instant) => desk.view.header(Date.parse(instant)).status;
  expect([at('23:59', -1), at('00:00'), at('23:59', 2), at('00:00', 3)].map(status)).toEqual([
    'upcoming',
    'ongoing',
    'ongoing',
    'finished',
  ]);
  desk.put({ status: 'ongoing' });
  expect(status(at('12:00', 9))).toBe('ongoing');
});

test('two weeks after a tournament the boxer is not entered, and keeps the result', () => {
  const desk = deskOf(tournamentOf('t', [['a', 'b']]));
  desk.score('t-k1-r1p0', 'a');
  desk.setTime('12:00', 16);
  expect(desk.standing('a').state).toBe('medal');
  desk.setTime('12:00', 17);
  expect(desk.standing('a')).toMatchObject({ state: 'not_entered', place: '1', lastBout: { winnerId: 'a' } });
});

test('a running tournament comes before a coming one, and a coming one before a past one', () => {
  const first = deskOf(tournamentOf('t', [['a', 'b']]));
  const later = deskOf(
    tournamentOf('u', [['a', 'c']], { startDate: '2027-05-01', endDate: '2027-05-02', bouts: [] }),
  );
  first.score('t-k1-r1p0', 'b');
  const standing = (instant) =>
    standingOf([runOf(later.view, 'a'), runOf(first.view, 'a')], Date.parse(instant));
  expect(standing(at('12:00')).tournament.id).toBe('t');
  expect(standing(at('12:00', 5))).toMatchObject({ tournament: { id: 'u' }, lastBout: { id: 't-k1-r1p0' } });
});

test('bouts ahead count the one in the ring and hidden ones, but no bye', () => {
  const desk = deskOf(tournamentOf('t', [lines('a', 4), ['x', 'y']]));
  desk.patch('t-k2-r1p0', { plannedTime: '12:00' });
  desk.patch('t-k1-r1p0', { status: 'called' });
  expect(desk.standing('x').nextBout).toMatchObject({ boutsAhead: 3, inRing: { id: 't-k1-r1p0' } });
  desk.patch('t-k1-r1p0', { status: 'cancelled' });
  expect(desk.standing('x').nextBout).toMatchObject({ boutsAhead: 1, inRing: null });
});

test("who's next lists winners and byes, with an opponent once the round is public", () => {
  const desk = deskOf(tournamentOf('t', [['a', null, 'b', 'c', 'd', 'e', 'f', null]]));
  const through = () =>
    advancingOf(desk.view).categories[0].boxers.map(({ boxer, stage, bout }) => [boxer.id, stage, bout?.id]);
  desk.score('t-k1-r1p1', 'c');
  expect(through()).toEqual([
    ['a', 1, undefined],
    ['c', 1, undefined],
    ['f', 1, undefined],
  ]);
  desk.score('t-k1-r1p2', 'd');
  expect(through()).toContainEqual(['d', 1, 't-k1-r2p1']);
  expect(detailOf(desk.view, desk.now).currentRound).toBe(2);
});
