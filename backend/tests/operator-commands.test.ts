import { lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { expect, vi } from 'vitest';
import { BOXERS, run, test } from './support/operator';

const CUP = tournamentOf('cup', [lines('b', 2)]);

test('a club is added once, edited and listed', async ({ site }) => {
  await run('clubs', 'add', 'Барыс', '--city', 'Шымкент');
  await expect(run('clubs', 'add', 'барыс', '--city', 'Шымкент')).rejects.toThrow('already there');
  const [{ id }] = (await site.organizer.ok.get('/organizer/clubs')).clubs;
  await run('clubs', 'edit', id, '--federation', 'ҚБФ');
  expect(await run('clubs', 'list')).toContain(`${id}  Барыс  Шымкент  ҚБФ`);
});

test('a waiting coach is approved for the club that they asked for, and the approval is taken back', async ({
  site,
}) => {
  await site.publish(CUP);
  const coach = await site.signIn('+77015550101');
  await coach.ok.put('/me/role', { role: 'coach', clubId: 'alau' });
  expect(await run('coaches', 'list', '--waiting')).toMatch(/\+77015550101 +no +Алау/);

  await run('coaches', 'approve', '8 (701) 555-01-01');
  expect(await coach.ok.get('/me')).toMatchObject({ coachApproved: true, clubId: 'alau' });
  expect(await run('coaches', 'list', '--waiting')).toBe('Nobody is waiting.');
  await run('coaches', 'revoke', coach.phone);
  expect((await coach.ok.get('/me')).coachApproved).toBe(false);
  await expect(run('coaches', 'approve', '+77015550102')).rejects.toThrow('is not waiting');
});

test('entries are rejected, accepted and weighed by id or participant number', async ({ desk }) => {
  await desk.load({ boxers: BOXERS });
  const listed = async (status: string) =>
    (await run('entries', 'list', 'cup', '--status', status)).split('\n').slice(1);
  await run('entries', 'reject', 'cup', '1', await desk.idOf('Ким'));
  await run('entries', 'accept', 'cup', '2');
  await run('entries', 'weigh', 'cup', '3', '45,25');
  expect(await listed('rejected')).toEqual([expect.stringContaining('Қасымов Әли')]);
  expect(await listed('weighed')).toEqual([expect.stringMatching(/Өмірзақов.* 45.25 /)]);

  await expect(run('entries', 'withdraw', 'cup', '4', '99')).rejects.toThrow('99, so nothing was changed');
  await expect(run('entries', 'weigh', 'cup', '4', '300')).rejects.toThrow('from 20 to 150 kg');
  expect(await listed('accepted')).toHaveLength(10);
});

test('ring staff are named and dismissed', async ({ site }) => {
  await site.publish(CUP);
  const official = await site.signIn();
  expect(await run('tournaments')).toMatch(/cup +Кубок Шымкента/);
  await run('staff', 'add', 'cup', official.phone);
  expect(await run('staff', 'list', 'cup')).toContain(official.phone);
  expect((await official.ok.get('/me')).staffTournamentIds).toEqual(['cup']);
  await run('staff', 'remove', 'cup', official.phone);
  expect((await official.ok.get('/me')).staffTournamentIds).toEqual([]);
});

test('a claim is listed and undone', async ({ site }) => {
  await site.publish(CUP);
  const boxer = await site.signIn();
  await boxer.ok.put('/me/role', { role: 'boxer', boxerId: 'b1', birthDate: '2012-03-05' });
  expect(await run('claims', 'list')).toContain(`b1  Қасымов Әли  Барыс  ${boxer.phone}`);
  await run('claims', 'undo', 'b1');
  expect(await boxer.ok.get('/me')).toMatchObject({ role: 'spectator', boxerId: null });
});

test('users’ text cannot act on the terminal, and an argument cannot change the route', async ({
  desk,
  site,
}) => {
  await site.publish({
    ...CUP,
    boxers: CUP.boxers.map((boxer) => ({ ...boxer, name: 'А\u202eли' })),
  } as typeof CUP);
  expect(await run('clubs', 'boxers', 'barys')).toContain('Қасымов А\\u202eли');
  await expect(desk.load({ boxers: BOXERS.replace('Ким', '\u001b[2JКим') })).rejects.toThrow(
    '"\\u001b[2JКим"',
  );
  await expect(run('claims', 'undo', '../tournaments/cup')).rejects.toThrow('is not an id');
});

test('a missing or wrong key, a stopped server and a bad address each say what to do', async ({ site }) => {
  vi.stubEnv('ORGANIZER_KEY', '');
  await expect(run('clubs', 'list')).rejects.toThrow('Set ORGANIZER_KEY');
  vi.stubEnv('ORGANIZER_KEY', 'another');
  await expect(run('clubs', 'list')).rejects.toThrow('The organizer key is missing or wrong.');
  await site.api.close();
  await expect(run('clubs', 'list')).rejects.toThrow(`No Boxing Tournament server answers at ${site.url}`);
  vi.stubEnv('SERVER_URL', site.url.replace('http://', ''));
  await expect(run('clubs', 'list')).rejects.toThrow('SERVER_URL must be an address');
});

test('only the organizer sees a club’s birth dates and the participant numbers', async ({ site }) => {
  await site.publish(CUP);
  const user = await site.signIn();
  for (const path of ['/organizer/clubs/barys/boxers', '/organizer/tournaments/cup/numbers'])
    expect([(await site.guest.get(path)).status, (await user.get(path)).status]).toEqual([401, 403]);
});

test('participant numbers are stored with their document, or neither is', async ({ site }) => {
  const { id, ...document } = CUP;
  const path = `/organizer/tournaments/${id}`;
  const own = { number: 7, boxerId: document.boxers[0].id };
  for (const second of [own, { number: 8, boxerId: 'stranger' }]) {
    expect((await site.organizer.put(path, { ...document, numbers: [own, second] })).status).toBe(422);
    expect((await site.organizer.get(path)).status).toBe(404);
  }
  await site.organizer.ok.put(path, { ...document, numbers: [own] });
  await site.organizer.ok.put(path, { name: 'Кубок Тараза' });
  expect(await site.organizer.ok.get(`${path}/numbers`)).toEqual({ numbers: [own] });
});
