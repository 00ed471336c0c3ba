import type { z } from 'zod';
import { ruleText } from './field-rules';
import type { Grid } from './files';
import { quoted, type Findings } from './findings';
import { keyOf, suggestedHeading, type Header } from './headings';

/** A row that has been read, and where to point the secretary. */
export type Row<T> = T & { at(field?: string): string };

/** A caption, a total or a signature fills no more cells than this. */
const MAX_REMARK_CELLS = 2;

/** A lone dash is how secretaries write that there is nothing. */
function tidy(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^[-–—]$/, '');
}

function columnLetters(index: number): string {
  return (
    (index < 26 ? '' : columnLetters(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26))
  );
}

function isRemark(cells: string[], numberColumn: number): boolean {
  const filled = cells.filter(Boolean).length;
  return filled === 1 || (filled <= MAX_REMARK_CELLS && !/^\d+$/.test(cells[numberColumn] ?? ''));
}

/** Reads the rows under a header by a schema whose keys are its fields. An empty cell is a missing value. */
export function readRows<Schema extends z.ZodObject>(
  { source, rows }: Grid,
  { kind, row: headerRow, fields }: Header,
  schema: Schema,
  findings: Findings,
): Row<z.output<Schema>>[] {
  const headings = rows[headerRow]!.map(tidy);
  const columnName = (column: number): string =>
    `column ${columnLetters(column)} (${quoted(headings[column] ?? '')})`;
  const place = (row: number, column = -1): string =>
    `${source}, row ${row + 1}${column < 0 ? '' : `, ${columnName(column)}`}`;

  const missing = Object.entries(schema.shape).filter(
    ([field, rule]) => !fields.includes(field) && !rule.safeParse(undefined).success,
  );
  for (const [field] of missing)
    findings.problem(place(headerRow), `the header lacks the column ${suggestedHeading(kind, field)}.`);
  fields.forEach((field, column) => {
    if (!field && headings[column])
      findings.note(source, `${columnName(column)} is not known, and was left out.`);
    if (field && fields.indexOf(field) < column)
      findings.problem(
        place(headerRow, column),
        `means the same as ${columnName(fields.indexOf(field))}. Remove one.`,
      );
  });
  if (missing.length > 0) return [];

  if (rows.length === headerRow + 1) findings.note(source, 'has no rows under its header.');
  const headerKey = keyOf(headings.join());
  return rows.slice(headerRow + 1).flatMap((raw, index) => {
    const [row, cells] = [headerRow + 1 + index, raw.map(tidy)];
    const known = cells.map((cell, column) => (fields[column] ? cell : ''));
    if (!known.some(Boolean) || (cells[0] === headings[0] && keyOf(cells.join()) === headerKey)) return [];
    if (isRemark(known, fields.indexOf('number'))) {
      findings.note(place(row), `${quoted(cells.join(' ').trim())} is not a full row, and was left out.`);
      return [];
    }
    if (cells.slice(headings.length).some(Boolean)) {
      findings.problem(
        place(row),
        'has more cells than the header. Is a comma splitting a value? Save with semicolons.',
      );
      return [];
    }
    const at = (field?: string): string => place(row, field ? fields.indexOf(field) : -1);
    const typed = Object.fromEntries(
      fields.flatMap((field, column) => (field && cells[column] ? [[field, cells[column]]] : [])),
    );
    const { data, error } = schema.safeParse(typed);
    if (!error) return [{ ...data, at }];
    for (const [field, { message }] of new Map(error.issues.map((issue) => [String(issue.path[0]), issue])))
      findings.problem(
        at(field),
        typed[field]
          ? `${quoted(typed[field])} ${ruleText(message)}`
          : 'is empty. Fill it in on every row, with no merged cells.',
      );
    return [];
  });
}
