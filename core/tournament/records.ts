import type { z } from 'zod';
import type {
  boxerFields,
  categoryFields,
  clubFields,
  entryFields,
  headerFields,
  ListedBout,
} from '../schemas/organizer';
import type { BoutStatus, ResultType } from '../vocabulary';

/** What is stored, public or not. Records are never mutated, so an unchanged one keeps its identity. */

export type TournamentRecord = z.infer<typeof headerFields> & { id: string };
export type ClubRecord = z.infer<typeof clubFields>;
export type BoxerRecord = z.infer<typeof boxerFields>;
export type CategoryRecord = z.infer<typeof categoryFields>;

export type EntryRecord = z.infer<typeof entryFields> & {
  /** Stays true after a withdrawal, so that the boxer's followers can still see it. */
  wasAccepted: boolean;
};

export type Placement = Pick<ListedBout, 'day' | 'ring' | 'plannedTime'>;

export interface BoutRecord extends ListedBout {
  /** Names the bout's place in the bracket. It is also its `id` until the organizer lists it under another. */
  slotId: string;
  movedFrom: Placement | null;
  status: BoutStatus;
  winnerId: string | null;
  resultType: ResultType | null;
  /** The pair that the status and result belong to. */
  redBoxerId: string | null;
  blueBoxerId: string | null;
  public: boolean;
  /** The upper line of the draw takes the blue corner. */
  swapped: boolean;
  /** When, and in which write, the bout was last called. */
  calledAt: number | null;
  calledIn: number | null;
  /** When, and in which write, the bout finished. A correction changes neither; boxing it again does. */
  finishedAt: number | null;
  finishedIn: number | null;
  version: number;
}

export interface CategoryState {
  category: CategoryRecord;
  bouts: readonly BoutRecord[];
}

/** What a bout's number and time do not say about its turn. */
export interface TurnEdit {
  /** It was placed by hand, and belongs to the session of the neighbour on this side. */
  joins?: 'previous' | 'next';
  /** It came from another ring or day, so its number and time mean nothing here. */
  guest?: true;
  /** Its time is its alone: untimed bouts that are numbered after it do not follow it. */
  alone?: true;
  /** The opening time that it took over when its session's first bout left. */
  opensAt?: string;
}

/** How one ring's day departs from its printed list. Bouts are named by `slotId`. */
export interface DayEdits {
  /** Gives the bouts that were placed by hand their neighbours. Empty while there are none. */
  order: string[];
  turns: Record<string, TurnEdit>;
  /** A timetable's times that bouts were moved away from. The gap that they leave is not a break. */
  vacated: string[];
}

/** An announced break, in epoch ms. */
export interface Break {
  from: number;
  until: number;
}

export interface RingRecord {
  ring: number;
  /** Oldest first. */
  breaks: Break[];
  /** By day. */
  edits: Record<string, DayEdits>;
}

export interface TournamentState {
  tournament: TournamentRecord;
  categories: ReadonlyMap<string, CategoryState>;
  /** By boxer. */
  entries: ReadonlyMap<string, EntryRecord>;
  /** Only rings that have had a break or an edit of their order. */
  rings: ReadonlyMap<number, RingRecord>;
}

/** What a write needs from outside. */
export interface WriteMoment {
  now: number;
  /** Grows with every write, and becomes the `version` of each bout that this one changes. */
  revision: number;
  slotId(categoryId: string, round: number, position: number): string;
  birthYear(boxerId: string): number;
}

export function sameValue(a: unknown, b: unknown): boolean {
  return a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));
}

/** `record` itself when the changes change nothing. */
export function updated<T extends object>(record: T, changes: Partial<T>): T {
  const keys = Object.keys(changes) as (keyof T)[];
  return keys.every((key) => sameValue(record[key], changes[key])) ? record : { ...record, ...changes };
}

export function withRing(
  state: TournamentState,
  ring: number,
  changes: (record: RingRecord) => Partial<RingRecord>,
): TournamentState {
  const record = state.rings.get(ring) ?? { ring, breaks: [], edits: {} };
  return { ...state, rings: new Map(state.rings).set(ring, updated(record, changes(record))) };
}

export function allBouts(state: TournamentState): BoutRecord[] {
  const all: BoutRecord[] = [];
  // Every write comes here several times, and `flatMap` is slow.
  for (const { bouts } of state.categories.values()) all.push(...bouts);
  return all;
}

/** Every boxer whom an entry or a draw names. */
export function namedBoxerIds(state: TournamentState): Set<string> {
  const drawn = [...state.categories.values()].flatMap(({ category }) => category.draw);
  return new Set([...state.entries.keys(), ...drawn.filter((boxerId) => boxerId !== null)]);
}

/** The bouts whose records differ between two states, hidden ones included. */
export function changedBouts(
  before: TournamentState | undefined,
  after: TournamentState,
): [was: BoutRecord | undefined, is: BoutRecord | undefined][] {
  const touchedIn = (one: TournamentState | undefined, other: typeof one): Map<string, BoutRecord> =>
    new Map(
      [...(one?.categories ?? [])]
        .flatMap(([id, category]) => (other?.categories.get(id) === category ? [] : category.bouts))
        .map((bout) => [bout.slotId, bout]),
    );
  const [was, is] = [touchedIn(before, after), touchedIn(after, before)];
  return [...new Set([...was.keys(), ...is.keys()])]
    .filter((slotId) => was.get(slotId) !== is.get(slotId))
    .map((slotId) => [was.get(slotId), is.get(slotId)]);
}

/** The rings on which a write has changed a bout, a break or the order. */
export function changedRings(before: TournamentState | undefined, after: TournamentState): Set<number> {
  const edited = [...after.rings.values()].filter((record) => record !== before?.rings.get(record.ring));
  return new Set([...changedBouts(before, after).flat(), ...edited].flatMap((each) => each?.ring ?? []));
}
