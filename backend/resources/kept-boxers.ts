import { boxerCardSchema, boxerRowSchema, type BoxerRow } from '@boxing/core/schemas/public';
import { MINUTE } from '@boxing/core/time';
import { LRUCache } from 'lru-cache';
import type { Catalog } from '../catalog/catalog';
import type { StoredBoxer } from '../catalog/load';
import { Encoded } from '../http/encoded';
import { boxerCard, boxerRow } from './boxers';

const KEPT_BOXERS = 10_000;
const SECOND = 1000;
const COMMA = Buffer.from(',');

interface Kept<T> {
  value: T;
  revision: number;
  builtAt: number;
  /** A next bout's estimate moves by the second. Anything else can only change as the hall's date does. */
  period: number;
}

type OfBoxer<T> = (catalog: Catalog, boxer: StoredBoxer, now: number) => T;

/** A hall asks for the same boxers again and again, so each is encoded once for as long as it stays true. */
function kept<T>(build: OfBoxer<BoxerRow>, encode: (json: string) => T): OfBoxer<T> {
  const caches = new WeakMap<Catalog, LRUCache<string, Kept<T>>>();
  return (catalog, boxer, now) => {
    if (!caches.has(catalog)) caches.set(catalog, new LRUCache({ max: KEPT_BOXERS }));
    const [cache, { revision }] = [caches.get(catalog)!, catalog];
    const known = cache.get(boxer.id);
    // An estimate is made for the end of its second, and a day begins at the start of one: both must agree.
    const stillTrue = (round: (value: number) => number): boolean =>
      round(now / known!.period) === round(known!.builtAt / known!.period);
    if (known?.revision === revision && stillTrue(Math.floor) && stillTrue(Math.ceil)) return known.value;
    const row = build(catalog, boxer, now);
    const value = encode(JSON.stringify(row));
    cache.set(boxer.id, { value, revision, builtAt: now, period: row.standing.nextBout ? SECOND : MINUTE });
    return value;
  };
}

/** These take boxers from `catalog.publicBoxer`, and pass each through its schema, which is the allow-list. */

const boxerRowJson = kept(
  (...boxerAt) => boxerRowSchema.parse(boxerRow(...boxerAt)),
  (json) => Buffer.from(json),
);

/** A JSON object that holds each of `lists` as an array of rows, and then `rest` as it is. */
export function jsonWithBoxers(
  catalog: Catalog,
  now: number,
  lists: Record<string, StoredBoxer[]>,
  rest: object = {},
): Buffer {
  const parts = Object.entries(lists).flatMap(([name, boxers], place) => [
    Buffer.from(`${place === 0 ? '{' : '],'}"${name}":[`),
    ...boxers.flatMap((boxer) => [COMMA, boxerRowJson(catalog, boxer, now)]).slice(1),
  ]);
  const tail = JSON.stringify(rest).slice(1);
  return Buffer.concat([...parts, Buffer.from(tail === '}' ? ']}' : `],${tail}`)]);
}

export const encodedBoxerCard = kept(
  (...boxerAt) => boxerCardSchema.parse(boxerCard(...boxerAt)),
  (json) => new Encoded(json),
);
