import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { MIGRATIONS_DIR } from '../paths';
import type { Queries } from './engine';
import { rowsOf } from './tables';

export const MIGRATIONS = { migrationsFolder: MIGRATIONS_DIR };

/** A database's format is the number of migrations that it has been through. */
export async function formatOf(db: Queries): Promise<number> {
  const [row] = await rowsOf<{ count: number }>(
    db,
    sql`select count(*)::int from drizzle.__drizzle_migrations`,
  );
  return row!.count;
}

export function refuseNewerFormat(format: number, what: string): void {
  if (format > readMigrationFiles(MIGRATIONS).length)
    throw new Error(
      `This ${what} was written by a newer version of boxing-tournament. Install that version.`,
    );
}
