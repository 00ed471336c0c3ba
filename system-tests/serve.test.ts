import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, expect, test, vi } from 'vitest';
import { freePort } from '../backend/tests/support/postgres';
import { clientOf, ORGANIZER_KEY } from '../backend/tests/support/site';
import { publishFinals } from './support/fixtures';
import { startGateway } from './support/gateway';
import { command, FROM_SOURCE, launch, newFolder, startServer } from './support/processes';

/** Longer than a socket's path may be. */
const DATA_DIR = join(newFolder(), 'турнир '.repeat(10), 'data');
let gateway, server, bouts;

beforeAll(async () => {
  gateway = await startGateway();
  const interrupted = launch([...FROM_SOURCE, 'serve'], { DATA_DIR, ORGANIZER_KEY, PORT: '0' });
  await vi.waitUntil(() => existsSync(join(DATA_DIR, 'database.new/PG_VERSION')), {
    interval: 5,
    timeout: 60_000,
  });
  await interrupted.stop('SIGKILL');
  server = await startServer({ DATA_DIR, ...gateway.env, LOG_LEVEL: 'debug' });
  bouts = await publishFinals(server.organizer, 3);
});

test('a first start that was killed halfway does no harm', async () => {
  expect(await server.guest.ok.get('/health')).toMatchObject({ status: 'ok' });
});

test('serve has no demo or control route', async () => {
  const { paths } = await server.guest.ok.get('/openapi.json');
  expect(Object.keys(paths).filter((path) => /stand-in|demo\//.test(path))).toEqual([]);
  expect((await server.guest.get('/stand-in/messages?phone=87010000001')).status).toBe(404);
  expect((await server.guest.post('/stand-in/clock', { now: '2030-01-01T00:00:00Z' })).status).toBe(404);
});

test('a second server is refused the folder, even while the first is paused', async () => {
  server.child.kill('SIGSTOP');
  const second = await command(['serve'], { DATA_DIR, ORGANIZER_KEY, PORT: '0' });
  server.child.kill('SIGCONT');
  expect(second).toEqual({
    code: 1,
    output: expect.stringContaining(`Another process is using ${DATA_DIR}`),
  });
  expect((await server.guest.get('/health')).status).toBe(200);
});

test('a taken port and an unreachable database are each named in one line', async () => {
  const env = { ORGANIZER_KEY, DATA_DIR: newFolder(), PORT: new URL(server.url).port };
  expect(await command(['serve'], env)).toEqual({
    code: 1,
    output: expect.stringMatching(/^Cannot listen.*in use.*\n$/),
  });
  const DATABASE_URL = `postgres://boxing:hidden@127.0.0.1:${await freePort()}/boxing`;
  const { code, output } = await command(['serve'], { ...env, DATABASE_URL });
  expect([code, output]).toEqual([
    1,
    expect.stringMatching(/^Cannot reach PostgreSQL.*Check DATABASE_URL.\n$/),
  ]);
  expect(output).not.toContain('hidden');
});

test('logs hold no phone, code, token, key or surname, even at the debug level', async () => {
  const parent = await gateway.signIn(server.url);
  await parent.ok.get('/boxers?q=Kasymov');
  await parent.get(`/nowhere/${parent.phone}?token=${parent.token}`);
  await parent.post('/auth/verify', { phone: parent.phone, code: parent.code });
  await fetch(`${server.url}/api/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"phone": ${parent.phone}`,
  });
  gateway.answer = (response) => response.writeHead(500).end(JSON.stringify(gateway.messages));
  await server.guest.post('/auth/code', { phone: '+77025555555' });
  await server.prints(/The gateway did not take/);

  const logs = server.output().replace(/"(time|pid|responseTime)":[\d.]+|"hostname":"[^"]*"/g, '');
  expect(logs).toContain('/api/auth/verify');
  const codes = gateway.messages.flatMap(({ phone, code }) => [phone.slice(2), code]);
  for (const secret of [...codes, parent.token, ORGANIZER_KEY, gateway.env.GATEWAY_SECRET, 'Kasymov'])
    expect(logs).not.toContain(secret);
});

test('SIGTERM ends streams, lets a request under way finish, and exits with 0', async () => {
  const stream = await server.guest.stream('/tournaments/t/events');
  gateway.answer = async (response) => {
    server.child.kill('SIGTERM');
    await stream.ended;
    response.end();
  };
  expect((await clientOf(server.url).post('/auth/code', { phone: '+77026666666' })).status).toBe(200);
  expect((await server.ended).code).toBe(0);
});

test('the embedded database syncs its log to disk before a write is answered', async () => {
  const trace = join(newFolder(), 'trace');
  const strace = ['strace', '-DfyI1', '--seccomp-bpf', '-e', 'trace=fsync,write,writev', '-o', trace];
  const traced = await startServer({ DATA_DIR }, [...strace, ...FROM_SOURCE, 'serve']);
  await traced.guest.ok.get('/health');
  for (const { path, result } of bouts) await traced.organizer.ok.patch(path, result);
  await traced.stop();

  const steps = (await readFile(trace, 'utf8')).match(/fsync\(.*pg_wal\/\w+>|HTTP\/1.1 200/g)!;
  const story = steps.map((step) => (step.startsWith('fsync') ? 'sync,' : 'answer,')).join('');
  expect(story).toMatch(/answer,((sync,)+answer,){3}/);
});
