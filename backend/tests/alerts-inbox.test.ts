import { at, lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { alerts } from '../database/schema/alerts';
import { pruneAlerts } from '../services/alerts/inbox';
import { alertsOf, BOUT, follower, onePair, textsOf } from './support/alerts';
import { startSite, type Site } from './support/site';

let site: Site;
beforeEach(async () => void (site = await startSite({ now: at('07:00') })));
afterEach(() => site.close());

test('the inbox is newest first, and a user marks only their own alerts as read', async () => {
  await site.publish(onePair());
  const [parent, other] = [await follower(site, ['b1']), await follower(site, ['b1'])];
  await site.patchBout(BOUT, { ring: 1 });
  await site.score(BOUT, 'b1');
  const { notifications, unread } = await parent.ok.get('/notifications');
  expect([notifications.map(({ type }) => type), unread]).toEqual([['result', 'schedule'], 2]);

  const ids = [notifications[0].id, (await alertsOf(other))[0].id, 'unknown'];
  expect(await parent.ok.post('/notifications/read', { ids })).toMatchObject({
    notifications: [{ read: true }, { read: false }],
    unread: 1,
  });
  expect((await parent.ok.post('/notifications/read', { ids: [] })).unread).toBe(1);
  expect((await parent.ok.post('/notifications/read', {})).unread).toBe(0);
  expect((await other.ok.get('/notifications')).unread).toBe(2);
  expect((await site.guest.get('/notifications')).status).toBe(401);
});

test("one write's alerts reach each of the user's open streams as one event, and nobody else's", async () => {
  await site.publish(tournamentOf('t', [['b1', null, 'b2', 'b3']]));
  const [parent, stranger] = [await follower(site, ['b2']), await site.signIn()];
  const streams = await Promise.all(
    [parent, parent, stranger, site.guest].map((client) => client.stream('/events?tournaments=t')),
  );
  const heard = (index) => streams[index].events.filter(({ type }) => type === 'alerts');
  await site.score('t-k1-r1p1', 'b2');
  const { notifications } = await parent.ok.get('/notifications');
  expect(notifications).toHaveLength(2);
  for (const index of [0, 1])
    await expect.poll(() => heard(index)).toEqual([{ type: 'alerts', notifications }]);
  expect([heard(2), heard(3)]).toEqual([[], []]);
});

test('a test alert takes every route, ten times an hour at most', async () => {
  const user = await follower(site, [], { lang: 'kk', alertTypes: [], messengerAlerts: true });
  const stream = await user.stream('/events');
  const { notifications } = await user.ok.post('/notifications/test');
  expect(notifications).toMatchObject([{ boutId: null, text: expect.stringContaining('Тексеру') }]);
  await expect.poll(() => stream.events).toContainEqual({ type: 'alerts', notifications });
  await expect.poll(() => site.messenger.messagesTo(user.phone).at(-1).text).toBe(notifications[0].text);

  for (let sent = 1; sent < 10; sent++) await user.ok.post('/notifications/test');
  expect((await user.post('/notifications/test')).status).toBe(429);
});

test('a name is put into the text as it was entered', async () => {
  const document = onePair();
  document.boxers[1].surname = "О'Нил <b> {{name}} $t(alerts.test) $&";
  await site.publish(document);
  const users = [await follower(site, ['b1']), await follower(site, ['b2'])];
  await site.score(BOUT, 'b1');
  for (const user of users)
    expect(await textsOf(user)).toEqual([expect.stringContaining(`${document.boxers[1].surname} Артём`)]);
});

test('old alerts are pruned once no inbox shows them, and all go with their account', async () => {
  const { db } = site.context;
  const user = await site.signIn();
  const { id: userId } = await user.ok.get('/me');
  const old = { userId, type: 'result', batch: 'old', sentAt: Date.parse(at('07:00')), staleAt: 0 };
  await db.insert(alerts).values(lines('n', 250).map((key) => ({ ...old, key, text: key })));
  const shown = await textsOf(user);
  expect([shown.length, shown.at(-1)]).toEqual([200, 'n250']);

  await pruneAlerts(site.context);
  expect(await db.$count(alerts)).toBe(250);
  await site.setClock(at('07:00', 91));
  await pruneAlerts(site.context);
  expect([await db.$count(alerts), await textsOf(user)]).toEqual([200, shown]);

  await user.ok.delete('/me');
  expect(await db.$count(alerts)).toBe(0);
});
