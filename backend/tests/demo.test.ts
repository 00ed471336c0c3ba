import { at, FIRST_DAY } from '@boxing/core/tests/support/tournaments';
import { DAY, HOUR, MINUTE } from '@boxing/core/time';
import { allBouts } from '@boxing/core/tournament/records';
import type { NetworkInterfaceInfo } from 'node:os';
import { expect, onTestFinished, test } from 'vitest';
import { networkAddresses } from '../commands/demo';
import { DEMO_PHONES } from '../demo/accounts';
import { startDemo } from './support/demo';
import { clientOf, ORGANIZER_KEY, startSite } from './support/site';

async function demoAt(now: string) {
  const demo = await startDemo(now);
  onTestFinished(demo.close);
  const bouts = (id = 'cup-1') => allBouts(demo.catalog.views.get(id)!.state);
  const ongoing = async () => (await demo.guest.ok.get('/tournaments?status=ongoing')).tournaments;
  return { ...demo, bouts, ongoing };
}

test('it opens with past, coming and running tournaments, histories, medals, pair lists, a break and a late ring', async () => {
  const { guest, catalog, bouts, clock } = await demoAt(at('14:00'));
  const { tournaments } = await guest.ok.get('/tournaments');
  expect(
    tournaments
      .map(({ status }: { status: string }) => status)
      .sort()
      .join(),
  ).toBe('finished,finished,finished,ongoing,upcoming');
  const view = catalog.views.get('cup-1')!;
  expect(view.participants().size).toBeGreaterThan(380);
  expect(view.categories().some(({ id }) => view.bracket(id).medals.length === 4)).toBe(true);
  expect(new Set(view.categories().map(({ sex }) => sex)).size).toBe(2);
  expect(
    [...view.participants().keys()].filter((id) => catalog.runsOf(id).length > 1).length,
  ).toBeGreaterThan(300);

  for (const { calledAt, finishedAt } of bouts().filter((bout) => bout.calledAt && bout.finishedAt)) {
    expect(finishedAt! - calledAt!).toBeGreaterThan(MINUTE);
    expect(finishedAt).toBeLessThanOrEqual(clock.now());
  }
  const { bouts: listed, queues } = view.schedule(clock.now(), { day: FIRST_DAY });
  const untimedOn = (ring) => listed.filter((bout) => bout.ring === ring && !bout.plannedAt).length;
  expect([1, 2, 3].map((ring) => untimedOn(ring) > 30)).toEqual([true, false, true]);
  expect(queues.map(({ breakUntil }) => breakUntil)).toEqual([null, null, at('14:11')]);
  const delays = listed.flatMap(({ estimatedAt, plannedAt }) =>
    estimatedAt && plannedAt ? [Date.parse(estimatedAt) - Date.parse(plannedAt)] : [],
  );
  expect(Math.max(...delays)).toBeGreaterThan(15 * MINUTE);
});

test.each(['09:30', '23:57', '00:01'])(
  'started at %s, it shows a newcomer the suggested boxer preparing, in the ring and with a result',
  async (time) => {
    const demo = await demoAt(at(time));
    const { id, standing } = await demo.suggested();
    const newcomer = await demo.signIn('+77015550101');
    await newcomer.ok.post('/follows', { boxerId: id });

    const seen = new Set<string>();
    for (let waited = 0; waited < 9 * MINUTE && !seen.has('finished'); waited += 15_000) {
      await demo.pass(15_000);
      seen.add((await demo.guest.ok.get(`/bouts/${standing.nextBout.id}`)).status);
    }
    expect([...seen].slice(-3)).toEqual(['preparing', 'called', 'finished']);
    const { notifications } = await newcomer.ok.get('/notifications');
    expect(notifications.map(({ type }: { type: string }) => type)).toEqual(
      expect.arrayContaining(['ring', 'result']),
    );
  },
);

test('it always has a near bout, through a day, with walkovers, stoppages and moves, and after a month asleep', async () => {
  const demo = await demoAt(at('20:00'));
  for (let passed = 0; passed < DAY; passed += 37 * MINUTE) {
    await demo.pass(37 * MINUTE);
    const { nextBout } = (await demo.suggested()).standing;
    expect(Date.parse(nextBout.estimatedAt ?? nextBout.plannedAt) - demo.clock.now()).toBeLessThan(
      10 * MINUTE,
    );
    expect((await demo.ongoing()).length).toBeLessThanOrEqual(2);
  }
  const played = [...demo.bouts('cup-1'), ...demo.bouts('cup-2')];
  expect(played.every(({ status }) => status === 'finished')).toBe(true);
  expect(played.map(({ resultType }) => resultType)).toEqual(expect.arrayContaining(['points', 'wo', 'rsc']));
  expect(played.some(({ movedFrom, ring }) => movedFrom && movedFrom.ring !== ring)).toBe(true);

  await demo.pass(30 * DAY + 3 * HOUR);
  expect((await demo.suggested()).standing.nextBout.estimatedAt).not.toBeNull();
  expect(await demo.ongoing()).toHaveLength(1);
  expect((await demo.guest.ok.get('/tournaments?status=upcoming')).tournaments).toHaveLength(1);
});

test('now and then a result is entered wrongly and corrected', async () => {
  const demo = await demoAt(at('14:00'));
  const corrected: string[] = [];
  demo.catalog.onChange(({ tournaments }) => {
    for (const { before, after } of tournaments)
      for (const { id, winnerId } of before?.schedule(demo.clock.now()).bouts ?? [])
        if (winnerId && after!.bout(id)!.winnerId !== winnerId) corrected.push(id);
  });
  for (let passed = 0; passed < 3 * HOUR && corrected.length === 0; passed += 20_000) await demo.pass(20_000);
  expect(corrected).toHaveLength(1);
});

test('the coach can enter a boxer, and the boxer’s own bout is near', async () => {
  const demo = await demoAt(at('14:00'));
  const coach = await demo.signIn(DEMO_PHONES.coach);
  const entered = demo.catalog.views.get('turkistan')!.state.entries;
  const { id } = (await coach.ok.get('/roster')).boxers.find(({ id }: { id: string }) => !entered.has(id));
  const athletes = [{ boxerId: id, declaredWeightKg: 50, level: 'novice' }];
  await coach.ok.post('/entries', { tournamentId: 'turkistan', athletes });

  const boxer = await demo.signIn(DEMO_PHONES.boxer, 'kk');
  const [own] = (await boxer.ok.get('/follows')).follows;
  expect(await boxer.ok.get('/me')).toMatchObject({ role: 'boxer', boxerId: own.id, lang: 'kk' });
  expect(own.standing.nextBout.boutsAhead).toBeLessThanOrEqual(2);
});

test('the rings carry on from whatever the visiting official does', async () => {
  const demo = await demoAt(at('14:00'));
  const official = await demo.signIn(DEMO_PHONES.official);
  const patch = (id: string, body: object) => official.ok.patch(`/organizer/bouts/${id}`, body);
  const [scored, cancelled, ...called] = demo
    .bouts()
    .filter((bout) => bout.public && bout.status === 'scheduled');
  await patch(scored!.id, { status: 'finished', winnerId: scored!.blueBoxerId, resultType: 'ko' });
  await patch(cancelled!.id, { status: 'cancelled' });
  for (const { id } of called.slice(0, 4)) await patch(id, { status: 'called' });
  const final = demo.catalog.views
    .get('cup-1')!
    .schedule(demo.clock.now())
    .bouts.find(({ stage, status }) => stage === 0 && status === 'finished')!;
  await patch(final.id, { status: 'scheduled' });

  for (let hours = 0; hours < 6; hours++) await demo.pass(HOUR);
  expect((await demo.guest.ok.get('/tournaments/cup-1')).status).toBe('finished');
  expect(await demo.guest.ok.get(`/bouts/${scored!.id}`)).toMatchObject({
    winnerId: scored!.blueBoxerId,
    resultType: 'ko',
  });
  expect((await demo.guest.ok.get(`/bouts/${final.id}`)).status).toBe('finished');
  expect((await official.ok.get('/me')).staffTournamentIds).toContain('cup-2');
});

test('the demo has no control routes and no organizer, and no other server gives out codes', async () => {
  const demo = await demoAt(at('14:00'));
  expect((await demo.guest.post('/stand-in/clock', { now: at('15:00') })).status).toBe(404);
  expect((await clientOf(demo.url, ORGANIZER_KEY).get('/organizer/clubs')).status).toBe(401);

  const site = await startSite();
  onTestFinished(site.close);
  expect(await site.guest.ok.get('/demo')).toEqual({ demo: null });
  expect((await site.guest.get('/demo/message?phone=87015550101')).status).toBe(404);
});

test('a phone is offered the Wi-Fi address first, and never loopback or IPv6', () => {
  const one = (address: string, family = 'IPv4', internal = false) => [
    { address, family, internal } as NetworkInterfaceInfo,
  ];
  const interfaces = {
    lo: one('127.0.0.1', 'IPv4', true),
    docker: one('172.17.0.1'),
    v6: one('fe80::1', 'IPv6'),
    wifi: one('192.168.1.7'),
  };
  expect(networkAddresses('8080', interfaces)).toEqual(['http://192.168.1.7:8080', 'http://172.17.0.1:8080']);
});
