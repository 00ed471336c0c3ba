import { once } from 'node:events';
import { connect } from 'node:http2';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { freePort, startPostgres } from '../backend/tests/support/postgres';
import { clientOf, ORGANIZER_KEY } from '../backend/tests/support/site';
import { publishFinals } from './support/fixtures';
import { startGateway } from './support/gateway';
import { startNginx } from './support/nginx';
import { startServer, type RunningServer } from './support/processes';

let postgres, gateway, nginx, guest, organizer, bouts, envs;
let servers: RunningServer[];

beforeAll(async () => {
  [postgres, gateway] = await Promise.all([startPostgres(), startGateway()]);
  const shared = { ...gateway.env, DATABASE_URL: postgres.url, TRUSTED_PROXIES: '127.0.0.1' };
  envs = [await freePort(), await freePort()].map((port) => ({ ...shared, PORT: String(port) }));
  // Both start at once on an empty database, so they also race to migrate it.
  servers = await Promise.all(envs.map((env) => startServer(env)));
  nginx = await startNginx(servers.map(({ url }) => url));
  [guest, organizer] = [clientOf(nginx.url), clientOf(nginx.url, ORGANIZER_KEY)];
  bouts = await publishFinals(organizer, 120);
});
afterAll(async () => {
  await nginx?.stop();
  await postgres.remove();
});

const tells = (stream, { id }) =>
  stream.events.some((event) => event.id === id && event.bout.status === 'finished');

test('nginx serves HTTP/2 over TLS, and sends plain HTTP there', async () => {
  const session = connect(nginx.secureUrl, { ca: nginx.certificate });
  const [headers] = await once(session.request({ ':path': '/api/tournaments' }), 'response');
  session.destroy();
  expect(headers).toMatchObject({ ':status': 200, 'x-content-type-options': 'nosniff' });
  const plain = await fetch(`${nginx.redirectingUrl}/b/red1`, { redirect: 'manual' });
  expect(plain.headers.get('location')).toBe('https://127.0.0.1/b/red1');
});

test("nginx passes a large document, and refuses an oversized one in the API's words", async () => {
  const padded = (megabytes: number) => ({ padding: 'x'.repeat(megabytes * 2 ** 20) });
  expect((await organizer.put('/organizer/tournaments/t', padded(15))).status).toBe(200);
  expect(await organizer.put('/organizer/tournaments/t', padded(17))).toMatchObject({
    status: 413,
    body: { code: 'too_large' },
  });
});

test('a write that one server has answered is at once visible on the other', async () => {
  for (const [turn, { id, path, result }] of bouts.splice(0, 20).entries()) {
    await servers[turn % 2].organizer.ok.patch(path, result);
    expect(await servers[1 - (turn % 2)].guest.ok.get(`/bouts/${id}`)).toMatchObject(result);
  }
});

test('nginx spreads streams over both servers, and each hears every write', async () => {
  const streams = [];
  for (let count = 0; count < 6; count++) streams.push(await guest.stream('/tournaments/t/events'));
  for (const server of servers) expect((await server.guest.ok.get('/health')).streams).toBeGreaterThan(0);
  for (const server of servers) {
    const bout = bouts.shift();
    await server.organizer.ok.patch(bout.path, bout.result);
    await expect.poll(() => streams.every((stream) => tells(stream, bout))).toBe(true);
  }
  for (const stream of streams) stream.close();
});

test('results sent to both servers at once alert a follower once, on every route', async () => {
  const parent = await gateway.signIn(nginx.url);
  await parent.ok.patch('/me', { messengerAlerts: true });
  const followed = bouts.splice(0, 10);
  for (const { red } of followed) await parent.ok.post('/follows', { boxerId: red });
  const streams = await Promise.all(servers.map(({ url }) => clientOf(url, parent.token).stream('/events')));

  await Promise.all(
    followed.flatMap(({ path, result }) => servers.map((server) => server.organizer.ok.patch(path, result))),
  );
  const ids = followed.map(({ id }) => id).sort();
  const boutsOf = (notifications) => notifications.map(({ boutId }) => boutId).sort();
  expect(boutsOf((await parent.ok.get('/notifications')).notifications)).toEqual(ids);
  for (const { events } of streams)
    await expect.poll(() => boutsOf(events.flatMap((event) => event.notifications ?? []))).toEqual(ids);
  await expect.poll(async () => (await guest.ok.get('/health')).alerts.waiting).toBe(0);
  expect(
    gateway.messages.filter(({ kind, phone }) => kind === 'alert' && phone === parent.phone),
  ).toHaveLength(10);

  await parent.ok.post('/auth/sign-out');
  await Promise.all(streams.map(({ ended }) => ended));
});

test('the resend gap and wrong codes are counted across servers', async () => {
  const phone = '+77030000001';
  const asked = await Promise.all(servers.map((server) => server.guest.post('/auth/code', { phone })));
  expect(asked.map(({ status }) => status).sort()).toEqual([200, 429]);
  const code = gateway.messages.at(-1).code === '000000' ? '111111' : '000000';
  const tries = await Promise.all(
    Array.from({ length: 8 }, (_, turn) => servers[turn % 2].guest.post('/auth/verify', { phone, code })),
  );
  expect(tries.map(({ status }) => status).sort()).toEqual([422, 422, 422, 422, 429, 429, 429, 429]);
});

test('the limit on codes for one address holds across servers, whatever address a client claims', async () => {
  const ask = (number: number) =>
    fetch(`${nginx.url}/api/auth/code`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': `192.0.2.${number % 250}` },
      body: JSON.stringify({ phone: `+7704${String(number).padStart(7, '0')}` }),
    }).then((response) => response.json());
  let replies;
  for (let from = 0; from < 1020; from += 10)
    replies = await Promise.all(Array.from({ length: 10 }, (_, step) => ask(from + step)));
  expect(replies.at(-1)).toMatchObject({ code: 'too_many_requests' });
  expect(gateway.messages.filter(({ kind }) => kind === 'code')).toHaveLength(1000);
});

test('database restarts under load heal by themselves, and are 503 while they last', async () => {
  const statuses = new Set();
  for (let restart = 0; restart < 3; restart++) {
    const streams = new Set(
      await Promise.all(servers.map(({ guest }) => guest.stream('/tournaments/t/events'))),
    );
    for (const stream of streams) void stream.ended.then(() => streams.delete(stream));
    let busy = true;
    const load = bouts.slice(0, 12).map(async ({ path }, turn) => {
      const { organizer, guest } = servers[turn % 2];
      while (busy) {
        statuses.add((await organizer.patch(path, { status: 'scheduled' })).status);
        statuses.add((await guest.post('/auth/verify', { phone: '+77030000001', code: '000000' })).status);
      }
    });
    await organizer.ok.get('/tournaments');
    await postgres.halt();
    expect(await guest.get('/health')).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    busy = false;
    await Promise.all(load);
    await postgres.start();

    // A server ends its streams once it hears the database again, which may be later than it can query it.
    await expect.poll(() => streams.size).toBe(0);
    for (const server of servers)
      await expect.poll(async () => (await server.guest.get('/health')).status).toBe(200);
    const bout = bouts.pop();
    await servers[0].organizer.ok.patch(bout.path, bout.result);
    expect(await servers[1].guest.ok.get(`/bouts/${bout.id}`)).toMatchObject(bout.result);
  }
  expect([...statuses].filter((status) => ![200, 429, 503].includes(status))).toEqual([]);

  const [stream, bout] = [await servers[1].guest.stream('/tournaments/t/events'), bouts.pop()];
  await servers[0].organizer.ok.patch(bout.path, bout.result);
  await expect.poll(() => tells(stream, bout)).toBe(true);
  stream.close();
});

test('the loss of one server fails no later request, and it rejoins when restarted', async () => {
  const lost = await servers[0].guest.stream('/tournaments/t/events');
  await servers[0].stop('SIGKILL');
  await lost.ended;
  const stream = await guest.stream('/tournaments/t/events');
  const missed = bouts.splice(0, 10);
  for (const { id, path, result } of missed) {
    await organizer.ok.patch(path, result);
    expect(await guest.ok.get(`/bouts/${id}`)).toMatchObject(result);
  }
  await expect.poll(() => missed.every((bout) => tells(stream, bout))).toBe(true);

  servers[0] = await startServer(envs[0]);
  expect(await servers[0].guest.ok.get(`/bouts/${missed[9].id}`)).toMatchObject(missed[9].result);
  await expect
    .poll(async () => {
      await guest.stream('/tournaments/t/events');
      return (await servers[0].guest.ok.get('/health')).streams;
    })
    .toBeGreaterThan(0);
});

test('with no server left, nginx says so and logs no query', async () => {
  await Promise.all(servers.map((server) => server.stop()));
  expect(await guest.get('/boxers?q=Kasymov')).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  await expect.poll(nginx.logs).toContain('GET /api/boxers 503');
  expect(await nginx.logs()).not.toContain('Kasymov');
});
