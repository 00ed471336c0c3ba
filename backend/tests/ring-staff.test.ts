import { at, listedId as bout, pairListOf } from '@boxing/core/tests/support/tournaments';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { follower, typesOf } from './support/alerts';
import { signInStaff } from './support/club';
import { startSite, type Client, type Site } from './support/site';

let site: Site;
let staff: Client;
beforeEach(async () => {
  site = await startSite();
  await site.publish(pairListOf(5));
  staff = await signInStaff(site, 't');
});
afterEach(() => site.close());

const patch = (number: number, body: object) => staff.patch(`/organizer/bouts/${bout(number)}`, body);
const pause = (until: unknown, ring = 1) =>
  staff.put(`/organizer/tournaments/t/rings/${ring}/break`, { until });
const scheduleOf = (from: Site) => from.guest.ok.get('/tournaments/t/schedule');

test("staff reorder today's bouts and call a break, and a server that starts later sees the same", async () => {
  for (const [number, body] of [
    [1, { ring: 2 }],
    [2, { place: 3 }],
    [5, { place: 1, status: 'preparing' }],
    [3, { redCorner: 'b3' }],
  ] as const)
    expect((await patch(number, body)).status).toBe(200);
  await pause(at('10:30'));
  const schedule = await scheduleOf(site);
  expect(schedule.bouts.map(({ ring, number, estimatedAt }) => [ring, number, estimatedAt])).toEqual([
    [1, 5, at('10:30')],
    [1, 3, at('10:40')],
    [1, 4, at('10:50')],
    [1, 2, at('11:00')],
    [2, 1, null],
  ]);
  expect(schedule.bouts[1]).toMatchObject({ redBoxerId: 'b3', blueBoxerId: 'r3' });
  expect((await site.guest.ok.get('/boxers/r4')).standing.nextBout.breakUntil).toBe(at('10:30'));

  const restarted = await startSite({ engine: site.context.engine });
  onTestFinished(restarted.close);
  await restarted.publish(pairListOf(5));
  expect(await scheduleOf(restarted)).toEqual(schedule);
});

test("staff move no bout to another day, off the schedule, or on a day that is not today's", async () => {
  await site.patchBout(bout(5), { day: '2027-03-13' });
  for (const [number, body] of [
    [1, { day: '2027-03-13' }],
    [1, { ring: null }],
    [5, { ring: 2 }],
    [5, { place: 1 }],
  ] as const)
    expect((await patch(number, body)).status).toBe(403);
});

test('a break needs a ring of the tournament and an end within a day', async () => {
  for (const until of [at('08:59'), at('09:01', 1), '13:00', undefined])
    expect(Object.keys((await pause(until)).body.fields)).toEqual(['until']);
  expect((await pause(at('10:30'), 4)).status).toBe(404);
});

test('a place, a corner and a repeated call that make no sense are refused by name', async () => {
  await site.score(bout(1), 'r1');
  for (const body of [{ place: 2 }, { place: 0 }, { redCorner: 'r2' }, { repeatCall: true }])
    expect(Object.keys((await patch(1, body)).body.fields)).toEqual(Object.keys(body));
});

test("a write with `ifVersion` does not overwrite somebody else's result", async () => {
  const { version } = (await patch(1, { status: 'called' })).body;
  await patch(2, { status: 'called' });
  expect((await patch(1, { winnerId: 'r1', ifVersion: version })).status).toBe(200);
  expect(await patch(1, { winnerId: 'b1', ifVersion: version })).toMatchObject({
    status: 409,
    body: { code: 'bout_changed' },
  });
  expect((await site.guest.ok.get(`/bouts/${bout(1)}`)).winnerId).toBe('r1');
});

test('swapping the corners keeps the result and alerts nobody', async () => {
  await site.score(bout(1), 'r1');
  const parent = await follower(site, ['r1', 'r5']);
  for (const number of [1, 5]) await patch(number, { redCorner: `b${number}` });
  expect(await site.guest.ok.get(`/bouts/${bout(1)}`)).toMatchObject({ redBoxerId: 'b1', winnerId: 'r1' });
  expect(await typesOf(parent)).toEqual([]);
});

test('the search row and the web card give a start before the opening', async () => {
  const [row] = (await site.guest.ok.get(`/boxers?q=${encodeURIComponent('Жұмабаев')}`)).matches;
  expect(row.standing).toMatchObject({
    state: 'queued',
    nextBout: { estimatedAt: at('10:20'), opensAt: at('10:00') },
  });
  expect(await (await fetch(`${site.url}/b/r3`)).text()).toMatch(/≈\s10:20.*пара №3.*Начало боёв в 10:00/s);
});
