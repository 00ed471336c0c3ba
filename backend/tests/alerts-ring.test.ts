import { at, lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { alertsOf, BOUT, follower, onePair, pass, textsOf, typesOf } from './support/alerts';
import { openTestEngine, startSite, clientOf, type Site } from './support/site';

let site: Site;
beforeEach(async () => void (site = await startSite()));
afterEach(() => site.close());

test('acceptance check 5: ten minutes after following, a ring alert names the ring and the opponent', async () => {
  await site.publish(onePair());
  await pass(site, '10:00');
  const parent = await follower(site, ['b1']);
  await site.setClock('2027-03-12T10:09:59+05:00');
  expect(await alertsOf(parent)).toEqual([]);

  await pass(site, '10:10');
  expect(await alertsOf(parent)).toMatchObject([
    {
      type: 'ring',
      boutId: BOUT,
      tournamentId: 't',
      sentAt: at('10:10'),
      text: 'Қасымов Әли: бой через 30 мин, в 10:40. Ринг 2 · пара №47. Соперник: Ким Артём.',
    },
  ]);
});

test("each user is alerted at their own lead time, in their language, from their boxer's side", async () => {
  await site.publish(onePair());
  const early = await follower(site, ['b2'], { leadMinutes: 90, lang: 'kk' });
  const late = await follower(site, ['b1'], { leadMinutes: 5 });
  await pass(site, '09:10', '10:34');
  expect(await textsOf(early)).toEqual([
    'Ким Артём: жекпе-жекке 1 сағ 30 мин қалды, басталуы 10:40. 2\u2011ринг · №47 жұп. Қарсыласы: Қасымов Әли.',
  ]);
  expect(await typesOf(late)).toEqual([]);
  await pass(site, '10:35');
  expect(await typesOf(late)).toEqual(['ring']);
});

test.each([
  ['preparing', 'готовится к выходу на ринг'],
  ['called', 'выход на ринг'],
])('a bout marked %s sends it at once, even with no planned time', async (status, words) => {
  await site.publish(onePair({ plannedTime: null }));
  const parent = await follower(site, ['b1']);
  await pass(site, '12:00');
  expect(await typesOf(parent)).toEqual([]);
  await site.patchBout(BOUT, { status });
  expect(await textsOf(parent, 'ring')).toEqual([expect.stringContaining(`Қасымов Әли: ${words}.`)]);
});

test('it comes once through slips of status, a replayed document, a new listing and following again', async () => {
  await site.publish({ ...onePair(), bouts: [] });
  const parent = await follower(site, ['b1', 'b2']);
  const [unlisted] = (await site.guest.ok.get('/categories/t-k1/bouts')).bouts;
  await site.patchBout(unlisted.id, { status: 'preparing' });
  await site.publish(onePair());
  await site.publish(onePair());
  for (const status of ['scheduled', 'called', 'scheduled', 'preparing'])
    await site.patchBout(BOUT, { status });
  await parent.ok.delete('/follows/b1');
  await pass(site, '10:10', '10:20');
  await parent.ok.post('/follows', { boxerId: 'b1' });
  expect(await alertsOf(parent, 'ring')).toHaveLength(1);
});

test('one that fell due while the server was down comes at the next start, and not at the one after', async () => {
  const engine = await openTestEngine();
  const first = await startSite({ engine });
  await first.publish(onePair());
  const { token } = await follower(first, ['b1']);
  await first.close();
  for (const time of ['10:20', '10:25']) {
    const next = await startSite({ engine, now: at(time) });
    const told = () => textsOf(clientOf(next.url, token));
    await expect.poll(told).not.toEqual([]);
    await next.alerts.runDue();
    expect(await told()).toEqual([expect.stringContaining('через 20 мин')]);
    await next.close();
  }
  await engine.close();
});

test('until it is sent, it moves with the planned time', async () => {
  await site.publish(onePair());
  const parent = await follower(site, ['b1']);
  await site.patchBout(BOUT, { plannedTime: '12:00' });
  await pass(site, '10:10', '11:29');
  expect(await textsOf(parent, 'ring')).toEqual([]);
  await site.patchBout(BOUT, { plannedTime: '11:45' });
  expect(await textsOf(parent, 'ring')).toEqual([expect.stringContaining('через 16 мин, в 11:45')]);
});

test('following inside the lead time, or lengthening it, sends it at once with the true time left', async () => {
  await site.publish(onePair());
  const cautious = await follower(site, ['b1'], { leadMinutes: 5 });
  await pass(site, '10:28');
  const newcomer = await follower(site, ['b1']);
  await cautious.ok.patch('/me', { leadMinutes: 60 });
  for (const user of [newcomer, cautious])
    expect(await textsOf(user)).toEqual([expect.stringContaining('через 12 мин')]);
});

test('a bout just after midnight is announced the evening before', async () => {
  await site.publish(onePair({ day: '2027-03-13', plannedTime: '00:10' }));
  const parent = await follower(site, ['b1']);
  await pass(site, '23:40');
  expect(await typesOf(parent)).toEqual(['ring']);
});

test('none is sent for a bout that is over or of a past day', async () => {
  await site.publish(tournamentOf('t', [lines('a', 2), lines('b', 2), lines('c', 2)]));
  await site.score('t-k1-r1p0', 'a1', 'wo');
  await site.patchBout('t-k2-r1p0', { status: 'cancelled' });
  const parent = await follower(site, ['a1', 'b1']);
  await pass(site, '10:00');
  await site.setClock(at('00:00', 1));
  await parent.ok.post('/follows', { boxerId: 'c1' });
  await site.patchBout('t-k3-r1p0', { status: 'preparing' });
  expect(await typesOf(parent)).toEqual([]);
});

test('none is sent for a hidden bout, until the write that makes it public', async () => {
  await site.publish(tournamentOf('t', [['b1', null, 'b2', 'b3']]));
  const parent = await follower(site, ['b1']);
  await pass(site, '10:05');
  await site.patchBout('t-k1-r2p0', { plannedTime: '10:15' });
  expect(await typesOf(parent)).toEqual([]);
  await site.score('t-k1-r1p1', 'b2');
  expect(await typesOf(parent)).toEqual(['bracket', 'ring']);
});

test('a withdrawal is told to both sides, and only a summons then brings the opponent to the ring', async () => {
  await site.publish(onePair());
  const [withdrawn, opponent] = [await follower(site, ['b1']), await follower(site, ['b2'])];
  await site.organizer.ok.patch('/organizer/tournaments/t/entries/b1', { status: 'withdrawn' });
  await pass(site, '10:10');
  expect([await textsOf(withdrawn), await textsOf(opponent)]).toEqual([
    ['Қасымов Әли: участие снято, боя не будет. Пара №47. Соперник: Ким Артём.'],
    ['Ким Артём: соперник снялся, решение объявят судьи. Пара №47. Соперник: Қасымов Әли.'],
  ]);
  await site.patchBout(BOUT, { status: 'preparing' });
  expect([await typesOf(withdrawn), await typesOf(opponent)]).toEqual([['schedule'], ['schedule', 'ring']]);
});
