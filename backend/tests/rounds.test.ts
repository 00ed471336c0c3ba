import { lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startSite, type Site } from './support/site';

let site: Site;
beforeAll(async () => void (site = await startSite()));
afterAll(() => site.close());

const bracket = (id: string) => site.guest.ok.get(`/categories/${id}-k1/bouts`);
const pairs = async (id: string) =>
  (await bracket(id)).bouts.map((bout) => [bout.redBoxerId, bout.blueBoxerId]);
const medals = async (id: string) => (await bracket(id)).medals.map(({ place, boxerId }) => [place, boxerId]);
const patch = (id: string, body: object) => site.organizer.patch(`/organizer/bouts/${id}`, body);

test('a round appears nowhere until the whole previous one is over', async () => {
  await site.publish(tournamentOf('a', [lines('a', 8)]));
  const stream = await site.guest.stream('/tournaments/a/events');
  for (const position of [0, 1, 2]) await site.score(`a-k1-r1p${position}`, `a${2 * position + 1}`);

  const seen = [
    await bracket('a'),
    await site.guest.ok.get('/tournaments/a/schedule'),
    await site.guest.ok.get('/tournaments/a/advancing'),
    await site.guest.ok.get('/boxers/a1'),
    stream.events,
  ];
  expect(JSON.stringify(seen)).not.toContain('a-k1-r2');
  expect((await site.guest.get('/bouts/a-k1-r2p0')).status).toBe(404);
  expect((await patch('a-k1-r2p0', { status: 'called' })).body.code).toBe('bout_hidden');

  await site.score('a-k1-r1p3', 'a8');
  expect((await pairs('a')).slice(4)).toEqual([
    ['a1', 'a3'],
    ['a5', 'a8'],
  ]);
  await expect.poll(() => stream.events.map((event) => event.id)).toContain('a-k1-r2p1');
  expect(stream.events.at(-1)).toEqual({ type: 'refetch', tournamentId: 'a', categoryIds: ['a-k1'] });
  stream.close();
});

test('results entered at once on several rings still publish the next round', async () => {
  await site.publish(tournamentOf('b', [lines('b', 8)]));
  await Promise.all(
    [0, 1, 2, 3].map((position) => site.score(`b-k1-r1p${position}`, `b${2 * position + 2}`)),
  );
  expect((await pairs('b')).slice(4)).toEqual([
    ['b2', 'b4'],
    ['b6', 'b8'],
  ]);
});

test('a correction changes the next pair and the medals, unless that bout has begun', async () => {
  await site.publish(tournamentOf('c', [lines('c', 4)]));
  await site.score('c-k1-r1p0', 'c1');
  await site.score('c-k1-r1p1', 'c3');
  await site.score('c-k1-r2p0', 'c1');
  expect(await medals('c')).toEqual([
    ['1', 'c1'],
    ['2', 'c3'],
    ['3a', 'c2'],
    ['3b', 'c4'],
  ]);

  for (const change of [{ winnerId: 'c2' }, { status: 'scheduled' }])
    expect(await patch('c-k1-r1p0', change)).toMatchObject({
      status: 409,
      body: { code: 'reopen_first', boutId: 'c-k1-r2p0' },
    });
  expect((await patch('c-k1-r1p0', { resultType: 'rsc' })).status).toBe(200);

  await site.patchBout('c-k1-r2p0', { status: 'preparing' });
  await site.patchBout('c-k1-r1p0', { winnerId: 'c2' });
  expect(await site.guest.ok.get('/bouts/c-k1-r2p0')).toMatchObject({
    redBoxerId: 'c2',
    status: 'scheduled',
    winnerId: null,
  });
  expect(await medals('c')).toEqual([]);
});

test('saving the same result again keeps the version and tells no stream', async () => {
  await site.publish(tournamentOf('d', [lines('d', 4)]));
  const { version } = await site.score('d-k1-r1p0', 'd1');
  const stream = await site.guest.stream('/tournaments/d/events');
  expect((await site.score('d-k1-r1p0', 'd1')).version).toBe(version);
  await site.patchBout('d-k1-r1p1', { status: 'called' });
  await expect
    .poll(() => stream.events.map((event) => event.id ?? event.type))
    .toEqual(['ping', 'd-k1-r1p1', 'standings']);
  stream.close();
});

test('a result needs a winner from the pair, and a move a ring and day of the tournament', async () => {
  await site.publish(tournamentOf('e', [lines('e', 4)]));
  const refused = async (body: object) => Object.keys((await patch('e-k1-r1p0', body)).body.fields);
  expect(await refused({ status: 'finished' })).toEqual(['winnerId']);
  expect(await refused({ status: 'finished', winnerId: 'e3' })).toEqual(['winnerId']);
  expect(await refused({ status: 'called', winnerId: 'e1' })).toEqual(['winnerId']);
  expect(await refused({ ring: 4 })).toEqual(['ring']);
  expect(await refused({ day: '2027-04-01' })).toEqual(['day']);
  expect(await refused({ plannedTime: '25:00' })).toEqual(['plannedTime']);
});

test('a moved bout says where it was', async () => {
  await site.publish(tournamentOf('f', [lines('f', 2)]));
  await site.patchBout('f-k1-r1p0', { ring: 2, plannedTime: '11:30' });
  expect(await site.guest.ok.get('/bouts/f-k1-r1p0')).toMatchObject({
    ring: 2,
    plannedAt: '2027-03-12T11:30:00+05:00',
    movedFrom: { ring: 1, plannedAt: '2027-03-12T10:00:00+05:00' },
  });
  expect((await site.guest.ok.get('/tournaments/f/schedule?day=&ring=1')).bouts).toEqual([]);
  expect((await site.guest.ok.get('/tournaments/f/schedule?day=2027-03-12&ring=2')).bouts).toHaveLength(1);
});

test('acceptance check 7: wins, newest first, of W, W, L, W make a streak of 2', async () => {
  await site.publish(tournamentOf('g1', [['g', 'g2', 'g3', 'g4']]));
  await site.publish(tournamentOf('g2', [['g', 'g2', 'g3', 'g4']]));
  for (const [id, finalWinner] of [
    ['g1', 'g3'],
    ['g2', 'g'],
  ]) {
    await site.score(`${id}-k1-r1p0`, 'g', 'wo');
    await site.score(`${id}-k1-r1p1`, 'g3');
    await site.score(`${id}-k1-r2p0`, finalWinner);
  }
  expect(await site.guest.ok.get('/boxers/g')).toMatchObject({ winStreak: 2, wins: 3, losses: 1 });

  // Correcting an old bout does not make it the newest.
  await site.patchBout('g1-k1-r2p0', { resultType: 'ko' });
  expect((await site.guest.ok.get('/boxers/g')).winStreak).toBe(2);
  expect((await site.guest.ok.get('/bouts/g2-k1-r2p0')).meetings.map(({ bout }) => bout.id)).toEqual([
    'g1-k1-r2p0',
  ]);
});
