import { createHash } from 'node:crypto';
import type { Corner } from '@boxing/core/schemas/public';
import type { BoxerRecord, ClubRecord, TournamentState, WriteMoment } from '@boxing/core/tournament/records';
import { settle } from '@boxing/core/tournament/settle';
import { TournamentView } from '@boxing/core/tournament/view';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { upsertAll } from '../database/bulk';
import { notify, type Queries } from '../database/engine';
import { boxers, catalogRevision, clubs } from '../database/schema/catalog';
import { alertOnWrite } from '../listeners/alerts';
import { cornerFrom } from './catalog';
import { loadDelta } from './load';
import { storeTournament } from './store';
import { CATALOG_CHANNEL } from './sync';

/** One transaction's hold on the catalog. While it lasts, `context.catalog` is exactly the state before it. */
export interface CatalogWrite {
  /** A row of `clubs` or `boxers` changed through this must be given `moment.revision`. */
  tx: Queries;
  moment: WriteMoment;
  saveClubs(records: ClubRecord[]): Promise<void>;
  saveBoxers(records: BoxerRecord[]): Promise<void>;
  /** Settles the draft, stores what differs and records its alerts. Once per tournament and write. */
  saveTournament(draft: TournamentState): Promise<TournamentState>;
}

function slotId(categoryId: string, round: number, position: number): string {
  return `pair-${createHash('sha256').update(`${categoryId}/${round}/${position}`).digest('hex').slice(0, 20)}`;
}

function openWrite({ catalog }: Context, tx: Queries, moment: WriteMoment): CatalogWrite {
  const { revision } = moment;
  const savedClubs = new Map<string, ClubRecord>();
  const savedBoxers = new Map<string, BoxerRecord>();
  const boxerOf = (id: string): BoxerRecord => savedBoxers.get(id) ?? catalog.boxers.get(id)!;
  const corner = (id: string): Corner => {
    const boxer = boxerOf(id);
    return cornerFrom(boxer, savedClubs.get(boxer.clubId) ?? catalog.clubs.get(boxer.clubId)!);
  };
  return {
    tx,
    moment,
    async saveClubs(records) {
      for (const club of records) savedClubs.set(club.id, club);
      await upsertAll(
        tx,
        clubs,
        [clubs.id],
        records.map((club) => ({ ...club, revision })),
      );
    },
    async saveBoxers(records) {
      for (const boxer of records) savedBoxers.set(boxer.id, boxer);
      const rows = records.map(({ id, surname, name, birthDate, sex, heightCm, clubId }) => ({
        id,
        surname,
        name,
        birthDate,
        sex,
        heightCm,
        clubId,
        revision,
      }));
      await upsertAll(tx, boxers, [boxers.id], rows);
    },
    async saveTournament(draft) {
      const before = catalog.views.get(draft.tournament.id);
      const state = settle(draft, before?.state, moment);
      if (await storeTournament(tx, before?.state, state, moment)) {
        const birthYear = (id: string): number => parseInt(boxerOf(id).birthDate);
        const after = new TournamentView(
          state,
          corner,
          birthYear,
          savedBoxers.size === 0 ? before : undefined,
        );
        await alertOnWrite(tx, { before, after, moment });
      }
      return state;
    },
  };
}

/**
 * The one way to change clubs, boxers and tournaments. Writes take turns across all processes, so two rings
 * that finish a round together each see the other. It returns once readers see the change.
 */
export async function writeCatalog<T>(
  context: Context,
  work: (write: CatalogWrite) => Promise<T>,
): Promise<T> {
  const { db, catalog, clock } = context;
  const result = await context.inWriteOrder(() =>
    db.transaction(async (tx) => {
      const [counter] = await tx
        .insert(catalogRevision)
        .values({ value: 1 })
        .onConflictDoUpdate({ target: catalogRevision.id, set: { value: sql`${catalogRevision.value} + 1` } })
        .returning();
      const revision = counter!.value;
      if (catalog.revision < revision - 1) catalog.apply(await loadDelta(tx, catalog.revision, revision - 1));
      await notify(tx, CATALOG_CHANNEL);
      return work(
        openWrite(context, tx, { now: clock.now(), revision, slotId, birthYear: catalog.birthYear }),
      );
    }),
  );
  await context.syncCatalog();
  return result;
}
