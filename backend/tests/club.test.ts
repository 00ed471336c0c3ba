import { lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { ATHLETE, batchOf, signInCoach, upcomingTournament } from './support/club';
import { startSite, type Client, type Site } from './support/site';

let site: Site;
let coach: Client;
beforeEach(async () => {
  site = await startSite();
  await site.publish(upcomingTournament('u'));
  coach = await signInCoach(site);
});
afterEach(() => site.close());

const add = async (changes = {}) => (await coach.ok.post('/roster', { ...ATHLETE, ...changes })).id;
const roster = async () => (await coach.ok.get('/roster')).boxers;
const entries = async () => (await coach.ok.get('/entries')).entries;
const review = (boxerId: string, patch: object) =>
  site.organizer.patch(`/organizer/tournaments/u/entries/${boxerId}`, patch);

async function accepted() {
  const id = await add();
  await coach.ok.post('/entries', batchOf('u', id));
  await review(id, { status: 'accepted' });
  return id;
}

test('acceptance check 8: a declared weight of 300 kg is refused, and nothing of its batch is saved', async () => {
  const batch = batchOf('u', await add(), await add({ name: 'Дана' }));
  batch.athletes[1].declaredWeightKg = 300;
  expect(await coach.post('/entries', batch)).toMatchObject({
    status: 422,
    body: { fields: { 'athletes.1.declaredWeightKg': 'weight' } },
  });
  expect(await entries()).toEqual([]);
});

test('a boxer is read as typed, and each bad field is named', async () => {
  await add({ surname: ' Серікова ', birthDate: '12.03.2012', heightCm: '158' });
  const bad = { surname: ' ', name: '', birthDate: '12.03.12', heightCm: 99 };
  expect((await coach.post('/roster', bad)).body.fields).toEqual({
    surname: 'required',
    birthDate: 'date',
    sex: 'required',
    heightCm: 'height',
  });
  expect((await coach.post('/roster', { ...ATHLETE, birthDate: '2032-03-12' })).body.fields).toEqual({
    birthDate: 'date',
  });
  expect(await roster()).toMatchObject([{ ...ATHLETE, heightCm: 158 }]);
});

test('a boxer becomes public when the entry is accepted, and the organizer weighs and places it', async () => {
  const id = await add();
  await coach.ok.post('/entries', {
    tournamentId: 'u',
    athletes: [{ boxerId: id, declaredWeightKg: '42,5', level: 'novice' }],
  });
  expect((await site.guest.get(`/boxers/${id}`)).status).toBe(404);
  expect(
    (await site.organizer.ok.get('/organizer/tournaments/u/entries?status=submitted')).entries,
  ).toMatchObject([{ boxerId: id, declaredWeightKg: 42.5, boxer: { birthDate: '2012-03-12' } }]);

  await site.publish(upcomingTournament('u', [[]]));
  expect((await review(id, { categoryId: 'other' })).status).toBe(422);
  await review(id, { weighedKg: '42,1', categoryId: 'u-k1' });
  expect(await entries()).toMatchObject([
    { status: 'weighed', weighedKg: 42.1, category: { weightClass: '-46' } },
  ]);
  expect((await site.guest.ok.get(`/boxers/${id}`)).weightKg).toBe(42.1);
});

test('a boxer has one active entry, and may be entered again after a withdrawal or a rejection', async () => {
  const [first, second] = [await add(), await add({ name: 'Дана' })];
  const enter = (...ids: string[]) => coach.post('/entries', batchOf('u', ...ids));
  expect((await enter(first, first)).status).toBe(409);
  expect((await Promise.all([enter(first), enter(first)])).map(({ status }) => status).sort()).toEqual([
    200, 409,
  ]);
  expect(Object.keys((await enter(second, first)).body.fields)).toEqual(['athletes.1.boxerId']);
  expect(await entries()).toHaveLength(1);

  expect((await coach.ok.delete(`/entries/u/${first}`)).entries).toMatchObject([{ status: 'withdrawn' }]);
  expect((await enter(first)).status).toBe(200);
  await review(first, { status: 'rejected' });
  expect((await enter(first)).body.entries).toMatchObject([{ status: 'submitted' }]);
});

test("entries lock for the coach at the hall's midnight, and not for the organizer", async () => {
  const id = await add();
  await site.setClock('2027-04-11T23:59:59+05:00');
  await coach.ok.post('/entries', batchOf('u', id));
  await site.setClock('2027-04-12T00:00:00+05:00');
  expect((await coach.post('/entries', batchOf('u', await add()))).body.code).toBe('entries_locked');
  expect((await coach.delete(`/entries/u/${id}`)).body.code).toBe('entries_locked');
  expect((await review(id, { weighedKg: 44 })).status).toBe(200);
});

test("another club's coach neither sees nor enters a boxer", async () => {
  const id = await add();
  await coach.ok.post('/entries', batchOf('u', id));
  const other = await signInCoach(site, 'alau');
  expect([await other.ok.get('/roster'), await other.ok.get('/entries')]).toEqual([
    { boxers: [] },
    { entries: [] },
  ]);
  expect((await other.post('/entries', batchOf('u', id))).status).toBe(404);
});

test('once a boxer is public the coach changes the height, and no longer the name, birth date or sex', async () => {
  const draft = await add({ heightCm: 150 });
  expect(await coach.ok.put(`/roster/${draft}`, { ...ATHLETE, name: 'Дана' })).toMatchObject({
    name: 'Дана',
    heightCm: 150,
  });
  const id = await accepted();
  for (const change of [{ surname: 'Ли' }, { name: 'Дана' }, { birthDate: '2013-03-12' }, { sex: 'M' }])
    expect((await coach.put(`/roster/${id}`, { ...ATHLETE, ...change })).body.code).toBe('identity_locked');
  await coach.ok.put(`/roster/${id}`, { ...ATHLETE, heightCm: 160 });
  expect((await site.guest.ok.get(`/boxers/${id}`)).heightCm).toBe(160);
});

test('deleting takes a private boxer away with the entry', async () => {
  const id = await add();
  await coach.ok.post('/entries', batchOf('u', id));
  expect(await coach.ok.delete(`/roster/${id}`)).toEqual({ hidden: false });
  expect([await roster(), await entries()]).toEqual([[], []]);
  expect((await coach.post('/entries', batchOf('u', id))).status).toBe(404);
});

test('deleting hides a public boxer from the roster alone, and adding the boxer again brings them back', async () => {
  const id = await accepted();
  expect(await coach.ok.delete(`/roster/${id}`)).toEqual({ hidden: true });
  expect(await roster()).toEqual([]);
  expect((await site.guest.get(`/boxers/${id}`)).status).toBe(200);
  expect(await entries()).toHaveLength(1);
  expect(await add()).toBe(id);
});

test('a boxer in an unpublished draw is hidden, and the draw stays whole', async () => {
  const id = await add();
  const [category] = upcomingTournament('u', [[]]).categories;
  await site.organizer.ok.put('/organizer/tournaments/u', {
    categories: [{ ...category, published: false, draw: [id] }],
  });
  expect(await coach.ok.delete(`/roster/${id}`)).toEqual({ hidden: true });
  expect((await site.organizer.ok.get('/organizer/tournaments/u')).boxers).toMatchObject([{ id }]);
});

test("a coach sees the club's next pairs no sooner than the public, and then its results", async () => {
  await site.publish(tournamentOf('t', [lines('b', 4)]));
  const pairs = async () =>
    (await coach.ok.get('/club/entrants')).entrants.map(({ id, standing }) => [
      id,
      standing.nextBout?.opponent.id,
    ]);
  await site.score('t-k1-r1p0', 'b1');
  expect(await pairs()).toEqual([
    ['b3', 'b4'],
    ['b1', undefined],
  ]);
  await site.score('t-k1-r1p1', 'b3');
  expect(Object.fromEntries(await pairs())).toEqual({ b1: 'b3', b3: 'b1' });

  await site.score('t-k1-r2p0', 'b3');
  const [{ medals, bouts }] = (await coach.ok.get('/club/results')).tournaments;
  expect(medals.map(({ place, boxerId }) => [place, boxerId])).toEqual([
    ['1', 'b3'],
    ['2', 'b1'],
  ]);
  expect(bouts.map(({ id }) => id)).toEqual(['t-k1-r2p0', 't-k1-r1p1', 't-k1-r1p0']);
});

test("one call follows the club's public entrants, and nobody else", async () => {
  await site.publish(tournamentOf('past', [lines('p', 2)], { status: 'finished' }));
  await site.publish(tournamentOf('t', [lines('b', 2)]));
  const id = await accepted();
  await coach.ok.post('/entries', batchOf('u', await add({ name: 'Дана' })));
  const { follows } = await coach.ok.post('/club/follows');
  expect(follows.map((boxer) => boxer.id).sort()).toEqual(['b1', id].sort());
});
