import type { Bout, NextBout, Standing, Tournament } from '../schemas/public';
import { addDays, hallDay, MINUTE } from '../time';
import { DRIFT_MINUTES, type StandingState } from '../vocabulary';
import { awaitsResult, isOver, isWithdrawn, opponentOf, ownTime } from './bouts';
import { boutsNewestFirst } from './history';
import type { Run } from './run';

/** How long after its last day a tournament's outcome still stands as the boxer's state. */
const RECENT_DAYS = 14;

type Timed = Pick<NextBout, 'estimatedAt' | 'plannedAt' | 'sharesTime' | 'withdrawnIds'>;

/** When the bout is now expected to start: the estimate, else its own time. Nobody boxes a withdrawn opponent. */
export function expectedStart(bout: Timed): number | null {
  const instant = bout.estimatedAt ?? ownTime(bout);
  return instant === null || isWithdrawn(bout) ? null : Date.parse(instant);
}

/** Which way a start has moved from an earlier word on it, if by enough to tell. */
export function driftOf(start: number, from: number): 'early' | 'late' | null {
  if (from - start >= DRIFT_MINUTES.early * MINUTE) return 'early';
  return start - from >= DRIFT_MINUTES.late * MINUTE ? 'late' : null;
}

export function upcomingState(
  bout: Timed & Pick<Bout, 'status' | 'inRingUntil'>,
  now: number,
): StandingState {
  if (bout.status === 'called') return awaitsResult(bout, now) ? 'awaiting_result' : 'in_ring';
  if (bout.status === 'preparing') return 'preparing';
  if (isWithdrawn(bout)) return 'opponent_withdrawn';
  const [start, planned] = [expectedStart(bout), ownTime(bout)];
  if (start === null) return 'time_not_set';
  if (planned === null) return 'queued';
  const drift = driftOf(Math.max(now, start), Date.parse(planned));
  return drift === 'late' ? 'delayed' : (drift ?? 'scheduled');
}

function restingState(run: Run): StandingState {
  if (run.place) return 'medal';
  if (run.withdrawn) return 'withdrawn';
  if (run.line === null) return 'awaiting_draw';
  if (run.alone) return 'no_opponent';
  if (!run.stillIn) return run.bouts.at(-1)!.status === 'cancelled' ? 'cancelled' : 'out';
  return run.path.at(-1)!.kind === 'bye' ? 'bye' : 'awaiting_pairs';
}

/** The bout that the boxer is waiting for or boxing. A withdrawn boxer waits for none. */
export function openBout(run: Run): Bout | undefined {
  return run.bouts.find((bout) => !isOver(bout) && (!run.withdrawn || bout.status === 'called'));
}

/** A running tournament before a coming one before a past one; within each, where the boxer has more to do. */
function currentRun(runs: Run[], now: number): { run: Run; tournament: Tournament } | undefined {
  const rank = ({ run, tournament }: { run: Run; tournament: Tournament }): number => {
    if (tournament.status === 'ongoing') return openBout(run) ? 0 : run.withdrawn ? 3 : run.stillIn ? 1 : 2;
    if (tournament.status === 'upcoming') return run.withdrawn ? 4 : 2.5;
    return 5;
  };
  const distance = ({ tournament }: { tournament: Tournament }): number =>
    Math.abs(Date.parse(tournament.status === 'finished' ? tournament.endDate : tournament.startDate) - now);
  return runs
    .map((run) => ({ run, tournament: run.view.header(now) }))
    .sort((a, b) => rank(a) - rank(b) || distance(a) - distance(b))[0];
}

/** Where a boxer stands now, from the boxer's runs in all tournaments. */
export function standingOf(runs: Run[], now: number): Standing {
  const current = currentRun(runs, now);
  if (!current)
    return {
      state: 'not_entered',
      tournament: null,
      category: null,
      place: null,
      nextBout: null,
      lastBout: null,
    };

  const { run, tournament } = current;
  const finished = tournament.status === 'finished';
  // Dates alone do not end a bout: a tournament that overruns them keeps its bouts until the organizer closes it.
  const open = run.view.state.tournament.status === 'finished' ? undefined : openBout(run);
  const nextBout = open ? { ...run.view.awaited(open, now), opponent: opponentOf(open, run.boxerId) } : null;

  let state = nextBout ? upcomingState(nextBout, now) : restingState(run);
  if (finished && !nextBout) {
    const recent = hallDay(now, tournament.utcOffset) <= addDays(tournament.endDate, RECENT_DAYS);
    const stranded =
      state === 'awaiting_draw' ||
      (run.view.state.tournament.status !== null && (state === 'bye' || state === 'awaiting_pairs'));
    if (!recent || stranded) state = 'not_entered';
  }
  return {
    state,
    tournament,
    category: run.categoryId === null ? null : run.view.category(run.categoryId),
    place: run.place,
    nextBout,
    lastBout: run.bouts.filter(isOver).at(-1) ?? boutsNewestFirst(runs)[0] ?? null,
  };
}
