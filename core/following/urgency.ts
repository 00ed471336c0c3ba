import type { BoxerRow } from '../schemas/public';
import { DAY, MINUTE } from '../time';
import { compareKnown } from '../tournament/bouts';
import { expectedStart } from '../tournament/standing';
import type { StandingState } from '../vocabulary';

/** A result this new is what a parent has opened the app for, so it stays above bouts that are not close. */
const FRESH_RESULT = 30 * MINUTE;
const CLOSE_BOUT = 60 * MINUTE;
/** A bout and the walk to another ring. */
const CLASH = 10 * MINUTE;

/** A family's boxers all fit as cards. */
const CARDS_FOR_ALL = 3;
/** Of a longer list only the first are cards, so that the lines under them start within a screen or so. */
const CARDS_OF_MANY = 2;

const RANKS: Record<StandingState, number> = {
  in_ring: 0,
  preparing: 1,
  queued: 4,
  scheduled: 4,
  early: 4,
  delayed: 4,
  time_not_set: 5,
  opponent_withdrawn: 5,
  awaiting_result: 5,
  awaiting_pairs: 6,
  bye: 6,
  awaiting_draw: 7,
  no_opponent: 7,
  medal: 8,
  out: 9,
  cancelled: 9,
  withdrawn: 10,
  not_entered: 11,
};

export function hasFreshResult({ standing: { lastBout } }: BoxerRow, now: number): boolean {
  return Boolean(lastBout?.finishedAt) && now - Date.parse(lastBout!.finishedAt!) < FRESH_RESULT;
}

function startOf({ standing: { state, nextBout } }: BoxerRow): number | null {
  return nextBout && state !== 'awaiting_result' ? expectedStart(nextBout) : null;
}

function rankOf(boxer: BoxerRow, now: number): number {
  const { state, nextBout, tournament } = boxer.standing;
  const start = startOf(boxer);
  // A bout that nobody closed must not head the list for ever.
  if (nextBout && tournament?.status === 'finished' && (start ?? 0) < now - DAY) return RANKS.out;
  const close = start !== null && start - now <= CLOSE_BOUT;
  return Math.min(RANKS[state], close ? 2 : hasFreshResult(boxer, now) ? 3 : Infinity);
}

/** In the ring, preparing, due within the hour, just finished, due later, still in the tournament, the rest. */
export function mostUrgentFirst(boxers: readonly BoxerRow[], now: number): BoxerRow[] {
  return boxers
    .map((boxer) => ({ boxer, rank: rankOf(boxer, now), start: startOf(boxer) }))
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        compareKnown(a.start, b.start) ||
        compareKnown(a.boxer.surname, b.boxer.surname) ||
        compareKnown(a.boxer.id, b.boxer.id),
    )
    .map(({ boxer }) => boxer);
}

/** Those of a list, most urgent first, who get a full card. The rest get one line each. */
export function withFullCards(boxers: readonly BoxerRow[], now: number): BoxerRow[] {
  if (boxers.length <= CARDS_FOR_ALL) return [...boxers];
  return boxers.slice(0, CARDS_OF_MANY).filter((boxer) => rankOf(boxer, now) <= RANKS.time_not_set);
}

/** For each boxer's id, the others who are due at about the same time in another ring of the same tournament. */
export function clashesOf(boxers: readonly BoxerRow[], now: number): Map<string, BoxerRow[]> {
  const due = boxers.flatMap((boxer) => {
    const bout = boxer.standing.nextBout;
    const start = boxer.standing.state === 'in_ring' ? now : startOf(boxer);
    // A start long past and not estimated afresh says nothing about when the bout will be.
    return bout && bout.ring !== null && start !== null && start > now - CLASH
      ? [{ boxer, bout, start }]
      : [];
  });
  const clashes = new Map<string, BoxerRow[]>();
  for (const { boxer, bout, start } of due) {
    const others = due.filter(
      (other) =>
        other.bout.tournamentId === bout.tournamentId &&
        other.bout.ring !== bout.ring &&
        Math.abs(other.start - start) < CLASH,
    );
    if (others.length)
      clashes.set(
        boxer.id,
        others.map((other) => other.boxer),
      );
  }
  return clashes;
}
