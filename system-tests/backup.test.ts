import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createDatabase, startPostgres } from '../backend/tests/support/postgres';
import { clientOf } from '../backend/tests/support/site';
import { publishFinals, tablesIn } from './support/fixtures';
import { startGateway } from './support/gateway';
import { command, newFolder, startServer } from './support/processes';

const DONE = { code: 0 };
let postgres, gateway, source, server, bouts, coach, photoPath, file;

async function backUp(store: object) {
  const path = join(newFolder(), 'boxing.backup');
  expect(await command(['backup', path], store)).toMatchObject(DONE);
  return path;
}

/** What users see of the installation. */
async function readAll(url: string) {
  const paths = ['/me', '/follows', '/notifications', '/tournaments/t/schedule', '/boxers/red1'];
  const replies = await Promise.all(paths.map((path) => clientOf(url, coach.token).ok.get(path)));
  return { replies, photo: Buffer.from(await (await fetch(url + photoPath)).arrayBuffer()) };
}

beforeAll(async () => {
  [postgres, gateway] = await Promise.all([startPostgres(), startGateway()]);
  source = { DATA_DIR: newFolder() };
  server = await startServer({ ...source, ...gateway.env });
  bouts = await publishFinals(server.organizer, 600);
  coach = await gateway.signIn(server.url);
  await coach.ok.put('/me/role', { role: 'coach', clubId: 'barys' });
  await server.organizer.ok.put('/organizer/coaches', {
    phone: coach.phone,
    clubId: 'barys',
    approved: true,
  });
  await coach.ok.post('/roster', {
    surname: `О'Нил "\\N", {x}`,
    name: '',
    birthDate: '2012-01-01',
    sex: 'F',
  });
  const image = await sharp({ create: { width: 300, height: 300, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  photoPath = (await coach.ok.post('/roster/red1/photos', { image: image.toString('base64') })).photos[0].url;
  for (const { red } of bouts.slice(0, 100)) await coach.ok.post('/follows', { boxerId: red });
  for (const { path, result } of bouts.splice(0, 3)) await server.organizer.ok.patch(path, result);
  file = await backUp(source);
});
afterAll(() => postgres.remove());

test('a backup is private to its owner', async () => {
  expect((await stat(file)).mode & 0o777).toBe(0o600);
});

test('a backup restored to PostgreSQL, and from there to a new folder, equals its source', async () => {
  const [original, seen] = [await tablesIn(file), await readAll(server.url)];
  expect(original.photos).toHaveLength(1);
  let carried = file;
  for (const store of [{ DATABASE_URL: await createDatabase(postgres.url) }, { DATA_DIR: newFolder() }]) {
    expect(await command(['restore', carried], store)).toMatchObject(DONE);
    carried = await backUp(store);
    expect(await tablesIn(carried)).toEqual(original);

    const restored = await startServer({ ...store, ...gateway.env });
    expect(await readAll(restored.url)).toEqual(seen);
    await restored.organizer.ok.patch(bouts[0].path, bouts[0].result);
    expect((await clientOf(restored.url, coach.token).ok.get('/notifications')).notifications).toHaveLength(
      4,
    );
    await restored.stop();
  }
});

test.each(['the embedded database', 'PostgreSQL'])(
  'on %s, a backup taken during writes shows one moment',
  async (engine) => {
    const store = engine === 'PostgreSQL' ? { DATABASE_URL: await createDatabase(postgres.url) } : source;
    if (store !== source) await command(['restore', file], store);
    const writer = store === source ? server : await startServer(store);
    let copying = true;
    const copied = backUp(store).finally(() => (copying = false));
    const { path, result, red } = bouts[0];
    for (let turn = 0; copying; turn++)
      await writer.organizer.ok.patch(path, {
        ...result,
        winnerId: turn % 2 ? red : red.replace('red', 'blue'),
      });

    // Each of those writes stamped its revision on three tables.
    const tables = await tablesIn(await copied);
    const [{ value: revision }] = tables.catalog_revision;
    expect(+revision).toBeGreaterThan(+(await tablesIn(file)).catalog_revision[0].value);
    expect(String(Math.max(...tables.bouts.map(({ version }) => +version)))).toBe(revision);
    expect(String(Math.max(...tables.alerts.map(({ key }) => +key.split('/').at(-1))))).toBe(revision);
  },
);

test('restore refuses a folder that is in use or holds data, and changes nothing', async () => {
  expect(await command(['restore', file], source)).toEqual({
    code: 1,
    output: expect.stringContaining('Another process is using'),
  });
  await server.stop();
  const before = await tablesIn(await backUp(source));
  expect(await command(['restore', file], source)).toEqual({
    code: 1,
    output: expect.stringContaining('already holds data'),
  });
  expect(await tablesIn(await backUp(source))).toEqual(before);
});

test('a backup that is cut short, damaged or from a newer version restores nothing', async () => {
  const bytes = await readFile(file);
  const text = gunzipSync(bytes).toString();
  const store = { DATABASE_URL: await createDatabase(postgres.url) };
  const bad = join(newFolder(), 'bad.backup');
  for (const [content, complaint] of [
    [bytes.subarray(0, -100), 'cut short'],
    [gzipSync(text.replace('{"end":true}\n', '')), 'cut short'],
    ['surname,name\n', 'not a backup'],
    [gzipSync(text.replace(/"format":\d+/, '"format":999')), 'newer version'],
  ]) {
    await writeFile(bad, content);
    expect(await command(['restore', bad], store)).toEqual({
      code: 1,
      output: expect.stringContaining(complaint),
    });
  }
  expect(await command(['restore', file], store)).toMatchObject(DONE);
});

test('backup overwrites no file, and makes none from a folder with no database', async () => {
  expect(await command(['backup', file], source)).toEqual({
    code: 1,
    output: expect.stringContaining('already exists'),
  });
  const empty = newFolder();
  expect(await command(['backup', join(empty, 'x.backup')], { DATA_DIR: empty })).toEqual({
    code: 1,
    output: expect.stringContaining('There is no database'),
  });
  expect(await readdir(empty)).toEqual([]);
});
