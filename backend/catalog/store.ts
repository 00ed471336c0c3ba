import type { TournamentState, WriteMoment } from '@boxing/core/tournament/records';
import { and, eq } from 'drizzle-orm';
import { isAnyOf, upsertAll } from '../database/bulk';
import type { Queries } from '../database/engine';
import { bouts, categories, entries, rings, tournaments } from '../database/schema/catalog';

function removedKeys(
  before: ReadonlyMap<string, unknown> | undefined,
  after: ReadonlyMap<string, unknown>,
): string[] {
  return [...(before?.keys() ?? [])].filter((key) => !after.has(key));
}

/** Writes the records that differ, and tells whether there were any. */
export async function storeTournament(
  tx: Queries,
  before: TournamentState | undefined,
  after: TournamentState,
  { revision, now }: WriteMoment,
): Promise<boolean> {
  const tournamentId = after.tournament.id;
  const touched = [...after.categories.values()].filter(
    (state) => state !== before?.categories.get(state.category.id),
  );
  const newBouts = touched.flatMap((state) => state.bouts.filter((bout) => bout.version === revision));
  const newCategories = touched
    .map(({ category }) => category)
    .filter((category) => category !== before?.categories.get(category.id)?.category);
  const newEntries = [...after.entries.values()].filter(
    (entry) => entry !== before?.entries.get(entry.boxerId),
  );
  const newRings = [...after.rings.values()].filter((record) => record !== before?.rings.get(record.ring));
  const goneCategories = removedKeys(before?.categories, after.categories);
  const goneEntries = removedKeys(before?.entries, after.entries);

  const layoutChanged =
    after.tournament !== before?.tournament ||
    [newCategories, newEntries, goneCategories, goneEntries].some((list) => list.length > 0);
  if (!layoutChanged && newBouts.length + newRings.length === 0) return false;

  if (layoutChanged) await upsertAll(tx, tournaments, [tournaments.id], [{ ...after.tournament, revision }]);
  if (goneCategories.length > 0) await tx.delete(categories).where(isAnyOf(categories.id, goneCategories));
  if (goneEntries.length > 0)
    await tx
      .delete(entries)
      .where(and(eq(entries.tournamentId, tournamentId), isAnyOf(entries.boxerId, goneEntries)));
  await upsertAll(
    tx,
    categories,
    [categories.id],
    newCategories.map((category) => ({ ...category, tournamentId })),
  );
  await upsertAll(
    tx,
    entries,
    [entries.tournamentId, entries.boxerId],
    newEntries.map((entry) => ({ ...entry, tournamentId })),
  );
  await upsertAll(
    tx,
    bouts,
    [bouts.slotId],
    newBouts.map((bout) => ({ ...bout, tournamentId, updatedAt: now })),
  );
  await upsertAll(
    tx,
    rings,
    [rings.tournamentId, rings.ring],
    newRings.map((record) => ({ ...record, tournamentId, revision })),
  );
  return true;
}
