import type { EntryRecord, TournamentState } from './records';

export interface Participant {
  categoryId: string | null;
  /** The boxer's line in the category's published draw. */
  line: number | null;
  withdrawn: boolean;
  weightKg: number | null;
}

export function hasWithdrawn(entry: EntryRecord | undefined): boolean {
  return entry?.status === 'withdrawn' || entry?.status === 'rejected';
}

/** The boxers whom this tournament makes public: those once accepted, and those in a published draw. */
export function participantsOf(state: TournamentState): Map<string, Participant> {
  const participants = new Map<string, Participant>();
  const add = (boxerId: string, categoryId: string | null, line: number | null): void => {
    const entry = state.entries.get(boxerId);
    participants.set(boxerId, {
      categoryId,
      line,
      withdrawn: hasWithdrawn(entry),
      weightKg: entry ? (entry.weighedKg ?? entry.declaredWeightKg) : null,
    });
  };
  for (const entry of state.entries.values())
    if (entry.wasAccepted) add(entry.boxerId, entry.categoryId, null);
  for (const { category } of state.categories.values())
    if (category.published)
      category.draw.forEach((boxerId, line) => boxerId && add(boxerId, category.id, line));
  return participants;
}
