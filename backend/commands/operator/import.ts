import { extname, parse } from 'node:path';
import { Refusal } from '@boxing/core/refusal';
import { id } from '@boxing/core/schemas/fields';
import type { DocumentReport, StoredDocument, TournamentDocument } from '@boxing/core/schemas/organizer';
import type { BoxerRecord } from '@boxing/core/tournament/records';
import { InvalidArgumentError, type Command } from 'commander';
import { dateCell } from '../../sheets/cells';
import { documentFrom, type SheetDocument } from '../../sheets/document';
import { readText } from '../../sheets/files';
import { Findings } from '../../sheets/findings';
import { readSheets } from '../../sheets/read';
import type { Call } from '../client';
import { fetchClubBoxers, fetchClubs } from './clubs';
import { fetchNumbers } from './entries';
import { reportLines } from './report';
import { anId, refusalLines, withServer } from './server';
import { inert, say } from './terminal';

type Header = Pick<TournamentDocument, 'name' | 'city' | 'startDate' | 'endDate' | 'rings' | 'utcOffset'>;
type Options = Header & { tournament?: string; dryRun?: boolean; unpublished?: boolean };

interface Import extends Omit<SheetDocument, 'numbers'>, Partial<Pick<SheetDocument, 'numbers'>> {
  tournamentId: string;
  stored: StoredDocument | undefined;
  /** The clubs and boxers that were looked up. */
  known: TournamentDocument;
}

const HEADER_OPTIONS = new Map([
  ['name', '--name'],
  ['city', '--city'],
  ['startDate', '--start-date'],
  ['endDate', '--end-date'],
  ['rings', '--rings'],
  ['utcOffset', '--utc-offset'],
]);

function aDate(typed: string): string {
  const { data, error } = dateCell.safeParse(typed.trim());
  if (error) throw new InvalidArgumentError(`It ${error.issues[0]!.message}`);
  return data;
}

function fetchStored(call: Call, tournamentId: string): Promise<StoredDocument | undefined> {
  return call<StoredDocument>('GET', `/organizer/tournaments/${tournamentId}`).catch((error: unknown) => {
    if (error instanceof Refusal && error.body.code === 'not_found') return undefined;
    throw error;
  });
}

async function fromJson(call: Call, path: string, tournament: string | undefined): Promise<Import> {
  const text = await readText(path, 'Save it as UTF-8.');
  let document: TournamentDocument & { id?: unknown };
  try {
    document = JSON.parse(text);
  } catch (error) {
    throw new Error(`${path}: this is not JSON. ${inert((error as Error).message)}`);
  }
  if (document?.constructor !== Object) throw new Error(`${path}: a tournament document is one JSON object.`);
  const { data: tournamentId } = id.safeParse(tournament ?? document.id ?? parse(path).name);
  if (!tournamentId) throw new Error(`${path}: say which tournament this is, with --tournament <id>.`);
  const [stored, clubs] = [await fetchStored(call, tournamentId), await fetchClubs(call)];
  return { tournamentId, stored, document, known: { clubs }, placeOf: (field) => `${path}, ${field}` };
}

async function fromSheets(
  call: Call,
  paths: string[],
  options: Options,
  findings: Findings,
): Promise<Import> {
  const { tournament: tournamentId, unpublished } = options;
  if (!tournamentId)
    throw new Error('Say which tournament the sheets are for, with --tournament <id>. A new id creates one.');
  const sheets = await readSheets(paths, findings);
  const [stored, clubs] = [await fetchStored(call, tournamentId), await fetchClubs(call)];
  const boxers: BoxerRecord[] = [];
  async function boxersOf(clubIds: string[]): Promise<BoxerRecord[]> {
    for (const clubId of clubIds) boxers.push(...(await fetchClubBoxers(call, clubId)));
    return boxers;
  }
  const numbers = stored ? await fetchNumbers(call, tournamentId) : new Map();
  const read = await documentFrom(sheets, { stored, numbers, clubs, boxersOf }, !unpublished, findings);
  const rings = sheets.bouts.reduce((most, { ring }) => Math.max(most, ring), stored?.rings ?? 1);
  return {
    ...{ ...read, tournamentId, stored, known: { clubs, boxers } },
    document: { rings, ...read.document },
    placeOf: (path) => HEADER_OPTIONS.get(path) ?? read.placeOf(path),
  };
}

async function runImport(call: Call, paths: string[], options: Options): Promise<void> {
  const findings = new Findings();
  const hasJson = paths.some((path) => extname(path).toLowerCase() === '.json');
  if (hasJson && (paths.length > 1 || options.unpublished))
    throw new Error('A JSON document is imported alone, and says itself what is published.');
  const read = await (
    hasJson ? fromJson(call, paths[0]!, options.tournament) : fromSheets(call, paths, options, findings)
  ).finally(() => {
    for (const note of findings.notes) console.warn(inert(`Note: ${note}`));
  });

  const header = Object.entries(options).filter(([option]) => HEADER_OPTIONS.has(option));
  const document = { ...read.document, ...Object.fromEntries(header) };
  const path = `/organizer/tournaments/${read.tournamentId}`;
  const dryRun = Boolean(options.dryRun);
  const numbers = read.numbers && [...read.numbers].map(([number, boxerId]) => ({ number, boxerId }));
  const report = await call<DocumentReport>('PUT', `${path}?dryRun=${dryRun}`, {
    numbers,
    ...document,
  }).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    throw new Error(['Nothing was stored.', ...refusalLines(error, read.placeOf).map(inert)].join('\n  '));
  });
  say(
    reportLines(report, document, read, dryRun).concat(
      dryRun ? 'This was a dry run: nothing was stored.' : 'Stored.',
    ),
  );
}

export function addImportCommand(program: Command): void {
  program
    .command('import')
    .description("create or update a tournament from the secretary's sheets or a JSON document")
    .argument('<files...>', '.xlsx or .csv sheets of boxers and bouts, or one .json document')
    .option('-t, --tournament <id>', "the tournament; for JSON, by default its id or the file's name", anId)
    .option('--dry-run', 'show what would change, and store nothing')
    .option('--unpublished', "keep the sheet's draws from the public for now")
    .option('--name <name>', 'needed for a new tournament, as are the city and the dates')
    .option('--city <city>')
    .option('--start-date <date>', 'such as 12.03.2027', aDate)
    .option('--end-date <date>', 'the last day', aDate)
    .option('--rings <count>', 'by default, the highest ring in the bout list', Number)
    .option('--utc-offset <offset>', "the hall's clock; +05:00 by default")
    .action(withServer(runImport));
}
