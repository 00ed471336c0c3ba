import { at } from '@boxing/core/tests/support/tournaments';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { signIns } from '../database/schema/accounts';
import { clientOf, startSite, type Site } from './support/site';

let site: Site;
let phone: string;
let serial = 0;
beforeAll(async () => void (site = await startSite()));
afterAll(() => site.close());
beforeEach(async () => {
  phone = `+7777000${String(++serial).padStart(4, '0')}`;
  await site.setClock(at('09:00'));
});

const ask = (typed = phone, on = site) => on.guest.post('/auth/code', { phone: typed });
const verify = (code: string, on = site) => on.guest.post('/auth/verify', { phone, code });
const wrongCode = () => (site.lastCode(phone) === '000000' ? '111111' : '000000');

test('a code signs in once, and the token is stored only as a hash', async () => {
  expect(JSON.stringify((await ask()).body)).not.toContain(site.lastCode(phone));
  const { body } = await verify(site.lastCode(phone).replace(/^.../, '$& '));
  expect(await clientOf(site.url, body.token).ok.get('/me')).toMatchObject({
    phone,
    role: 'spectator',
    leadMinutes: 30,
  });
  expect(JSON.stringify(await site.context.db.select().from(signIns))).not.toContain(body.token);
  expect((await verify(site.lastCode(phone))).status).toBe(422);
});

test.each(['8 701 555 12 34', '(701) 555-12-34', '+7 (701) 555 1234', '77015551234', ' 7015551234 '])(
  '"%s" is the same phone',
  async (typed) => {
    await site.setClock(at('09:00', serial));
    const before = site.messenger.messagesTo('+77015551234').length;
    expect((await ask(typed)).status).toBe(200);
    expect(site.messenger.messagesTo('+77015551234')).toHaveLength(before + 1);
  },
);

test.each(['', '701555', '+998901234567', 'телефон'])('"%s" is refused as a phone', async (typed) => {
  expect(await ask(typed)).toMatchObject({ status: 422, body: { fields: { phone: 'phone' } } });
});

test('a code lasts five minutes', async () => {
  await ask();
  await site.setClock(at('09:05'));
  expect((await verify(site.lastCode(phone))).status).toBe(422);
});

test('a new code can be had after a minute, and voids the old one', async () => {
  await ask();
  const old = site.lastCode(phone);
  expect(await ask()).toMatchObject({
    status: 429,
    body: { code: 'resend_too_soon', retryAfterSeconds: 60 },
  });
  await site.setClock(at('09:01'));
  await ask();
  expect([(await verify(old)).status, (await verify(site.lastCode(phone))).status]).toEqual([422, 200]);
});

test('acceptance check 3: the fifth wrong code locks for 15 minutes, across resends and restarts', async () => {
  await ask();
  for (const attemptsLeft of [4, 3])
    expect((await verify(wrongCode())).body).toMatchObject({ code: 'wrong_code', attemptsLeft });
  await site.setClock(at('09:01'));
  await ask();
  const restarted = await startSite({ engine: site.context.engine, now: at('09:01') });
  for (const status of [422, 422]) expect((await verify(wrongCode(), restarted)).status).toBe(status);
  expect(await verify(wrongCode(), restarted)).toMatchObject({
    status: 429,
    body: { code: 'locked', retryAfterSeconds: 900 },
  });
  await restarted.close();

  await site.setClock(at('09:03'));
  for (const reply of [await verify(site.lastCode(phone)), await ask()])
    expect(reply.body).toMatchObject({ code: 'locked', retryAfterSeconds: 780 });
  await site.setClock(at('09:16'));
  await ask();
  expect((await verify(site.lastCode(phone))).status).toBe(200);
});

test('guesses sent together are counted one by one', async () => {
  await ask();
  const replies = await Promise.all(Array.from({ length: 12 }, () => verify(wrongCode())));
  expect(replies.filter(({ status }) => status === 422)).toHaveLength(4);
});

test('one phone gets ten codes an hour', async () => {
  for (let minute = 10; minute < 20; minute++) {
    await site.setClock(at(`09:${minute}`));
    expect((await ask()).status).toBe(200);
  }
  await site.setClock(at('09:20'));
  expect((await ask()).body).toMatchObject({ code: 'too_many_requests', retryAfterSeconds: 50 * 60 });
});

test('a hall behind one address can sign in', async () => {
  const hall = await startSite({ engine: site.context.engine, settings: { addressLimits: true } });
  const parents = await Promise.all(Array.from({ length: 100 }, () => hall.signIn()));
  expect(new Set(parents.map(({ token }) => token)).size).toBe(100);
  await hall.close();
});

test('without a gateway, browsing works and sign-in says that it is unavailable', async () => {
  const bare = await startSite({ engine: site.context.engine, messenger: null });
  expect((await bare.guest.get('/tournaments')).status).toBe(200);
  expect(await ask(phone, bare)).toMatchObject({ status: 503, body: { code: 'sign_in_unavailable' } });
  await bare.close();
});
