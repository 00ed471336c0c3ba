import { sql, type SQL } from 'drizzle-orm';
import type { Queries } from './engine';

export interface Table {
  name: string;
  /** Those that hold data of their own, in order. `counter` names the sequence that fills one. */
  columns: { name: string; type: string; counter: string | null }[];
  /** The other tables that its foreign keys point to. */
  parents: string[];
}

/** Both engines give a raw query's rows alike, though Drizzle's shared type does not say so. */
export async function rowsOf<T>(db: Queries, query: SQL): Promise<T[]> {
  return ((await db.execute(query)) as { rows: T[] }).rows;
}

/** Every table as the database itself describes it, each after its parents. */
export async function describeTables(db: Queries): Promise<Table[]> {
  const tables = await rowsOf<Table>(
    db,
    sql`
      select relname as name,
        (select json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod),
            'counter', pg_get_serial_sequence(attrelid::regclass::text, attname)) order by attnum)
          from pg_attribute
          where attrelid = t.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns,
        (select coalesce(json_agg(parent.relname), '[]')
          from pg_constraint join pg_class parent on parent.oid = confrelid
          where conrelid = t.oid and parent.oid <> t.oid) as parents
      from pg_class t
      where relnamespace = 'public'::regnamespace and relkind = 'r'
      order by relname`,
  );
  const ordered = new Set<Table>();
  function place(table: Table): void {
    tables.filter(({ name }) => table.parents.includes(name)).forEach(place);
    ordered.add(table);
  }
  tables.forEach(place);
  return [...ordered];
}
