import { setImmediate } from 'node:timers/promises';
import type { Queries } from './engine';

type Lookup<Row> = (key: string) => Promise<Row[]>;

/**
 * A lookup by key whose callers of one moment share a query. Nothing is kept: each caller's query begins after
 * its call. Not for use inside a transaction.
 */
export function batched<Row>(
  select: (db: Queries, keys: string[]) => Promise<Row[]>,
  keyOf: (row: Row) => string,
): (db: Queries, key: string) => Promise<Row[]> {
  function lookupOn(db: Queries): Lookup<Row> {
    let waiting = new Map<string, Row[]>();
    let next: Promise<void> | undefined;
    let last: Promise<unknown> = Promise.resolve();
    async function run(): Promise<void> {
      // Lets in every request that has already arrived.
      await setImmediate();
      const batch = waiting;
      [waiting, next] = [new Map(), undefined];
      for (const row of await select(db, [...batch.keys()])) batch.get(keyOf(row))!.push(row);
    }
    return async (key) => {
      const rows = waiting.get(key) ?? [];
      waiting.set(key, rows);
      if (!next) last = (next = last.then(run)).catch(() => undefined);
      await next;
      return rows;
    };
  }

  const lookups = new WeakMap<Queries, Lookup<Row>>();
  return (db, key) => {
    if (!lookups.has(db)) lookups.set(db, lookupOn(db));
    return lookups.get(db)!(key);
  };
}
