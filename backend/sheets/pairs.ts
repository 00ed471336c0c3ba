import type { ListedBout } from '@boxing/core/schemas/organizer';
import { drawHasPairAt, slotKey } from '@boxing/core/tournament/bracket';
import type { CategoryRecord } from '@boxing/core/tournament/records';
import { newId } from '../services/secrets';
import type { Findings } from './findings';
import { grouped } from './grouped';
import type { BoutSheetRow } from './read';

type Draw = CategoryRecord['draw'];
type Slot = Pick<ListedBout, 'categoryId' | 'round' | 'position'>;
type Corner = 'red' | 'blue';

export interface Brackets {
  draws: ReadonlyMap<string, Draw>;
  /** Boxers' ids by participant number. */
  numbers: ReadonlyMap<number, string>;
  listed: ListedBout[];
}

const numberOf = ({ number }: { number: number | null }): number | null => number;
const keyOfSlot = (slot: Slot): string => `${slot.categoryId}/${slotKey(slot)}`;

/** Where two entries into a bracket meet. A boxer on a line is the winner of round 0 at that position. */
function meeting(red: Slot, blue: Slot): Slot | string {
  if (red.categoryId !== blue.categoryId) return 'the two corners are in different categories.';
  const [top, bottom] = [red.position << red.round, blue.position << blue.round];
  const round = 32 - Math.clz32(top ^ bottom);
  if (round <= Math.max(red.round, blue.round)) return 'both corners could be the same boxer.';
  if (top > bottom)
    return 'the corners are the wrong way round: the upper line of the draw is red. Swap them, or mend the draw.';
  return { categoryId: red.categoryId, round, position: top >> round };
}

/** Works out each row's place in its bracket from its corners. That place is what makes it the same bout next time. */
export function placeBouts(
  rows: BoutSheetRow[],
  { draws, numbers, listed }: Brackets,
  findings: Findings,
): ListedBout[] {
  const lines = new Map<string | null | undefined, Slot>();
  for (const [categoryId, draw] of draws)
    draw.forEach((boxerId, position) => boxerId && lines.set(boxerId, { categoryId, round: 0, position }));

  const slots = new Map<BoutSheetRow, Slot | undefined>();
  const [rowsByNumber, listedByNumber] = [grouped(rows, numberOf), grouped(listed, numberOf)];
  const sheetDays = new Set<string | null>(rows.map(({ day }) => day));

  /** Every place that the cell could mean: bout numbers may start again on each day or ring. */
  function entriesOf(row: BoutSheetRow, corner: Corner): Slot[] {
    const cell = row[corner];
    if ('participant' in cell) {
      const line = lines.get(numbers.get(cell.participant));
      const cause = numbers.has(cell.participant) ? 'has no line in a draw' : 'is not among the boxers';
      if (!line) findings.problem(row.at(corner), `participant ${cell.participant} ${cause}.`);
      return line ? [line] : [];
    }
    const isBefore = ({ day }: { day: string | null }): boolean => (day ?? '') <= row.day;
    const here = (rowsByNumber.get(cell.winnerOf) ?? []).filter(isBefore);
    // For the days that it covers, the sheet's numbers replace the stored ones.
    const before = (listedByNumber.get(cell.winnerOf) ?? []).filter(
      (bout) => isBefore(bout) && (here.length === 0 || !sheetDays.has(bout.day)),
    );
    if (here.length + before.length === 0)
      findings.problem(row.at(corner), `there is no bout ${cell.winnerOf} on this day or before it.`);
    return [...here.flatMap((other) => slotOf(other) ?? []), ...before];
  }

  function slotOf(row: BoutSheetRow): Slot | undefined {
    if (slots.has(row)) return slots.get(row);
    slots.set(row, undefined);
    const [reds, blues] = [entriesOf(row, 'red'), entriesOf(row, 'blue')];
    const meetings = reds.flatMap((red) => blues.map((blue) => meeting(red, blue)));
    const fitting = new Map(
      meetings.flatMap((slot) => (typeof slot === 'string' ? [] : [[keyOfSlot(slot), slot]])),
    );
    if (fitting.size === 1) slots.set(row, [...fitting.values()][0]);
    else if (fitting.size > 1)
      findings.problem(
        row.at('red'),
        'more than one bout has that number. Number the bouts through, or name the participants.',
      );
    else if (meetings.length > 0) findings.problem(row.at('blue'), meetings[0] as string);
    return slots.get(row);
  }

  const ids = new Map(listed.map((bout) => [keyOfSlot(bout), bout.id]));
  const rowAt = new Map<string, BoutSheetRow>();
  for (const row of rows) {
    const slot = slotOf(row);
    const other = slot && rowAt.get(keyOfSlot(slot));
    if (other)
      findings.problem(
        row.at('red'),
        `this is the same bout of the bracket as in ${other.at()}. Check the corners.`,
      );
    else if (slot) rowAt.set(keyOfSlot(slot), row);
  }
  findings.stopIfAny();

  return rows.flatMap((row) => {
    const slot = slots.get(row);
    if (!slot) {
      findings.problem(
        row.at('red'),
        'this bout waits for its own winner. Check the numbers in its corners.',
      );
      return [];
    }
    // A mistyped participant makes a pair of a later round, whose earlier bouts are then missing.
    const skipped = feeders(slot, draws.get(slot.categoryId)!).find(
      (key) => !rowAt.has(key) && !ids.has(key),
    );
    if (skipped)
      findings.problem(
        row.at('red'),
        `by the draw these two meet only in round ${slot.round}, and a bout before that is not listed. Check the corners, or list it too.`,
      );
    const { number, day, ring, time = null } = row;
    return [{ id: ids.get(keyOfSlot(slot)) ?? newId(), ...slot, number, day, ring, plannedTime: time }];
  });
}

/** The bouts of the round before whose winners meet in this slot. */
function feeders({ categoryId, round, position }: Slot, draw: Draw): string[] {
  return [2 * position, 2 * position + 1]
    .filter((earlier) => round > 1 && drawHasPairAt(draw, round - 1, earlier))
    .map((earlier) => keyOfSlot({ categoryId, round: round - 1, position: earlier }));
}
