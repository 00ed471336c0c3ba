import { at, lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ATHLETE, signInCoach, signInStaff } from './support/club';
import { startSite, type Client, type Site } from './support/site';

let site: Site;
beforeAll(async () => {
  site = await startSite();
  await site.publish(tournamentOf('t', [lines('b', 8)]));
});
afterAll(() => site.close());

const claim = (user: Client, boxerId: string, birthDate = '2012-03-05') =>
  user.put('/me/role', { role: 'boxer', boxerId, birthDate });

test.each([
  '2012-03-05',
  '05.03.2012',
  '5.3.2012',
  ' 05/03/2012 ',
  '05,03,2012',
  '05032012',
  '05.03.2012 г.',
])('the birth date typed as "%s" claims the profile and follows it', async (typed) => {
  const user = await site.signIn();
  expect((await claim(user, 'b1', typed)).body).toMatchObject({
    role: 'boxer',
    boxerId: 'b1',
    roleChosen: true,
  });
  expect((await user.ok.get('/follows')).follows.map(({ id }) => id)).toEqual(['b1']);
  expect(JSON.stringify([await user.ok.get('/me'), await user.ok.get('/boxers/b1')])).not.toContain(
    '2012-03-05',
  );
  await user.ok.put('/me/role', { role: 'spectator' });
});

test('a boxer has one account until the organizer undoes the claim', async () => {
  const users = [await site.signIn(), await site.signIn()];
  const replies = await Promise.all(users.map((user) => claim(user, 'b2')));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  const [holder, other] = replies[0].status === 200 ? users : users.reverse();
  expect((await site.organizer.ok.get('/organizer/claims')).claims).toMatchObject([
    { phone: holder.phone, boxerId: 'b2' },
  ]);

  await site.organizer.ok.delete('/organizer/claims/b2');
  expect(await holder.ok.get('/me')).toMatchObject({ role: 'spectator', boxerId: null });
  expect((await claim(other, 'b2')).status).toBe(200);
});

test('a boxer who is not public cannot be claimed', async () => {
  const { id } = await (await signInCoach(site)).ok.post('/roster', ATHLETE);
  expect((await claim(await site.signIn(), id, ATHLETE.birthDate)).status).toBe(404);
});

test('a profile takes twenty tries a day, whoever makes them', async () => {
  for (let account = 0; account < 4; account++) {
    const user = await site.signIn();
    for (let tries = 0; tries < 5; tries++) expect((await claim(user, 'b3', '2012-01-01')).status).toBe(422);
  }
  expect((await claim(await site.signIn(), 'b3')).body.code).toBe('too_many_claims');
});

test('an approval is for one club, and taking it back works at once', async () => {
  const coach = await signInCoach(site, 'alau', false);
  const approve = (approved: boolean) =>
    site.organizer.ok.put('/organizer/coaches', {
      phone: `8${coach.phone.slice(2)}`,
      clubId: 'alau',
      approved,
    });
  const waiting = async () => (await site.organizer.ok.get('/organizer/coaches?approved=false')).coaches;
  expect(await waiting()).toMatchObject([{ phone: coach.phone, club: { name: 'Алау' } }]);
  await coach.ok.patch('/me', { coachApproved: true, clubId: 'barys' });
  expect((await coach.get('/roster')).body.code).toBe('coach_not_approved');

  await approve(true);
  expect(await waiting()).toEqual([]);
  expect((await coach.get('/roster')).status).toBe(200);
  await coach.ok.put('/me/role', { role: 'coach', clubId: 'barys' });
  expect((await coach.get('/roster')).status).toBe(403);
  await coach.ok.put('/me/role', { role: 'coach', clubId: 'alau' });
  await approve(false);
  expect((await coach.get('/roster')).status).toBe(403);
});

test('the organizer adds and renames a club, and a coach can choose only a known one', async () => {
  const user = await site.signIn();
  expect((await user.put('/me/role', { role: 'coach', clubId: 'aq' })).status).toBe(404);
  await site.organizer.ok.put('/organizer/clubs/aq', { name: 'Ақ', city: 'Орал' });
  await site.organizer.ok.put('/organizer/clubs/aq', { name: 'Ақ жол' });
  expect((await site.guest.ok.get('/clubs')).clubs[0]).toEqual({ id: 'aq', name: 'Ақ жол', city: 'Орал' });
  expect((await user.ok.put('/me/role', { role: 'coach', clubId: 'aq' })).club.name).toBe('Ақ жол');
});

test('ring staff call, score, correct and cancel, but see no hidden pair', async () => {
  const staff = await signInStaff(site, 't');
  const patch = (id: string, body: object) => staff.patch(`/organizer/bouts/t-k1-${id}`, body);
  expect((await staff.ok.get('/me')).staffTournamentIds).toEqual(['t']);
  for (const body of [
    { status: 'preparing' },
    { status: 'called' },
    { status: 'finished', winnerId: 'b1', resultType: 'rsc' },
    { winnerId: 'b2' },
  ])
    expect((await patch('r1p0', body)).body).toMatchObject(body);
  expect((await patch('r1p1', { status: 'cancelled' })).status).toBe(200);

  expect((await patch('r2p0', {})).body.code).toBe('bout_hidden');

  await site.organizer.ok.put('/organizer/staff', { phone: staff.phone, tournamentId: 't', approved: false });
  expect((await patch('r1p2', { status: 'called' })).status).toBe(403);
});

test('an account gets five tries a day, and a date that is no date spends none', async () => {
  const user = await site.signIn();
  expect((await claim(user, 'b4', '31.02.2012')).body.fields).toEqual({ birthDate: 'date' });
  for (let tries = 0; tries < 5; tries++)
    expect((await claim(user, 'b4', '2012-01-01')).body.code).toBe('wrong_birth_date');
  expect(await claim(user, 'b4')).toMatchObject({ status: 429, body: { retryAfterSeconds: 86_400 } });
  await site.setClock(at('09:00', 1));
  expect((await claim(user, 'b4')).status).toBe(200);
});
