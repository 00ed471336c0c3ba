import { standingAfter } from '@boxing/core/following/live';
import { at, lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { expect, onTestFinished, test } from 'vitest';
import { follower } from './support/alerts';
import { startSite } from './support/site';

test('through a whole day, the stream alone keeps every followed row equal to what the server would send', async () => {
  const site = await startSite({ now: at('10:00') });
  onTestFinished(site.close);
  const document = tournamentOf('t', [lines('a', 4), ['c1', null, 'c2', 'c3']]);
  for (const bout of document.bouts.slice(1)) bout.plannedTime = null;
  await site.publish(document);
  const coach = await follower(
    site,
    document.boxers.map(({ id }) => id),
  );
  const read = async () => (await coach.ok.get('/follows')).follows;
  const { events } = await site.guest.stream('/tournaments/t/events');

  let rows = await read();
  const heard = new Map();
  function streamed() {
    for (const event of events.splice(0)) {
      if (event.type === 'bout') heard.set(event.id, event.bout);
      if (event.type === 'standings')
        rows = rows.map((row) => ({
          ...row,
          standing: standingAfter(row, event, (id) => heard.get(id), site.clock.now()),
        }));
    }
    return rows;
  }

  for (const write of [
    () => site.patchBout('t-k2-r1p1', { status: 'preparing' }),
    () => site.patchBout('t-k1-r1p0', { status: 'called' }),
    () => site.patchBout('t-k1-r1p1', { status: 'called' }),
    () => site.patchBout('t-k1-r1p1', { place: 2 }),
    () => site.score('t-k1-r1p0', 'a1'),
    () => site.organizer.ok.put('/organizer/tournaments/t/rings/1/break', { until: at('11:00') }),
    () => site.patchBout('t-k1-r1p1', { ring: 2, redCorner: 'a4' }),
    () => site.score('t-k1-r1p1', 'a3'),
    () => site.score('t-k1-r1p1', 'a4'),
    () => site.patchBout('t-k1-r2p0', { day: '2027-03-13', plannedTime: '12:00' }),
    () => site.patchBout('t-k2-r1p1', { status: 'cancelled' }),
    () => site.score('t-k1-r2p0', 'a4'),
  ]) {
    await write();
    await expect.poll(streamed, { message: String(write) }).toMatchObject(await read());
  }
  expect(rows.map(({ standing }) => standing.place)).toEqual(['2', '3a', '3b', '1', '1', null, null]);
});
