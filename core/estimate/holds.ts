import type { QueuedBout } from '../estimate';
import type { History } from './history';

/** The times that keep a bout waiting although its turn has come. */

/** The opening of its session, unless the ring has begun that session. */
export function openingOf({ sessionAt }: QueuedBout, history: History | null): number | null {
  return sessionAt !== null && sessionAt > (history?.sessionAt ?? -Infinity) ? sessionAt : null;
}

/** The time that it was postponed to; `-Infinity` for most. */
export function holdOf(
  { movedTo, plannedAt, sessionAt, inPairList, placed }: QueuedBout,
  history: History | null,
): number {
  if (movedTo !== null) return movedTo - (history?.beforeMovedTime ?? 0);
  // Its time read as an opening, but the ring has gone on with the bouts under it.
  const leftBehind = inPairList && !placed && plannedAt !== null && sessionAt === history?.sessionAt;
  return leftBehind && plannedAt > history.markedAt ? plannedAt : -Infinity;
}

/** Which waiting pair a ring that is free at `at` takes: the first, except that a postponed one goes by the clock. */
export function nextIndex(waiting: readonly QueuedBout[], at: number, history: History | null): number {
  const soonest = (bout: QueuedBout): number => Math.max(at, openingOf(bout, history) ?? at);
  const first = waiting[0]!;
  const [from, until] = [soonest(first), holdOf(first, history)];
  if (first.status === 'preparing' || (!first.inPairList && until <= from)) return 0;
  const due = waiting
    .map((bout) => holdOf(bout, history))
    .findIndex((hold) => hold > -Infinity && hold <= from);
  if (due >= 0 || until <= from) return Math.max(0, due);
  return Math.max(
    0,
    waiting.findIndex(
      (bout) => holdOf(bout, history) === -Infinity && soonest(bout) + bout.length / 2 < until,
    ),
  );
}
