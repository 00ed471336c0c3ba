import { isActiveEntry } from '@boxing/core/club-limits';
import { found, invalidFields, Refusal } from '@boxing/core/refusal';
import type { EntryBatch } from '@boxing/core/schemas/club';
import type { EntryPatch } from '@boxing/core/schemas/panel';
import { putEntries } from '@boxing/core/tournament/edits';
import { namedBoxerIds, type TournamentState } from '@boxing/core/tournament/records';
import { tournamentStatus } from '@boxing/core/tournament/status';
import { MAX_TOURNAMENT_BOXERS } from '@boxing/core/vocabulary';
import { and, eq } from 'drizzle-orm';
import { writeCatalog } from '../catalog/write';
import type { Context } from '../context';
import { isAnyOf } from '../database/bulk';
import { entries } from '../database/schema/catalog';
import type { Coach } from '../http/coach-access';
import { ownBoxer, rosterRows } from './roster';
import { editTournament } from './tournaments';

function refuseIfLocked({ tournament }: TournamentState, now: number): void {
  if (tournamentStatus(tournament, now) !== 'upcoming')
    throw new Refusal('entries_locked', 'Entries lock once the tournament has begun.');
}

function refuseRepeats(state: TournamentState, boxerIds: string[]): void {
  const repeats = boxerIds.flatMap((boxerId, index) => {
    const entry = state.entries.get(boxerId);
    const repeated = boxerIds.indexOf(boxerId) < index || (entry && isActiveEntry(entry));
    return repeated ? [[`athletes.${index}.boxerId`, 'Already entered.']] : [];
  });
  if (repeats.length > 0)
    throw new Refusal('already_entered', 'A boxer has one active entry in a tournament.', {
      fields: Object.fromEntries(repeats),
    });
}

/** Saves the whole batch or none of it. */
export function submitEntries(context: Context, coach: Coach, batch: EntryBatch): Promise<void> {
  const { tournamentId, athletes } = batch;
  const boxerIds = athletes.map(({ boxerId }) => boxerId);
  return writeCatalog(context, async (write) => {
    const { state } = found(context.catalog.views.get(tournamentId), 'tournament');
    const roster = await rosterRows(write.tx, coach.clubId);
    for (const boxerId of boxerIds) ownBoxer(context, coach, roster, boxerId);
    refuseIfLocked(state, write.moment.now);
    refuseRepeats(state, boxerIds);

    const draft = putEntries(
      state,
      athletes.map((athlete) => ({ ...athlete, status: 'submitted', categoryId: null, weighedKg: null })),
    );
    if (namedBoxerIds(draft).size > MAX_TOURNAMENT_BOXERS)
      throw new Refusal('entries_locked', `A tournament holds at most ${MAX_TOURNAMENT_BOXERS} boxers.`);
    await write.saveTournament(draft);
    await write.tx
      .update(entries)
      .set({ coachId: coach.id })
      .where(and(eq(entries.tournamentId, tournamentId), isAnyOf(entries.boxerId, boxerIds)));
  });
}

export async function withdrawEntry(
  context: Context,
  coach: Coach,
  tournamentId: string,
  boxerId: string,
): Promise<void> {
  const { catalog } = context;
  await editTournament(
    context,
    () => found(catalog.views.get(tournamentId), 'tournament'),
    (state, { now }) => {
      const own = catalog.boxers.get(boxerId)?.clubId === coach.clubId;
      const entry = found(own ? state.entries.get(boxerId) : undefined, 'entry of this club');
      refuseIfLocked(state, now);
      return isActiveEntry(entry) ? putEntries(state, [{ ...entry, status: 'withdrawn' }]) : state;
    },
  );
}

/** The organizer's decision, which no lock holds back. */
export async function reviewEntry(
  context: Context,
  tournamentId: string,
  boxerId: string,
  patch: EntryPatch,
): Promise<void> {
  await editTournament(
    context,
    () => found(context.catalog.views.get(tournamentId), 'tournament'),
    (state) => {
      const entry = found(state.entries.get(boxerId), 'entry');
      if (patch.categoryId && !state.categories.has(patch.categoryId))
        throw invalidFields([['categoryId', `No category ${patch.categoryId} in this tournament.`]]);
      const status = patch.status ?? (patch.weighedKg ? 'weighed' : entry.status);
      return putEntries(state, [{ ...entry, ...patch, status }]);
    },
  );
}
