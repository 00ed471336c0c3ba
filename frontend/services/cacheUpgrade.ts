import { ringDayKey } from '@boxing/core/ring/ring-days';
import type { Bout, RingQueue } from '@boxing/core/schemas/public';
import { hallDay, offsetOf } from '@boxing/core/time';
import { DEFAULT_UTC_OFFSET } from '@boxing/core/vocabulary';
import type { QueryKey } from '@tanstack/react-query';

/** As much of each ring's queue as its bouts alone told at `readAt`. */
export function queuesFrom(bouts: Bout[], readAt: number): RingQueue[] {
  const firsts = new Map(bouts.map((bout) => [ringDayKey(bout), bout]));
  const instant = bouts.find(({ plannedAt }) => plannedAt)?.plannedAt;
  const utcOffset = instant ? offsetOf(instant) : DEFAULT_UTC_OFFSET;
  return [...firsts.values()].flatMap(({ tournamentId, day, ring }) => {
    if (day === null || ring === null) return [];
    const having = (status: Bout['status']): Bout[] =>
      bouts.filter((bout) => bout.day === day && bout.ring === ring && bout.status === status);
    const latest = (status: Bout['status']): Bout | undefined =>
      having(status).sort(
        (a, b) => Date.parse(b.finishedAt!) - Date.parse(a.finishedAt!) || b.version - a.version,
      )[0];
    return {
      ...{ tournamentId, day, ring, utcOffset, over: day < hallDay(readAt, utcOffset) },
      inRing: latest('called') ?? null,
      inRingUntil: `${day}T23:59:59${utcOffset}`,
      previousId: latest('finished')?.id ?? null,
      waiting: [...having('preparing'), ...having('scheduled')].map(({ id }) => id),
      ...{ breakUntil: null, starts: [], sessions: [] },
    };
  });
}

/** Format 1 stored schedules without their queues. Everything else in it reads as it is. */
export function upgraded(queryKey: QueryKey, data: unknown, readAt: number): unknown {
  const schedule = data as { bouts: Bout[] };
  return queryKey[0] === 'schedule' && !('queues' in schedule)
    ? { ...schedule, queues: queuesFrom(schedule.bouts, readAt) }
    : data;
}
