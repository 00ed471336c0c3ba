import { applyDocument } from '@boxing/core/document/apply';
import type { DocumentReport, TournamentDocument } from '@boxing/core/schemas/organizer';
import type { NumberedDocument } from '@boxing/core/schemas/sheets';
import { namedBoxerIds, type TournamentState } from '@boxing/core/tournament/records';
import { settle } from '@boxing/core/tournament/settle';
import { eq } from 'drizzle-orm';
import { writeCatalog } from '../catalog/write';
import type { Context } from '../context';
import { isAnyOf, upsertAll } from '../database/bulk';
import type { Queries } from '../database/engine';
import { boxers, sentDocuments } from '../database/schema/catalog';
import { refuseStrangers, replaceNumbers } from './participant-numbers';

/** The catalog still holds boxers whom a coach has deleted, so the database says who exists. */
async function existingBoxerIds(
  tx: Queries,
  document: TournamentDocument,
  state?: TournamentState,
): Promise<Set<string>> {
  const named = new Set([
    ...(state ? namedBoxerIds(state) : []),
    ...(document.boxers ?? []).map(({ id }) => id),
    ...(document.entries ?? []).map(({ boxerId }) => boxerId),
    ...(document.categories ?? []).flatMap(({ draw = [] }) => draw.filter((line) => line !== null)),
  ]);
  const rows = await tx
    .select({ id: boxers.id })
    .from(boxers)
    .where(isAnyOf(boxers.id, [...named]));
  return new Set(rows.map(({ id }) => id));
}

/** A dry run makes every check and gives the same report, and stores nothing. */
export function putDocument(
  context: Context,
  id: string,
  { numbers, ...document }: NumberedDocument,
  dryRun = false,
): Promise<DocumentReport> {
  const { catalog } = context;
  return writeCatalog(context, async (write) => {
    const { tx, moment } = write;
    const state = catalog.views.get(id)?.state;
    const [last] = await tx.select().from(sentDocuments).where(eq(sentDocuments.tournamentId, id));
    const existing = await existingBoxerIds(tx, document, state);
    const applied = applyDocument(
      document,
      {
        id,
        state,
        lastSent: last?.document ?? {},
        club: (key) => catalog.clubs.get(key),
        boxer: (key) => (existing.has(key) ? catalog.boxers.get(key) : undefined),
        hasCategory: (key) => catalog.viewOfCategory(key) !== undefined,
        hasBout: (key) => catalog.viewOfBout(key) !== undefined,
      },
      moment,
    );
    if (numbers) refuseStrangers(applied.draft, numbers);
    if (dryRun) {
      settle(applied.draft, state, moment);
      return applied.report;
    }
    await write.saveClubs(applied.clubs);
    await write.saveBoxers(applied.boxers);
    await write.saveTournament(applied.draft);
    if (numbers) await replaceNumbers(tx, id, numbers);
    await upsertAll(
      tx,
      sentDocuments,
      [sentDocuments.tournamentId],
      [{ tournamentId: id, document: applied.sent }],
    );
    return applied.report;
  });
}
