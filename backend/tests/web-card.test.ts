import { at, lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startSite, type Site } from './support/site';

const appLinks = {
  appleAppIds: ['ABCDE12345.kz.boxing.tournament'],
  androidPackage: 'kz.boxing.tournament',
  androidFingerprints: ['AB:CD'],
};

let site: Site;
beforeAll(async () => void (site = await startSite({ settings: { appLinks } })));
afterAll(() => site.close());

async function open(path: string, headers = {}) {
  const response = await fetch(site.url + path, { headers });
  const markup = await response.text();
  const text = markup.replace(/<style>.*<\/style>|<[^>]*>/gs, ' ').replace(/\s+/g, ' ');
  return { status: response.status, headers: response.headers, markup, text };
}

test('the card shows the next bout and the last result, runs no script and asks not to be indexed', async () => {
  await site.publish(tournamentOf('a', [lines('a', 4)]));
  await site.score('a-k1-r1p0', 'a1', 'rsc');
  await site.score('a-k1-r1p1', 'a3');
  const { status, headers, markup, text } = await open('/b/a1');
  expect(status).toBe(200);
  for (const fact of ['Қасымов Әли', 'Барыс', '45,5 кг', '158 см', '10:20', 'Ринг 1 · пара №3'])
    expect(text).toContain(fact);
  expect(text).toMatch(/красный угол.*Өмірзақов Нұрлан.*победа, бой остановлен рефери.*Ким Артём/i);
  expect(markup).not.toContain('<script');
  expect(markup).toContain('<meta name="robots" content="noindex"');
  expect(headers.get('x-robots-tag')).toContain('noindex');
  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
});

test('the language is the one in the link, else the one that the browser prefers', async () => {
  await site.publish(tournamentOf('b', [lines('b', 2)]));
  const language = async (query: string, accepted: string) =>
    /<html lang="(..)"/.exec((await open(`/b/b1${query}`, { 'accept-language': accepted })).markup)![1];
  expect(await language('', 'en-US,kk-KZ;q=0.9,ru;q=0.8')).toBe('kk');
  expect(await language('', 'ru-KZ,kk;q=0.9')).toBe('ru');
  expect(await language('?lang=kk', 'ru')).toBe('kk');
  expect(await language('?lang=de&utm_source=chat', 'en')).toBe('ru');
  expect((await open('/b/b1?lang=kk')).text).toContain('46 келіге дейін');
});

test('a surname, club or tournament that holds HTML shows as text', async () => {
  const document = tournamentOf('c', [lines('c', 2)], { name: '</title><i>Кубок' });
  document.boxers[0].surname = '"><script>alert(1)</script>';
  document.boxers[1].surname = '<img src=x>';
  document.clubs.push({ id: 'marked', name: '<u>Клуб</u>', city: '<u>' });
  document.boxers[0].clubId = 'marked';
  await site.publish(document);
  const { markup } = await open('/b/c1');
  expect(markup).not.toMatch(/<script|<img|<i>|<u>/);
  expect(markup).toContain('&#34;&#62;&#60;script&#62;alert(1)');
  expect(markup).toContain('&#60;img src=x&#62;');
});

test('a boxer who is not public gets the same page as one who does not exist', async () => {
  const document = tournamentOf('d', [lines('d', 2)]);
  document.boxers.push({ ...document.boxers[0], id: 'unentered', surname: 'Тайнов' });
  await site.publish(document);
  const [hidden, missing] = [await open('/b/unentered'), await open('/b/no%20such')];
  expect([hidden.status, missing.status]).toEqual([404, 404]);
  expect(hidden.markup).toBe(missing.markup);
  expect(hidden.text).toContain('Боксёр не найден');
});

test('the card stays under 30 kB after 40 tournaments with the longest names', async () => {
  for (let index = 1; index <= 40; index++) {
    const document = tournamentOf(`e${index}`, [lines('e', 2)], { name: 'Қ'.repeat(200) });
    await site.publish(document);
    await site.score(`e${index}-k1-r1p0`, 'e1');
  }
  await site.setClock(at('12:00', 5));
  const { markup, text } = await open('/b/e1?lang=kk');
  expect(text).toContain('1-орын');
  expect(Buffer.byteLength(markup)).toBeLessThan(30_000);
});

test('the link association files name the apps from the settings, and only boxer links', async () => {
  const apple = await open('/.well-known/apple-app-site-association');
  expect(apple.headers.get('content-type')).toContain('application/json');
  expect(JSON.parse(apple.markup).applinks.details).toEqual([
    { appIDs: appLinks.appleAppIds, components: [{ '/': '/b/*' }] },
  ]);
  expect(JSON.parse((await open('/.well-known/assetlinks.json')).markup)[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'kz.boxing.tournament',
    sha256_cert_fingerprints: ['AB:CD'],
  });
});

test('without those settings there are no association files', async () => {
  const bare = await startSite();
  for (const file of ['apple-app-site-association', 'assetlinks.json'])
    expect((await fetch(`${bare.url}/.well-known/${file}`)).status).toBe(404);
  await bare.close();
});
