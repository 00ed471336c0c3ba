import type { LiveEvent } from '@boxing/core/events';
import { differenceOf } from '@boxing/core/tournament/difference';
import type { TournamentChange } from '../catalog/catalog';
import type { Context } from '../context';
import { tournamentTopic, userTopic } from './streams';

export const SIGN_OUT_CHANNEL = 'sign_out';
/** Past this many changed bouts, refetching is cheaper than reading them all. */
const MAX_BOUT_EVENTS = 500;

function eventsOf({ id, before, after, boutsOnly }: TournamentChange): LiveEvent[] {
  const changes = differenceOf(before, after);
  const bouts = changes.flatMap((change) => change.bouts.flatMap(({ after: bout }) => (bout ? [bout] : [])));
  const refetchAll: LiveEvent = { type: 'refetch', tournamentId: id, categoryIds: null };
  if (bouts.length > MAX_BOUT_EVENTS) return [refetchAll];

  const events = bouts.map((bout): LiveEvent => ({ type: 'bout', id: bout.id, bout }));
  if (!boutsOnly) return [...events, refetchAll];
  const categoryIds = changes
    .filter(
      ({ categoryId, publicRoundsBefore, publicRoundsAfter, bouts: changed }) =>
        publicRoundsBefore !== publicRoundsAfter ||
        changed.some((bout) => bout.before?.id !== bout.after?.id) ||
        [before, after].some((view) => view!.bracket(categoryId).medals.length > 0),
    )
    .map(({ categoryId }) => categoryId);
  // With no public change, a hidden bout has moved, and with it the count of bouts ahead.
  return categoryIds.length > 0 || events.length === 0
    ? [...events, { type: 'refetch', tournamentId: id, categoryIds }]
    : events;
}

/** Tells this process's streams of every write, whichever process made it. */
export async function startBroadcast({ catalog, streams, engine }: Context): Promise<void> {
  catalog.onChange(({ tournaments }) => {
    for (const change of tournaments) {
      const topic = tournamentTopic(change.id);
      if (streams.readers(topic) > 0) streams.send(topic, eventsOf(change));
    }
  });
  // A stream is authorized only when it opens. Those that are still entitled reconnect, and refetch what they missed.
  await engine.listen(SIGN_OUT_CHANNEL, (userId) =>
    streams.disconnect(userId ? userTopic(userId) : undefined),
  );
}
