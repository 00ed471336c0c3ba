import { searchResultSchema } from '@boxing/core/schemas/search';
import { at, lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { openTestEngine, startSite } from './support/site';

let engine, site;

beforeEach(async () => {
  engine = await openTestEngine();
  site = await startSite({ engine });
  await site.publish(tournamentOf('cup', [lines('b', 4)]));
});

afterEach(async () => {
  await site.close();
  await engine.close();
});

const search = (q, more = {}) => site.guest.ok.get(`/boxers?${new URLSearchParams({ q, ...more })}`);
const ids = (rows) => rows.map(({ id }) => id);
const NEXT_MONTH = { startDate: '2027-04-12', endDate: '2027-04-14', bouts: [] };

test('a guest finds a boxer by a folded prefix, with the next bout and nothing private', async () => {
  const result = await search('кас');
  expect(result.matches).toMatchObject([
    {
      surname: 'Қасымов',
      birthYear: 2012,
      club: { name: 'Барыс' },
      standing: { nextBout: { ring: 1, plannedAt: at('10:00'), opponent: { id: 'b2' } } },
    },
  ]);
  expect(result).toEqual(searchResultSchema.parse(result));
  expect(JSON.stringify(result)).not.toContain('2012-03-05');
});

test('another spelling and Latin come as similar names', async () => {
  for (const q of ['Умирзаков', 'Umirzakov'])
    expect(await search(q)).toMatchObject({ matches: [], similar: [{ surname: 'Өмірзақов' }] });
});

test('a row shows a result at once, and no round that is still hidden', async () => {
  await search('Касымов');
  await site.score('cup-k1-r1p0', 'b1');
  const { standing } = (await search('Касымов')).matches[0];
  expect(standing).toMatchObject({ state: 'awaiting_pairs', nextBout: null, lastBout: { winnerId: 'b1' } });
});

test('a row follows the clock', async () => {
  expect((await search('Касымов')).matches[0].standing.state).toBe('scheduled');
  await site.setClock(at('10:20'));
  expect((await search('Касымов')).matches[0].standing.state).toBe('delayed');
});

test('a boxer is found only once the entry is accepted', async () => {
  const spring = tournamentOf('spring', [['n1']], NEXT_MONTH);
  spring.categories[0].draw = [];
  await site.publish({ ...spring, entries: [{ ...spring.entries[0], status: 'submitted' }] });
  expect(ids((await search('Касымов')).matches)).toEqual(['b1']);
  expect(ids((await search('Kasymov', { tournamentId: 'spring' })).similar)).toEqual([]);
  await site.publish(spring);
  expect(ids((await search('Касымов', { tournamentId: 'spring' })).matches)).toEqual(['n1']);
});

test('a corrected surname replaces the old one', async () => {
  const cup = tournamentOf('cup', [lines('b', 4)]);
  cup.boxers[0].surname = 'Төлегенов';
  await search('Касымов');
  await site.publish(cup);
  expect(await search('Касымов')).toMatchObject({ matches: [], similar: [] });
  expect((await search('толег')).matches).toMatchObject([{ id: 'b1', surname: 'Төлегенов' }]);
});

test('the namesake in the running tournament comes first, as the dates turn', async () => {
  await site.publish(tournamentOf('spring', [lines('n', 2)], NEXT_MONTH));
  expect(ids((await search('Касымов')).matches)).toEqual(['b1', 'n1']);
  await site.setClock('2027-04-12T09:00:00+05:00');
  expect(ids((await search('Касымов')).matches)).toEqual(['n1', 'b1']);
});

test('the tournament filter tells what it hid, and an empty one filters nothing', async () => {
  await site.publish(tournamentOf('spring', [lines('n', 2)], NEXT_MONTH));
  expect(await search('Иванов', { tournamentId: 'spring' })).toMatchObject({ matches: [], hidden: 1 });
  expect(await search('Иванов', { tournamentId: '' })).toMatchObject({ total: 1, hidden: 0 });
  expect((await site.guest.get('/boxers?q=ким&tournamentId=absent')).status).toBe(404);
});

test('a long list comes in pages that miss and repeat nobody', async () => {
  const crowd = tournamentOf('spring', [lines('n', 32)], NEXT_MONTH);
  for (const boxer of crowd.boxers) boxer.surname = 'Серіков';
  await site.publish(crowd);
  const first = await search('се');
  const second = await search('се', { offset: first.nextOffset });
  expect([first.total, first.matches.length, second.nextOffset]).toEqual([32, 20, null]);
  expect(ids([...first.matches, ...second.matches]).sort()).toEqual(lines('n', 32).sort());
});

test('the line-up for offline search holds the public boxers alone', async () => {
  const spring = tournamentOf('spring', [lines('n', 2)], NEXT_MONTH);
  spring.categories[0].draw = [];
  spring.entries[0].status = 'submitted';
  await site.publish(spring);
  expect(await site.guest.ok.get('/tournaments/spring/line-up')).toMatchObject({
    tournament: { id: 'spring', status: 'upcoming' },
    clubs: [{ name: 'Алау' }],
    categories: [{ weightClass: '-46' }],
    boxers: [['n2', 'Ким', 'Артём', 2012, 'M', 0, 0]],
  });
});

test('a restarted server finds the same boxers', async () => {
  await site.close();
  site = await startSite({ engine });
  expect(ids((await search('Ким')).matches)).toEqual(['b2']);
});

test('odd input finds nothing, and input past the limit is refused', async () => {
  for (const q of ['', 'К', '%%', '__', '.*', '🥊🥊', '\0\0', "'; --", '\\\\', 'я'.repeat(100)])
    expect(await search(q)).toMatchObject({ matches: [], similar: [], nextOffset: null });
  expect((await site.guest.get('/boxers?q=%E0%A4%A')).status).toBe(200);
  for (const query of [`q=${'a'.repeat(10_000)}`, 'q=ким&q=ли', 'q=ким&offset=-1'])
    expect((await site.guest.get(`/boxers?${query}`)).status).toBe(422);
});
