import { lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startSite, type Site } from './support/site';

let site: Site;
beforeAll(async () => void (site = await startSite()));
afterAll(() => site.close());

const put = (id: string, document: object, query = '') =>
  site.organizer.put(`/organizer/tournaments/${id}${query}`, document);
const stored = (id: string) => site.organizer.ok.get(`/organizer/tournaments/${id}`);
const bout = (id: string) => site.guest.ok.get(`/bouts/${id}`);

test.each([
  ['boxers.1.clubId', (t) => (t.boxers[1].clubId = 'nowhere')],
  ['boxers.2.id', (t) => (t.boxers[2].id = 'x1')],
  ['boxers.0.surname', (t) => delete t.boxers[0].surname],
  ['boxers.0.name', (t) => (t.boxers[0].name = 'a\u0000b')],
  ['boxers.0.birthDate', (t) => (t.boxers[0].birthDate = '2012-02-30')],
  ['boxers', (t) => (t.boxers = Array(10_001).fill({}))],
  ['categories.0.draw', (t) => t.categories[0].draw.pop()],
  ['categories.0.draw.3', (t) => (t.categories[0].draw[3] = 'stranger')],
  ['categories.0.draw.2', (t) => (t.categories[0].draw[2] = 'x1')],
  ['entries.0.categoryId', (t) => (t.entries[0].categoryId = 'none')],
  ['entries.0.declaredWeightKg', (t) => (t.entries[0].declaredWeightKg = 300)],
  ['bouts.0.ring', (t) => (t.bouts[0].ring = 4)],
  ['bouts.0.day', (t) => (t.bouts[0].day = '2027-03-15')],
  ['bouts.2.round', (t) => (t.bouts[2].round = 3)],
  ['bouts.1.position', (t) => (t.bouts[1].position = 0)],
  ['bouts.0.position', (t) => (t.categories[0].draw[1] = null)],
  ['endDate', (t) => (t.endDate = '2027-03-01')],
])('an inconsistent document is refused at %s, and nothing is stored', async (place, spoil) => {
  const document = tournamentOf('bad', [lines('x', 4)]);
  spoil(document);
  const { status, body } = await put('bad', document);
  expect([status, body.code]).toEqual([422, 'invalid']);
  expect(Object.keys(body.fields)).toContain(place);
  expect(body.message).toContain(place);
  expect((await site.guest.get('/tournaments/bad')).status).toBe(404);
  expect(site.context.catalog.boxers.has('x1')).toBe(false);
});

test('resending a document undoes no result or move, and a changed field still applies', async () => {
  const document = tournamentOf('a', [lines('a', 4)]);
  await site.publish(document);
  await site.score('a-k1-r1p0', 'a1');
  await site.patchBout('a-k1-r1p1', { ring: 2, plannedTime: '15:00' });
  const before = await stored('a');

  await site.publish({ id: 'a' });
  expect(await site.publish(document)).toMatchObject({
    tournament: 'unchanged',
    bouts: { added: [], changed: [] },
  });
  await put('a', before);
  expect(await stored('a')).toEqual(before);

  await put('a', { bouts: [{ id: 'a-k1-r1p1', plannedTime: '16:00' }] });
  expect(await bout('a-k1-r1p1')).toMatchObject({ ring: 2, plannedAt: '2027-03-12T16:00:00+05:00' });
});

test('a pair that is not listed can be scored, and keeps its result and its id once it is', async () => {
  const document = tournamentOf('b', [lines('b', 2)]);
  await site.publish({ ...document, bouts: [] });
  const [pair] = (await site.guest.ok.get('/categories/b-k1/bouts')).bouts;
  expect(pair).toMatchObject({ number: null, day: null, ring: null, plannedAt: null });
  await site.score(pair.id, 'b2');

  await site.publish(document);
  for (const id of [pair.id, 'b-k1-r1p0'])
    expect(await bout(id)).toMatchObject({ id: 'b-k1-r1p0', number: 1, winnerId: 'b2' });
});

test('a redraw or unpublishing is refused once a bout has begun, and names the latest one', async () => {
  await site.publish(tournamentOf('c', [lines('c', 4)]));
  await site.patchBout('c-k1-r1p0', { status: 'preparing' });
  await put('c', { categories: [{ id: 'c-k1', draw: ['c1', 'c3', 'c2', 'c4'] }] });
  expect(await bout('c-k1-r1p0')).toMatchObject({ blueBoxerId: 'c3', status: 'scheduled' });

  await site.score('c-k1-r1p0', 'c1');
  await site.score('c-k1-r1p1', 'c2');
  await site.patchBout('c-k1-r2p0', { status: 'called' });
  for (const change of [{ draw: lines('c', 4) }, { published: false }])
    expect(await put('c', { name: 'Renamed', categories: [{ id: 'c-k1', ...change }] })).toMatchObject({
      status: 409,
      body: { code: 'reopen_first', boutId: 'c-k1-r2p0' },
    });
  expect((await stored('c')).name).toBe('Кубок Шымкента');
});

test('two bouts may trade places in the bracket in one document', async () => {
  await site.publish(tournamentOf('d', [lines('d', 4)]));
  await put('d', {
    bouts: [
      { id: 'd-k1-r1p0', position: 1 },
      { id: 'd-k1-r1p1', position: 0 },
    ],
  });
  expect(await bout('d-k1-r1p0')).toMatchObject({ number: 1, redBoxerId: 'd3' });
});

test('tournaments share boxers, but not categories or bouts, and one id is one person', async () => {
  await site.publish(tournamentOf('e', [lines('e', 2)]));
  const other = () => tournamentOf('f', [lines('e', 2)]);
  const refusal = async (document: object) => (await put('f', document)).body.code;
  expect(await refusal({ ...other(), categories: tournamentOf('e', [[]]).categories })).toBe('id_taken');
  expect(await refusal({ ...other(), bouts: [{ ...other().bouts[0], id: 'e-k1-r1p0' }] })).toBe('id_taken');
  expect(
    await refusal({ ...other(), boxers: [{ id: 'e1', surname: 'Другой', birthDate: '2011-01-01' }] }),
  ).toBe('different_boxer');

  const stream = await site.guest.stream('/tournaments/e/events');
  await site.publish({ ...other(), boxers: [{ id: 'e1', surname: 'Қасымұлы' }] });
  expect((await bout('e-k1-r1p0')).red.surname).toBe('Қасымұлы');
  await expect
    .poll(() => stream.events.at(-1))
    .toEqual({ type: 'refetch', tournamentId: 'e', categoryIds: null });
  stream.close();
});

test('a dry run reports what would change and stores nothing', async () => {
  const { body } = await put('g', tournamentOf('g', [lines('g', 2)]), '?dryRun=true');
  expect(body).toMatchObject({ tournament: 'added', boxers: { added: ['g1', 'g2'] } });
  expect((await site.guest.get('/boxers/g1')).status).toBe(404);
});

test('a boxer is public from acceptance or a published draw, and stays so after withdrawing', async () => {
  const document = tournamentOf('h', [lines('h', 2)]);
  await site.publish({
    ...document,
    categories: [{ ...document.categories[0], published: false }],
    entries: document.entries.map((entry) => ({ ...entry, status: 'submitted' })),
  });
  const user = await site.signIn();
  expect([
    (await site.guest.get('/boxers/h1')).status,
    (await user.post('/follows', { boxerId: 'h1' })).status,
  ]).toEqual([404, 404]);

  await put('h', { entries: [{ boxerId: 'h1', status: 'weighed', weighedKg: '44,8' }] });
  await put('h', { entries: [{ boxerId: 'h1', status: 'withdrawn' }] });
  expect(await site.guest.ok.get('/boxers/h1')).toMatchObject({
    weightKg: 44.8,
    age: 15,
    standing: { state: 'withdrawn' },
  });
  expect((await site.guest.get('/boxers/h2')).status).toBe(404);
  await put('h', { categories: [{ id: 'h-k1', published: true }] });
  expect((await site.guest.get('/boxers/h2')).status).toBe(200);
});

test('removal refuses whatever has a result, and takes the rest away', async () => {
  await site.publish(tournamentOf('i', [lines('i', 2), lines('j', 2)]));
  await site.score('i-k1-r1p0', 'i1');
  const remove = async (path: string) => (await site.organizer.delete(`/organizer/${path}`)).status;
  for (const path of ['bouts/i-k1-r1p0', 'categories/i-k1', 'tournaments/i/entries/i2', 'tournaments/i'])
    expect(await remove(path)).toBe(409);
  for (const path of ['bouts/i-k2-r1p0', 'categories/i-k2', 'tournaments/i/entries/j1'])
    expect(await remove(path)).toBe(200);
  expect((await stored('i')).boxers.map(({ id }) => id)).toEqual(['i1', 'i2', 'j2']);

  await site.patchBout('i-k1-r1p0', { status: 'scheduled' });
  expect(await remove('tournaments/i')).toBe(200);
  for (const path of ['/tournaments/i', '/boxers/i1', '/bouts/i-k1-r1p0'])
    expect((await site.guest.get(path)).status).toBe(404);
});

test('a restarted server shows exactly what the first one did', async () => {
  await site.publish(tournamentOf('k', [['k1', null, 'k2', 'k3']]));
  await site.patchBout('k-k1-r1p1', { plannedTime: '12:00' });
  await site.score('k-k1-r1p1', 'k3');
  const restarted = await startSite({ engine: site.context.engine });
  for (const path of ['/organizer/tournaments/k', '/categories/k-k1/bouts', '/boxers/k3'])
    expect(await restarted.organizer.ok.get(path)).toEqual(await site.organizer.ok.get(path));
  await restarted.close();
});
