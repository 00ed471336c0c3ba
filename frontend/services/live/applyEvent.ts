import type { LiveEvent, StandingsEvent } from '@boxing/core/events';
import { isQueueOf } from '@boxing/core/ring/outlook';
import type { Bout } from '@boxing/core/schemas/public';
import { matchQuery, type Query } from '@tanstack/react-query';
import { keys, type ScheduleFilter } from '../keys';
import { queryClient } from '../queryClient';
import { hearBout } from './newestBouts';
import { refreshSoon } from './refresh';
import { dataAfter, noteStandings } from './standings';

function isUnder(query: Query, ...queryKey: readonly unknown[]): boolean {
  return matchQuery({ queryKey }, query);
}

function boutsOf(query: Query): Bout[] {
  return (query.state.data as { bouts: Bout[] } | undefined)?.bouts ?? [];
}

/** Any bout can move these, and the stream does not say how. */
function rereadAfterBouts(query: Query): boolean {
  return isUnder(query, ...keys.search()) || query.meta?.live === true;
}

function holdsStandings(query: Query): boolean {
  return (
    ['boxer', 'bout'].includes(String(query.queryKey[0])) ||
    isUnder(query, ...keys.follows) ||
    rereadAfterBouts(query)
  );
}

/** What bouts change, and so what is polled while there is no stream. */
export function followsBouts(query: Query): boolean {
  return holdsStandings(query) || ['schedule', 'bracket', 'advancing'].includes(String(query.queryKey[0]));
}

/** Whether the bout enters this schedule, leaves it or changes its place in it, which a patch cannot show. */
function reorders(schedule: Query, bout: Bout): boolean {
  const listed = boutsOf(schedule).find(({ id }) => id === bout.id);
  if (listed)
    return (['day', 'ring', 'plannedAt', 'number'] as const).some((field) => listed[field] !== bout[field]);
  const { day = bout.day, ring = bout.ring } = schedule.queryKey[2] as ScheduleFilter;
  return day === bout.day && ring === bout.ring;
}

/** Stores a query's data again, which swaps in the newest bouts. The copy is no fresher for that. */
function patch(query: Query, data = query.state.data): void {
  const { dataUpdatedAt, isInvalidated } = query.state;
  queryClient.setQueryData(query.queryKey, data, { updatedAt: dataUpdatedAt });
  if (isInvalidated) query.invalidate();
}

function applyBout(bout: Bout): void {
  if (!hearBout(bout)) return;
  const { id, tournamentId, categoryId, day } = bout;
  const isSchedule = (query: Query): boolean => isUnder(query, 'schedule', tournamentId);
  const isBracket = (query: Query): boolean => isUnder(query, ...keys.bracket(categoryId));
  const days = queryClient.getQueryData<{ days: string[] }>(keys.tournament(tournamentId))?.days;
  const opensDay = day !== null && days?.includes(day) === false;

  refreshSoon(
    (query) =>
      rereadAfterBouts(query) ||
      isBracket(query) ||
      isUnder(query, ...keys.advancing(tournamentId)) ||
      (isSchedule(query) && reorders(query, bout)) ||
      // The header holds the days that have bouts, and the current round.
      ((opensDay || bout.finishedAt !== null) &&
        matchQuery({ queryKey: keys.tournament(tournamentId), exact: true }, query)),
  );
  for (const query of queryClient.getQueryCache().getAll()) {
    const lists =
      (isSchedule(query) || isBracket(query)) && boutsOf(query).some((listed) => listed.id === id);
    if (lists || isUnder(query, ...keys.bout(id))) patch(query);
  }
}

function applyStandings(event: StandingsEvent): void {
  noteStandings(event);
  const outdated = new Set<Query>();
  for (const query of queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => state.data !== undefined })) {
    const data = dataAfter(query.queryKey, query.state.data, event);
    if (data === query.state.data) continue;
    // A copy that is on no screen may have missed earlier events.
    if (data && query.isActive()) patch(query, data);
    else outdated.add(query);
  }
  const isOnChangedRing = (bout: Bout): boolean => event.queues.some((queue) => isQueueOf(queue, bout));
  refreshSoon(
    (query) =>
      outdated.has(query) ||
      // A card also lists the boxer's bouts, and a bracket tells whether a called pair is still in the ring.
      event.boxers.some(({ boxerId }) => isUnder(query, ...keys.boxer(boxerId))) ||
      (isUnder(query, 'bracket') &&
        boutsOf(query).some((bout) => bout.status === 'called' && isOnChangedRing(bout))),
  );
}

function applyRefetch(tournamentId: string, categoryIds: string[] | null): void {
  refreshSoon((query) => {
    const [root, id] = query.queryKey;
    if (root === 'bracket') return categoryIds?.includes(String(id)) ?? true;
    if (root === 'tournaments' || root === 'boxer' || isUnder(query, ...keys.follows))
      return categoryIds === null;
    return id === tournamentId || holdsStandings(query);
  });
}

/** Brings the cache up to date with an event. */
export function applyEvent(event: LiveEvent): void {
  if (event.type === 'bout') applyBout(event.bout);
  if (event.type === 'standings') applyStandings(event);
  if (event.type === 'refetch') applyRefetch(event.tournamentId, event.categoryIds);
  if (event.type === 'alerts') refreshSoon((query) => isUnder(query, ...keys.inbox));
}
