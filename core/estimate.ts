import type { History } from './estimate/history';
import { holdOf, openingOf, takerFrom } from './estimate/holds';
import type { Experience, Nominal } from './estimate/lengths';
import { middleMean } from './estimate/statistics';
import type { Plan } from './ring/plan';
import { isWaiting } from './tournament/bouts';
import type { BoutStatus, ResultType } from './vocabulary';

/** One bout of a ring's day. Instants are epoch ms. */
export interface QueuedBout extends Plan, Nominal {
  status: BoutStatus;
  resultType: ResultType | null;
  /** When it was last called, if the secretary marked that. */
  calledAt: number | null;
  finishedAt: number | null;
  /** It stands where somebody put it, and not where it was printed. */
  placed: boolean;
  /** The time that it was moved to. Its boxers were told that time, so it does not come sooner. */
  movedTo: number | null;
  /** One of its boxers has withdrawn. */
  forfeited: boolean;
  /** Its round is not public yet. */
  hidden: boolean;
}

export interface Conditions {
  history: History | null;
  /** The end of the day's last announced break. */
  resumesAt: number | null;
  experience: Experience;
}

export interface Expected<T> {
  turn: T;
  start: number | null;
  /** The opening of its session, while the ring has not begun that session. */
  opensAt: number | null;
  /** The ring is running, and may take this pair as soon as it is free. */
  isNext: boolean;
  /** The start slides with the clock, because a mark is overdue or the ring keeps passing this pair over. */
  stalled: boolean;
  /** It may well be boxing already, on a ring whose calls are not marked. */
  mayBeBoxing: boolean;
}

/** Every figure that was chosen on data. The benchmark cross-validates them. */
export interface Tuning {
  /** How many of the ring's own bouts the expected length counts for. */
  trust: number;
  /** How many of the latest bouts set the pace. */
  memory: number;
  /** The share of its length that an overdue bout is still expected to take, by what the secretary marks. */
  overrun: { calls: number; results: number };
}

export const UNFORESEEN = { start: null, opensAt: null, isNext: false, stalled: false, mayBeBoxing: false };

export const TUNING: Tuning = { trust: 3, memory: 20, overrun: { calls: 0.4, results: 0.15 } };

/** A bout's expected length: what the tournament has shown for its group, scaled by this ring's pace today. */
function lengthsOf({ history, experience }: Conditions, tuning: Tuning): (bout: Nominal) => number {
  const timings = history?.timings.slice(-tuning.memory) ?? [];
  const pace = middleMean([
    ...Array<number>(tuning.trust).fill(1),
    ...timings.map((timing) => timing.pace / experience.pace(timing.group)),
  ]);
  return ({ length, group }) => length * experience.pace(group) * pace;
}

/** When the ring takes its next pair, going by the last mark alone; it may be in the past. */
function freeAt({ last, changeover }: History, lengthOf: (bout: Nominal) => number): number {
  return last.status === 'called' ? last.calledAt! + lengthOf(last) : last.finishedAt! + changeover;
}

/**
 * The waiting bouts of one ring's day, which is given in running order, each with its expected start. From the ring's
 * last mark, or else the session's opening, each takes its expected length.
 */
export function forecast<T extends QueuedBout>(
  turns: readonly T[],
  conditions: Conditions,
  now: number,
  tuning: Tuning = TUNING,
): Expected<T>[] {
  const { history, resumesAt, experience } = conditions;
  const lengthOf = lengthsOf(conditions, tuning);
  const isPassedOver = (turn: T): boolean => history?.passedOver.has(turn) ?? false;
  const isStuck = (turn: T): number => Number(turn.hidden && isPassedOver(turn));
  const waiting = turns.filter(isWaiting).sort((a, b) => isStuck(a) - isStuck(b));
  const first = waiting.find(({ forfeited }) => !forfeited);
  // Silence is evidence too, once a timetable's first result is overdue.
  const opensLate =
    !history && first?.inPairList === false && now > first.plannedAt! + (first.allotted ?? first.length);
  const undisturbed = !history && !opensLate && resumesAt === null && !waiting.some(({ placed }) => placed);
  const unmarked = history?.unmarked ?? (opensLate ? 0 : 1);
  const idle = history?.last.status === 'finished' && unmarked === 0;

  let next = Math.max(history ? freeAt(history, lengthOf) : -Infinity, resumesAt ?? -Infinity);
  let [ahead, held, running, stalled] = [0, 0, history !== null && (resumesAt ?? now) <= now, false];
  const expected: Expected<T>[] = [];
  const take = takerFrom(waiting, history);
  while (waiting.length > 0) {
    const turn = take(next);
    const [opensAt, hold] = [openingOf(turn, history), holdOf(turn, history)];
    if (turn.forfeited) {
      expected.push({ ...UNFORESEEN, turn, opensAt });
      continue;
    }
    // A break soaks up a delay, and is not cut short for a ring that runs early.
    const summonedEarly = turn.movedTo !== null && turn.status === 'preparing';
    const notBefore = summonedEarly ? -Infinity : Math.max(opensAt ?? -Infinity, hold);
    const opens = notBefore > next;
    if (opens) [next, running, stalled] = [notBefore, running && notBefore !== opensAt, false];
    // The first bout whose start would surely have been marked has not started: a stall pushes it, and all after it.
    const earliest = idle
      ? now
      : now + (turn.allotted ?? lengthOf(turn)) * tuning.overrun[unmarked > 0 ? 'results' : 'calls'];
    if (ahead === unmarked && next > -Infinity && earliest > next) [next, stalled] = [earliest, true];

    const known = next > -Infinity && !(undisturbed && !turn.inPairList);
    expected.push({
      turn,
      start: known ? Math.ceil(Math.max(next, now) / 1000) * 1000 : null,
      opensAt,
      // Pairs that wait for a time drop behind if the ring frees early, so the order is in doubt for one more.
      isNext: running && !opens && ahead - held <= unmarked + Math.min(held, 1),
      stalled: stalled || isPassedOver(turn),
      mayBeBoxing: ahead < unmarked && next <= now,
    });
    // It may be called at any moment, but nobody else should count on the time that it would take.
    if (isPassedOver(turn)) continue;
    next += lengthOf(turn) * (opens && turn.inPairList ? experience.openerShare : 1);
    ahead += 1;
    if (hold > now) held += 1;
  }
  return expected;
}
