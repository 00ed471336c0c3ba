import { lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { accessibilityProblems, expect, seeText, test } from './support';

const fieldOf = (page) => page.getByRole('searchbox', { name: 'Фамилия боксёра' });
const hasFocus = (locator) => locator.evaluate((element) => element === element.ownerDocument.activeElement);

test('a surname typed in Latin finds the boxer, and the row follows the result live', async ({
  site,
  open,
}) => {
  await site.publish(tournamentOf('cup', [lines('b', 4)]));
  const page = await open('/search');
  await fieldOf(page).pressSequentially('Umirzakov');
  await seeText(page, 'Сегодня 10:10 · ринг 1 · пара №2 · соперник Иванов');
  expect(await fieldOf(page).inputValue()).toBe('Umirzakov');
  expect(await hasFocus(fieldOf(page))).toBe(true);
  expect(await accessibilityProblems(page)).toEqual([]);

  await site.score('cup-k1-r1p1', 'b3');
  await seeText(page, 'победа по очкам');
  await page.getByText('Өмірзақов Нұрлан').click();
  await page.waitForURL('**/boxers/b3');
});

test('a Kazakh key types at the cursor and leaves the focus in the field', async ({ site, open }) => {
  await site.publish(tournamentOf('cup', [lines('b', 4)]));
  const page = await open('/search', { width: 320, theme: 'dark' });
  await fieldOf(page).pressSequentially('Өмов');
  for (const key of ['ArrowLeft', 'ArrowLeft']) await page.keyboard.press(key);
  await page.getByRole('button', { name: 'і', exact: true }).click();
  await page.keyboard.type('рза');
  await page.getByRole('button', { name: 'қ', exact: true }).click();
  expect(await fieldOf(page).inputValue()).toBe('Өмірзақов');
  await seeText(page, 'Найден 1 боксёр');
  expect(await accessibilityProblems(page)).toEqual([]);
});

test('a long list loads as it is scrolled', async ({ site, open }) => {
  const cup = tournamentOf('cup', [lines('b', 64)]);
  cup.boxers.forEach((boxer, place) =>
    Object.assign(boxer, { surname: 'Серіков', name: place ? 'Арман' : 'Ян' }),
  );
  await site.publish(cup);
  const page = await open('/search?q=сер');
  await seeText(page, 'Найдено 64 боксёра');
  await page.mouse.move(200, 500);
  const scrollToLast = async () => {
    await page.mouse.wheel(0, 1500);
    return page.getByText('Серіков Ян').isVisible();
  };
  await expect.poll(scrollToLast).toBe(true);
});

test('search from a tournament is filtered, and offers what the filter hides', async ({ site, open }) => {
  await site.publish(tournamentOf('cup', [lines('b', 2)]));
  await site.publish(tournamentOf('other', [lines('c', 4)], { name: 'Кубок Тараза' }));
  const page = await open('/tournaments/cup/search');
  await expect.poll(() => hasFocus(fieldOf(page))).toBe(true);
  await page.keyboard.type('Иванов');
  await page.getByRole('button', { name: 'Искать во всех турнирах' }).click();
  await seeText(page, 'Иванов Даниил');
});

test('with no signal, an opened tournament is still searched, until the signal is back', async ({
  site,
  open,
}) => {
  await site.publish(tournamentOf('cup', [lines('b', 2)]));
  await site.publish(tournamentOf('other', [lines('c', 4)], { name: 'Кубок Тараза' }));
  const page = await open('/');
  const kept = page.waitForResponse('**/line-up');
  await page.getByText('Кубок Шымкента').click();
  await (await kept).finished();
  await page.getByRole('button', { name: 'Назад' }).click();
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Поиск' }).click();

  await fieldOf(page).fill('Kassymov');
  await seeText(page, 'открытым на этом телефоне: Кубок Шымкента');
  await seeText(page, 'Қасымов Әли');
  await fieldOf(page).fill('Иванов');
  await seeText(page, 'В сохранённом такой фамилии нет');
  await page.context().setOffline(false);
  await seeText(page, 'Иванов Даниил');
});

test("the start screen's look-alike field opens Search ready for typing, each time", async ({ open }) => {
  const page = await open('/');
  for (const surname of ['Ким', 'Ли']) {
    await page.getByRole('button', { name: 'Найти боксёра' }).click();
    await expect.poll(() => hasFocus(fieldOf(page))).toBe(true);
    await page.keyboard.type(surname);
    expect(await fieldOf(page).inputValue()).toBe(surname);
    await page.getByRole('tab', { name: 'Турниры' }).click();
  }
});
