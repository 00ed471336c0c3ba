import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { MINUTE } from '@boxing/core/time';
import { parse } from 'csv-parse/sync';
import readWorkbook from 'read-excel-file/node';
import { quoted } from './findings';
import { findHeader } from './headings';

const MAX_FILE_MB = 16;
const DELIMITERS = [';', ',', '\t'];
const SAVE_AS = 'In Excel, choose Save As, then "Excel Workbook (.xlsx)" or "CSV UTF-8".';

/** A CSV file or one tab of a workbook. Rows stand where Excel shows them, empty ones included. */
export interface Grid {
  source: string;
  rows: string[][];
}

async function readBytes(path: string): Promise<Buffer> {
  const file = await stat(path).catch(() => undefined);
  if (!file?.isFile()) throw new Error(`${path}: there is no such file.`);
  if (file.size > MAX_FILE_MB * 2 ** 20) throw new Error(`${path}: a file may be up to ${MAX_FILE_MB} MB.`);
  return readFile(path);
}

export async function readText(path: string, cure: string): Promise<string> {
  const bytes = await readBytes(path);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`${path}: this is not UTF-8 text, so its Kazakh letters would be lost. ${cure}`);
  }
}

/** The delimiter is the one under which the file has a header; the decimal commas in its rows would mislead a count. */
async function readCsv(path: string): Promise<Grid> {
  const text = await readText(path, SAVE_AS);
  let failure: Error | undefined;
  for (const delimiter of DELIMITERS) {
    try {
      const rows = parse(text, {
        delimiter,
        record_delimiter: ['\r\n', '\n', '\r'],
        relax_column_count: true,
        relax_quotes: true,
        ltrim: delimiter !== '\t',
      });
      if (findHeader(rows)) return { source: path, rows };
    } catch (error) {
      const row = (error as { records: number }).records + 1;
      failure ??= new Error(`${path}, row ${row}: a quotation mark is opened and never closed. ${SAVE_AS}`);
    }
  }
  if (failure) throw failure;
  return { source: path, rows: [] };
}

/** Excel keeps a time as a date on its day zero, and a hair off the minute. */
function cellText(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? '');
  const instant = new Date(Math.round(cell.getTime() / MINUTE) * MINUTE).toISOString();
  const [day, time] = [instant.slice(0, 10), instant.slice(11, 16)];
  return day < '1905' ? time : time === '00:00' ? day : `${day} ${time}`;
}

async function readTabs(path: string): Promise<Grid[]> {
  const tabs = await readWorkbook(await readBytes(path)).catch(() => {
    throw new Error(`${path}: this is not an .xlsx workbook, or it is damaged or has a password. ${SAVE_AS}`);
  });
  return tabs.map(({ sheet, data }) => ({
    source: `${path}, sheet ${quoted(sheet)}`,
    rows: data.map((row) => row.map(cellText)),
  }));
}

export async function readGrids(path: string): Promise<Grid[]> {
  const extension = extname(path).toLowerCase();
  if (extension === '.xlsx') return readTabs(path);
  if (['.csv', '.tsv', '.txt'].includes(extension)) return [await readCsv(path)];
  throw new Error(`${path}: only .xlsx and .csv sheets and .json documents are read. ${SAVE_AS}`);
}
