import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Queries } from './engine';

/**
 * Inserts or updates any number of rows with one statement and one parameter. Only the columns that the
 * first row names are written, so all rows must have the same shape.
 */
export async function upsertAll<T extends PgTable>(
  db: Queries,
  table: T,
  key: PgColumn[],
  rows: T['$inferInsert'][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries<PgColumn>(getTableColumns(table)).filter(([field]) => field in rows[0]!);
  const stored = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(
      columns.map(([field, column]) => {
        const value = row[field];
        return [
          column.name,
          value === null || column.dataType === 'json' ? value : column.mapToDriverValue(value),
        ];
      }),
    ),
  );
  const list = (parts: PgColumn[], prefix = sql``): SQL =>
    sql.join(
      parts.map(({ name }) => sql`${prefix}${sql.identifier(name)}`),
      sql`, `,
    );
  const written = columns.map(([, column]) => column);
  await db.execute(sql`
    insert into ${table} (${list(written)})
    select ${list(written)} from json_populate_recordset(null::${table}, ${JSON.stringify(stored)}::text::json)
    on conflict (${list(key)}) do update set (${list(written)}) = row(${list(written, sql`excluded.`)})`);
}

/** Like `inArray`, with one parameter however long the list is. */
export function isAnyOf(column: Column, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)}::text[])`;
}
