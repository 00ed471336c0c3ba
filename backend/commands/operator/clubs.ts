import type { ClubPut } from '@boxing/core/schemas/panel';
import type { KnownBoxers } from '@boxing/core/schemas/sheets';
import type { BoxerRecord, ClubRecord } from '@boxing/core/tournament/records';
import { typedFromDay } from '@boxing/core/typed-day';
import { fullName } from '@boxing/core/wording/boxing';
import type { Command } from 'commander';
import { newId } from '../../services/secrets';
import { keyOf } from '../../sheets/headings';
import type { Call } from '../client';
import { anId, withServer } from './server';
import { sayTable } from './terminal';

export async function fetchClubs(call: Call): Promise<ClubRecord[]> {
  return (await call<{ clubs: ClubRecord[] }>('GET', '/organizer/clubs')).clubs;
}

export async function fetchClubBoxers(call: Call, clubId: string): Promise<BoxerRecord[]> {
  return (await call<KnownBoxers>('GET', `/organizer/clubs/${clubId}/boxers`)).boxers;
}

function sayClubs(clubs: ClubRecord[]): void {
  sayTable(
    ['Id', 'Name', 'City', 'Federation'],
    clubs.map(({ id, name, city, federation }) => [id, name, city, federation]),
    'No clubs yet. Add one with `clubs add`, or import a sheet.',
  );
}

async function add(call: Call, name: string, { city = '', federation }: Partial<ClubPut>): Promise<void> {
  const twin = (await fetchClubs(call)).find((club) => keyOf(club.name + club.city) === keyOf(name + city));
  if (twin) throw new Error(`This club is already there, as ${twin.id}.`);
  sayClubs([await call('PUT', `/organizer/clubs/${newId()}`, { name, city, federation })]);
}

async function edit(call: Call, clubId: string, changes: Partial<ClubPut>): Promise<void> {
  const club = (await fetchClubs(call)).find(({ id }) => id === clubId);
  if (!club) throw new Error('No such club. `clubs list` gives the ids.');
  sayClubs([await call('PUT', `/organizer/clubs/${clubId}`, { name: club.name, ...changes })]);
}

async function listBoxers(call: Call, clubId: string): Promise<void> {
  sayTable(
    ['Id', 'Boxer', 'Born'],
    (await fetchClubBoxers(call, clubId)).map((boxer) => [
      boxer.id,
      fullName(boxer),
      typedFromDay(boxer.birthDate),
    ]),
    'The club has no boxers.',
  );
}

export function addClubCommands(program: Command): void {
  const clubs = program.command('clubs').description('list, add and edit clubs');
  const withDetails = (command: Command): Command =>
    command.option('--city <city>').option('--federation <federation>');

  clubs
    .command('list')
    .description('list the clubs and their ids')
    .action(withServer(async (call) => sayClubs(await fetchClubs(call))));
  withDetails(clubs.command('add').description('add a club').argument('<name>')).action(withServer(add));
  withDetails(
    clubs
      .command('edit')
      .description('change a club')
      .argument('<club>', 'its id', anId)
      .option('--name <name>'),
  ).action(withServer(edit));
  clubs
    .command('boxers')
    .description("list a club's boxers and their ids")
    .argument('<club>', 'its id', anId)
    .action(withServer(listBoxers));
}
