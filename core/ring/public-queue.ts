import type { RingQueue } from '../schemas/public';
import { hallInstant } from '../time';
import type { TournamentView } from '../tournament/view';
import type { RingDay } from './ring-days';
import type { Queue } from './running-order';

/** A queue as the public sees it: a hidden bout holds a place, and nothing more is told of it. */
export function publicQueue(
  view: TournamentView,
  { day, ring }: RingDay,
  queue: Queue,
  now: number,
): RingQueue {
  const { utcOffset } = view.state.tournament;
  const instant = (at: number | null): string | null => (at === null ? null : hallInstant(at, utcOffset));
  const inRing = queue.inRing && view.present(queue.inRing);
  const sessions: RingQueue['sessions'] = [];
  queue.waiting.forEach(({ turn, opensAt: at }, from) => {
    const opensAt = at !== null && at > now ? instant(at) : null;
    if (turn.bout.public && opensAt !== (sessions.at(-1)?.opensAt ?? null)) sessions.push({ from, opensAt });
  });
  return {
    tournamentId: view.id,
    day,
    ring,
    utcOffset,
    over: queue.over,
    inRing: inRing ? { id: inRing.id, number: inRing.number, red: inRing.red, blue: inRing.blue } : null,
    inRingUntil: inRing?.inRingUntil ?? null,
    previousId: queue.previous?.id ?? null,
    breakUntil: instant(queue.breakUntil),
    waiting: queue.waiting.map(({ turn: { bout } }) => (bout.public ? bout.id : null)),
    starts: queue.waiting.map(({ turn, start }) =>
      turn.bout.public && start !== null ? start / 1000 : null,
    ),
    sessions,
  };
}
