import { phone as phoneRule } from '@boxing/core/schemas/account';
import type { ClaimList, PanelCoach, StaffList } from '@boxing/core/schemas/panel';
import { fullName } from '@boxing/core/wording/boxing';
import { InvalidArgumentError, type Command } from 'commander';
import { ruleText } from '../../sheets/field-rules';
import type { Call } from '../client';
import { anId, withServer } from './server';
import { say, sayTable } from './terminal';

const PHONE = 'a +7 number, in quotes if it has spaces';

function aPhone(typed: string): string {
  const { data } = phoneRule.safeParse(typed);
  if (!data) throw new InvalidArgumentError(`It ${ruleText('phone')}`);
  return data;
}

async function fetchCoaches(call: Call, approved?: boolean): Promise<PanelCoach[]> {
  return (await call<{ coaches: PanelCoach[] }>('GET', `/organizer/coaches?approved=${approved ?? ''}`))
    .coaches;
}

function sayCoaches(coaches: PanelCoach[], whenEmpty = ''): void {
  sayTable(
    ['Phone', 'Approved', 'Club', 'City', 'Club id'],
    coaches.map(({ phone, approved, club }) => [
      phone,
      approved ? 'yes' : 'no',
      club.name,
      club.city,
      club.id,
    ]),
    whenEmpty,
  );
}

async function setApproval(call: Call, phone: string, approved: boolean, given?: string): Promise<void> {
  const clubId =
    given ?? (await fetchCoaches(call, !approved)).find((coach) => coach.phone === phone)?.clubId;
  if (!clubId)
    throw new Error(
      approved
        ? `${phone} is not waiting. To approve in advance, add the club's id.`
        : `${phone} is not an approved coach.`,
    );
  sayCoaches([await call('PUT', '/organizer/coaches', { phone, clubId, approved })]);
}

export function addCoachCommands(program: Command): void {
  const coaches = program.command('coaches').description('list and approve coaches');
  coaches
    .command('list')
    .description('list the coaches, those who wait first')
    .option('--waiting', 'only those who wait for approval')
    .action(
      withServer(async (call, { waiting }: { waiting?: boolean }) =>
        sayCoaches(
          await fetchCoaches(call, waiting ? false : undefined),
          waiting ? 'Nobody is waiting.' : 'No coaches yet.',
        ),
      ),
    );
  coaches
    .command('approve')
    .description('let a coach manage a club')
    .argument('<phone>', PHONE, aPhone)
    .argument('[club]', 'its id; by default the club that the coach asked for', anId)
    .action(withServer((call, phone: string, clubId?: string) => setApproval(call, phone, true, clubId)));
  coaches
    .command('revoke')
    .description('take an approval back')
    .argument('<phone>', PHONE, aPhone)
    .action(withServer((call, phone: string) => setApproval(call, phone, false)));
}

export function addStaffCommands(program: Command): void {
  const group = program.command('staff').description("name those who run a tournament's rings");
  const command = (name: string, description: string): Command =>
    group.command(name).description(description).argument('<tournament>', 'its id', anId);
  const sayStaff = ({ staff }: StaffList): void =>
    sayTable(
      ['Ring staff'],
      staff.map(({ phone }) => [phone]),
      'The tournament has no ring staff.',
    );
  const appoint = (approved: boolean) =>
    withServer(async (call, tournamentId: string, phone: string) =>
      sayStaff(await call('PUT', '/organizer/staff', { phone, tournamentId, approved })),
    );

  command('list', 'list the ring staff').action(
    withServer(async (call, tournamentId: string) =>
      sayStaff(await call('GET', `/organizer/staff?tournamentId=${tournamentId}`)),
    ),
  );
  command('add', 'let a person call and score bouts')
    .argument('<phone>', PHONE, aPhone)
    .action(appoint(true));
  command('remove', 'take that right away').argument('<phone>', PHONE, aPhone).action(appoint(false));
}

export function addClaimCommands(program: Command): void {
  const group = program.command('claims').description("see and undo boxers' claims on their profiles");
  group
    .command('list')
    .description('list the claimed profiles')
    .action(
      withServer(async (call) => {
        const { claims } = await call<ClaimList>('GET', '/organizer/claims');
        const rows = claims.map(({ phone, boxer }) => [boxer.id, fullName(boxer), boxer.club.name, phone]);
        sayTable(['Id', 'Boxer', 'Club', 'Phone'], rows, 'No profile is claimed.');
      }),
    );
  group
    .command('undo')
    .description('free a profile, so that its boxer can claim it')
    .argument('<boxer>', "the boxer's id", anId)
    .action(
      withServer(async (call, boxerId: string) => {
        await call('DELETE', `/organizer/claims/${boxerId}`);
        say('The profile is free, and the account that held it is a spectator’s again.');
      }),
    );
}
