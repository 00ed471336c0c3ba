import type { QueuedBout } from '../estimate';
import { MINUTE } from '../time';
import { isWaiting } from '../tournament/bouts';
import type { Break } from '../tournament/records';
import type { Timing } from './lengths';
import { quantile } from './statistics';

/** How a ring has run so far. A mark is a call or a result that the secretary has entered. */
export interface History {
  /** Oldest first. */
  timings: Timing[];
  /** Each session's first bout, timed from the opening. */
  openers: Timing[];
  /** The bout that took the ring last, and the time of its latest mark. */
  last: QueuedBout;
  markedAt: number;
  /** The opening of the session that is being boxed. */
  sessionAt: number | null;
  /** How far the last bout came before the time that it was moved to, as when a whole timetable was shifted. */
  beforeMovedTime: number;
  /** The waiting bouts that the ring has boxed on without. */
  passedOver: Set<QueuedBout>;
  /** The usual time from a result to the next call. */
  changeover: number;
  /** How many bouts this secretary may let start without marking anything. */
  unmarked: number;
}

/** No bout is boxed this fast: marks so close together were entered after the event, in one sitting. */
const ONE_SITTING = 1.5 * MINUTE;
/** So many of the latest sittings show the secretary's habit. */
const HABIT = 3;
/** Fewer bouts than this may simply have been called out of turn. */
const PASSED_OVER_AFTER = 3;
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

function seenAt(bout: QueuedBout): number {
  return startOf(bout) ?? bout.finishedAt!;
}

function interrupted(breaks: readonly Break[], start: number, end: number): boolean {
  return breaks.some(({ from, until }) => from < end && until > start);
}

function tookTheRing(bout: QueuedBout): boolean {
  if (bout.status === 'called') return bout.calledAt !== null;
  return bout.status === 'finished' && bout.resultType !== 'wo' && bout.finishedAt !== null;
}

/** Each change of pairs, timed by the call where there is one and else by the result before it. */
function marksOf(boxed: readonly QueuedBout[]): Mark[] {
  const marks: Mark[] = [];
  const add = (at: number, done: number, { sessionAt }: QueuedBout): void => {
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

function timingsOf(boxed: readonly QueuedBout[], marks: readonly Mark[], breaks: readonly Break[]): Timing[] {
  return marks.slice(1).flatMap((to, index) => {
    const from = marks[index]!;
    if (interrupted(breaks, from.at, to.at) || from.sessionAt !== to.sessionAt) return [];
    const between = boxed.slice(from.done, to.done);
    if (between.some(({ movedTo }) => (movedTo ?? -Infinity) > from.at)) return [];
    const nominal = between.reduce((sum, bout) => sum + bout.length, 0);
    return between.map(({ group }) => ({ group, pace: (to.at - from.at) / nominal }));
  });
}

function openersOf(boxed: readonly QueuedBout[], marks: readonly Mark[]): Timing[] {
  return marks.flatMap(({ at, done, sessionAt }) => {
    const [opener, before] = [boxed[done - 1], boxed[done - 2]];
    const opened =
      sessionAt !== null &&
      at > sessionAt &&
      opener?.sessionAt === sessionAt &&
      before?.sessionAt !== sessionAt;
    return opened ? [{ group: opener.group, pace: (at - sessionAt) / opener.length }] : [];
  });
}

/** A hidden bout cannot be boxed, so one bout past it is proof enough. */
function passedOver(queue: readonly QueuedBout[], boxed: readonly QueuedBout[]): Set<QueuedBout> {
  const reached = (bouts: number): number =>
    boxed.length < bouts ? 0 : Math.min(...boxed.slice(-bouts).map((bout) => queue.indexOf(bout)));
  const [once, repeatedly] = [reached(1), reached(PASSED_OVER_AFTER)];
  return new Set(
    queue.filter(
      ({ status, hidden, movedTo }, index) =>
        status === 'scheduled' && movedTo === null && index < (hidden ? once : repeatedly),
    ),
  );
}

/** One pair brought forward from the afternoon does not open the afternoon, while the morning's still wait. */
function sessionOf(queue: readonly QueuedBout[], boxed: readonly QueuedBout[]): number | null {
  const [last, before] = [boxed.at(-1)!, boxed.at(-2)];
  const due = queue.find(isWaiting)?.sessionAt ?? null;
  const outOfTurn = due !== null && due < (last.sessionAt ?? due) && before?.sessionAt !== last.sessionAt;
  return outOfTurn && seenAt(last) < last.sessionAt! - EARLIEST_OPENING ? due : last.sessionAt;
}

function changeoverOf(boxed: readonly QueuedBout[], breaks: readonly Break[]): number {
  const pauses = boxed.slice(1).flatMap((bout, index) => {
    const { finishedAt, sessionAt } = boxed[index]!;
    const start = startOf(bout);
    if (start === null || finishedAt === null || sessionAt !== bout.sessionAt) return [];
    return interrupted(breaks, finishedAt, start) ? [] : [start - finishedAt];
  });
  return Math.max(0, quantile(pauses, 0.5) ?? 0);
}

/** `null` until a bout has taken the ring. Bouts count in the order in which they were really boxed. */
export function readHistory(queue: readonly QueuedBout[], breaks: readonly Break[]): History | null {
  const opening = (queue[0]?.sessionAt ?? -Infinity) - EARLIEST_OPENING;
  const boxed = queue
    .filter((bout) => tookTheRing(bout) && seenAt(bout) >= opening)
    .sort((a, b) => seenAt(a) - seenAt(b));
  const last = boxed.at(-1);
  if (!last) return null;
  const marks = marksOf(boxed);
  return {
    timings: timingsOf(boxed, marks, breaks),
    openers: openersOf(boxed, marks),
    last,
    markedAt: last.status === 'called' ? last.calledAt! : last.finishedAt!,
    sessionAt: sessionOf(queue, boxed),
    beforeMovedTime: last.allotted === null ? 0 : Math.max(0, (last.movedTo ?? -Infinity) - seenAt(last)),
    passedOver: passedOver(queue, boxed),
    changeover: changeoverOf(boxed, breaks),
    unmarked: startOf(last) === null ? Math.max(...marks.slice(-HABIT).map((mark) => mark.entered)) : 0,
  };
}
