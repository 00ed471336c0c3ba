import type { Bout, NextBout, Standing, Tournament } from '../schemas/public';
import { addDays, hallDay, MINUTE } from '../time';
import { DRIFT_MINUTES, type StandingState } from '../vocabulary';
import { isOver, opponentOf } from './bouts';
import { boutsNewestFirst } from './history';
import type { Run } from './run';

/** How long after its last day a tournament's outcome still stands as the boxer's state. */
const RECENT_DAYS = 14;

/** When the bout is now expected to start: the estimate, else the plan. */
export function expectedStart(bout: Pick<NextBout, 'estimatedAt' | 'plannedAt'>): number | null {
  const instant = bout.estimatedAt ?? bout.plannedAt;
  return instant === null ? null : Date.parse(instant);
}

export function upcomingState(
  bout: Pick<NextBout, 'status' | 'estimatedAt' | 'plannedAt'>,
  now: number,
): StandingState {
  if (bout.status === 'called') return 'in_ring';
  if (bout.status === 'preparing') return 'preparing';
  if (bout.plannedAt === null) return 'time_not_set';
  const lateBy = Math.max(now, expectedStart(bout)!) - Date.parse(bout.plannedAt);
  return lateBy >= DRIFT_MINUTES * MINUTE ? 'delayed' : 'scheduled';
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
  const nextBout = open
    ? { ...open, ...run.view.outlook(open, now), opponent: opponentOf(open, run.boxerId) }
    : null;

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
