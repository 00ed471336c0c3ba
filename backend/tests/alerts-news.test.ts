import { at, lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { alertsOf, BOUT, follower, onePair, textsOf, typesOf } from './support/alerts';
import { startSite, type Site } from './support/site';

let site: Site;
beforeEach(async () => void (site = await startSite({ now: at('07:00') })));
afterEach(() => site.close());

const followers = (...boxerIds) => Promise.all(boxerIds.map((boxerId) => follower(site, [boxerId])));

test('a move sends one alert with the old and the new, and saving it again sends none', async () => {
  await site.publish(onePair());
  const parent = await follower(site, ['b1']);
  for (let time = 0; time < 2; time++) await site.patchBout(BOUT, { ring: 1, plannedTime: '11:30' });
  await site.patchBout(BOUT, { day: '2027-03-13' });
  await site.publish(onePair({ number: 48 }));
  expect(await typesOf(parent)).toEqual(['schedule', 'schedule']);
  expect(await textsOf(parent)).toEqual([
    'Қасымов Әли: бой перенесён. Было: 10:40, ринг 2. Стало: 11:30, ринг 1. Пара №47. Соперник: Ким Артём.',
    expect.stringContaining('Было: 12 марта 2027, 11:30, ринг 1. Стало: 13 марта 2027, 11:30, ринг 1.'),
  ]);
});

test('placing, cancelling and restoring a bout each send a schedule alert', async () => {
  await site.publish({ ...onePair(), bouts: [] });
  const parent = await follower(site, ['b1']);
  await site.publish(onePair());
  await site.patchBout(BOUT, { status: 'cancelled' });
  await site.patchBout(BOUT, { plannedTime: '12:00' });
  await site.patchBout(BOUT, { status: 'scheduled' });
  expect(await textsOf(parent, 'schedule')).toEqual([
    expect.stringContaining('бой назначен. 12 марта 2027, 10:40, ринг 2.'),
    expect.stringContaining('бой отменён'),
    expect.stringContaining('бой всё же состоится. 12:00, ринг 2.'),
  ]);
});

test('a result, its corrections and its withdrawal each say what they are', async () => {
  await site.publish(onePair());
  const [red, blue] = await followers('b1', 'b2');
  await site.score(BOUT, 'b1');
  await site.score(BOUT, 'b1');
  await site.score(BOUT, 'b2');
  await site.score(BOUT, 'b2', 'rsc');
  await site.patchBout(BOUT, { status: 'scheduled' });
  await site.score(BOUT, 'b1');
  expect(await textsOf(red)).toEqual([
    'Қасымов Әли: победа по очкам. Финал, 1 место. Пара №47. Соперник: Ким Артём.',
    expect.stringContaining('результат исправлен — поражение по очкам'),
    expect.stringContaining('результат исправлен — поражение, бой остановлен рефери (RSC)'),
    expect.stringContaining('результат боя отменён'),
    expect.stringContaining('Қасымов Әли: победа по очкам'),
  ]);
  expect((await textsOf(blue, 'result'))[0]).toContain('Ким Артём: поражение по очкам. Финал, 2 место.');
});

test('following both corners gives one alert, about the winner', async () => {
  await site.publish(onePair());
  const coach = await follower(site, ['b1', 'b2']);
  await site.patchBout(BOUT, { ring: 3 });
  await site.patchBout(BOUT, { status: 'called' });
  await site.score(BOUT, 'b2');
  expect(await typesOf(coach)).toEqual(['schedule', 'ring', 'result']);
  expect(await textsOf(coach, 'result')).toEqual([expect.stringContaining('Ким Артём: победа')]);
});

test('a new round goes to those still in, in one batch with the result that opened it', async () => {
  await site.publish(tournamentOf('t', [lines('b', 4)]));
  const [waiting, out, winner, loser] = await followers('b1', 'b2', 'b3', 'b4');
  await site.score('t-k1-r1p0', 'b1');
  expect(await typesOf(waiting)).toEqual(['result']);
  await site.score('t-k1-r1p1', 'b3');

  expect(await Promise.all([out, loser].map(typesOf))).toEqual([['result'], ['result']]);
  const [result, bracket] = await alertsOf(winner);
  expect(bracket).toMatchObject({ type: 'bracket', boutId: null, categoryId: 't-k1', batch: result.batch });
  expect(bracket.text).toMatch(
    /^Известны новые пары: до 46 кг.* финал\. 12 марта 2027, 10:20, ринг 1\. Пара №3\. Соперник: Қасымов Әли/,
  );
  const [earlier, later] = await alertsOf(waiting);
  expect(later.batch).not.toBe(earlier.batch);
});

test('a round that is hidden and shown again is announced again only if its pairs differ', async () => {
  await site.publish(tournamentOf('t', [['b1', null, 'b2', 'b3']]));
  const parent = await follower(site, ['b1']);
  for (const winner of ['b2', 'b2', 'b3', 'b2']) {
    await site.score('t-k1-r1p1', winner);
    await site.patchBout('t-k1-r1p1', { status: 'scheduled' });
  }
  const opponents = (await textsOf(parent)).map((text) => /Соперник: (\S+)/.exec(text)[1]);
  expect(opponents).toEqual(['Ким', 'Өмірзақов', 'Ким']);
});

test('a corrected winner is announced only to the pair that it changes', async () => {
  await site.publish(tournamentOf('t', [lines('b', 8)]));
  for (const position of [0, 1, 2, 3]) await site.score(`t-k1-r1p${position}`, `b${2 * position + 1}`);
  const users = await followers('b1', 'b2', 'b3', 'b5');
  await site.score('t-k1-r1p0', 'b2');
  expect(await Promise.all(users.map(typesOf))).toEqual([['result'], ['result', 'bracket'], ['bracket'], []]);
});

test('a draw is announced when it is published and when it changes, once per category', async () => {
  const document = tournamentOf('t', [['b1', null, 'b2', 'b3']]);
  const [category] = document.categories;
  const publish = (changes) => site.publish({ ...document, categories: [{ ...category, ...changes }] });
  await publish({ published: false });
  const [parent, coach] = [await follower(site, ['b1']), await follower(site, ['b2', 'b3'])];
  await publish({ published: false, draw: ['b2', null, 'b1', 'b3'] });
  await publish({});
  await publish({ draw: ['b3', null, 'b2', 'b1'] });
  expect(await textsOf(parent)).toEqual([
    expect.stringMatching(/^Жеребьёвка проведена.*Қасымов Әли: проходит без боя\.$/),
    expect.stringMatching(/^Жеребьёвка изменилась.*полуфинал.*Соперник: Ким Артём\.$/),
  ]);
  expect(await typesOf(coach)).toEqual(['bracket', 'bracket']);
});

test('a finalist left without an opponent is told of first place', async () => {
  await site.publish(tournamentOf('t', [['b1', null, 'b2', 'b3']]));
  const parent = await follower(site, ['b1']);
  await site.patchBout('t-k1-r1p1', { status: 'cancelled' });
  expect(await textsOf(parent, 'bracket')).toEqual([expect.stringContaining('Қасымов Әли: 1 место.')]);
});

test('a type that is switched off, an unfollowed boxer and a refused write send nothing', async () => {
  await site.publish(tournamentOf('t', [lines('b', 4)]));
  const [gone, fan] = await followers('b1', 'b1');
  expect((await fan.ok.get('/me')).alertTypes).toEqual(['ring', 'schedule', 'bracket', 'result']);
  const quiet = await follower(site, ['b1'], { alertTypes: ['bracket'] });
  await gone.ok.delete('/follows/b1');
  await site.patchBout('t-k1-r1p0', { ring: 2 });
  await site.score('t-k1-r1p0', 'b1');
  await site.score('t-k1-r1p1', 'b3');
  await site.patchBout('t-k1-r2p0', { status: 'called' });
  expect((await site.organizer.patch('/organizer/bouts/t-k1-r1p0', { winnerId: 'b2' })).status).toBe(409);
  expect(await Promise.all([gone, quiet, fan].map(typesOf))).toEqual([
    [],
    ['bracket'],
    ['schedule', 'result', 'bracket', 'ring'],
  ]);
});
