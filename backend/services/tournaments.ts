import { found } from '@boxing/core/refusal';
import type { BoutPatch } from '@boxing/core/schemas/organizer';
import { findBout, patchBout, refuseIfBoxed } from '@boxing/core/tournament/edits';
import {
  allBouts,
  type BoutRecord,
  type TournamentState,
  type WriteMoment,
} from '@boxing/core/tournament/records';
import type { TournamentView } from '@boxing/core/tournament/view';
import { eq } from 'drizzle-orm';
import { writeCatalog } from '../catalog/write';
import type { Context } from '../context';
import { tournaments } from '../database/schema/catalog';

/** Applies one edit. `locate` runs under the write lock, so it sees the latest state. */
export function editTournament(
  context: Context,
  locate: () => TournamentView,
  edit: (state: TournamentState, moment: WriteMoment) => TournamentState,
): Promise<TournamentState> {
  return writeCatalog(context, (write) => write.saveTournament(edit(locate().state, write.moment)));
}

export async function changeBout(context: Context, id: string, patch: BoutPatch): Promise<BoutRecord> {
  const state = await editTournament(
    context,
    () => found(context.catalog.viewOfBout(id), 'bout'),
    (stored, moment) => patchBout(stored, id, patch, moment),
  );
  return findBout(state, id)!;
}

export function removeTournament(context: Context, id: string): Promise<void> {
  return writeCatalog(context, async ({ tx }) => {
    refuseIfBoxed(allBouts(found(context.catalog.views.get(id), 'tournament').state));
    await tx.delete(tournaments).where(eq(tournaments.id, id));
  });
}
