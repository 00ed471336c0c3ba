import { lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startSite, type Site } from './support/site';

const PHONE = '+77017654321';
/** The ids and the planned time of hidden bouts, a boxer who is not public, birth dates and the phone number. */
const SECRETS = /t-k1-r[23]|t-k2-r|23:47|Тайнов|2012-03-05|05\.03\.2012|birthDate|7654321/;
const IDS = [
  't',
  't-k1',
  't-k2',
  't-k1-r1p0',
  't-k1-r1p3',
  't-k1-r2p0',
  't-k2-r1p0',
  'a1',
  'b1',
  'unentered',
];
const QUERIES = [
  '',
  '?q=Қасымов',
  '?q=Тайнов',
  '?q=Тай&tournamentId=t',
  '?day=2027-03-12&ring=1',
  '?lang=kk',
];

let site: Site;
let streams;

// The first category has one quarterfinal left, and the second is drawn but not published.
beforeAll(async () => {
  site = await startSite();
  const document = tournamentOf('t', [lines('a', 8), lines('b', 2)]);
  document.categories[1].published = false;
  document.boxers.push({ ...document.boxers[0], id: 'unentered', surname: 'Тайнов' });
  await site.publish(document);
  const user = await site.signIn(PHONE);
  await user.ok.post('/follows', { boxerId: 'a1' });
  await user.put('/me/role', { role: 'boxer', boxerId: 'a1', birthDate: '2012-03-05' });
  await site.organizer.put('/organizer/coaches', { phone: PHONE, clubId: 'barys', approved: true });
  streams = await Promise.all([
    site.guest.stream('/tournaments/t/events'),
    site.guest.stream('/events?tournaments=t'),
    user.stream('/events?tournaments=t'),
  ]);
  for (const position of [0, 1, 2]) await site.score(`t-k1-r1p${position}`, `a${2 * position + 1}`);
  for (const id of ['t-k1-r2p0', 't-k2-r1p0']) await site.patchBout(id, { plannedTime: '23:47' });
  await site.patchBout('t-k1-r1p3', { status: 'called' });
});
afterAll(() => site.close());

test('no route shows a guest a hidden bout, a hidden boxer, a birth date or a phone number', async () => {
  const { paths } = await site.guest.ok.get('/openapi.json');
  const walked = Object.keys(paths).filter(
    (path) => paths[path].get && !path.endsWith('/events') && !path.includes('/stand-in/'),
  );
  const answered = new Set();
  for (const path of walked) {
    for (const filled of new Set(IDS.map((id) => path.replace(/{\w+}/g, id)))) {
      for (const query of QUERIES) {
        const response = await fetch(site.url + filled + query);
        expect(await response.text(), filled + query).not.toMatch(SECRETS);
        if (response.ok) answered.add(path);
      }
    }
  }
  // Refusals alone would prove nothing, so each open route must have answered. Nothing here has a photo or an app.
  const open = walked.filter((path) => !paths[path].get.security && !/photos|well-known/.test(path));
  expect(open).toContain('/b/{boxerId}');
  expect([...answered]).toEqual(open);
});

test('no stream carries them either', async () => {
  for (const { events } of streams) {
    await expect.poll(() => events.some((event) => event.bout?.status === 'called')).toBe(true);
    expect(JSON.stringify(events)).not.toMatch(SECRETS);
  }
});

test('the organizer does see what the walk looks for', async () => {
  const document = JSON.stringify(await site.organizer.ok.get('/organizer/tournaments/t'));
  for (const secret of ['t-k1-r2p0', 't-k2-r1p0', '23:47', '2012-03-05']) expect(document).toContain(secret);
});
