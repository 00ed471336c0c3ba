import { at, lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { alertsOf, follower, pass, textsOf, typesOf } from './support/alerts';
import { startSite, type Site } from './support/site';

// Eight bouts on one ring, planned from 10:00 to 11:10. b13 boxes in the seventh, at 11:00.
const bout = (position) => `t-k1-r1p${position}`;
let site: Site;
beforeEach(async () => {
  site = await startSite({ now: at('08:00') });
  await site.publish(tournamentOf('t', [lines('b', 16)]));
});
afterEach(() => site.close());

/** Calls bouts at these times, from position `first` on, scoring each as the next is called. */
async function run(times, first = 0) {
  for (const [index, time] of times.entries()) {
    const position = first + index;
    await pass(site, time);
    if (position > 0) await site.score(bout(position - 1), `b${2 * position - 1}`);
    await site.patchBout(bout(position), { status: 'called' });
  }
}

test('a late ring sends one schedule alert, the lead time before the expected start', async () => {
  const parent = await follower(site, ['b13']);
  await run(['10:25', '10:35', '10:45']);
  await pass(site, '10:54');
  expect(await textsOf(parent)).toEqual([expect.stringContaining('по расписанию 11:00')]);

  await run(['10:55'], 3);
  await pass(site, '10:57');
  const [drift] = await alertsOf(parent, 'schedule');
  expect(drift.boutId).toBe(bout(6));
  expect(drift.text).toMatch(
    /ринг задерживается, бой через (29|30) мин, примерно в 11:2\d \(по расписанию 11:00\)/,
  );
  await run(['11:05', '11:15', '11:25'], 4);
  expect(await typesOf(parent)).toEqual(['ring', 'schedule']);
});

test('an early ring is announced before the ring alert, which still comes', async () => {
  const parent = await follower(site, ['b13']);
  await run(['09:30', '09:40', '09:50', '10:00']);
  await pass(site, '10:02');
  expect(await textsOf(parent)).toEqual([expect.stringContaining('ринг идёт раньше расписания')]);
  await site.patchBout(bout(6), { status: 'preparing' });
  expect(await typesOf(parent)).toEqual(['schedule', 'ring']);
});

test('a ring under 15 minutes off its plan sends none', async () => {
  const parent = await follower(site, ['b13']);
  await run(['10:10', '10:20', '10:30', '10:40', '10:50', '11:00', '11:10']);
  expect(await typesOf(parent)).toEqual(['ring']);
});

test('it goes at once when the delay shows only after its time has passed', async () => {
  const parent = await follower(site, ['b13']);
  await run(['10:00', '10:10', '10:20', '10:30', '10:40', '10:50']);
  await pass(site, '11:15');
  expect(await textsOf(parent)).toEqual([expect.stringContaining('примерно в 11:05')]);
  await pass(site, '11:16');
  expect(await textsOf(parent, 'schedule')).toEqual([
    expect.stringContaining('через 4 мин, примерно в 11:20'),
  ]);
});

test('it is dropped for good when the ring alert has just told the expected time', async () => {
  await run(['10:25', '10:35', '10:45', '10:55']);
  await pass(site, '11:00');
  const parent = await follower(site, ['b13']);
  await run(['11:05', '11:15'], 4);
  await pass(site, '11:20');
  const { notifications, unread } = await parent.ok.get('/notifications');
  expect(notifications).toMatchObject([{ type: 'ring', text: expect.stringContaining('примерно в 11:2') }]);
  expect(unread).toBe(1);
});

test('either the ring or the schedule switch lets it through', async () => {
  const users = [];
  for (const alertTypes of [['ring'], ['schedule'], ['bracket', 'result']])
    users.push(await follower(site, ['b13'], { alertTypes }));
  await run(['10:25', '10:35', '10:45', '10:55', '11:05']);
  expect(await Promise.all(users.map(typesOf))).toEqual([['ring', 'schedule'], ['schedule'], []]);
});

test('a bout that has been called sends none', async () => {
  const parent = await follower(site, ['b13'], { alertTypes: ['schedule'], leadMinutes: 5 });
  await pass(site, '11:30');
  await site.patchBout(bout(6), { status: 'called' });
  await pass(site, '11:35');
  expect(await typesOf(parent)).toEqual([]);
});

test('a bout postponed after its ring alert is announced again before each new time', async () => {
  const parent = await follower(site, ['b1'], { alertTypes: ['ring'] });
  await pass(site, '09:30');
  await site.patchBout(bout(0), { ring: 2, plannedTime: '14:00' });
  await pass(site, '09:40', '13:29');
  await pass(site, '13:30', '13:40');
  await site.patchBout(bout(0), { day: '2027-03-13', plannedTime: '10:00' });
  for (const time of ['09:30', '09:45']) await site.setClock(at(time, 1));
  expect(await textsOf(parent, 'schedule')).toEqual([
    expect.stringContaining('выход позже, чем ожидалось, бой через 4 ч 20 мин, в 14:00'),
    expect.stringContaining('Қасымов Әли: бой через 30 мин, в 14:00'),
    expect.stringContaining('13 марта 2027, в 10:00'),
    expect.stringContaining('Қасымов Әли: бой через 30 мин, в 10:00'),
  ]);
});

test('the write that shows the delay sends it, without waiting for a sweep', async () => {
  const parent = await follower(site, ['b5']);
  await pass(site, '09:50', '10:01');
  await site.patchBout(bout(0), { status: 'called' });
  expect(await typesOf(parent)).toEqual(['ring']);
  site.clock.stoppedAt = Date.parse(at('10:30'));
  await site.score(bout(0), 'b1');
  expect(await textsOf(parent, 'schedule')).toEqual([expect.stringContaining('примерно в 10:40')]);
});

test('a new round on a late ring is announced with its estimate, not only a time that has passed', async () => {
  const parent = await follower(site, ['b1']);
  await run(['11:00', '11:10', '11:20', '11:30', '11:40', '11:50', '12:00', '12:10']);
  await pass(site, '12:19');
  await site.score(bout(7), 'b15');
  expect(await textsOf(parent, 'bracket')).toEqual([
    expect.stringMatching(/примерно в 12:\d\d \(по расписанию 11:20\), ринг 1/),
  ]);
});
