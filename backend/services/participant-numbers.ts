import { found, invalidFields } from '@boxing/core/refusal';
import type { ParticipantNumbers } from '@boxing/core/schemas/sheets';
import { namedBoxerIds } from '@boxing/core/tournament/records';
import { eq } from 'drizzle-orm';
import { writeCatalog } from '../catalog/write';
import type { Context } from '../context';
import { upsertAll } from '../database/bulk';
import { participantNumbers as table } from '../database/schema/sheets';

/** A boxer whose entry has been removed no longer holds a number. */
export async function listNumbers(
  { db, catalog }: Context,
  tournamentId: string,
): Promise<ParticipantNumbers> {
  const named = namedBoxerIds(found(catalog.views.get(tournamentId), 'tournament').state);
  const rows = await db
    .select()
    .from(table)
    .where(eq(table.tournamentId, tournamentId))
    .orderBy(table.number);
  return { numbers: rows.filter(({ boxerId }) => named.has(boxerId)) };
}

export function replaceNumbers(
  context: Context,
  tournamentId: string,
  { numbers }: ParticipantNumbers,
): Promise<void> {
  return writeCatalog(context, async ({ tx }) => {
    const named = namedBoxerIds(found(context.catalog.views.get(tournamentId), 'tournament').state);
    const stranger = numbers.findIndex(({ boxerId }) => !named.has(boxerId));
    if (stranger >= 0)
      throw invalidFields([[`numbers.${stranger}.boxerId`, 'Not a boxer of this tournament.']]);
    await tx.delete(table).where(eq(table.tournamentId, tournamentId));
    const rows = numbers.map((each) => ({ ...each, tournamentId }));
    await upsertAll(tx, table, [table.tournamentId, table.number], rows);
  });
}
