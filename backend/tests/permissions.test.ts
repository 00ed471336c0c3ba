import { lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ATHLETE, batchOf, signInCoach, signInStaff, upcomingTournament } from './support/club';
import { startSite, type Client, type Site } from './support/site';

/** Everything that the writes aim at belongs to the club `barys` or to the tournaments `t` and `u`. */
const OUTSIDERS = [
  'guest',
  'follower',
  'boxer',
  'waiting coach',
  "another club's coach",
  "another tournament's staff",
];

let site: Site;
let claimed = 0;
const entitled: Record<string, Client> = {};
const aims = { boxerId: '', photoId: '' };
const image = (
  await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer()
).toString('base64');

/** Each is a new account, since some writes end the account that makes them. */
const outsiders: Record<string, () => Promise<Client>> = {
  guest: async () => site.guest,
  async follower() {
    const user = await site.signIn();
    await user.ok.post('/follows', { boxerId: 'b1' });
    return user;
  },
  async boxer() {
    const user = await site.signIn();
    await user.ok.put('/me/role', { role: 'boxer', boxerId: `c${++claimed}`, birthDate: '2012-03-05' });
    return user;
  },
  'waiting coach': () => signInCoach(site, 'barys', false),
  "another club's coach": () => signInCoach(site, 'alau'),
  "another tournament's staff": () => signInStaff(site, 'other'),
};

const ANYBODY = [200, 200, 200, 200, 200, 200];
const ANY_ACCOUNT = [401, 200, 200, 200, 200, 200];
const ANY_COACH = [401, 403, 403, 403, 200, 403];
/** To another club, a boxer who is not public does not exist. */
const OWN_COACH = [401, 403, 403, 403, 404, 403];
const NOBODY = [401, 403, 403, 403, 403, 403];

interface Row {
  /** By outsider, in the order of `OUTSIDERS`. */
  expected: number[];
  /** Who makes the same call last, to show that only the caller was wrong. */
  by?: 'coach' | 'staff' | 'organizer';
  path?: () => string;
  body?: () => unknown;
}

let phones = 0;
const newPhone = () => `+7702${String(++phones).padStart(7, '0')}`;
const ofCoach = (path: () => string, body?: () => unknown): Row => ({
  expected: OWN_COACH,
  by: 'coach',
  path,
  body,
});
const ofOrganizer = (path: string, body?: unknown): Row => ({
  expected: NOBODY,
  by: 'organizer',
  path: () => `/organizer${path}`,
  body: () => body,
});

/** In an order in which each entitled write finds what it needs. */
const TABLE: Record<string, Row> = {
  'POST /stand-in/clock': { expected: ANYBODY, body: () => ({ now: '2027-03-12T09:00:00+05:00' }) },
  'POST /auth/code': { expected: ANYBODY, body: () => ({ phone: newPhone() }) },
  'POST /auth/verify': {
    expected: ANYBODY.map(() => 422),
    body: () => ({ phone: newPhone(), code: '000000' }),
  },
  'POST /auth/sign-out': { expected: ANY_ACCOUNT },
  'PATCH /me': { expected: ANY_ACCOUNT, body: () => ({ lang: 'kk' }) },
  'PUT /me/device': { expected: ANY_ACCOUNT, body: () => ({ pushToken: 'token' }) },
  'PUT /me/role': { expected: ANY_ACCOUNT, body: () => ({ role: 'spectator' }) },
  'DELETE /me': { expected: ANY_ACCOUNT },
  'POST /follows': { expected: ANY_ACCOUNT, body: () => ({ boxerId: 'b2' }) },
  'DELETE /follows/{boxerId}': { expected: ANY_ACCOUNT, path: () => '/follows/b1' },
  'POST /notifications/read': { expected: ANY_ACCOUNT },
  'POST /notifications/test': { expected: ANY_ACCOUNT },

  'POST /club/follows': { expected: ANY_COACH },
  'POST /roster': { expected: ANY_COACH, body: () => ATHLETE },
  'PUT /roster/{id}': ofCoach(
    () => `/roster/${aims.boxerId}`,
    () => ({ ...ATHLETE, name: 'Дана' }),
  ),
  'POST /roster/{id}/photos': ofCoach(
    () => `/roster/${aims.boxerId}/photos`,
    () => ({ image }),
  ),
  'DELETE /roster/{id}/photos/{photoId}': ofCoach(() => `/roster/${aims.boxerId}/photos/${aims.photoId}`),
  'POST /entries': ofCoach(
    () => '/entries',
    () => batchOf('u', aims.boxerId),
  ),
  'DELETE /entries/{tournamentId}/{boxerId}': ofCoach(() => `/entries/u/${aims.boxerId}`),
  'DELETE /roster/{id}': { expected: NOBODY, by: 'coach', path: () => '/roster/b1' },

  'PATCH /organizer/bouts/{id}': { ...ofOrganizer('/bouts/t-k1-r1p0', { status: 'preparing' }), by: 'staff' },
  'PUT /organizer/tournaments/{id}/rings/{ring}/break': {
    ...ofOrganizer('/tournaments/t/rings/1/break', { until: null }),
    by: 'staff',
  },
  'PUT /organizer/tournaments/{id}': ofOrganizer('/tournaments/t', { name: 'Кубок' }),
  'PUT /organizer/clubs/{id}': ofOrganizer('/clubs/barys', { name: 'Барыс-2' }),
  'PUT /organizer/coaches': ofOrganizer('/coaches', { phone: newPhone(), clubId: 'barys', approved: true }),
  'PUT /organizer/staff': ofOrganizer('/staff', { phone: newPhone(), tournamentId: 't', approved: true }),
  'DELETE /organizer/claims/{id}': ofOrganizer('/claims/b3'),
  'PATCH /organizer/tournaments/{id}/entries/{boxerId}': ofOrganizer('/tournaments/t/entries/b1', {
    weighedKg: 45,
  }),
  'DELETE /organizer/tournaments/{id}/entries/{boxerId}': ofOrganizer('/tournaments/t/entries/b4'),
  'DELETE /organizer/bouts/{id}': ofOrganizer('/bouts/t-k1-r1p1'),
  'DELETE /organizer/categories/{id}': ofOrganizer('/categories/t-k2'),
  'DELETE /organizer/tournaments/{id}': ofOrganizer('/tournaments/u'),
};

beforeAll(async () => {
  site = await startSite();
  await site.publish(tournamentOf('t', [lines('b', 4), []]));
  await site.publish(tournamentOf('other', [lines('c', 64)]));
  await site.publish(upcomingTournament('u'));
  await (await site.signIn()).ok.put('/me/role', { role: 'boxer', boxerId: 'b3', birthDate: '2012-03-05' });
  Object.assign(entitled, {
    coach: await signInCoach(site),
    staff: await signInStaff(site, 't'),
    organizer: site.organizer,
  });
  aims.boxerId = (await entitled.coach.ok.post('/roster', ATHLETE)).id;
  aims.photoId = (await entitled.coach.ok.post(`/roster/${aims.boxerId}/photos`, { image })).photos[0].id;
});
afterAll(() => site.close());

const guarded = () =>
  Promise.all([
    ...['/roster', '/entries'].map(entitled.coach.ok.get),
    ...['/organizer/tournaments/t', '/organizer/clubs', '/organizer/staff?tournamentId=t'].map(
      site.organizer.ok.get,
    ),
  ]);

test('the table holds every write route that the server has, and no other', async () => {
  const { paths } = await site.guest.ok.get('/openapi.json');
  const writes = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods)
      .filter((method) => method !== 'get')
      .map((method) => `${method.toUpperCase()} ${path.replace('/api', '')}`),
  );
  expect(Object.keys(TABLE).sort()).toEqual(writes.sort());
});

test.each(Object.entries(TABLE))(
  '%s obeys only those entitled to it',
  async (route, { expected, by, path, body }) => {
    const [method, plainPath] = route.split(' ');
    const statusFor = async (client: Client) =>
      (await client.call(method, path?.() ?? plainPath, body?.())).status;
    const before = await guarded();
    const statuses = [];
    for (const name of OUTSIDERS) statuses.push([name, await statusFor(await outsiders[name]())]);
    expect(statuses).toEqual(OUTSIDERS.map((name, index) => [name, expected[index]]));
    if (by === 'organizer')
      for (const insider of [entitled.coach, entitled.staff]) expect(await statusFor(insider)).toBe(403);
    expect(await guarded()).toEqual(before);

    if (by) expect(await statusFor(entitled[by])).toBe(200);
  },
);
