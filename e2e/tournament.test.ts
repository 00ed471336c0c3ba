import { at, lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { expect, seeText, test } from './support';

const HIDDEN = 'Пары — после окончания круга';
const button = (page, name) => page.getByRole('button', { name });

test('acceptance check 1: a guest opens a tournament and sees its brackets with no sign-in prompt', async ({
  site,
  open,
}) => {
  await site.publish(tournamentOf('cup', [lines('b', 4)]));
  const page = await open();
  await button(page, /Кубок Шымкента/).click();
  await page.getByRole('tab', { name: 'Сетки' }).click();
  await button(page, /Пара №1/).waitFor();
  await button(page, /Қасымов Әли.*красный угол/).waitFor();
  await button(page, /Ким Артём.*синий угол/).waitFor();
  await seeText(page, HIDDEN);
  expect(
    await page
      .getByText(/Войти|Номер телефона/)
      .filter({ visible: true })
      .count(),
  ).toBe(0);

  await button(page, /Ким Артём/).click();
  await page.waitForURL('**/boxers/b2');
});

test('acceptance check 4: the semifinal pairs appear within 5 seconds of the last quarterfinal', async ({
  site,
  open,
}) => {
  await site.publish(tournamentOf('cup', [lines('b', 8)]));
  for (const position of [0, 1, 2]) await site.score(`cup-k1-r1p${position}`, `b${2 * position + 1}`);
  const page = await open('/tournaments/cup');
  await seeText(page, HIDDEN);
  expect(await page.getByText(HIDDEN).count()).toBe(3);
  expect(await button(page, /Пара №[56]/).count()).toBe(0);

  await site.score('cup-k1-r1p3', 'b8');
  await button(page, /Пара №6/).waitFor({ timeout: 5_000 });
  expect(await button(page, /Пара №5/).count()).toBe(1);
  expect(await button(page, /Нұрланов Әли/).count()).toBe(2);
  expect(await page.getByText(HIDDEN).count()).toBe(1);
});

test('acceptance check 6: a finished category shows first, second and two third places', async ({
  site,
  open,
}) => {
  await site.publish(tournamentOf('cup', [lines('b', 4)]));
  await site.score('cup-k1-r1p0', 'b1');
  await site.score('cup-k1-r1p1', 'b4');
  await site.score('cup-k1-r2p0', 'b4');
  const page = await open('/tournaments/cup');
  await seeText(page, 'Призёры');
  const medallists = await button(page, /место/).allInnerTexts();
  expect(medallists.map((text) => /(\p{L}+) .*\n(\d) место/u.exec(text)!.slice(1))).toEqual([
    ['Иванов', '1'],
    ['Қасымов', '2'],
    ['Ким', '3'],
    ['Өмірзақов', '3'],
  ]);
});

test('acceptance check 9: offline, a schedule reopens from the cache and Follow is disabled', async ({
  site,
  open,
}) => {
  await site.publish(tournamentOf('cup', [lines('b', 4)]));
  const page = await open('/', { user: await site.signIn() });
  async function openSchedule() {
    await button(page, /Кубок Шымкента/).click();
    await page.getByRole('tab', { name: 'Расписание' }).click();
    await button(page, /10:00 · пара №1/).waitFor();
  }
  await openSchedule();
  await button(page, /Қасымов Әли/).click();
  await expect.poll(() => button(page, /^Следить/).isEnabled()).toBe(true);
  await button(page, 'Назад').click();
  await button(page, 'Назад').click();

  await page.context().setOffline(true);
  await openSchedule();
  await seeText(page, 'Вы не в сети. Показаны сохранённые данные');
  await button(page, /Қасымов Әли/).click();
  await button(page, /Следить.*Вы не в сети/).waitFor();
  expect(await button(page, /^Следить/).isDisabled()).toBe(true);
});

test('the four filters lead to every category, and offer only what exists', async ({ site, open }) => {
  const document = tournamentOf('cup', [lines('a', 2), lines('b', 2), lines('c', 2), lines('d', 2)]);
  Object.assign(document.categories[2], { ageGroup: '2014–2015', level: 'experienced' });
  Object.assign(document.categories[3], { ageGroup: '2014–2015', sex: 'F', published: false });
  await site.publish(document);
  const page = await open('/tournaments/cup');
  async function choose(filter: RegExp, value: string) {
    await button(page, filter).click();
    await page.getByRole('dialog').getByRole('radio', { name: value }).click();
  }
  await choose(/^Вес/, 'До 48 кг');
  await button(page, /Пара №2/).waitFor();
  await choose(/^Возраст/, '2014–2015');
  await button(page, /Пара №3/).waitFor();
  await button(page, /Уровень.*Опытные/).waitFor();
  await choose(/^Пол/, 'Женский');
  await seeText(page, 'Жеребьёвки ещё не было');
  await button(page, /^Вес/).click();
  expect(await page.getByRole('dialog').getByRole('radio').allInnerTexts()).toEqual(['До 52 кг']);
});

test('on 320 px, every pair of a draw of 64 fits the width and the final is one tap away', async ({
  site,
  open,
}) => {
  await site.publish(tournamentOf('cup', [lines('b', 64)]));
  const page = await open('/tournaments/cup', { width: 320, height: 568 });
  await button(page, /Пара №32/).waitFor();
  const edges = await button(page, /Пара №/).evaluateAll((pairs) =>
    pairs.map((pair) => pair.getBoundingClientRect().right),
  );
  expect(edges).toHaveLength(32);
  expect(Math.max(...edges)).toBeLessThan(320);
  await page.getByRole('radio', { name: 'Финал', exact: true }).click();
  await expect.poll(() => page.getByText(HIDDEN).count()).toBe(1);
});

test('the schedule opens on today, narrows to a ring, and leads to bouts and boards', async ({
  site,
  open,
}) => {
  const document = tournamentOf('cup', [lines('a', 2), lines('b', 2), lines('c', 2)]);
  Object.assign(document.bouts[1], { day: '2027-03-13' });
  Object.assign(document.bouts[2], { day: '2027-03-13', ring: 2 });
  await site.publish(document);
  await site.setClock(at('09:00', 1));
  const page = await open('/tournaments/cup?tab=schedule', { timezone: 'Etc/GMT-3' });
  await button(page, /10:10 · пара №2.*по часам телефона 08:10/).waitFor();
  expect(await button(page, /пара №1/).count()).toBe(0);
  expect(await button(page, /^Табло/).count()).toBe(3);

  await page.getByRole('radio', { name: 'Ринг 2' }).click();
  await expect.poll(() => button(page, /пара №/).count()).toBe(1);
  await button(page, /пара №3/).click();
  await page.waitForURL('**/bouts/cup-k3-r1p0');
  await page.goBack();
  await button(page, 'Табло: ринг 2').click();
  await page.waitForURL('**/tournaments/cup/board/2');
});

test("who's next lists a winner as awaiting, then with the next opponent", async ({ site, open }) => {
  await site.publish(tournamentOf('cup', [lines('b', 4)]));
  await site.score('cup-k1-r1p0', 'b1');
  const user = await site.signIn();
  await user.ok.post('/follows', { boxerId: 'b1' });
  const page = await open('/tournaments/cup?tab=next', { user });
  await button(page, /Қасымов Әли.*финал.*в подписках.*Ожидает/).waitFor();
  await site.score('cup-k1-r1p1', 'b4');
  await button(page, /Иванов Даниил.*соперник/).waitFor();
  expect(await page.getByText('Ожидает').filter({ visible: true }).count()).toBe(0);
});
