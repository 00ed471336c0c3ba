import { at, listedId as bout, pairListOf } from '@boxing/core/tests/support/tournaments';
import { MINUTE } from '@boxing/core/time';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { alertsOf, follower, pass, textsOf, typesOf } from './support/alerts';
import { startSite, type Site } from './support/site';

// Bout n is `r<n>` against `b<n>`, and is expected to take 10 minutes.
let site: Site;
beforeEach(async () => void (site = await startSite({ now: at('08:00') })));
afterEach(() => site.close());

const logOf = async (user) =>
  (await alertsOf(user)).map(({ type, sentAt }) => `${sentAt.slice(11, 16)} ${type}`);
const pause = (until) =>
  site.organizer.ok.put('/organizer/tournaments/t/rings/1/break', { until: until && at(until) });

async function passMinutesUntil(time: string) {
  while (site.clock.now() < Date.parse(at(time)))
    await site.setClock(new Date(site.clock.now() + MINUTE).toISOString());
}

/** Enters the results of bouts `first` and on at these times, and no calls. */
async function results(times: string[], first = 1) {
  for (const [index, time] of times.entries()) {
    await pass(site, time);
    await site.score(bout(first + index), `r${first + index}`);
  }
}

test.each([
  ['the first row', { 1: '10:00' }],
  ['every row', '10:00'],
])('with the opening on %s, the ring alert goes by the estimate', async (_, times) => {
  await site.publish(pairListOf(20, times));
  const parent = await follower(site, ['r6']);
  await pass(site, '09:30');
  await results(['10:10']);
  expect(await logOf(parent)).toEqual([]);
  await results(['10:20'], 2);
  expect(await textsOf(parent)).toEqual([
    expect.stringContaining('бой через 30 мин, примерно в 10:50. Ринг 1 · пара №6.'),
  ]);
});

test('being next in a running queue sends it, however short the lead time', async () => {
  await site.publish(pairListOf(6));
  const parent = await follower(site, ['r3'], { leadMinutes: 5 });
  await results(['10:10']);
  expect(await logOf(parent)).toEqual(['10:10 ring']);
});

test('a pair that may be boxing unmarked is not told of a delay', async () => {
  await site.publish(pairListOf(6));
  const parent = await follower(site, ['r2']);
  await pass(site, '09:40');
  await results(['10:10']);
  await passMinutesUntil('10:29');
  expect(await logOf(parent)).toEqual(['09:40 ring']);
});

test('renumbering moves other starts too, and those who were told are told again', async () => {
  await site.publish(pairListOf(24));
  const [brought, pushed] = [
    await follower(site, ['r12'], { leadMinutes: 120 }),
    await follower(site, ['r3']),
  ];
  await pass(site, '09:50', '10:00');
  await site.patchBout(bout(12), { number: 2 });
  expect(await textsOf(brought, 'schedule')).toEqual([
    expect.stringMatching(/раньше.*примерно в 10:[12]0.*пара №2/),
  ]);
  expect(await typesOf(pushed)).toEqual(['ring']);
  await site.patchBout(bout(22), { number: 2 });
  expect(await textsOf(pushed, 'schedule')).toEqual([expect.stringMatching(/позже.*примерно в 10:40/)]);
});

test('a ring that is closed into another tells the old start and the new one', async () => {
  const document = pairListOf(9, { 1: '10:00', 7: '10:00' });
  for (const moved of document.bouts.slice(6)) Object.assign(moved, { ring: 2, number: moved.number - 6 });
  await site.publish(document);
  const parent = await follower(site, ['r8']);
  await pass(site, '09:45');
  for (const moved of document.bouts) moved.ring = 1;
  await site.publish(document);
  expect(await textsOf(parent, 'schedule')).toEqual([
    expect.stringContaining('Было: примерно в 10:10, ринг 2. Стало: примерно в 11:10, ринг 1. Пара №2.'),
  ]);
  await results(['10:10', '10:20', '10:30', '10:40']);
  expect(await logOf(parent)).toEqual(['09:45 ring', '09:45 schedule', '10:40 schedule']);
});

test('a parent who followed inside the lead time is told that the ring opens late', async () => {
  await site.publish(pairListOf(3, { 1: '10:00', 2: '10:10', 3: '10:20' }));
  await pass(site, '10:05');
  const parent = await follower(site, ['r3']);
  await passMinutesUntil('10:29');
  expect(await logOf(parent)).toEqual(['10:05 ring', '10:15 schedule']);
});

test('a stalled ring sends two delays, and one more when it runs again', async () => {
  await site.publish(pairListOf(6));
  const parent = await follower(site, ['r3']);
  await pass(site, '10:00');
  await site.patchBout(bout(1), { status: 'called' });
  await passMinutesUntil('11:30');
  await site.score(bout(1), 'r1');
  expect(await logOf(parent)).toEqual(['10:00 ring', '10:21 schedule', '10:36 schedule', '11:30 schedule']);
});

test('a break is told once the pause after the last alert is over, and the warning comes again after it', async () => {
  await site.publish(pairListOf(6));
  const parent = await follower(site, ['r5']);
  await results(['10:10']);
  await pause('12:00');
  await passMinutesUntil('12:05');
  expect(await logOf(parent)).toEqual(['10:10 ring', '10:20 schedule', '12:00 schedule']);
  expect((await textsOf(parent))[1]).toContain('примерно в 12:30. Перерыв до 12:00.');
});

test('a break that ends early is told at once', async () => {
  await site.publish(pairListOf(6));
  const parent = await follower(site, ['r3']);
  await pass(site, '09:50');
  await results(['10:10']);
  await pause('10:40');
  await pass(site, '10:12');
  await pause(null);
  expect(await logOf(parent)).toEqual(['09:50 ring', '10:10 schedule', '10:12 schedule']);
});

test('an alert of the last 15 minutes serves as the warning, and a wobble after that sends none', async () => {
  await site.publish(pairListOf(6));
  const parent = await follower(site, ['r4']);
  await pass(site, '10:00');
  await results(['10:10']);
  await pause('10:30');
  await passMinutesUntil('10:28');
  await pause('10:42');
  await passMinutesUntil('10:45');
  expect(await logOf(parent)).toEqual(['10:00 ring', '10:10 schedule']);
});

test.each([
  ['by its estimate', undefined, 'бой через 30 мин'],
  ['when it is summoned on a ring with no opening', 'preparing', 'готовится'],
  ['by the call, if nothing came before that', 'called', 'выход на ринг'],
])('a bout postponed to tomorrow with no time is warned of again %s', async (_, status, words) => {
  const document = pairListOf(4, { 1: '10:00', 4: status ? null : '10:00' });
  document.bouts[3].day = '2027-03-13';
  await site.publish(document);
  const parents = [await follower(site, ['r2']), await follower(site, ['r2'], { alertTypes: ['ring'] })];
  await pass(site, '09:45');
  await site.patchBout(bout(2), { day: '2027-03-13' });
  await pass(site, '10:00');
  for (const time of ['00:00', '09:00', '09:40']) await site.setClock(at(time, 1));
  if (status) await site.patchBout(bout(2), { status });
  await site.setClock(at('09:58', 1));
  for (const parent of parents)
    expect((await alertsOf(parent)).filter(({ sentAt }) => sentAt > '2027-03-13')).toMatchObject([
      { type: 'schedule', sentAt: at('09:40', 1), text: expect.stringContaining(words) },
    ]);
});

test('a withdrawal with no public bout, a return and a pair taken out of the draw are each told', async () => {
  const document = pairListOf(2);
  await site.publish(document);
  const [one, other] = [
    await follower(site, ['r1']),
    await follower(site, ['b1'], { alertTypes: ['schedule'] }),
  ];
  const enter = (status) => site.organizer.ok.patch('/organizer/tournaments/t/entries/r1', { status });
  await enter('withdrawn');
  await enter('accepted');
  await site.publish({ id: 't', categories: [{ id: 't-k1', draw: ['r1', null] }] });
  await enter('withdrawn');
  expect(await textsOf(other)).toEqual([
    expect.stringContaining('соперник снялся'),
    expect.stringContaining('бой всё же состоится'),
    'Ким Артём: пара убрана из жеребьёвки. Пара №1.',
  ]);
  expect((await textsOf(one)).at(-1)).toBe('Қасымов Әли: участие снято, боя не будет.');
});

test("the inbox is on the hall's clock, a test alert included", async () => {
  await site.publish({ ...pairListOf(2), utcOffset: '+06:00' });
  const parent = await follower(site, ['r1']);
  await pass(site, '08:30');
  await parent.ok.post('/notifications/test');
  expect((await alertsOf(parent)).map(({ sentAt }) => sentAt)).toEqual(
    Array(2).fill('2027-03-12T09:30:00+06:00'),
  );
});
