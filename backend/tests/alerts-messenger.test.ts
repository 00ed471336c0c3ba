import { at, lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { CONCURRENCY } from '../jobs/deliver';
import { alertsOf, BOUT, follower, onePair, pass, textsOf, typesOf } from './support/alerts';
import { openTestEngine, startSite } from './support/site';

const OPTED_IN = { messengerAlerts: true };
let engine, site, gateway;

/** A site whose messenger takes every code, and takes an alert when `gateway.answer` resolves. */
async function start() {
  const started = await startSite({
    engine,
    now: at('07:00'),
    messenger: {
      get carriesAlerts() {
        return gateway.carriesAlerts;
      },
      async send(message) {
        if (message.kind === 'code') return started.messenger.send(message);
        gateway.tried.push(message);
        await gateway.answer();
        gateway.taken.push(message);
      },
    },
  });
  return started;
}
const accept = async () => {};
const refuse = () => Promise.reject(new Error('The gateway answered 503.'));
const backlog = async () => (await site.guest.ok.get('/health')).alerts;

beforeEach(async () => {
  gateway = { carriesAlerts: true, answer: accept, tried: [], taken: [] };
  engine = await openTestEngine();
  site = await start();
});
afterEach(async () => {
  await site.close();
  await engine.close();
});

test('only those who opted in get a message, one for all the alerts of a write', async () => {
  await site.publish(tournamentOf('t', [['b1', null, 'b2', 'b3']]));
  const parent = await follower(site, ['b2'], OPTED_IN);
  await follower(site, ['b2']);
  await site.score('t-k1-r1p1', 'b2');
  await pass(site, '07:01');
  const text = (await textsOf(parent)).join('\n\n');
  expect(gateway.taken).toMatchObject([{ kind: 'alert', phone: parent.phone, lang: 'ru', text }]);
  expect(await backlog()).toEqual({ waiting: 0, oldestSeconds: 0 });
});

test('a long batch is cut, and says how much more the app holds', async () => {
  const document = tournamentOf('t', [lines('b', 32)]);
  await site.publish(document);
  await follower(site, lines('b', 24), OPTED_IN);
  await site.publish({ ...document, bouts: document.bouts.map((bout) => ({ ...bout, ring: 2 })) });
  await pass(site, '07:01');
  const paragraphs = gateway.taken[0].text.split('\n\n');
  expect([paragraphs.length, paragraphs.at(-1)]).toEqual([11, 'Ещё оповещений в приложении: 2.']);
});

test('a gateway that is not allowed to carry alerts gets none', async () => {
  gateway.carriesAlerts = false;
  await site.publish(onePair());
  await follower(site, ['b1'], OPTED_IN);
  await site.score(BOUT, 'b1');
  await pass(site, '07:01');
  expect(gateway.tried).toEqual([]);
});

test('a refused message is retried under one id, across a restart, and its correction waits behind it', async () => {
  gateway.answer = refuse;
  await site.publish(onePair());
  await follower(site, ['b1'], OPTED_IN);
  await site.score(BOUT, 'b1');
  await site.score(BOUT, 'b2');
  await pass(site, '07:00', '07:00', '07:01');
  expect(gateway.tried).toEqual([gateway.tried[0], gateway.tried[0]]);
  expect(await backlog()).toEqual({ waiting: 2, oldestSeconds: 60 });

  await site.close();
  gateway.answer = accept;
  site = await start();
  await pass(site, '07:05', '07:10');
  expect(gateway.taken).toMatchObject([gateway.tried[0], { text: expect.stringContaining('исправлен') }]);
});

test.each([
  ['has gone stale', () => pass(site, '10:21')],
  ['is for a bout that has since been boxed', () => site.score(BOUT, 'b1')],
  ['the user no longer wants', (parent) => parent.ok.patch('/me', { messengerAlerts: false })],
])('a waiting ring alert that %s is not sent', async (_, happen) => {
  gateway.answer = refuse;
  await site.publish(onePair());
  const parent = await follower(site, ['b1'], { ...OPTED_IN, alertTypes: ['ring'] });
  await pass(site, '10:10');
  await happen(parent);
  gateway.answer = accept;
  site.clock.stoppedAt += 60_000;
  await site.alerts.runDue();
  expect([gateway.tried.length, gateway.taken, (await backlog()).waiting]).toEqual([1, [], 0]);
  expect(await typesOf(parent)).toEqual(['ring']);
});

test('a hung gateway holds up neither the organizer, nor sign-in, nor the sweep', async () => {
  let release;
  const hung = new Promise((resolve) => (release = resolve));
  gateway.answer = () => hung;
  await site.publish(onePair());
  const count = CONCURRENCY + 5;
  await Promise.all(Array.from({ length: count }, () => follower(site, ['b1'], OPTED_IN)));
  await site.patchBout(BOUT, { ring: 1 });
  await expect.poll(() => gateway.tried.length).toBe(CONCURRENCY);

  // All of this is answered while every request to the gateway is still open.
  const newcomer = await follower(site, ['b1']);
  await site.patchBout(BOUT, { ring: 3 });
  site.clock.stoppedAt = Date.parse(at('10:10'));
  await expect.poll(() => typesOf(newcomer)).toEqual(['schedule', 'ring']);
  expect([gateway.tried.length, (await backlog()).waiting]).toEqual([CONCURRENCY, 3 * count]);

  release();
  await expect.poll(async () => (await backlog()).waiting).toBe(0);
  expect(gateway.taken.filter(({ text }) => text.includes('через 30 мин'))).toHaveLength(count);
});

test('two servers on one database sweep and deliver each alert once, to streams on either', async () => {
  const second = await start();
  await site.publish(onePair());
  const users = await Promise.all(Array.from({ length: 12 }, () => follower(second, ['b1'], OPTED_IN)));
  const stream = await users[0].stream('/events');
  await Promise.all([site, second].map((each) => pass(each, '10:10')));
  await site.score(BOUT, 'b1');
  await expect.poll(async () => (await backlog()).waiting).toBe(0);

  for (const user of users) {
    const sent = gateway.tried.filter(({ phone }) => phone === user.phone).map(({ text }) => text);
    expect(await typesOf(user)).toEqual(['ring', 'result']);
    expect(new Set(sent).size).toBe(sent.length);
    expect(sent.at(-1)).toContain('победа');
  }
  const streamed = () => stream.events.flatMap((event) => event.notifications ?? []);
  await expect.poll(streamed).toEqual(await alertsOf(users[0]));
  await second.close();
});
