import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { ATHLETE, batchOf, signInCoach, upcomingTournament } from './support/club';
import { startSite, type Client, type Site } from './support/site';

let site: Site;
let coach: Client;
let id: string;
beforeAll(async () => {
  site = await startSite();
  await site.publish(upcomingTournament('u'));
  coach = await signInCoach(site);
});
beforeEach(async () => void ({ id } = await coach.ok.post('/roster', ATHLETE)));
afterAll(() => site.close());

const picture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'green' } });
const upload = (file: Buffer) => coach.post(`/roster/${id}/photos`, { image: file.toString('base64') });
const download = (url: string, { token }: Client) =>
  fetch(site.url + url, { headers: token ? { authorization: `Bearer ${token}` } : {} });

test('a stored photo is upright, scaled down and holds no location', async () => {
  const file = await picture(3000, 2000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '42/1 19/1 0/1', GPSMapDatum: 'Shymkent' } })
    .jpeg()
    .toBuffer();
  expect(file.includes('Shymkent')).toBe(true);

  const { photos } = (await upload(file)).body;
  const stored = Buffer.from(await (await download(photos[0].url, coach)).arrayBuffer());
  const { format, width, height, exif, xmp, iptc } = await sharp(stored).metadata();
  expect({ format, width, height, exif, xmp, iptc }).toEqual({ format: 'jpeg', width: 683, height: 1024 });
  expect(stored.includes('Shymkent')).toBe(false);
});

test.each([
  ['an empty file', async () => Buffer.alloc(0), 'not_an_image'],
  ['a text file', async () => Buffer.from('Серікова;Аружан'), 'not_an_image'],
  [
    'an SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'not_an_image',
  ],
  [
    'a JPEG cut short',
    async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2000),
    'not_an_image',
  ],
  ['a small file of 64 megapixels', () => picture(8000, 8000).jpeg().toBuffer(), 'too_large'],
])('%s is refused', async (_name, file, code) => {
  expect((await upload(await file())).body.code).toBe(code);
  expect((await coach.ok.get('/roster')).boxers.find((boxer) => boxer.id === id).photos).toEqual([]);
});

test('a file over 8 MB is refused by its declared length', async () => {
  const { statusCode } = await site.api.inject({
    method: 'POST',
    url: `/api/roster/${id}/photos`,
    headers: { authorization: `Bearer ${coach.token}` },
    payload: { image: Buffer.alloc(8.1 * 2 ** 20).toString('base64') },
  });
  expect(statusCode).toBe(413);
});

test("a photo is the own club's alone until the boxer is public, and gone once removed", async () => {
  const [photo] = (await upload(await picture().png().toBuffer())).body.photos;
  const viewers = [
    coach,
    site.guest,
    await signInCoach(site, 'alau'),
    await signInCoach(site, 'barys', false),
  ];
  const statuses = () =>
    Promise.all(viewers.map(async (viewer) => (await download(photo.url, viewer)).status));
  expect(await statuses()).toEqual([200, 404, 404, 404]);

  await coach.ok.post('/entries', batchOf('u', id));
  await site.organizer.ok.patch(`/organizer/tournaments/u/entries/${id}`, { status: 'accepted' });
  expect(await statuses()).toEqual([200, 200, 200, 200]);
  await coach.ok.put(`/roster/${id}`, { ...ATHLETE, heightCm: 160 });
  expect((await site.guest.ok.get(`/boxers/${id}`)).photoUrls).toEqual([photo.url]);

  await coach.ok.delete(`/roster/${id}/photos/${photo.id}`);
  expect(await statuses()).toEqual([404, 404, 404, 404]);
  expect((await site.guest.ok.get(`/boxers/${id}`)).photoUrls).toEqual([]);
});

test('a boxer has at most five photos, even when they come together', async () => {
  const file = await picture().webp().toBuffer();
  const replies = await Promise.all(Array.from({ length: 6 }, () => upload(file)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 409]);
});
