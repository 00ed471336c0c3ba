import type { BoxerRecord } from '@boxing/core/tournament/records';
import { typedFromDay } from '@boxing/core/typed-day';
import { fullName } from '@boxing/core/wording/boxing';
import { newId } from '../services/secrets';
import type { ClubbedRow } from './clubs';
import { quoted, type Findings } from './findings';
import { grouped } from './grouped';
import { keyOf } from './headings';

export type Participant = ClubbedRow & { boxerId: string };

export interface KnownPeople {
  /** The tournament's boxers, and the others of the sheet's clubs. */
  entered: BoxerRecord[];
  others: BoxerRecord[];
  /** Boxers' ids by the participant numbers of earlier imports. */
  numbers: ReadonlyMap<number, string>;
}

type Person = Pick<BoxerRecord, 'surname' | 'name' | 'birthDate' | 'clubId'>;

function identityOf(person: Person): string {
  return `${keyOf(fullName(person))}/${person.birthDate}/${person.clubId}`;
}

/** A mend changes one of the three. More than that is another child, who must not inherit results and followers. */
function isMendOf(stored: Person, row: Person): boolean {
  const swapped = keyOf(stored.surname) === keyOf(row.name) && keyOf(stored.name) === keyOf(row.surname);
  const differing = (['surname', 'name', 'birthDate'] as const).filter(
    (key) => keyOf(stored[key]) !== keyOf(row[key]),
  );
  return differing.length <= (swapped ? 2 : 1);
}

function refuseRepeats(rows: ClubbedRow[], findings: Findings): void {
  const seen = new Map<string | number, ClubbedRow>();
  for (const row of rows) {
    const identity = row.id ?? identityOf(row);
    const [sameNumber, samePerson] = [seen.get(row.number), seen.get(identity)];
    if (sameNumber)
      findings.problem(
        row.at('number'),
        `${row.number} is also the number in ${sameNumber.at()}. Give each boxer their own.`,
      );
    else if (samePerson)
      findings.problem(
        row.at('surname'),
        `this boxer is also in ${samePerson.at()}. Remove one of the rows.`,
      );
    seen.set(row.number, row).set(identity, row);
  }
}

/**
 * Finds each row's boxer. One who is in the tournament under the very same details comes first, so that
 * renumbering the sheet swaps nobody. Then the participant number decides, then the boxers known from elsewhere.
 * A new boxer's id is random, and so tells nothing of the birth date.
 */
export function identify(rows: ClubbedRow[], known: KnownPeople, findings: Findings): Participant[] {
  refuseRepeats(rows, findings);
  const boxers = new Map([...known.entered, ...known.others].map((boxer) => [boxer.id, boxer]));
  const [entered, others] = [grouped(known.entered, identityOf), grouped(known.others, identityOf)];
  const found = new Map<ClubbedRow, string>();
  const taken = new Set<string>();

  function pass(find: (row: ClubbedRow) => string | undefined): void {
    for (const row of rows) {
      const boxerId = found.has(row) ? undefined : find(row);
      if (!boxerId) continue;
      found.set(row, boxerId);
      taken.add(boxerId);
    }
  }
  function sole(row: ClubbedRow, namesakes: BoxerRecord[] = []): string | undefined {
    const free = namesakes.map(({ id }) => id).filter((id) => !taken.has(id));
    const numbered = free.find((id) => id === known.numbers.get(row.number));
    if (free.length > 1 && !numbered)
      findings.problem(
        row.at('surname'),
        `the club has ${free.length} boxers of this name and birth date. Add a column "ID" and put ${free.join(' or ')} in it.`,
      );
    return numbered ?? free[0];
  }

  pass(({ id, at }) => {
    if (id && !boxers.has(id))
      findings.problem(at('id'), `${id} is no boxer of this club. Empty the cell for a new boxer.`);
    return id;
  });
  pass((row) => sole(row, entered.get(identityOf(row))));
  pass((row) => {
    const holder = boxers.get(known.numbers.get(row.number) ?? '');
    if (!holder || taken.has(holder.id)) return undefined;
    if (!isMendOf(holder, row))
      findings.problem(
        row.at('number'),
        `${row.number} is the number of ${quoted(fullName(holder))}, born ${typedFromDay(holder.birthDate)}. Give another ` +
          `boxer a new number. If it is the same one, add a column "ID" and put ${holder.id} in it.`,
      );
    return holder.id;
  });
  pass((row) => sole(row, others.get(identityOf(row))));
  return rows.map((row) => ({ ...row, boxerId: found.get(row) ?? newId() }));
}

/** The sheet's numbers, and the earlier ones of boxers whom it leaves out. */
export function renumbered(
  earlier: KnownPeople['numbers'],
  participants: Participant[],
): Map<number, string> {
  const listed = new Set(participants.map(({ boxerId }) => boxerId));
  return new Map([
    ...[...earlier].filter(([, boxerId]) => !listed.has(boxerId)),
    ...participants.map(({ number, boxerId }) => [number, boxerId] as const),
  ]);
}
