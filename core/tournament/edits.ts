import { found, Refusal } from '../refusal';
import { relisted } from '../ring/relisting';
import { hasBegun } from './bouts';
import {
  allBouts,
  updated,
  type BoutRecord,
  type EntryRecord,
  type Placement,
  type TournamentRecord,
  type TournamentState,
} from './records';
import { UNPLACED } from './settle';

/** Single changes to a tournament. Each gives a draft for `settle`. */

export function findBout(state: TournamentState, id: string): BoutRecord | undefined {
  return allBouts(state).find((bout) => bout.id === id || bout.slotId === id);
}

export function withBout(state: TournamentState, bout: BoutRecord): TournamentState {
  const { category, bouts } = state.categories.get(bout.categoryId)!;
  const replaced = bouts.map((other) => (other.slotId === bout.slotId ? bout : other));
  return { ...state, categories: new Map(state.categories).set(category.id, { category, bouts: replaced }) };
}

export function placementProblems(
  { day, ring }: Partial<Placement>,
  tournament: TournamentRecord,
): [string, string][] {
  const problems: [string, string][] = [];
  if (ring && ring > tournament.rings)
    problems.push(['ring', `The tournament has only ${tournament.rings} ring(s).`]);
  if (day && (day < tournament.startDate || day > tournament.endDate))
    problems.push([
      'day',
      `${day} is outside the tournament's dates, ${tournament.startDate} to ${tournament.endDate}.`,
    ]);
  return problems;
}

export function enteredAs(
  before: EntryRecord | undefined,
  entry: Omit<EntryRecord, 'wasAccepted'>,
): EntryRecord {
  const wasAccepted = before?.wasAccepted || entry.status === 'accepted' || entry.status === 'weighed';
  return before ? updated(before, { ...entry, wasAccepted }) : { ...entry, wasAccepted };
}

/** Adds these entries, or replaces the boxers' present ones. */
export function putEntries(
  state: TournamentState,
  entries: Omit<EntryRecord, 'wasAccepted'>[],
): TournamentState {
  const next = new Map(state.entries);
  for (const entry of entries) next.set(entry.boxerId, enteredAs(next.get(entry.boxerId), entry));
  return { ...state, entries: next };
}

export function refuseIfBoxed(bouts: readonly BoutRecord[]): void {
  const boxed = bouts.find(hasBegun);
  if (boxed)
    throw new Refusal('has_results', `Bout ${boxed.id} is ${boxed.status}, so this cannot be removed.`, {
      boutId: boxed.id,
    });
}

export function unlisted(bout: BoutRecord): BoutRecord {
  return { ...bout, ...UNPLACED, id: bout.slotId };
}

/** Takes the bout off the schedule. Its pair stays in the bracket for as long as the draw makes it. */
export function removeBout(state: TournamentState, id: string): TournamentState {
  const bout = found(findBout(state, id), 'bout');
  refuseIfBoxed([bout]);
  return relisted(state, withBout(state, unlisted(bout)));
}

export function removeCategory(state: TournamentState, id: string): TournamentState {
  refuseIfBoxed(found(state.categories.get(id), 'category').bouts);
  const categories = new Map(state.categories);
  categories.delete(id);
  const orphans = [...state.entries.values()].filter((entry) => entry.categoryId === id);
  return putEntries(
    relisted(state, { ...state, categories }),
    orphans.map((entry) => ({ ...entry, categoryId: null })),
  );
}

export function removeEntry(state: TournamentState, boxerId: string): TournamentState {
  found(state.entries.get(boxerId), 'entry');
  refuseIfBoxed(
    allBouts(state).filter((bout) => bout.redBoxerId === boxerId || bout.blueBoxerId === boxerId),
  );
  const entries = new Map(state.entries);
  entries.delete(boxerId);
  return { ...state, entries };
}
