import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { sql } from 'drizzle-orm';
import type { Queries } from '../database/engine';
import { formatOf } from '../database/format';
import { describeTables, rowsOf, type Table } from '../database/tables';
import type { Part } from './file';

/** A photo is one row, so its table goes in small batches. */
function batchSize({ columns }: Table): number {
  return columns.some(({ type }) => type === 'bytea') ? 20 : 1000;
}

async function* partsOf(tx: Queries): AsyncGenerator<Part> {
  yield { backup: 'boxing-tournament', format: await formatOf(tx) };
  for (const table of await describeTables(tx)) {
    const columns = table.columns.map(({ name }) => name);
    const values = columns.map((name) => sql`${sql.identifier(name)}::text`);
    await tx.execute(sql`
      declare dump cursor for
      select json_build_array${values} as row from ${sql.identifier(table.name)}`);
    const next = () => rowsOf<{ row: (string | null)[] }>(tx, sql.raw(`fetch ${batchSize(table)} from dump`));
    for (let batch = await next(); batch.length > 0; batch = await next())
      yield { table: table.name, columns, rows: batch.map(({ row }) => row) };
    await tx.execute(sql`close dump`);
  }
  yield { end: true };
}

/** Writes every table, as of one moment, to `output`, and ends it. */
export async function dump(db: Queries, output: Writable): Promise<void> {
  await db.transaction(
    async (tx) => {
      await tx.execute(sql`set local datestyle = 'ISO'`);
      await tx.execute(sql`set local timezone = 'UTC'`);
      await pipeline(async function* () {
        for await (const part of partsOf(tx)) yield `${JSON.stringify(part)}\n`;
      }, output);
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
