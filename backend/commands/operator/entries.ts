import type { Entry, EntryPatch } from '@boxing/core/schemas/panel';
import type { Tournament } from '@boxing/core/schemas/public';
import type { ParticipantNumbers } from '@boxing/core/schemas/sheets';
import { typedFromDay } from '@boxing/core/typed-day';
import { ENTRY_STATUSES } from '@boxing/core/vocabulary';
import { fullName } from '@boxing/core/wording/boxing';
import { Option, type Command } from 'commander';
import type { Call } from '../client';
import { categoryLabel } from './report';
import { anId, withServer } from './server';
import { sayTable } from './terminal';

export async function fetchNumbers(call: Call, tournamentId: string): Promise<Map<number, string>> {
  const { numbers } = await call<ParticipantNumbers>('GET', `/organizer/tournaments/${tournamentId}/numbers`);
  return new Map(numbers.map(({ number, boxerId }) => [number, boxerId]));
}

/** An entry, with its number in the secretary's sheet if it came from one. */
type NumberedEntry = Entry & { number: number | null };

async function fetchEntries(call: Call, tournamentId: string): Promise<NumberedEntry[]> {
  const { entries } = await call<{ entries: Entry[] }>(
    'GET',
    `/organizer/tournaments/${tournamentId}/entries`,
  );
  const numbers = new Map(
    [...(await fetchNumbers(call, tournamentId))].map(([number, boxerId]) => [boxerId, number]),
  );
  return entries.map((entry) => ({ ...entry, number: numbers.get(entry.boxerId) ?? null }));
}

function sayEntries(entries: NumberedEntry[]): void {
  sayTable(
    ['No.', 'Id', 'Boxer', 'Born', 'Club', 'Category', 'Declared', 'Weighed', 'Status'],
    entries.map(({ number, boxer, category, level, declaredWeightKg, weighedKg, status }) => [
      ...[number, boxer.id, fullName(boxer), typedFromDay(boxer.birthDate), boxer.club.name],
      ...[category ? categoryLabel(category) : `${boxer.sex} ${level}`, declaredWeightKg, weighedKg, status],
    ]),
    'No such entries.',
  );
}

/** Every name is looked up before any entry is changed. */
async function review(
  call: Call,
  tournamentId: string,
  names: string[],
  patch: Partial<Record<keyof EntryPatch, string>>,
): Promise<void> {
  const entries = await fetchEntries(call, tournamentId);
  const chosen = names.map((name) => {
    const [entry, other] = entries.filter(
      ({ boxerId, number }) => name === boxerId || name === String(number),
    );
    if (!entry)
      throw new Error(`No entry has the id or number ${name}, so nothing was changed. See \`entries list\`.`);
    if (other) throw new Error(`${name} is one boxer's id and another's number, so nothing was changed.`);
    return entry;
  });
  const saved: NumberedEntry[] = [];
  try {
    for (const { boxerId, number } of chosen)
      saved.push({
        number,
        ...(await call<Entry>('PATCH', `/organizer/tournaments/${tournamentId}/entries/${boxerId}`, patch)),
      });
  } finally {
    if (saved.length > 0) sayEntries(saved);
  }
}

export function addEntryCommands(program: Command): void {
  const group = program.command('entries').description('list, accept, reject and weigh entries');
  const command = (name: string, description: string): Command =>
    group.command(name).description(description).argument('<tournament>', 'its id', anId);

  command('list', "list a tournament's entries")
    .addOption(new Option('--status <status>', 'only these').choices(ENTRY_STATUSES))
    .action(
      withServer(async (call, tournamentId: string, only: { status?: string }) =>
        sayEntries(
          (await fetchEntries(call, tournamentId)).filter(({ status }) => status === (only.status ?? status)),
        ),
      ),
    );
  for (const [verb, status] of Object.entries({
    accept: 'accepted',
    reject: 'rejected',
    withdraw: 'withdrawn',
  }))
    command(verb, `mark entries as ${status}`)
      .argument('<boxers...>', 'their ids or participant numbers')
      .action(
        withServer((call, tournamentId: string, names: string[]) =>
          review(call, tournamentId, names, { status }),
        ),
      );
  command('weigh', 'record a weigh-in')
    .argument('<boxer>', 'the id or participant number')
    .argument('<kg>', 'such as 42,5')
    .action(
      withServer((call, tournamentId: string, name: string, weighedKg: string) =>
        review(call, tournamentId, [name], { weighedKg }),
      ),
    );
}

export function addTournamentsCommand(program: Command): void {
  program
    .command('tournaments')
    .description('list the tournaments and their ids')
    .action(
      withServer(async (call) => {
        const { tournaments } = await call<{ tournaments: Tournament[] }>('GET', '/tournaments');
        sayTable(
          ['Id', 'Name', 'City', 'From', 'To', 'Status'],
          tournaments.map(({ id, name, city, startDate, endDate, status }) => [
            id,
            name,
            city,
            typedFromDay(startDate),
            typedFromDay(endDate),
            status,
          ]),
          'No tournaments yet. Create one with `import`.',
        );
      }),
    );
}
