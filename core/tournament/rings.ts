import { estimateStarts, type QueuedBout } from '../estimate';
import { hallDay, HOUR, plannedInstant } from '../time';
import { compareKnown, isOver } from './bouts';
import { resolveBracket, slotOf } from './bracket';
import type { BoutRecord, TournamentState } from './records';

/** A ring that runs past midnight is still on the day that it began. */
const OVERRUN = 3 * HOUR;

export interface QueuePlace {
  boutsAhead: number;
  estimatedAt: number | null;
  inRing: BoutRecord | undefined;
}

export function compareRunningOrder(a: BoutRecord, b: BoutRecord): number {
  return (
    compareKnown(a.day, b.day) ||
    compareKnown(a.ring, b.ring) ||
    compareKnown(a.plannedTime, b.plannedTime) ||
    compareKnown(a.number, b.number) ||
    compareKnown(a.id, b.id)
  );
}

export function queueKey({ day, ring }: BoutRecord): string {
  return `${day}/${ring}`;
}

/** Each ring's bouts of each day, in running order. Hidden bouts take their turn too; byes do not. */
export function ringQueues(state: TournamentState): Map<string, BoutRecord[]> {
  const queues = new Map<string, BoutRecord[]>();
  for (const category of state.categories.values()) {
    const bracket = resolveBracket(category);
    for (const bout of category.bouts) {
      const willBeBoxed =
        category.category.draw.length === 0 || (slotOf(bracket, bout)?.kind ?? 'bye') !== 'bye';
      if (bout.day === null || bout.ring === null || !willBeBoxed) continue;
      if (!queues.has(queueKey(bout))) queues.set(queueKey(bout), []);
      queues.get(queueKey(bout))!.push(bout);
    }
  }
  for (const queue of queues.values()) queue.sort(compareRunningOrder);
  return queues;
}

/** Where each unfinished bout of one queue stands, by slot id. */
export function queuePlaces(queue: BoutRecord[], utcOffset: string, now: number): Map<string, QueuePlace> {
  const running = [now, now - OVERRUN].some((at) => hallDay(at, utcOffset) === queue[0]?.day);
  const timed = ({ day, plannedTime, status, resultType, calledAt, finishedAt }: BoutRecord): QueuedBout => {
    const planned = plannedInstant(day, plannedTime, utcOffset);
    return {
      plannedAt: planned === null ? null : Date.parse(planned),
      status,
      resultType,
      calledAt,
      finishedAt,
    };
  };
  const estimates = running ? estimateStarts(queue.map(timed), now) : [];
  const inRing = queue
    .filter((bout) => bout.status === 'called')
    .sort((a, b) => compareKnown(a.calledAt, b.calledAt))
    .at(-1);

  const places = new Map<string, QueuePlace>();
  let boutsAhead = inRing ? 1 : 0;
  queue.forEach((bout, index) => {
    if (isOver(bout)) return;
    const called = bout.status === 'called';
    places.set(bout.slotId, {
      boutsAhead: called ? 0 : boutsAhead,
      estimatedAt: estimates[index] ?? null,
      inRing: called ? undefined : inRing,
    });
    if (bout !== inRing) boutsAhead += 1;
  });
  return places;
}
