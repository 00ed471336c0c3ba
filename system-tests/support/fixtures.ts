import { lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { addDays, hallDay } from '@boxing/core/time';
import { DEFAULT_UTC_OFFSET } from '@boxing/core/vocabulary';
import { readBackup } from '../../backend/backup/file';
import type { Client } from '../../backend/tests/support/site';

/**
 * Publishes tournament `t` of so many lone finals. They are in two days, so the real clock raises no alert.
 * No two boxers share a name, so no two alerts share a text.
 */
export async function publishFinals(organizer: Client, count: number) {
  const day = addDays(hallDay(Date.now(), DEFAULT_UTC_OFFSET), 2);
  const draws = lines('', count).map((number) => [`red${number}`, `blue${number}`]);
  const { id, bouts, boxers, ...document } = tournamentOf('t', draws, { startDate: day, endDate: day });
  await organizer.ok.put(`/organizer/tournaments/${id}`, {
    ...document,
    boxers: boxers.map((boxer) => ({ ...boxer, name: boxer.id })),
    bouts: bouts.map((bout) => ({ ...bout, day })),
  });
  return bouts.map((bout, index) => ({
    id: bout.id,
    path: `/organizer/bouts/${bout.id}`,
    red: draws[index][0],
    result: { status: 'finished', winnerId: draws[index][0], resultType: 'points' },
  }));
}

/** A backup's rows by table, in one order whichever engine wrote it. */
export async function tablesIn(file: string) {
  const tables: Record<string, Record<string, string | null>[]> = {};
  for await (const part of readBackup(file))
    if ('table' in part)
      (tables[part.table] ??= []).push(
        ...part.rows.map((row) => Object.fromEntries(part.columns.map((name, at) => [name, row[at]]))),
      );
  for (const rows of Object.values(tables))
    rows.sort((a, b) => (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1));
  return tables;
}
