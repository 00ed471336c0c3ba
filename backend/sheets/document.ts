import type { StoredDocument, TournamentDocument } from '@boxing/core/schemas/organizer';
import type { BoxerRecord, ClubRecord } from '@boxing/core/tournament/records';
import { UNPLACED } from '@boxing/core/tournament/settle';
import { fullName } from '@boxing/core/wording/boxing';
import { matchClubs } from './clubs';
import { categorize, vacated } from './draws';
import { quoted, type Findings } from './findings';
import { identify, renumbered } from './identities';
import { placeBouts } from './pairs';
import type { Sheets } from './read';
import type { Row } from './rows';

/** What the server holds now. */
export interface Holdings {
  stored: StoredDocument | undefined;
  numbers: ReadonlyMap<number, string>;
  clubs: ClubRecord[];
  boxersOf(clubIds: string[]): Promise<BoxerRecord[]>;
}

export interface SheetDocument {
  document: TournamentDocument;
  numbers: Map<number, string>;
  /** The row and column behind a path of the document, such as "bouts.3.ring". */
  placeOf(path: string): string | undefined;
}

/** The document's fields that the sheets call something else. */
const COLUMN_OF: Record<string, string> = {
  declaredWeightKg: 'weightKg',
  plannedTime: 'time',
  round: 'red',
  position: 'red',
};

/** Turns the sheets into the document that the organizer API merges. Whatever they leave out stays as it is. */
export async function documentFrom(
  sheets: Sheets,
  holdings: Holdings,
  published: boolean,
  findings: Findings,
): Promise<SheetDocument> {
  const {
    boxers: entered = [],
    categories: storedCategories = [],
    entries = [],
    bouts: listed = [],
  } = holdings.stored ?? {};
  const clubs = matchClubs(sheets.boxers, holdings.clubs, findings);
  const usedClubs = new Set(clubs.rows.map(({ clubId }) => clubId));
  const enteredIds = new Set(entered.map(({ id }) => id));
  const members = await holdings.boxersOf(
    holdings.clubs.map(({ id }) => id).filter((id) => usedClubs.has(id)),
  );
  const others = members.filter(({ id }) => !enteredIds.has(id));
  const participants = identify(clubs.rows, { entered, others, numbers: holdings.numbers }, findings);
  const categories = categorize(participants, storedCategories, findings);
  findings.stopIfAny();

  const emptied = vacated(categories, storedCategories).map(({ id }) => id);
  const draws = new Map(storedCategories.map(({ id, draw }) => [id, emptied.includes(id) ? [] : draw]));
  for (const { id, draw } of categories) if (draw) draws.set(id, draw);
  const numbers = renumbered(holdings.numbers, participants);
  const bouts = placeBouts(sheets.bouts, { draws, numbers, listed }, findings);
  findings.stopIfAny();

  const [wasDrawn, isDrawn] = [
    new Set(storedCategories.flatMap(({ draw }) => draw)),
    new Set([...draws.values()].flat()),
  ];
  for (const boxer of entered)
    if (wasDrawn.has(boxer.id) && !isDrawn.has(boxer.id))
      findings.note(
        quoted(fullName(boxer)),
        `leaves the draw and keeps the entry, until you run \`entries withdraw\` for ${boxer.id}.`,
      );

  const statuses = new Map(entries.map(({ boxerId, status }) => [boxerId, status]));
  const entrants = categories.flatMap(({ id, members }) =>
    members.map((member) => ({ ...member, categoryId: id })),
  );
  const document: TournamentDocument = {
    clubs: clubs.added,
    boxers: entrants.map(({ boxerId, surname, name, birthDate, sex, heightCm, clubId }) => ({
      ...{ id: boxerId, surname, name, birthDate, sex, clubId },
      ...(heightCm && { heightCm }),
    })),
    entries: entrants.map(({ boxerId, categoryId, level, weightKg }) => ({
      ...{ boxerId, categoryId, level, declaredWeightKg: weightKg },
      // A weigh-in, a rejection or a withdrawal is later news than the sheet.
      ...((statuses.get(boxerId) ?? 'submitted') === 'submitted' && { status: 'accepted' }),
    })),
    categories: [
      ...categories.map(({ id, members: [first], draw }) => {
        const { ageGroup, sex, level, weightClass } = first!;
        return { id, ageGroup, sex, level, weightClass, ...(draw && { draw, published }) };
      }),
      ...emptied.map((id) => ({ id, draw: [], published: false })),
    ],
    bouts: [
      ...bouts,
      ...listed
        .filter(({ categoryId }) => emptied.includes(categoryId))
        .map(({ id }) => ({ id, ...UNPLACED })),
    ],
  };

  function placeOf(path: string): string | undefined {
    const [list = '', index, field = '', line] = path.split('.');
    if (list === 'categories') {
      const { members = [] } = categories[Number(index)] ?? {};
      return (members.find((member) => member.line === Number(line) + 1) ?? members[0])?.at(
        field === 'draw' ? 'line' : field,
      );
    }
    const rows: Record<string, Row<object>[]> = { boxers: entrants, entries: entrants, bouts: sheets.bouts };
    return rows[list]?.[Number(index)]?.at(COLUMN_OF[field] ?? field);
  }
  return { document, numbers, placeOf };
}
