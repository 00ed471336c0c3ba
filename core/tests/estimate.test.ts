import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MINUTE } from '../time';
import { BOUT_STATUSES, RESULT_TYPES } from '../vocabulary';
import { estimateStarts } from './support/forecast';

// Times are minutes after the ring's planned opening.
const ms = (minutes) => (minutes === null || minutes === undefined ? null : minutes * MINUTE);
const bout = (status, planned, called?, finished?, resultType = null) => ({
  status,
  resultType,
  plannedAt: ms(planned),
  calledAt: ms(called),
  finishedAt: ms(finished),
});
const waiting = (...planned) => planned.map((at) => bout('scheduled', at));
const called = (planned, at) => bout('called', planned, at);
const done = (planned, from, to, type = 'points') => bout('finished', planned, from, to, type);
const starts = (queue, now) =>
  estimateStarts(queue, ms(now)).flatMap((at) => (at === null ? [] : [Math.round(at / MINUTE)]));
/** Six bouts planned every 10 minutes and really started every `every`, the last one still in the ring. */
const ran = (every) => [
  ...[0, 1, 2, 3, 4].map((n) => done(n * 10, n * every, (n + 1) * every - 2)),
  called(50, 5 * every),
];
const expectNear = (actual, expected, slack = 1) => {
  expect(actual).toHaveLength(expected.length);
  actual.forEach((at, index) => expect(Math.abs(at - expected[index])).toBeLessThanOrEqual(slack));
};

describe('the estimated start', () => {
  it('is absent until there is something to go on', () => {
    expect(starts(waiting(0, 10, 20), -30)).toEqual([]);
    expect(starts(waiting(0, 10, 20), 5)).toEqual([]);
    expect(starts(waiting(null, null), 500)).toEqual([]);
    expect(starts([done(0, null, -60, 'wo'), ...waiting(10, 20)], -5)).toEqual([]);
    expect(starts([], 0)).toEqual([]);
  });

  it('takes no notice of a result or a call entered long before the ring opens', () => {
    expect(starts([done(0, null, -900, 'dsq'), called(10, -120), ...waiting(20, 30)], -100)).toEqual([]);
  });

  it('keeps to the plan on a ring that does', () => {
    expectNear(starts([...ran(10), ...waiting(60, 70, 80)], 52), [60, 70, 80]);
  });

  it('follows a slow ring and a fast one', () => {
    expectNear(starts([...ran(15), ...waiting(60, 70)], 76), [90, 105], 3);
    expectNear(starts([...ran(6), ...waiting(60, 70)], 31), [36, 42], 3);
  });

  it('slides while the ring has not opened, and starts from the true opening once it has', () => {
    expectNear(starts(waiting(0, 10, 20), 40), [43, 54, 64]);
    expectNear(starts([called(0, 45), ...waiting(10, 20)], 46), [55, 66]);
  });

  it('lets a planned break soak up a delay, as far as it goes', () => {
    expectNear(starts([called(0, 25), ...waiting(10, 20, 90, 100)], 26), [35, 46, 90, 100]);
    expectNear(starts([called(0, 80), ...waiting(10, 20, 90)], 81), [90, 101, 111]);
  });

  it('does not cut a break short for an early ring, even if the bout after it is cancelled', () => {
    expectNear(
      starts([called(0, -20), ...waiting(10), bout('cancelled', 90), ...waiting(100)], -19),
      [-10, 90],
    );
  });

  it('believes a ring that has gone on through its break', () => {
    expectNear(starts([done(0, 0, 8), done(10, 10, 18), called(90, 20), ...waiting(100)], 21), [30]);
  });

  it('does not take a break for a slow pace', () => {
    const queue = [done(0, null, 9), done(10, null, 19), done(90, null, 99), ...waiting(100, 110)];
    expectNear(starts(queue, 100), [100, 110]);
  });

  it('gives no time to walkovers and cancelled bouts', () => {
    const queue = [...ran(10), done(60, null, 51, 'wo'), bout('cancelled', 70), ...waiting(80, 90)];
    expectNear(starts(queue, 52), [60, 70]);
  });

  it('comes forward after a stoppage, without expecting more of them', () => {
    const queue = [...ran(10).slice(0, 5), done(50, 50, 52, 'ko'), ...waiting(60, 70, 80)];
    expectNear(starts(queue, 52), [54, 64, 74]);
  });

  it('pushes everything back during a stall, and forgets the stall afterwards', () => {
    expectNear(starts([...ran(10), ...waiting(60, 70)], 95), [98, 108]);
    const resumed = [...ran(10).slice(0, 5), done(50, 50, 98), called(60, 100), ...waiting(70, 80)];
    expectNear(starts(resumed, 101), [110, 120]);
  });

  it('waits for an empty ring to call its next pair', () => {
    expectNear(starts([...ran(10).slice(0, 5), ...waiting(50, 60)], 70), [70, 80]);
  });

  it('counts bouts in the order in which they were boxed', () => {
    const queue = [done(0, 0, 8), ...waiting(10), called(20, 20), done(30, 10, 18), ...waiting(40)];
    expectNear(starts(queue, 21), [30, 40]);
  });

  it('ignores a bout that was left called when the next one began', () => {
    expectNear(starts([called(0, 0), done(10, 10, 18), called(20, 20), ...waiting(30)], 21), [30]);
  });

  it('learns the pace of a ring with no planned times, or with one time for the whole session', () => {
    for (const planned of [null, 0]) {
      const queue = [...ran(7), ...waiting(0, 0)].map((each) => ({ ...each, plannedAt: ms(planned) }));
      expectNear(starts(queue, 36), [42, 49], 2);
    }
  });

  it('works from results alone, taking the next pair to be in the ring already', () => {
    const results = [0, 1, 2, 3, 4, 5].map((n) => done(n * 10, null, (n + 1) * 12));
    expectNear(starts([...results, ...waiting(60, 70, 80)], 77), [77, 84, 96]);
  });

  it('distrusts a call tapped on the way to the result', () => {
    const results = [0, 1, 2, 3, 4, 5].map((n) => done(n * 10, (n + 1) * 12 - 0.1, (n + 1) * 12));
    expectNear(starts([...results, ...waiting(60, 70, 80)], 77), [77, 84, 96]);
  });

  it('sees neither a sprint nor a stall in results entered three at a time', () => {
    const sittings = [36, 36.2, 36.4, 72, 72.2, 72.4, 108, 108.2, 108.4];
    const queue = [...sittings.map((at, n) => done(n * 10, null, at)), ...waiting(90, 100, 110, 120, 130)];
    expectNear(starts(queue, 109).slice(3), [144, 156], 2);
    expectNear(starts(queue, 138).slice(3), [144, 156], 2);
  });

  it('is never in the past, keeps the running order, and exists only for waiting bouts', () => {
    const minute = fc.option(fc.integer({ min: -60, max: 600 }));
    const status = fc.constantFrom(...BOUT_STATUSES);
    const anyBout = fc.tuple(status, minute, minute, minute, fc.constantFrom(...RESULT_TYPES));
    fc.assert(
      fc.property(fc.array(anyBout, { maxLength: 25 }), fc.integer({ min: -60, max: 700 }), (rows, now) => {
        const queue = rows.sort((a, b) => (a[1] ?? 1e6) - (b[1] ?? 1e6)).map((row) => bout(...row));
        let earliest = ms(now);
        estimateStarts(queue, ms(now)).forEach((at, index) => {
          if (at === null) return;
          expect(['scheduled', 'preparing']).toContain(queue[index].status);
          expect(at).toBeGreaterThanOrEqual(earliest);
          expect(at).toBeLessThan(Infinity);
          earliest = at;
        });
      }),
      { numRuns: 2000 },
    );
  });
});
