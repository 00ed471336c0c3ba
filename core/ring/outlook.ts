import type { Bout, BoutOutlook, RingQueue, Schedule } from '../schemas/public';
import { hallInstant } from '../time';
import { isOver } from '../tournament/bouts';

/** Reads a ring's public queue. The server and the phone both do, so a card that a stream has updated is the server's. */

export const NO_OUTLOOK: BoutOutlook = {
  estimatedAt: null,
  boutsAhead: null,
  inRing: null,
  opensAt: null,
  breakUntil: null,
};

export function isQueueOf(
  queue: RingQueue,
  { tournamentId, day, ring }: Pick<Bout, 'tournamentId' | 'day' | 'ring'>,
): boolean {
  return queue.tournamentId === tournamentId && queue.day === day && queue.ring === ring;
}

/** The bout with how near it is on its ring. */
export function withOutlook<B extends Bout>(bout: B, queue: RingQueue | undefined): B & BoutOutlook {
  if (!queue || isOver(bout)) return { ...bout, ...NO_OUTLOOK };
  const { inRing, breakUntil, utcOffset } = queue;
  if (inRing?.id === bout.id)
    return { ...bout, ...NO_OUTLOOK, boutsAhead: 0, inRingUntil: queue.inRingUntil };
  const place = queue.waiting.indexOf(bout.id);
  if (place < 0) return { ...bout, ...NO_OUTLOOK, inRingUntil: null };
  const start = queue.starts[place];
  return {
    ...bout,
    estimatedAt: start ? hallInstant(start * 1000, utcOffset) : null,
    boutsAhead: place + (inRing ? 1 : 0),
    inRing,
    opensAt: queue.sessions.filter(({ from }) => from <= place).at(-1)?.opensAt ?? null,
    breakUntil,
  };
}

/** Bouts that are over keep their rows. The others fill the rest of their ring's rows in the queue's order. */
export function inQueueOrder<B extends Bout>(bouts: readonly B[], queues: readonly RingQueue[]): B[] {
  const ordered = [...bouts];
  for (const queue of queues) {
    const rows = bouts.flatMap((bout, row) => (isQueueOf(queue, bout) && !isOver(bout) ? [row] : []));
    const places = new Map([queue.inRing?.id, ...queue.waiting].map((id, place) => [id, place]));
    rows
      .map((row) => bouts[row]!)
      .sort((a, b) => (places.get(a.id) ?? -1) - (places.get(b.id) ?? -1))
      .forEach((bout, index) => (ordered[rows[index]!] = bout));
  }
  return ordered;
}

/** A schedule's bouts as its queues now have them, which a stream may have changed since the list was read. */
export function awaitedBouts({ bouts, queues }: Schedule): (Bout & BoutOutlook)[] {
  return inQueueOrder(bouts, queues).map((bout) =>
    withOutlook(
      bout,
      queues.find((queue) => isQueueOf(queue, bout)),
    ),
  );
}
