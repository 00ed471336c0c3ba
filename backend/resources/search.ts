import { boxerRowSchema } from '@boxing/core/schemas/public';
import type { LineUp } from '@boxing/core/schemas/search';
import type { SearchPage } from '@boxing/core/search/searchIndex';
import { MINUTE } from '@boxing/core/time';
import type { TournamentView } from '@boxing/core/tournament/view';
import { LRUCache } from 'lru-cache';
import type { Catalog } from '../catalog/catalog';
import { boxerRow } from './boxers';

const KEPT_ROWS = 10_000;
const SECOND = 1000;

interface KeptRow {
  json: Buffer;
  builtAt: number;
  /** A next bout's estimate moves by the second. Any other row can only change as the hall's date does. */
  period: number;
}

const COMMA = Buffer.from(',');
const SIMILAR = Buffer.from('],"similar":[');
const END = Buffer.from(']}');

/** Gives a function that writes a page as JSON. Each keystroke asks for much the same rows, so they are kept encoded. */
export function searchEncoder(catalog: Catalog): (page: SearchPage, now: number) => Buffer {
  const kept = new LRUCache<string, KeptRow>({ max: KEPT_ROWS });
  catalog.onChange(() => kept.clear());

  function encodeRow(id: string, now: number): Buffer {
    const known = kept.get(id);
    if (known && Math.floor(now / known.period) === Math.floor(known.builtAt / known.period))
      return known.json;
    const row = boxerRowSchema.parse(boxerRow(catalog, catalog.publicBoxer(id)!, now));
    const json = Buffer.from(JSON.stringify(row));
    kept.set(id, { json, builtAt: now, period: row.standing.nextBout ? SECOND : MINUTE });
    return json;
  }

  return ({ matches, similar, ...counts }, now) => {
    const list = (ids: string[]): Buffer[] => ids.flatMap((id) => [COMMA, encodeRow(id, now)]).slice(1);
    const start = Buffer.from(`${JSON.stringify(counts).slice(0, -1)},"matches":[`);
    return Buffer.concat([start, ...list(matches), SIMILAR, ...list(similar), END]);
  };
}

export function lineUpOf(catalog: Catalog, view: TournamentView, now: number): LineUp {
  const members = [...view.participants()].map(([id, { categoryId }]) => ({
    ...catalog.publicBoxer(id)!,
    categoryId,
  }));
  const clubs = [...new Set(members.map(({ clubId }) => clubId))].map((id) => catalog.clubs.get(id)!);
  const categories = view.categories();
  const [clubAt, categoryAt] = [placesIn(clubs), placesIn(categories)];
  return {
    tournament: view.header(now),
    clubs,
    categories,
    boxers: members.map(({ id, surname, name, birthDate, sex, clubId, categoryId }) => [
      id,
      surname,
      name,
      parseInt(birthDate),
      sex,
      clubAt.get(clubId)!,
      categoryAt.get(categoryId) ?? -1,
    ]),
  };
}

function placesIn(list: { id: string }[]): Map<string | null, number> {
  return new Map(list.map(({ id }, place) => [id, place]));
}
