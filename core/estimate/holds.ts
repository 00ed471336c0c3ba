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

/**
 * Gives a function that removes from `waiting` the pair that a ring which is free at `at` takes: the first, except
 * that a postponed one goes by the clock.
 */
export function takerFrom<T extends QueuedBout>(waiting: T[], history: History | null): (at: number) => T {
  const postponed = new Set(waiting.filter((bout) => holdOf(bout, history) > -Infinity));
  const chosenAt = (at: number): T => {
    const soonest = (bout: T): number => Math.max(at, openingOf(bout, history) ?? at);
    const first = waiting[0]!;
    const [from, until] = [soonest(first), holdOf(first, history)];
    if (first.status === 'preparing' || (!first.inPairList && until <= from)) return first;
    const due = [...postponed].find((bout) => holdOf(bout, history) <= from);
    if (due || until <= from) return due ?? first;
    return waiting.find((bout) => !postponed.has(bout) && soonest(bout) + bout.length / 2 < until) ?? first;
  };
  return (at) => {
    const bout = chosenAt(at);
    postponed.delete(bout);
    waiting.splice(waiting.indexOf(bout), 1);
    return bout;
  };
}
