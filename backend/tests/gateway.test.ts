import { createHmac } from 'node:crypto';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { gatewayMessenger } from '../messenger/gateway';
import { startSite, type Site } from './support/site';

const SECRET = 'shared-with-the-gateway';
const received = [];
let answer = (response) => response.end();
const gateway = createServer(async (request, response) => {
  received.push({ url: request.url, headers: request.headers, body: await text(request) });
  answer(response);
});

let site: Site;
beforeAll(async () => {
  await new Promise<void>((resolve) => gateway.listen(0, '127.0.0.1', resolve));
  const url = `http://127.0.0.1:${gateway.address().port}/send`;
  site = await startSite({
    messenger: gatewayMessenger({ url, secret: SECRET, carriesAlerts: false, timeoutMs: 3000 }),
  });
});
afterAll(() => site.close());

const ask = (phone: string) => site.guest.post('/auth/code', { phone, lang: 'kk' });
const FAILED = { status: 503, body: { code: 'messenger_failed' } };

test("the gateway gets a signed message in the user's language, whose code signs in", async () => {
  await ask('8 701 000 00 01');
  const { headers, body } = received.at(-1);
  expect(headers['x-signature']).toBe(
    `sha256=${createHmac('sha256', SECRET).update(`${headers['x-timestamp']}.${body}`).digest('hex')}`,
  );
  const message = JSON.parse(body);
  expect(message).toMatchObject({
    kind: 'code',
    phone: '+77010000001',
    text: expect.stringContaining('кіру коды'),
  });
  expect((await site.guest.post('/auth/verify', message)).status).toBe(200);
});

test('a failing gateway is reported without its reply, and the user may ask again at once', async () => {
  answer = (response) => response.writeHead(500).end(received.at(-1).body);
  const reply = await ask('+77010000002');
  expect(reply).toMatchObject(FAILED);
  expect(JSON.stringify(reply.body)).not.toContain(JSON.parse(received.at(-1).body).code);
  answer = (response) => response.end();
  expect((await ask('+77010000002')).status).toBe(200);
});

test('a slow gateway times out, and a code that still arrives works', async () => {
  answer = () => {};
  expect(await ask('+77010000003')).toMatchObject(FAILED);
  expect((await site.guest.post('/auth/verify', JSON.parse(received.at(-1).body))).status).toBe(200);
});

test('a redirect is not followed', async () => {
  answer = (response) => response.writeHead(307, { location: '/elsewhere' }).end();
  expect(await ask('+77010000004')).toMatchObject(FAILED);
  expect(received.at(-1).url).toBe('/send');
});

test('a gateway that is down is reported', async () => {
  gateway.closeAllConnections();
  await new Promise((resolve) => gateway.close(resolve));
  expect(await ask('+77010000005')).toMatchObject(FAILED);
});
