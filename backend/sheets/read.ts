import { heightCm, id, weightKg } from '@boxing/core/schemas/fields';
import {
  boxerFields,
  categoryFields,
  clubFields,
  listedBoutFields,
  headerFields,
} from '@boxing/core/schemas/organizer';
import { MAX_TOURNAMENT_BOXERS } from '@boxing/core/vocabulary';
import { z } from 'zod';
import * as cells from './cells';
import { readGrids, type Grid } from './files';
import type { Findings } from './findings';
import { findHeader, suggestedHeading, type Header } from './headings';
import { readRows, type Row } from './rows';

const { surname, name } = boxerFields.shape;

const boxerColumns = z.object({
  number: cells.numberCell,
  surname,
  name: name.default(''),
  birthDate: cells.dateCell.refine(
    (day) => Date.parse(day) < Date.now(),
    'is in the future. Check the year.',
  ),
  sex: cells.sexCell,
  heightCm: cells.measureCell.pipe(heightCm).optional(),
  club: clubFields.shape.name,
  city: clubFields.shape.city.default(''),
  ageGroup: categoryFields.shape.ageGroup,
  level: cells.levelCell,
  weightClass: cells.weightClassCell,
  weightKg: cells.measureCell.pipe(weightKg),
  line: cells.countCell(2 ** listedBoutFields.shape.round.maxValue!).optional(),
  id: id.optional(),
});

const boutColumns = z.object({
  number: cells.numberCell,
  day: cells.dateCell,
  time: cells.timeCell.optional(),
  ring: cells.countCell(headerFields.shape.rings.maxValue!),
  red: cells.cornerCell,
  blue: cells.cornerCell,
});

export type BoxerSheetRow = Row<z.output<typeof boxerColumns>>;
export type BoutSheetRow = Row<z.output<typeof boutColumns>>;

export interface Sheets {
  boxers: BoxerSheetRow[];
  bouts: BoutSheetRow[];
}

/** Where one column holds the whole name, its first word is the surname. */
function readBoxers(grid: Grid, header: Header, findings: Findings): BoxerSheetRow[] {
  if (header.fields.includes('surname') || !header.fields.includes('fullName'))
    return readRows(grid, header, boxerColumns, findings);
  const columns = boxerColumns.omit({ surname: true, name: true }).extend({ fullName: surname });
  return readRows(grid, header, columns, findings).map(({ fullName, at, ...row }) => {
    const [first, ...rest] = fullName.split(' ');
    return {
      ...row,
      surname: first!,
      name: rest.join(' '),
      at: (field) => at(field === 'surname' ? 'fullName' : field),
    };
  });
}

/** Each file, and each tab of a workbook, is known as boxers or bouts by its header. */
export async function readSheets(paths: string[], findings: Findings): Promise<Sheets> {
  let [boxers, bouts]: [BoxerSheetRow[], BoutSheetRow[]] = [[], []];
  for (const path of paths) {
    const grids = (await readGrids(path)).map((grid) => ({ grid, header: findHeader(grid.rows) }));
    if (!grids.some(({ header }) => header))
      findings.problem(
        path,
        `no header was found. Boxers need a column ${suggestedHeading('boxers', 'surname')}, and bouts ` +
          `${suggestedHeading('bouts', 'red')}. Start from the example sheets.`,
      );
    for (const { grid, header } of grids) {
      if (header?.kind === 'boxers') boxers = boxers.concat(readBoxers(grid, header, findings));
      else if (header) bouts = bouts.concat(readRows(grid, header, boutColumns, findings));
      else if (grid.rows.length > 0) findings.note(grid.source, 'has no known header, and was left out.');
    }
  }
  findings.stopIfAny();
  if (boxers.length + bouts.length === 0)
    findings.problem(paths.join(', '), 'there are no rows under the header.');
  if (boxers.length > MAX_TOURNAMENT_BOXERS)
    findings.problem(
      boxers[MAX_TOURNAMENT_BOXERS]!.at(),
      `a tournament holds at most ${MAX_TOURNAMENT_BOXERS} boxers.`,
    );
  findings.stopIfAny();
  return { boxers, bouts };
}
