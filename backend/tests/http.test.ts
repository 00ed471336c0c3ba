import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { at, lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Streams } from '../listeners/streams';
import { startSite, type Site } from './support/site';

const SCRIPT = 'index-0123456789abcdef0123456789abcdef.js';
let site: Site, webAppDir: string;

beforeAll(async () => {
  webAppDir = await mkdtemp(join(tmpdir(), 'boxing-web-'));
  const files = {
    'index.html': 'page',
    '.sources': 'x',
    [SCRIPT]: 'script',
    [`${SCRIPT}.br`]: brotliCompressSync('script'),
  };
  for (const [name, content] of Object.entries(files)) await writeFile(join(webAppDir, name), content);
  site = await startSite({ settings: { webAppDir, publicUrl: 'https://boxing.example' } });
  await site.publish(tournamentOf('t', [lines('b', 8)]));
});
afterAll(async () => {
  await site.close();
  await rm(webAppDir, { recursive: true });
});

const get = (path: string, headers = {}) => fetch(site.url + path, { headers });

test('pages, replies and refusals carry the security headers', async () => {
  for (const path of ['/', '/api/tournaments', '/api/nowhere', '/b/b1'])
    expect(Object.fromEntries((await get(path)).headers)).toMatchObject({
      'content-security-policy': expect.stringMatching(/^default-src '(self|none)'/),
      'x-content-type-options': 'nosniff',
      'strict-transport-security': 'max-age=31536000',
    });
});

test('a hashed file is sent precompressed and kept for a year, and the page is never kept', async () => {
  const script = await get(`/${SCRIPT}`, { 'accept-encoding': 'br' });
  expect(await script.text()).toBe('script');
  expect(script.headers.get('content-encoding')).toBe('br');
  expect(script.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
  for (const path of ['/', '/following']) {
    const page = await get(path, { accept: 'text/html' });
    expect([await page.text(), page.headers.get('cache-control')]).toEqual(['page', 'public, max-age=0']);
  }
});

test('a missing, hidden or impossible file is refused', async () => {
  for (const path of [
    '/gone.js',
    '/.sources',
    '/..%2f..%2fetc',
    '/%00',
    '/%ff',
    `/${'x'.repeat(3000)}`,
    '/index.html/x',
  ])
    expect([400, 403, 404], path.slice(0, 20)).toContain((await get(path)).status);
});

test("a user's own reply is compressed for a client that takes it, and never stored", async () => {
  const user = await site.signIn();
  const list = await user.ok.post('/follows', { boxerId: 'b1' });
  for (const [accepted, encoding] of [
    ['gzip', 'gzip'],
    ['gzip;q=0', null],
    ['identity', null],
  ]) {
    const reply = await get('/api/follows', {
      authorization: `Bearer ${user.token}`,
      'accept-encoding': accepted,
    });
    expect([reply.headers.get('content-encoding'), reply.headers.get('cache-control')]).toEqual([
      encoding,
      'no-store',
    ]);
    expect(await reply.json()).toEqual(list);
  }
});

test('users who ask at the same moment each get their own list', async () => {
  const users = await Promise.all(
    lines('b', 8).map(async (boxerId) => ({ ...(await site.signIn()), boxerId })),
  );
  await Promise.all(users.map(({ ok, boxerId }) => ok.post('/follows', { boxerId })));
  await users[0].ok.post('/auth/sign-out');
  const replies = await Promise.all([...users, ...users].map((user) => user.get('/follows')));
  const expected = [401, ...users.slice(1).map(({ boxerId }) => [boxerId])];
  expect(replies.map(({ status, body }) => body.follows?.map(({ id }) => id) ?? status)).toEqual([
    ...expected,
    ...expected,
  ]);
});

test('a kept card is 304 until a write or the clock changes it', async () => {
  async function changes(act: () => Promise<unknown>) {
    const etag = (await get('/api/boxers/b1')).headers.get('etag');
    await act();
    return (await get('/api/boxers/b1', { 'if-none-match': etag })).status !== 304;
  }
  expect(await changes(async () => {})).toBe(false);
  expect(await changes(() => site.setClock(at('10:30')))).toBe(true);
  expect(await changes(() => site.score('t-k1-r1p0', 'b1'))).toBe(true);
});

test('streams are limited for one address and in all, and a closed one frees its place', async () => {
  const streams = new Streams(site.clock, { inAll: 3, perAddress: 2 });
  function open(address: string) {
    const response = new ServerResponse(new IncomingMessage(new Socket()));
    streams.open(response, ['topic'], address);
    return response;
  }
  const [first] = [open('hall'), open('hall')];
  expect(() => open('hall')).toThrow('Too many open streams');
  open('home');
  expect(() => open('street')).toThrow('Too many open streams');
  first.emit('close');
  open('hall');
  expect(streams.readers('topic')).toBe(3);
  streams.close();
});

test('health tells of alerts that the gateway keeps refusing', async () => {
  await site.setClock(at('10:30'));
  const user = await site.signIn();
  await user.ok.patch('/me', { messengerAlerts: true });
  await user.ok.post('/follows', { boxerId: 'b3' });
  site.messenger.send = () => Promise.reject(new Error('The gateway is down.'));
  await site.score('t-k1-r1p1', 'b3');
  expect(await site.guest.ok.get('/health')).toMatchObject({ status: 'ok' });
  await site.setClock(at('10:33'));
  expect(await site.guest.ok.get('/health')).toMatchObject({
    status: 'alerts_late',
    alerts: { oldestSeconds: 180 },
  });
});

test('kept schedules follow results, a new round, a move and a new name', async () => {
  const document = tournamentOf('s', [lines('s', 4)]);
  await site.publish(document);
  async function expectCurrent() {
    const all = site.context.catalog.views.get('s').schedule(site.clock.now()).bouts;
    for (const day of ['', '2027-03-12', '2027-03-13'])
      for (const ring of ['', 1, 2])
        expect((await site.guest.ok.get(`/tournaments/s/schedule?day=${day}&ring=${ring}`)).bouts).toEqual(
          all.filter((bout) => (!day || bout.day === day) && (!ring || bout.ring === ring)),
        );
  }
  for (const write of [
    () => site.patchBout('s-k1-r2p0', { day: '2027-03-13', ring: 2 }),
    () => site.score('s-k1-r1p0', 's1'),
    () => site.score('s-k1-r1p1', 's3'),
    () => site.score('s-k1-r1p0', 's2'),
    () => site.patchBout('s-k1-r2p0', { day: '2027-03-12', ring: 1 }),
    () => site.patchBout('s-k1-r2p0', { number: 77 }),
    () => site.patchBout('s-k1-r1p1', { status: 'scheduled' }),
    () => site.publish({ id: 's', boxers: [{ id: 's1', name: 'Ерлан' }] }),
  ]) {
    await write();
    await expectCurrent();
  }
});
