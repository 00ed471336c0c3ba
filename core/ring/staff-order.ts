import type { Bout, Schedule } from '../schemas/public';
import { compareKnown, isOver, isWaiting } from '../tournament/bouts';
import { boardOf, currentQueue } from './board';

/** A ring's bouts as its staff work through them. */
export interface StaffLists {
  inRing: Bout[];
  next: Bout[];
  /** Called, but never scored. */
  unscored: Bout[];
  /** The rest of today's, by number. */
  currentRound: Bout[];
  otherRounds: Bout[];
  otherDays: Bout[];
  /** The latest change first, which is the one most likely to need correcting. */
  over: Bout[];
}

export function staffListsOf(schedule: Schedule, today: string, currentRound: number): StaffLists {
  const { bouts, queues } = schedule;
  const inRing = boardOf(schedule, today).called;
  const queue = currentQueue(queues.filter(({ day }) => day <= today));
  // Nobody can call a hidden pair.
  const nextId = queue?.waiting.find((id) => id !== null);
  const rest = bouts
    .filter((bout) => isWaiting(bout) && bout.id !== nextId)
    .sort((a, b) => compareKnown(a.day, b.day) || compareKnown(a.number, b.number));
  const isTodays = ({ day }: Bout): boolean => day === today || day === queue?.day;
  return {
    inRing: inRing ? [inRing] : [],
    next: bouts.filter(({ id }) => id === nextId),
    unscored: bouts.filter((bout) => bout.status === 'called' && bout !== inRing),
    currentRound: rest.filter((bout) => isTodays(bout) && bout.round === currentRound),
    otherRounds: rest.filter((bout) => isTodays(bout) && bout.round !== currentRound),
    otherDays: rest.filter((bout) => !isTodays(bout)),
    over: bouts.filter(isOver).sort((a, b) => b.version - a.version),
  };
}
