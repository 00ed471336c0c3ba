import type { QueuedBout } from '../estimate';
import { readHistory, type History } from '../estimate/history';
import { nominalLength } from '../estimate/lengths';
import { oncePerKey } from '../once';
import { DAY, startOfDay } from '../time';
import { hasWithdrawn } from '../tournament/participants';
import type { BoutRecord, Break, TournamentState } from '../tournament/records';
import { ringDayKey, type RingDay } from './ring-days';
import { turnsOf, type Turn } from './turns';

export type QueuedTurn = Turn & QueuedBout;

/** All of a ring's day that does not depend on the clock. */
export interface Course {
  ring: number;
  turns: QueuedTurn[];
  places: Map<BoutRecord, number>;
  breaks: Break[];
  history: History | null;
}

/** The days and rings that a write may have changed, by `ringDayKey`; `null` if it changed more than bouts and rings. */
function touchedBetween(before: TournamentState, after: TournamentState): Set<string> | null {
  const { tournament, entries, categories } = before;
  if (
    tournament !== after.tournament ||
    entries !== after.entries ||
    categories.size !== after.categories.size
  )
    return null;
  const touched = new Set<string>();
  for (const [id, is] of after.categories) {
    const was = categories.get(id);
    if (was?.category !== is.category) return null;
    // One bout's outcome can turn any other of its category into a bye.
    if (was !== is) for (const bout of [...was.bouts, ...is.bouts]) touched.add(ringDayKey(bout));
  }
  return touched;
}

/** Works out each course on first use, and takes over from `earlier` those that a write has left alone. */
export class Courses {
  private readonly known = new Map<string, Course>();

  constructor(
    private readonly state: TournamentState,
    private readonly birthYear: (boxerId: string) => number,
    earlier?: Courses,
  ) {
    const touched = earlier && touchedBetween(earlier.state, state);
    if (!touched) return;
    for (const [key, course] of earlier.known)
      if (!touched.has(key) && earlier.state.rings.get(course.ring) === state.rings.get(course.ring))
        this.known.set(key, course);
  }

  of(ringDay: RingDay): Course {
    const key = ringDayKey(ringDay);
    if (!this.known.has(key)) this.known.set(key, this.read(ringDay));
    return this.known.get(key)!;
  }

  private read(ringDay: RingDay): Course {
    const { day, ring } = ringDay;
    const start = startOfDay(day, this.state.tournament.utcOffset);
    const turns = turnsOf(this.state, ringDay).map((turn) => this.queued(turn));
    const breaks = (this.state.rings.get(ring)?.breaks ?? []).filter(
      ({ from, until }) => until > start && from < start + DAY,
    );
    const places = new Map(turns.map(({ bout }, place) => [bout, place]));
    return { ring, turns, places, breaks, history: readHistory(turns, breaks) };
  }

  /** The age of the group's oldest drawn boxer, which sets the length of its rounds. */
  private readonly ageOf = oncePerKey((ageGroup: string): number | null => {
    const years = [...this.state.categories.values()]
      .flatMap(({ category }) => (category.ageGroup === ageGroup ? category.draw : []))
      .flatMap((boxerId) => (boxerId ? this.birthYear(boxerId) : []));
    return years.length > 0 ? parseInt(this.state.tournament.startDate) - Math.min(...years) : null;
  });

  private queued(turn: Turn): QueuedTurn {
    const { bout, edit, allotted, movedTo } = turn;
    const { status, resultType, calledAt, finishedAt } = bout;
    const { categories, entries } = this.state;
    const { ageGroup } = categories.get(bout.categoryId)!.category;
    return {
      ...turn,
      status,
      resultType,
      calledAt,
      finishedAt,
      ...nominalLength(allotted, ageGroup, this.ageOf(ageGroup)),
      placed: edit.joins !== undefined,
      movedTo: edit.joins ? null : movedTo,
      hidden: !bout.public,
      forfeited:
        bout.public && [bout.redBoxerId!, bout.blueBoxerId!].some((id) => hasWithdrawn(entries.get(id))),
    };
  }
}
