import { found } from '@boxing/core/refusal';
import { withBreak } from '@boxing/core/ring/breaks';
import { refuseBeyondStaff } from '@boxing/core/ring/staff-rights';
import type { BoutPatch } from '@boxing/core/schemas/organizer';
import { findBout, refuseIfBoxed } from '@boxing/core/tournament/edits';
import { patchBout } from '@boxing/core/tournament/patch-bout';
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

export async function changeBout(
  context: Context,
  id: string,
  patch: BoutPatch,
  by: 'organizer' | 'staff',
): Promise<BoutRecord> {
  const locate = (): TournamentView => found(context.catalog.viewOfBout(id), 'bout');
  const state = await editTournament(context, locate, (stored, moment) => {
    if (by === 'staff') refuseBeyondStaff(locate(), id, patch, moment.now);
    return patchBout(stored, id, patch, moment);
  });
  return findBout(state, id)!;
}

export async function setBreak(
  context: Context,
  tournamentId: string,
  ring: number,
  until: string | null,
): Promise<void> {
  await editTournament(
    context,
    () => found(context.catalog.views.get(tournamentId), 'tournament'),
    (state, { now }) => withBreak(state, ring, until === null ? null : Date.parse(until), now),
  );
}

export function removeTournament(context: Context, id: string): Promise<void> {
  return writeCatalog(context, async ({ tx }) => {
    refuseIfBoxed(allBouts(found(context.catalog.views.get(id), 'tournament').state));
    await tx.delete(tournaments).where(eq(tournaments.id, id));
  });
}
