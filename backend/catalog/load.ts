import type {
  BoutRecord,
  BoxerRecord,
  CategoryState,
  ClubRecord,
  EntryRecord,
  RingRecord,
  TournamentState,
} from '@boxing/core/tournament/records';
import { getTableColumns, gt, or } from 'drizzle-orm';
import { isAnyOf } from '../database/bulk';
import type { Queries } from '../database/engine';
import {
  bouts,
  boxers,
  catalogRevision,
  categories,
  clubs,
  entries,
  rings,
  tournaments,
} from '../database/schema/catalog';

export type StoredBoxer = BoxerRecord & { photoIds: string[] };

/** All that was written after some revision. It may be laid over that revision or any later one. */
export interface Delta {
  revision: number;
  clubs: ClubRecord[];
  boxers: StoredBoxer[];
  tournamentIds: Set<string>;
  /** Tournaments read whole. */
  reloaded: Map<string, TournamentState>;
  /** What has changed in the others, by tournament. */
  progress: Map<string, Progress>;
}

/** What changes while a tournament is being boxed. */
interface Progress {
  bouts: BoutRecord[];
  rings: RingRecord[];
}

export async function storedRevision(db: Queries): Promise<number> {
  const [row] = await db.select().from(catalogRevision);
  return row?.value ?? 0;
}

function without<T extends object, K extends keyof T>(source: T, ...keys: K[]): Omit<T, K> {
  return Object.fromEntries(Object.entries(source).filter(([key]) => !keys.includes(key as K))) as Omit<T, K>;
}

/** `tx` must see one unchanging state: a repeatable-read transaction, or one that holds the write lock. */
export async function loadDelta(tx: Queries, since: number, revision: number): Promise<Delta> {
  const headers = await tx.select().from(tournaments);
  const reloaded = new Map(
    headers
      .filter((header) => header.revision > since)
      .map((header) => [
        header.id,
        {
          tournament: without(header, 'revision'),
          categories: new Map<string, CategoryState & { bouts: BoutRecord[] }>(),
          entries: new Map<string, EntryRecord>(),
          rings: new Map<number, RingRecord>(),
        },
      ]),
  );
  const ids = [...reloaded.keys()];
  if (ids.length > 0) {
    for (const { tournamentId, ...category } of await tx
      .select()
      .from(categories)
      .where(isAnyOf(categories.tournamentId, ids)))
      reloaded.get(tournamentId)!.categories.set(category.id, { category, bouts: [] });
    const entryRows = await tx
      .select(without(getTableColumns(entries), 'coachId'))
      .from(entries)
      .where(isAnyOf(entries.tournamentId, ids));
    for (const { tournamentId, ...entry } of entryRows)
      reloaded.get(tournamentId)!.entries.set(entry.boxerId, entry);
  }

  const progress = new Map<string, Progress>();
  const progressOf = (id: string): Progress =>
    progress.get(id) ?? progress.set(id, { bouts: [], rings: [] }).get(id)!;
  const boutRows = await tx
    .select(without(getTableColumns(bouts), 'updatedAt'))
    .from(bouts)
    .where(or(gt(bouts.version, since), isAnyOf(bouts.tournamentId, ids)));
  for (const { tournamentId, ...bout } of boutRows) {
    if (reloaded.has(tournamentId))
      reloaded.get(tournamentId)!.categories.get(bout.categoryId)!.bouts.push(bout);
    else progressOf(tournamentId).bouts.push(bout);
  }
  const ringRows = await tx
    .select(without(getTableColumns(rings), 'revision'))
    .from(rings)
    .where(or(gt(rings.revision, since), isAnyOf(rings.tournamentId, ids)));
  for (const { tournamentId, ...record } of ringRows) {
    if (reloaded.has(tournamentId)) reloaded.get(tournamentId)!.rings.set(record.ring, record);
    else progressOf(tournamentId).rings.push(record);
  }

  return {
    revision,
    clubs: await tx
      .select(without(getTableColumns(clubs), 'revision'))
      .from(clubs)
      .where(gt(clubs.revision, since)),
    boxers: await tx
      .select(without(getTableColumns(boxers), 'revision', 'createdBy', 'hiddenFromRoster'))
      .from(boxers)
      .where(gt(boxers.revision, since)),
    tournamentIds: new Set(headers.map(({ id }) => id)),
    reloaded,
    progress,
  };
}

export function withProgress(state: TournamentState, changed: Progress | undefined): TournamentState {
  if (!changed) return state;
  const next = new Map(state.categories);
  for (const bout of changed.bouts) {
    const { category, bouts: present } = next.get(bout.categoryId)!;
    next.set(category.id, {
      category,
      bouts: [...present.filter(({ slotId }) => slotId !== bout.slotId), bout],
    });
  }
  const changedRings = changed.rings.map((record) => [record.ring, record] as const);
  return { ...state, categories: next, rings: new Map([...state.rings, ...changedRings]) };
}
