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
  calledAt: number | null;
  /** When, and in which write, the bout first finished. A correction changes neither. */
  finishedAt: number | null;
  finishedIn: number | null;
  version: number;
}

export interface CategoryState {
  category: CategoryRecord;
  bouts: readonly BoutRecord[];
}

export interface TournamentState {
  tournament: TournamentRecord;
  categories: ReadonlyMap<string, CategoryState>;
  /** By boxer. */
  entries: ReadonlyMap<string, EntryRecord>;
}

/** What a write needs from outside. */
export interface WriteMoment {
  now: number;
  /** Grows with every write, and becomes the `version` of each bout that this one changes. */
  revision: number;
  slotId(categoryId: string, round: number, position: number): string;
}

export function sameValue(a: unknown, b: unknown): boolean {
  return a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));
}

/** `record` itself when the changes change nothing. */
export function updated<T extends object>(record: T, changes: Partial<T>): T {
  const keys = Object.keys(changes) as (keyof T)[];
  return keys.every((key) => sameValue(record[key], changes[key])) ? record : { ...record, ...changes };
}

export function allBouts(state: TournamentState): BoutRecord[] {
  return [...state.categories.values()].flatMap(({ bouts }) => bouts);
}

/** Every boxer whom an entry or a draw names. */
export function namedBoxerIds(state: TournamentState): Set<string> {
  const drawn = [...state.categories.values()].flatMap(({ category }) => category.draw);
  return new Set([...state.entries.keys(), ...drawn.filter((boxerId) => boxerId !== null)]);
}
