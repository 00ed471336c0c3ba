import type { LiveEvent, StandingChange } from '@boxing/core/events';
import { changeOf } from '@boxing/core/following/live';
import { ringDayKey } from '@boxing/core/ring/ring-days';
import type { RingQueue } from '@boxing/core/schemas/public';
import { hallDay } from '@boxing/core/time';
import { pairOf } from '@boxing/core/tournament/bouts';
import { differenceOf, type CategoryChange } from '@boxing/core/tournament/difference';
import { changedBouts, changedRings, sameValue } from '@boxing/core/tournament/records';
import { runOf } from '@boxing/core/tournament/run';
import { standingOf } from '@boxing/core/tournament/standing';
import type { TournamentView } from '@boxing/core/tournament/view';
import type { Catalog, TournamentChange } from '../catalog/catalog';

/** Past this many changed bouts, refetching is cheaper than reading them all. */
const MAX_BOUT_EVENTS = 500;

interface BoutWrite {
  before: TournamentView;
  after: TournamentView;
  now: number;
}

function changedStandings(
  catalog: Catalog,
  { before, after, now }: BoutWrite,
  change: CategoryChange,
): StandingChange[] {
  const paired = new Set(
    change.bouts.flatMap((each) => [each.before, each.after].flatMap((bout) => (bout ? pairOf(bout) : []))),
  );
  const standingIn = (view: TournamentView, id: string): StandingChange =>
    changeOf(id, standingOf([runOf(view, id)], now));
  return change.drawAfter
    .filter((id) => id !== null)
    .filter((id) => paired.has(id) || !sameValue(standingIn(before, id), standingIn(after, id)))
    .map((id) => changeOf(id, standingOf(catalog.runsOf(id), now)));
}

/** The queues that a changed bout left or stands in, and those that a call or a break on the same ring has changed. */
function changedQueues({ before, after, now }: BoutWrite): RingQueue[] {
  const keys = new Set(
    changedBouts(before.state, after.state)
      .flat()
      .flatMap((bout) => (bout ? ringDayKey(bout) : [])),
  );
  const [rings, today] = [
    changedRings(before.state, after.state),
    hallDay(now, after.state.tournament.utcOffset),
  ];
  // Every result shifts later days' estimates a little, which can wait for a phone's next reading.
  const gist = (queue: RingQueue): RingQueue => (queue.day > today ? { ...queue, starts: [] } : queue);
  return [...after.order.ringDays()].flatMap(([key, ringDay]) => {
    if (!rings.has(ringDay.ring)) return [];
    const [queue, old] = [after.queue(ringDay, now), before.order.ringDayOf(ringDay)];
    return keys.has(key) || !sameValue(gist(queue), old && gist(before.queue(old, now))) ? [queue] : [];
  });
}

/** What a tournament's stream is told of one change of the catalog. */
export function eventsOf(
  catalog: Catalog,
  { id, before, after, boutsOnly }: TournamentChange,
  now: number,
): LiveEvent[] {
  const changes = differenceOf(before, after);
  const bouts = changes.flatMap((change) => change.bouts.flatMap(({ after: bout }) => (bout ? [bout] : [])));
  const refetchAll: LiveEvent = { type: 'refetch', tournamentId: id, categoryIds: null };
  if (bouts.length > MAX_BOUT_EVENTS) return [refetchAll];

  const events = bouts.map((bout): LiveEvent => ({ type: 'bout', id: bout.id, bout }));
  if (!boutsOnly || !before || !after) return [...events, refetchAll];

  const write = { before, after, now };
  const [boxers, queues] = [
    changes.flatMap((change) => changedStandings(catalog, write, change)),
    changedQueues(write),
  ];
  if (boxers.length + queues.length > 0) events.push({ type: 'standings', tournamentId: id, boxers, queues });
  const categoryIds = changes
    .filter(
      ({ categoryId, publicRoundsBefore, publicRoundsAfter, bouts: changed }) =>
        publicRoundsBefore !== publicRoundsAfter ||
        changed.some((bout) => bout.before?.id !== bout.after?.id) ||
        [before, after].some((view) => view.bracket(categoryId).medals.length > 0),
    )
    .map(({ categoryId }) => categoryId);
  // A hidden bout that moves may open a day, or leave one empty.
  const hiddenMoved = bouts.length === 0 && changedBouts(before.state, after.state).length > 0;
  if (categoryIds.length > 0 || hiddenMoved) events.push({ type: 'refetch', tournamentId: id, categoryIds });
  return events;
}
