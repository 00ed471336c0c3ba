import type { StandingChange, StandingsEvent } from '../events';
import { isQueueOf, withOutlook } from '../ring/outlook';
import type { Bout, BoxerRow, RingQueue, Standing } from '../schemas/public';
import { opponentOf } from '../tournament/bouts';
import { upcomingState } from '../tournament/standing';

/** Brings a boxer's row up to date from the stream, so that a result costs the phones in a hall no request. */

export function changeOf(
  boxerId: string,
  { state, place, tournament, nextBout, lastBout }: Standing,
): StandingChange {
  return {
    boxerId,
    tournamentId: tournament?.id ?? null,
    state: nextBout ? null : state,
    place,
    nextBoutId: nextBout?.id ?? null,
    lastBoutId: lastBout?.id ?? null,
  };
}

/**
 * The standing after the event, or `undefined` when the event is not enough and the row must be read again.
 * `heard` gives the bouts that the stream has carried, which come before the event that names them.
 */
export function standingAfter(
  { id, standing }: Pick<BoxerRow, 'id' | 'standing'>,
  event: StandingsEvent,
  heard: (boutId: string) => Bout | undefined,
  now: number,
): Standing | undefined {
  const change = event.boxers.find(({ boxerId }) => boxerId === id);
  const queueOf = (bout: Bout): RingQueue | undefined => event.queues.find((queue) => isQueueOf(queue, bout));
  const awaiting = (bout: Bout): Pick<Standing, 'state' | 'nextBout'> => {
    const nextBout = { ...withOutlook(bout, queueOf(bout)), opponent: opponentOf(bout, id) };
    return { state: upcomingState(nextBout, now), nextBout };
  };
  if (!change)
    return standing.nextBout && queueOf(standing.nextBout)
      ? { ...standing, ...awaiting(standing.nextBout) }
      : standing;

  const [next, lastBout] = [change.nextBoutId, change.lastBoutId].map((boutId) =>
    boutId === null
      ? null
      : [standing.nextBout, standing.lastBout, heard(boutId)]
          .filter((bout) => bout?.id === boutId)
          .sort((a, b) => b!.version - a!.version)[0],
  );
  if (next === undefined || lastBout === undefined || change.tournamentId !== standing.tournament?.id)
    return undefined;
  const decided = { ...standing, place: change.place, lastBout };
  if (next === null) return { ...decided, state: change.state!, nextBout: null };
  return queueOf(next) || next.ring === null || next.day === null
    ? { ...decided, ...awaiting(next) }
    : undefined;
}
