import type { QueuedBout } from '../estimate';
import { MINUTE } from '../time';
import type { Slot } from './plan';
import { quantile } from './statistics';

export type SlottedBout = QueuedBout & Slot;

/** How a ring has run so far. */
export interface History {
  /** Real time over planned time, one figure for each measured bout, oldest first. */
  paces: number[];
  /** The bout that took the ring last. */
  last: SlottedBout;
  /** The usual time from a result to the next call. */
  changeover: number;
  /** How many bouts this secretary may let start without marking anything. */
  unmarked: number;
}

/** No bout is boxed this fast: marks so close together were entered after the event, in one sitting. */
const ONE_SITTING = 1.5 * MINUTE;
/** So many of the latest sittings show the secretary's habit. */
const HABIT = 3;
/** A mark this long before the ring's planned opening is paperwork or a rehearsal. */
const EARLIEST_OPENING = 45 * MINUTE;

/** A moment at which the first `done` bouts of the day are known to have left the ring. */
interface Mark {
  at: number;
  done: number;
  sessionAt: number | null;
  /** The number of marks in its sitting. */
  entered: number;
}

/** A call that was tapped only on the way to a result says nothing about the start. */
function startOf({ calledAt, finishedAt, status }: QueuedBout): number | null {
  if (calledAt === null || finishedAt === null || status === 'called') return calledAt;
  return finishedAt - calledAt >= MINUTE / 2 ? calledAt : null;
}

function tookTheRing(bout: QueuedBout): boolean {
  if (bout.status === 'called') return bout.calledAt !== null;
  return bout.status === 'finished' && bout.resultType !== 'wo' && bout.finishedAt !== null;
}

/** Each change of pairs, timed by the call where there is one and else by the result before it. */
function marksOf(boxed: readonly SlottedBout[]): Mark[] {
  const marks: Mark[] = [];
  const add = (at: number, done: number, { sessionAt }: Slot): void => {
    const previous = marks.at(-1);
    const sameSitting = previous !== undefined && at - previous.at < ONE_SITTING;
    if (sameSitting) marks.pop();
    marks.push({ at, done, sessionAt, entered: sameSitting ? previous.entered + 1 : 1 });
  };
  boxed.forEach((bout, index) => {
    const start = startOf(bout);
    if (start !== null) add(start, index, bout);
    const next = boxed[index + 1];
    const timedByCalls = next ? startOf(next) !== null : start !== null;
    if (!timedByCalls && bout.status === 'finished') add(bout.finishedAt!, index + 1, bout);
  });
  return marks;
}

function pacesOf(boxed: readonly SlottedBout[], marks: readonly Mark[]): number[] {
  return marks.slice(1).flatMap((to, index) => {
    const from = marks[index]!;
    if (from.sessionAt !== to.sessionAt) return [];
    const between = boxed.slice(from.done, to.done);
    const planned = between.reduce((sum, bout) => sum + bout.length, 0);
    return between.map(() => (to.at - from.at) / planned);
  });
}

function changeoverOf(boxed: readonly SlottedBout[]): number {
  const pauses = boxed.slice(1).flatMap((bout, index) => {
    const { finishedAt, sessionAt } = boxed[index]!;
    const start = startOf(bout);
    return start === null || finishedAt === null || sessionAt !== bout.sessionAt ? [] : [start - finishedAt];
  });
  return Math.max(0, quantile(pauses, 0.5) ?? 0);
}

/** `null` until a bout has taken the ring. Bouts count in the order in which they were really boxed. */
export function readHistory(queue: readonly SlottedBout[]): History | null {
  const seenAt = (bout: QueuedBout): number => startOf(bout) ?? bout.finishedAt!;
  const opening = (queue[0]?.plannedAt ?? -Infinity) - EARLIEST_OPENING;
  const boxed = queue
    .filter((bout) => tookTheRing(bout) && seenAt(bout) >= opening)
    .sort((a, b) => seenAt(a) - seenAt(b));
  const last = boxed.at(-1);
  if (!last) return null;
  const marks = marksOf(boxed);
  return {
    paces: pacesOf(boxed, marks),
    last,
    changeover: changeoverOf(boxed),
    unmarked: startOf(last) === null ? Math.max(...marks.slice(-HABIT).map((mark) => mark.entered)) : 0,
  };
}
