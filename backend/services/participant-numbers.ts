import { found, invalidFields } from '@boxing/core/refusal';
import type { ParticipantNumbers } from '@boxing/core/schemas/sheets';
import { namedBoxerIds, type TournamentState } from '@boxing/core/tournament/records';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { upsertAll } from '../database/bulk';
import type { Queries } from '../database/engine';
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

export async function replaceNumbers(
  tx: Queries,
  tournamentId: string,
  numbers: ParticipantNumbers['numbers'],
): Promise<void> {
  await tx.delete(table).where(eq(table.tournamentId, tournamentId));
  const rows = numbers.map((each) => ({ ...each, tournamentId }));
  await upsertAll(tx, table, [table.tournamentId, table.number], rows);
}

export function refuseStrangers(state: TournamentState, numbers: ParticipantNumbers['numbers']): void {
  const named = namedBoxerIds(state);
  const stranger = numbers.findIndex(({ boxerId }) => !named.has(boxerId));
  if (stranger >= 0)
    throw invalidFields([[`numbers.${stranger}.boxerId`, 'Not a boxer of this tournament.']]);
}
