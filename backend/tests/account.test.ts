import { at, lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { MAX_FOLLOWS } from '@boxing/core/vocabulary';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { follows } from '../database/schema/follows';
import { follow } from '../services/follows';
import { startSite, type Site } from './support/site';

let site: Site;
beforeAll(async () => {
  site = await startSite();
  await site.publish(
    tournamentOf('t', [lines('a', 4), lines('b', 256)], { bouts: tournamentOf('t', [lines('a', 4)]).bouts }),
  );
});
afterAll(() => site.close());

test('following needs a sign-in, and then gives the time, ring, opponent and result', async () => {
  expect((await site.guest.post('/follows', { boxerId: 'a1' })).status).toBe(401);
  const user = await site.signIn();
  await user.ok.post('/follows', { boxerId: 'a1' });
  expect((await user.ok.post('/follows', { boxerId: 'a1' })).follows).toMatchObject([
    {
      id: 'a1',
      standing: {
        nextBout: { plannedAt: at('10:00'), ring: 1, boutsAhead: 0, opponent: { id: 'a2', surname: 'Ким' } },
      },
    },
  ]);
  await site.score('t-k1-r1p0', 'a1', 'rsc');
  expect((await user.ok.get('/follows')).follows[0].standing.lastBout).toMatchObject({
    winnerId: 'a1',
    resultType: 'rsc',
  });
  expect((await user.ok.delete('/follows/a1')).follows).toEqual([]);
});

test('follows stop at the limit', async () => {
  const user = await site.signIn();
  const { id } = await user.ok.get('/me');
  await site.context.db.transaction((tx) => follow(site.context, tx, id, lines('b', MAX_FOLLOWS)));
  expect((await user.post('/follows', { boxerId: 'a1' })).body.code).toBe('too_many_follows');
  expect((await user.ok.get('/follows')).follows).toHaveLength(MAX_FOLLOWS);
});

test('changing the account changes preferences only', async () => {
  const user = await site.signIn();
  const me = await user.ok.patch('/me', {
    lang: 'kk',
    leadMinutes: 10,
    alertTypes: ['ring'],
    role: 'coach',
    coachApproved: true,
    boxerId: 'a1',
  });
  expect(me).toMatchObject({
    lang: 'kk',
    leadMinutes: 10,
    alertTypes: ['ring'],
    role: 'spectator',
    coachApproved: false,
    boxerId: null,
  });
  expect(await user.ok.get('/me')).toEqual(me);
  for (const leadMinutes of [4, 121])
    expect((await user.patch('/me', { leadMinutes })).body.fields).toEqual({ leadMinutes: 'lead' });
});

test("signing out ends that device's token and stream, and leaves the other device signed in", async () => {
  const first = await site.signIn();
  await site.setClock(at('09:02'));
  const second = await site.signIn(first.phone);
  const stream = await first.stream('/events');
  await first.ok.post('/auth/sign-out');
  await stream.ended;
  expect([
    (await first.get('/me')).status,
    (await first.stream('/events')).status,
    (await second.get('/me')).status,
  ]).toEqual([401, 401, 200]);
});

test('deleting an account removes its sign-ins and follows, and leaves the boxer', async () => {
  const user = await site.signIn();
  const { id } = await user.ok.get('/me');
  await user.ok.post('/follows', { boxerId: 'a3' });
  await user.ok.delete('/me');
  expect([(await user.get('/me')).status, (await site.guest.get('/boxers/a3')).status]).toEqual([401, 200]);
  expect(await site.context.db.$count(follows, eq(follows.userId, id))).toBe(0);
});
