import { lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { expect, seeText, test } from './support';

const BOUT = 'cup-k1-r1p0';

test('a result arrives by polling after the stream is cut, and the stream comes back', async ({
  site,
  open,
}) => {
  await site.publish(tournamentOf('cup', [lines('b', 4)]));
  const page = await open(`/bouts/${BOUT}`);
  const openStreams = async () => (await site.guest.ok.get('/health')).streams;
  await expect.poll(openStreams).toBe(1);

  await page.route('**/api/events*', (route) => route.abort());
  site.api.server.closeAllConnections();
  // The cut also takes the test's own kept-alive connections, which polling rides out.
  await expect.poll(openStreams).toBe(0);
  await site.score(BOUT, 'b1', 'ko');
  await seeText(page, /нокаут/i);
  expect(await openStreams()).toBe(0);

  await page.unrouteAll();
  await expect.poll(openStreams, { timeout: 45_000 }).toBe(1);
  await site.score(BOUT, 'b1', 'dsq');
  await seeText(page, /дисквалификаци/i);
});
