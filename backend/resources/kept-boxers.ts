import { found } from '@boxing/core/refusal';
import { boxerCardSchema, boxerRowSchema, type BoxerRow } from '@boxing/core/schemas/public';
import { minuteOf } from '@boxing/core/time';
import { LRUCache } from 'lru-cache';
import type { Catalog } from '../catalog/catalog';
import type { StoredBoxer } from '../catalog/load';
import { Encoded } from '../http/encoded';
import { boxerCard, boxerRow } from './boxers';

const KEPT_BOXERS = 10_000;
const COMMA = Buffer.from(',');

interface Kept<T> {
  value: T;
  revision: number;
  minute: number;
}

/** A hall asks for the same boxers again and again, so each is encoded once for as long as it stays true. */
function kept<T>(
  build: (catalog: Catalog, boxer: StoredBoxer, now: number) => BoxerRow,
  encode: (json: string) => T,
): (catalog: Catalog, boxerId: string, now: number) => T {
  const caches = new WeakMap<Catalog, LRUCache<string, Kept<T>>>();
  return (catalog, boxerId, now) => {
    if (!caches.has(catalog)) caches.set(catalog, new LRUCache({ max: KEPT_BOXERS }));
    const cache = caches.get(catalog)!;
    const { revision } = catalog;
    const known = cache.get(boxerId);
    if (known?.revision === revision && known.minute === minuteOf(now)) return known.value;
    const row = build(catalog, found(catalog.publicBoxer(boxerId), 'boxer'), now);
    const value = encode(JSON.stringify(row));
    cache.set(boxerId, { value, revision, minute: minuteOf(now) });
    return value;
  };
}

/** These refuse a boxer who is not public, and pass each through its schema, which is the allow-list. */

const boxerRowJson = kept(
  (...boxerAt) => boxerRowSchema.parse(boxerRow(...boxerAt)),
  (json) => Buffer.from(json),
);

/** A JSON object that holds each of the `lists` of ids as an array of rows, and then `rest` as it is. */
export function jsonWithBoxers(
  catalog: Catalog,
  now: number,
  lists: Record<string, string[]>,
  rest: object = {},
): Buffer {
  const parts: Buffer[] = [];
  for (const [name, boxerIds] of Object.entries(lists)) {
    parts.push(Buffer.from(`${parts.length === 0 ? '{' : '],'}"${name}":[`));
    for (const id of boxerIds) parts.push(boxerRowJson(catalog, id, now), COMMA);
    if (boxerIds.length > 0) parts.pop();
  }
  const tail = JSON.stringify(rest).slice(1);
  return Buffer.concat([...parts, Buffer.from(tail === '}' ? ']}' : `],${tail}`)]);
}

export const encodedBoxerCard = kept(
  (...boxerAt) => boxerCardSchema.parse(boxerCard(...boxerAt)),
  (json) => new Encoded(json),
);
