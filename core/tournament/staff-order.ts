import type { Bout } from '../schemas/public';
import { compareKnown, isOver } from './bouts';

/** A ring's open bouts as its staff works through them: the current round first, by number within each day. */
export function openInStaffOrder(bouts: readonly Bout[], currentRound: number): Bout[] {
  const waits = (bout: Bout): number => Number(bout.round !== currentRound);
  return bouts
    .filter((bout) => !isOver(bout))
    .sort((a, b) => waits(a) - waits(b) || compareKnown(a.day, b.day) || compareKnown(a.number, b.number));
}

/** The latest change first, which is the one most likely to need correcting. */
export function overInStaffOrder(bouts: readonly Bout[]): Bout[] {
  return bouts.filter(isOver).sort((a, b) => b.version - a.version);
}
