import { readHistory, type History, type SlottedBout } from './estimate/history';
import { readPlan } from './estimate/plan';
import { middleMean } from './estimate/statistics';
import type { BoutStatus, ResultType } from './vocabulary';

/** One bout of a ring's day. Instants are epoch ms. */
export interface QueuedBout {
  plannedAt: number | null;
  status: BoutStatus;
  resultType: ResultType | null;
  /** When it was last called, if the secretary marked that. */
  calledAt: number | null;
  /** When its result was first entered. */
  finishedAt: number | null;
}

/** Every figure that was chosen on data. The benchmark cross-validates them. */
export interface Tuning {
  /** Real time over planned time, before the ring has shown its own. */
  usualPace: number;
  /** How many bouts' worth of evidence `usualPace` counts for. */
  usualWeight: number;
  /** How many of the latest bouts set the pace. */
  memory: number;
  /** The share of a slot that an overdue bout is still expected to take. */
  overrun: number;
}

export const TUNING: Tuning = { usualPace: 1.05, usualWeight: 3, memory: 20, overrun: 0.4 };

function isWaiting({ status }: QueuedBout): boolean {
  return status === 'scheduled' || status === 'preparing';
}

/** Silence is evidence too, once even the first result is overdue. */
function opensLate(first: SlottedBout | undefined, now: number): boolean {
  return first !== undefined && first.plannedAt !== null && now > first.plannedAt + first.length;
}

/** When the ring takes its next pair, going by the last mark alone; it may be in the past. */
function freeAt({ last, changeover }: History, pace: number): number {
  return last.status === 'called' ? last.calledAt! + last.length * pace : last.finishedAt! + changeover;
}

/**
 * The expected start of each bout of one ring's day, given in running order; `null` where there is none.
 * From the ring's last mark, each waiting bout takes its planned slot, scaled by the ring's pace today.
 */
export function estimateStarts(
  queue: readonly QueuedBout[],
  now: number,
  tuning: Tuning = TUNING,
): (number | null)[] {
  const slots = readPlan(queue.map((bout) => bout.plannedAt));
  const bouts = queue.map((bout, index): SlottedBout => ({ ...bout, ...slots[index]! }));
  const history = readHistory(bouts);
  if (!history && !opensLate(bouts.find(isWaiting), now)) return queue.map(() => null);

  const pace = middleMean([
    ...Array<number>(tuning.usualWeight).fill(tuning.usualPace),
    ...(history?.paces.slice(-tuning.memory) ?? []),
  ]);
  const runningSession = history?.last.sessionAt ?? -Infinity;
  const idle = history?.last.status === 'finished' && history.unmarked === 0;
  let next = history ? freeAt(history, pace) : now;
  let waited = 0;

  return bouts.map((bout) => {
    if (!isWaiting(bout)) return null;
    // The first bout whose start would surely have been marked has not started: a stall pushes it, and all after it.
    if (waited++ === (history?.unmarked ?? 0)) {
      next = Math.max(next, idle ? now : now + bout.length * tuning.overrun);
    }
    // A break soaks up a delay, and is not cut short for a ring that runs early.
    if (bout.sessionAt !== null && bout.sessionAt > runningSession) next = Math.max(next, bout.sessionAt);
    const start = Math.max(next, now);
    next += bout.length * pace;
    return Math.ceil(start / 1000) * 1000;
  });
}
