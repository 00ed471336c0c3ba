import { sql } from 'drizzle-orm';
import type { Queries } from '../database/engine';
import { refuseNewerFormat } from '../database/format';
import { describeTables, rowsOf, type Table } from '../database/tables';
import type { Part } from './file';

type Batch = Extract<Part, { table: string }>;

async function holdEmpty(tx: Queries, { name }: Table): Promise<void> {
  await tx.execute(sql`lock table ${sql.identifier(name)} in exclusive mode`);
  if ((await rowsOf(tx, sql`select 1 from ${sql.identifier(name)} limit 1`)).length > 0)
    throw new Error(
      'The database already holds data, and nothing was changed. Restore into a new DATA_DIR or an empty PostgreSQL database.',
    );
}

/** Columns go by name, so those added since the backup take their defaults. */
async function insert(tx: Queries, tables: Table[], { table, columns, rows }: Batch): Promise<void> {
  const known = tables.find(({ name }) => name === table)?.columns;
  const values = columns.map((column, index) => {
    const type = known?.find(({ name }) => name === column)?.type;
    if (!type) throw new Error(`The backup holds ${table}.${column}, which this version does not have.`);
    return sql.raw(`(value ->> ${index})::${type}`);
  });
  await tx.execute(sql`
    insert into ${sql.identifier(table)} ${columns.map((column) => sql.identifier(column))} overriding system value
    select ${sql.join(values, sql`, `)} from jsonb_array_elements(${JSON.stringify(rows)}::text::jsonb)`);
}

async function advanceCounters(tx: Queries, table: Table): Promise<void> {
  for (const { name, counter } of table.columns)
    if (counter)
      await tx.execute(
        sql`select setval(${counter}::text::regclass, max(${sql.identifier(name)})) from ${sql.identifier(table.name)}`,
      );
}

/** Loads a whole backup into an empty database, or nothing of it. Gives the number of rows. */
export function load(db: Queries, parts: AsyncIterable<Part>): Promise<number> {
  return db.transaction(async (tx) => {
    const tables = await describeTables(tx);
    for (const table of tables) await holdEmpty(tx, table);
    let count = 0;
    for await (const part of parts) {
      if ('format' in part) refuseNewerFormat(part.format, 'backup');
      if (!('table' in part)) continue;
      await insert(tx, tables, part);
      count += part.rows.length;
    }
    for (const table of tables) {
      await advanceCounters(tx, table);
      await tx.execute(sql`analyze ${sql.identifier(table.name)}`);
    }
    return count;
  });
}
