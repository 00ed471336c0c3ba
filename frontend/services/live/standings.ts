import type { StandingsEvent } from '@boxing/core/events';
import { standingAfter } from '@boxing/core/following/live';
import { isQueueOf, withOutlook } from '@boxing/core/ring/outlook';
import type { BoutDetail, BoxerRow, Schedule } from '@boxing/core/schemas/public';
import { partialMatchKey, type QueryKey } from '@tanstack/react-query';
import { keys } from '../keys';
import { serverTime } from '../serverClock';
import { heardBout } from './newestBouts';
import { refreshSoon } from './refresh';

function rowAfter(row: BoxerRow, event: StandingsEvent): BoxerRow | undefined {
  const standing = standingAfter(row, event, heardBout, serverTime());
  return standing && (standing === row.standing ? row : { ...row, standing });
}

function followsAfter(data: { follows: BoxerRow[] }, event: StandingsEvent): unknown {
  const follows = data.follows.map((row) => rowAfter(row, event));
  if (follows.includes(undefined)) return undefined;
  return follows.every((row, index) => row === data.follows[index]) ? data : { follows };
}

function boutAfter(bout: BoutDetail, { queues }: StandingsEvent): BoutDetail {
  const queue = queues.find((each) => isQueueOf(each, bout));
  return queue ? withOutlook(bout, queue) : bout;
}

function scheduleAfter(schedule: Schedule, event: StandingsEvent): Schedule {
  const queues = schedule.queues.map((old) => event.queues.find((each) => isQueueOf(each, old)) ?? old);
  return queues.every((queue, index) => queue === schedule.queues[index])
    ? schedule
    : { ...schedule, queues };
}

/** A query's data after the event: the same object if it is untouched, and `undefined` if it must be read again. */
export function dataAfter(queryKey: QueryKey, data: unknown, event: StandingsEvent): unknown {
  if (partialMatchKey(queryKey, keys.follows)) return followsAfter(data as { follows: BoxerRow[] }, event);
  if (queryKey[0] === 'boxer') return rowAfter(data as BoxerRow, event);
  if (queryKey[0] === 'bout') return boutAfter(data as BoutDetail, event);
  return queryKey[0] === 'schedule' ? scheduleAfter(data as Schedule, event) : data;
}

/** For each request under way, the events that have come since it left. */
const overtaking = new Set<StandingsEvent[]>();

export function noteStandings(event: StandingsEvent): void {
  for (const events of overtaking) events.push(event);
}

/** The reply with the events that overtook it applied, so that a slow link never takes a result back. */
export async function caughtUp<T>(queryKey: QueryKey, request: Promise<T>): Promise<T> {
  const events: StandingsEvent[] = [];
  overtaking.add(events);
  const reply = await request.finally(() => overtaking.delete(events));
  return events.reduce<T>((data, event) => {
    const after = dataAfter(queryKey, data, event) as T | undefined;
    if (!after) refreshSoon((query) => partialMatchKey(query.queryKey, queryKey));
    return after ?? data;
  }, reply);
}
