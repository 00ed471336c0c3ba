import type { ClubRecord } from '@boxing/core/tournament/records';
import { newId } from '../services/secrets';
import { quoted, type Findings } from './findings';
import { grouped } from './grouped';
import { keyOf } from './headings';
import type { BoxerSheetRow } from './read';

export type ClubbedRow = BoxerSheetRow & { clubId: string };

/** "г. Шымкент" and "Шымкент қ." are Шымкент. */
function cityKey(city: string): string {
  return keyOf(city.replace(/^(г\.|город )|( қ\.| қаласы)$/gi, ''));
}

/** A club is known by its name, and by its city where both sides give one. */
export function matchClubs(
  rows: BoxerSheetRow[],
  known: ClubRecord[],
  findings: Findings,
): { rows: ClubbedRow[]; added: ClubRecord[] } {
  const added: ClubRecord[] = [];
  const named = grouped(known, (club) => keyOf(club.name));

  function clubOf({ club: name, city, at }: BoxerSheetRow): string {
    const namesakes = named.get(keyOf(name)) ?? [];
    const sameCity = namesakes.filter((club) => cityKey(club.city) === cityKey(city));
    const fitting = sameCity.length > 0 ? sameCity : namesakes.filter((club) => !club.city || !city);
    if (fitting.length > 1)
      findings.problem(
        at('club'),
        `${quoted(name)} could be ${fitting.map((club) => `${club.id} of ${quoted(club.city)}`).join(' or ')}. ` +
          'Give its city in a column "Город", or rename one with `clubs edit`.',
      );
    if (fitting[0]) return fitting[0].id;
    const club = { id: newId(), name, city, federation: null };
    added.push(club);
    named.set(keyOf(name), [...namesakes, club]);
    return club.id;
  }

  // Rows with a city go first, so that the order of the rows does not decide which clubs there are.
  const clubIds = new Map(
    [...rows].sort((a, b) => Number(!a.city) - Number(!b.city)).map((row) => [row, clubOf(row)]),
  );
  return { rows: rows.map((row) => ({ ...row, clubId: clubIds.get(row)! })), added };
}
