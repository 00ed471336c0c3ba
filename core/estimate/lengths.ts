import { oncePerKey } from '../once';
import { MINUTE } from '../time';
import { middleMean, sum } from './statistics';

/** How long a bout is taken to hold the ring before anything has been measured. */
export interface Nominal {
  length: number;
  /** Bouts of one group run over or under their `length` alike: an age group, or `null` for those of a timetable. */
  group: string | null;
}

/** One measured bout: its real time over its nominal length. */
export interface Timing {
  group: string | null;
  pace: number;
}

/** What the tournament's other days and rings have shown. */
export interface Experience {
  pace(group: string | null): number;
  /** What a session's first bout takes from the opening, over a usual bout: no change of pairs precedes it. */
  openerShare: number;
}

/** Three rounds of 1, 1.5, 2 or 3 minutes, the rests between them and the change of pairs. */
const MINUTES_UP_TO_AGE = [
  [12, 7],
  [14, 8.5],
  [16, 10],
  [Infinity, 13],
] as const;
const MINUTES_AT_UNKNOWN_AGE = 10;
/** Timetables run a little late. */
const OVER_ALLOTTED = 1.05;
/** So many bouts of an age group speak for it, whatever the other groups did. */
const ENOUGH = 5;
/** In usual bouts. */
const LONGEST_HOLD_UP = 4;

export function nominalLength(allotted: number | null, ageGroup: string, age: number | null): Nominal {
  if (allotted !== null) return { length: allotted * OVER_ALLOTTED, group: null };
  const minutes =
    age === null ? MINUTES_AT_UNKNOWN_AGE : MINUTES_UP_TO_AGE.find(([oldest]) => age <= oldest)![1];
  return { length: minutes * MINUTE, group: ageGroup };
}

type Measured = Record<'timings' | 'openers', Timing[]>;

/** Stands for all age groups together. */
const ANY_AGE = Symbol('any age');
type Pool = Timing['group'] | typeof ANY_AGE;

function pacesIn(timings: readonly Timing[], pool: Pool, longest = Infinity): number[] {
  return timings
    .filter(({ group, pace }) => pace <= longest && (pool === ANY_AGE ? group !== null : group === pool))
    .map(({ pace }) => pace);
}

/** Takes all of a tournament's ring days, and gives for one of them what the others have shown. */
export function experienceOf(days: readonly Measured[]): (own: Measured | null) => Experience {
  const timings = days.flatMap((day) => day.timings);
  const totalOf = oncePerKey((pool: Pool) => {
    // Over a whole session stoppages and hold-ups count too, but not a lunch that nobody announced.
    const longest = LONGEST_HOLD_UP * middleMean(pacesIn(timings, pool));
    const paces = pacesIn(timings, pool, longest);
    return { longest, count: paces.length, total: sum(paces) };
  });
  return (own) => {
    const meanIn = (pool: Pool): number | null => {
      const { longest, count, total } = totalOf(pool);
      const left = pacesIn(own?.timings ?? [], pool, longest);
      return count - left.length < ENOUGH ? null : (total - sum(left)) / (count - left.length);
    };
    const pace = oncePerKey(
      (group: string | null) => meanIn(group) ?? (group === null ? null : meanIn(ANY_AGE)) ?? 1,
    );
    const shares = days.flatMap((day) =>
      day === own ? [] : day.openers.map((opener) => opener.pace / pace(opener.group)),
    );
    return {
      pace,
      // Never above 1: a hall that opened late before may open on time today, and a parent must not be late for that.
      openerShare: Math.min(1, middleMean([1, ...shares])),
    };
  };
}
