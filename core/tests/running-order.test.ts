import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Refusal } from '../refusal';
import { boardOf } from '../ring/board';
import { staffListsOf } from '../ring/staff-order';
import { clockOf, hallDay } from '../time';
import { detailOf } from '../tournament/overview';
import { deskOf } from './support/desk';
import { at, FIRST_DAY, lines, listedId, pairListOf, tournamentOf } from './support/tournaments';

const TOMORROW = '2027-03-13';
const TIMETABLE = { 1: '10:00', 2: '10:10', 3: '10:20', 4: '10:30', 5: '10:40', 6: '10:50' };

/** A desk that goes by bout numbers. Bout n is `r<n>` against `b<n>`, and is expected to take 10 minutes. */
function hallOf(document) {
  const desk = deskOf(document);
  const schedule = (ring = 1) => desk.view.schedule(desk.now, { ring });
  const today = () => hallDay(desk.now, '+05:00');
  return Object.assign(desk, {
    schedule,
    edit: (number, patch) => desk.patch(listedId(number), patch),
    next: (number) => desk.standing(`r${number}`).nextBout,
    state: (number) => desk.standing(`r${number}`).state,
    board: () => boardOf(schedule(), today()),
    staff: () => staffListsOf(schedule(), today(), detailOf(desk.view, desk.now).currentRound),
    /** The waiting bouts as "number start". */
    queue: (ring = 1) =>
      schedule(ring)
        .bouts.filter(({ status }) => status === 'scheduled' || status === 'preparing')
        .map(({ number, estimatedAt, plannedAt }) =>
          `${number} ${clockOf(estimatedAt ?? plannedAt ?? '')}`.trim(),
        )
        .join(', '),
    results(times: Record<number, string>) {
      for (const [number, time] of Object.entries(times).sort((a, b) => a[1].localeCompare(b[1]))) {
        desk.setTime(time);
        desk.score(listedId(Number(number)), `r${number}`);
      }
    },
  });
}
const listOf = (...given: Parameters<typeof pairListOf>) => hallOf(pairListOf(...given));

describe('sessions', () => {
  test('an untimed bout follows the one numbered before it', () => {
    const hall = listOf(5, { 1: '10:00', 4: '15:00' });
    expect(hall.queue()).toBe('1 10:00, 2 10:10, 3 10:20, 4 15:00, 5 15:10');
    expect(hall.next(5)).toMatchObject({ opensAt: at('15:00'), boutsAhead: 4 });
  });

  test('a time on every row is an opening', () => {
    const hall = listOf(3, '10:00');
    expect(hall.queue()).toBe('1 10:00, 2 10:10, 3 10:20');
    expect([hall.state(3), hall.next(3).sharesTime]).toEqual(['queued', true]);
  });

  test('a list with no opening has starts from its first mark on', () => {
    const hall = listOf(3, {});
    expect([hall.queue(), hall.state(2)]).toEqual(['1, 2, 3', 'time_not_set']);
    hall.results({ 1: '11:00' });
    expect(hall.queue()).toBe('2 11:00, 3 11:10');
  });

  test.each([
    [{ ring: 2 }, '2 10:00, 3 10:10'],
    [{ day: TOMORROW, ring: 2 }, '2 10:00, 3 10:10'],
    [{ status: 'cancelled' }, '2 10:00, 3 10:10'],
    [{ place: 2 }, '2 10:00, 1 10:10, 3 10:20'],
    [{ number: 9 }, '2 10:00, 3 10:10, 9 10:20'],
    [{ plannedTime: '11:00' }, '1 11:00, 2 11:10, 3 11:20'],
  ])('the opening stays with the session when its first bout gets %o', (patch, queue) => {
    const hall = listOf(3);
    hall.edit(1, patch);
    expect(hall.queue()).toBe(queue);
  });

  test('it stays when that bout becomes a bye, too', () => {
    const hall = listOf(3);
    hall.put({ categories: [{ id: 't-k1', draw: ['r1', null] }] });
    expect(hall.queue()).toBe('2 10:00, 3 10:10');
  });

  test("one of the afternoon's pairs boxed in the morning does not open the afternoon", () => {
    const hall = listOf(5, { 1: '10:00', 3: '15:00' });
    hall.results({ 1: '10:10' });
    hall.edit(3, { status: 'preparing' });
    expect(hall.queue()).toBe('3 10:10, 2 10:20, 4 15:00, 5 15:10');
    hall.results({ 3: '10:20' });
    expect(hall.queue()).toBe('2 10:20, 4 15:00, 5 15:10');
  });
});

describe('moves', () => {
  test('a pair marked preparing is next, wherever it stood', () => {
    const hall = listOf(8);
    hall.setTime('10:00');
    hall.edit(1, { status: 'called' });
    hall.edit(8, { status: 'preparing' });
    expect(hall.next(8)).toMatchObject({ boutsAhead: 1, estimatedAt: at('10:10') });
    expect([hall.board().next.number, hall.next(2).boutsAhead]).toEqual([8, 2]);
  });

  test('a place counts the waiting bouts, and a summoned pair that is put later waits again', () => {
    const hall = listOf(5);
    hall.edit(4, { status: 'preparing' });
    hall.edit(5, { place: 2 });
    expect(hall.queue()).toBe('4 10:00, 5 10:10, 1 10:20, 2 10:30, 3 10:40');
    hall.edit(4, { place: 99 });
    expect([hall.queue(), hall.state(4)]).toEqual(['5 10:00, 1 10:10, 2 10:20, 3 10:30, 4 10:40', 'queued']);
  });

  test.each([
    [{}, '2 10:00, 3 10:10, 4 10:20, 1 10:30'],
    [{ place: 2 }, '2 10:00, 1 10:10, 3 10:20, 4 10:30'],
    [{ number: 1 }, '1 10:00, 2 10:10, 3 10:20, 4 10:30'],
  ])('an untimed bout from another ring joins the end, unless it is given a place: %o', (place, queue) => {
    const document = pairListOf(5, '10:00');
    document.bouts[0].ring = document.bouts[4].ring = 2;
    const hall = hallOf(document);
    hall.edit(1, { ring: 1, ...place });
    expect(hall.queue()).toBe(queue);
  });

  test('a postponed pair takes nobody along, and comes when the list reaches its time', () => {
    const hall = listOf(6);
    hall.edit(2, { plannedTime: '10:30' });
    expect(hall.queue()).toBe('1 10:00, 3 10:10, 4 10:20, 2 10:30, 5 10:40, 6 10:50');
  });

  test.each([
    ['a pair list', { 1: '10:50' }],
    ['a timetable', { 1: '10:50', 2: '11:00', 3: '11:10' }],
  ])('on %s that empties, it still waits for its time', (_, times) => {
    const hall = listOf(3, times);
    hall.edit(2, { plannedTime: '11:30' });
    hall.results({ 1: '11:00', 3: '11:12' });
    expect(hall.queue()).toBe('2 11:30');
  });

  test('a time that a document gives to one row proves a postponement once the ring boxes on without it', () => {
    const hall = listOf(4);
    hall.put({ bouts: [{ id: listedId(2), plannedTime: '11:30' }] });
    hall.results({ 1: '10:10', 3: '10:20' });
    expect(hall.queue()).toBe('4 10:20, 2 11:30');
  });

  test('two pairs postponed to one time both come then, and hold up nobody who can box sooner', () => {
    const document = pairListOf(6);
    document.bouts[5].ring = 2;
    const hall = hallOf(document);
    for (const number of [2, 3]) hall.edit(number, { plannedTime: '12:00' });
    hall.edit(6, { ring: 1 });
    expect(hall.queue()).toBe('1 10:00, 4 10:10, 5 10:20, 6 10:30, 2 12:00, 3 12:10');
  });

  test('the gap that moved bouts leave in a timetable is not a break', () => {
    const hall = listOf(6, TIMETABLE);
    for (const number of [2, 3, 4]) hall.edit(number, { ring: 2 });
    hall.results({ 1: '10:10' });
    expect(hall.queue()).toBe('5 10:10, 6 10:20');
  });

  test('whatever is written, every open bout stands in exactly one queue, and starts never go back', () => {
    const patch = fc.oneof(
      fc.record({ place: fc.integer({ min: 1, max: 9 }) }),
      fc.record(
        { ring: fc.integer({ min: 1, max: 2 }), place: fc.integer({ min: 1, max: 4 }) },
        { requiredKeys: ['ring'] },
      ),
      fc.record({ number: fc.integer({ min: 1, max: 9 }) }),
      fc.record({ day: fc.constantFrom(FIRST_DAY, TOMORROW) }),
      fc.record({ plannedTime: fc.constantFrom(null, '10:00', '10:25', '15:00') }),
      fc.record({ status: fc.constantFrom('scheduled', 'preparing', 'called', 'cancelled') }),
    );
    const times = fc.constantFrom({ 1: '10:00', 5: '15:00' }, '10:00', TIMETABLE);
    fc.assert(
      fc.property(
        times,
        fc.array(fc.tuple(fc.integer({ min: 1, max: 8 }), patch), { maxLength: 25, size: 'max' }),
        (printed, writes) => {
          const hall = listOf(8, printed);
          hall.setTime('10:05');
          for (const [number, changes] of writes) {
            try {
              hall.edit(number, changes);
            } catch (error) {
              if (!(error instanceof Refusal)) throw error;
            }
            const { bouts, queues } = hall.view.schedule(hall.now);
            expect(queues).toEqual(hall.freshView().schedule(hall.now).queues);
            const waiting = bouts.filter(({ status }) => status === 'scheduled' || status === 'preparing');
            expect(queues.flatMap((queue) => queue.waiting)).toEqual(waiting.map(({ id }) => id));
            for (const starts of queues.map((queue) => [hall.now / 1000, ...queue.starts.filter(Boolean)]))
              expect(starts).toEqual([...starts].sort());
          }
        },
      ),
      { numRuns: 300 },
    );
  });
});

describe('the estimate', () => {
  test('a break holds the starts, is not taken for a slow bout, and ends with the next call', () => {
    const hall = listOf(5);
    hall.results({ 1: '10:10' });
    hall.pause(1, at('11:00'));
    expect([hall.queue(), hall.board().breakUntil]).toEqual([
      '2 11:00, 3 11:10, 4 11:20, 5 11:30',
      at('11:00'),
    ]);
    hall.results({ 2: '11:10' });
    hall.pause(1, at('12:00'));
    hall.setTime('11:40');
    hall.edit(3, { status: 'called' });
    expect([hall.queue(), hall.board().breakUntil]).toEqual(['4 11:50, 5 12:00', undefined]);
  });

  test("children's bouts are expected to be shorter than adults' before any is boxed", () => {
    const startFor = (birthDate) => {
      const document = pairListOf(3);
      for (const boxer of document.boxers) boxer.birthDate = birthDate;
      return hallOf(document).next(3).estimatedAt;
    };
    expect(['2016-01-01', '2000-01-01'].map(startFor)).toEqual([at('10:14'), at('10:26')]);
  });

  test("tomorrow's starts use today's lengths, by age group where there are enough", () => {
    const document = pairListOf(18, { 1: '10:00', 15: '10:00' });
    for (const number of [8, 9, 10, 11, 12, 13, 14, 16]) document.categories[number - 1].ageGroup = 'slow';
    document.categories[16].ageGroup = 'unseen';
    for (const bout of document.bouts.slice(14)) bout.day = TOMORROW;
    const hall = hallOf(document);
    const minutes = [6, 12, 18, 24, 30, 36, 42, 57, 72, 87, 102, 117, 132];
    hall.results(
      Object.fromEntries(
        minutes.map((m, n) => [n + 1, `${10 + Math.floor(m / 60)}:${String(m % 60).padStart(2, '0')}`]),
      ),
    );
    expect([16, 17, 18].map((number) => hall.next(number).estimatedAt.slice(11, 19))).toEqual([
      '10:06:00',
      '10:21:00',
      '10:31:30',
    ]);
  });

  test('a pair that the ring has boxed on without no longer delays the others', () => {
    const hall = listOf(7);
    hall.results({ 1: '10:10', 3: '10:20', 4: '10:30', 5: '10:40' });
    expect(hall.queue()).toBe('2 10:40, 6 10:40, 7 10:50');
  });

  test('a ring that is 28 minutes early says so', () => {
    const hall = listOf(6, TIMETABLE);
    hall.setTime('09:32');
    hall.edit(1, { status: 'called' });
    expect(hall.state(4)).toBe('early');
  });

  test('a pair with a withdrawn boxer is marked, has no start and takes no time', () => {
    const hall = listOf(3);
    hall.put({ entries: [{ boxerId: 'b2', status: 'withdrawn' }] });
    expect(hall.queue()).toBe('1 10:00, 2, 3 10:10');
    expect([hall.state(2), hall.standing('b2').state]).toEqual(['opponent_withdrawn', 'withdrawn']);
    expect(hall.view.bracket('t-k2').bouts[0].withdrawnIds).toEqual(['b2']);
  });
});

describe('the board and the staff', () => {
  test('a called bout awaits its result once another is called, even after that one is over', () => {
    const hall = listOf(3);
    hall.setTime('10:00');
    for (const number of [1, 2]) hall.edit(number, { status: 'called' });
    expect([hall.state(1), hall.state(2), hall.next(3).boutsAhead]).toEqual([
      'awaiting_result',
      'in_ring',
      1,
    ]);
    hall.results({ 2: '10:10' });
    expect([hall.state(1), hall.board().called]).toEqual(['awaiting_result', undefined]);
    expect(hall.staff().unscored).toMatchObject([{ number: 1 }]);
  });

  test('it does so too once its day has ended, but a ring may box past midnight', () => {
    const document = pairListOf(4, { 1: '23:30', 4: '10:00' });
    document.bouts[3].day = TOMORROW;
    const hall = hallOf(document);
    hall.setTime('23:55');
    hall.edit(1, { status: 'called' });
    hall.setTime('00:02', 1);
    expect(hall.board()).toMatchObject({ called: { number: 1 }, next: { number: 2 } });
    hall.setTime('08:00', 1);
    expect(hall.board()).toMatchObject({ called: undefined, next: { number: 4 }, nextDay: undefined });
    expect(hall.state(1)).toBe('awaiting_result');
  });

  test("when today's bouts are over, the next pair comes with its day", () => {
    const hall = listOf(2);
    hall.edit(2, { day: TOMORROW });
    hall.results({ 1: '10:10' });
    expect(hall.board()).toMatchObject({ next: { number: 2 }, nextDay: TOMORROW });
    expect(hall.staff()).toMatchObject({ next: [], otherDays: [{ number: 2 }] });
  });

  test('a hidden final that is next is not skipped, and a day that has only such bouts still shows', () => {
    const hall = hallOf(tournamentOf('t', [lines('a', 4), lines('c', 4)]));
    hall.patch('t-k2-r2p0', { day: TOMORROW });
    for (const id of ['t-k2-r1p0', 't-k2-r1p1']) hall.patch(id, { plannedTime: '15:00' });
    hall.setTime('10:10');
    hall.score('t-k1-r1p0', 'a1');
    hall.patch('t-k1-r1p1', { status: 'called' });
    expect(hall.board()).toMatchObject({ next: undefined, nextIsHidden: true });
    expect(detailOf(hall.view, hall.now).days).toEqual([FIRST_DAY, TOMORROW]);
    expect(hall.schedule().queues[1]).toMatchObject({
      day: TOMORROW,
      waiting: [null],
      starts: [null],
      sessions: [],
    });
  });

  test.each([true, false])(
    'a bout scored by mistake and boxed later is the previous one (called: %s)',
    (called) => {
      const hall = listOf(3);
      hall.results({ 3: '10:01' });
      hall.edit(3, { status: 'scheduled' });
      hall.results({ 1: '10:10', 2: '10:20' });
      if (called) hall.edit(3, { status: 'called' });
      hall.results({ 3: '10:30' });
      hall.edit(1, { winnerId: 'b1' });
      hall.edit(2, { status: 'scheduled' });
      hall.results({ 2: '10:31' });
      expect(hall.board().previous).toMatchObject({ number: 3, finishedAt: at('10:30') });
    },
  );

  test('staff get the bout in the ring and the next on top, then the current round by number', () => {
    const hall = hallOf(
      tournamentOf('t', [lines('a', 8), ['c1', null, 'c2', null], ['d1', null, 'd2', null]]),
    );
    hall.patch('t-k2-r2p0', { status: 'called' });
    hall.patch('t-k1-r1p1', { number: 30 });
    hall.patch('t-k3-r2p0', { number: 0 });
    const { inRing, next, currentRound, otherRounds } = hall.staff();
    expect([inRing, next, currentRound, otherRounds].map((list) => list.map(({ number }) => number))).toEqual(
      [[7], [1], [3, 4, 30], [0]],
    );
  });
});
