import { clientOf } from '../backend/tests/support/site';
import { expect, seeText, signInOnPage, test } from './support';

const PHONE = '+77012345678';

test('acceptance check 3: five wrong codes lock sign-in, with a countdown of 15 minutes', async ({
  site,
  open,
}) => {
  const page = await open('/sign-in');
  await page.getByRole('textbox', { name: 'Номер телефона' }).fill('8 (701) 234-56-78');
  await page.getByRole('button', { name: 'Получить код' }).click();
  await seeText(page, 'Введите код');
  const wrongCode = (step: number) => String((Number(site.lastCode(PHONE)) + step) % 1e6).padStart(6, '0');

  for (const left of [4, 3, 2, 1, 0]) {
    await page.getByRole('textbox', { name: 'Код из сообщения' }).fill(wrongCode(left + 1));
    await seeText(page, left ? `Осталось попыток: ${left}` : 'Вход заблокирован');
  }
  expect(await page.getByRole('timer').innerText()).toMatch(/^(15:00|14:\d\d)/);

  await page.reload();
  await seeText(page, 'Вход заблокирован');
  expect(await page.getByRole('textbox').count()).toBe(0);
});

test('acceptance check 11: choosing Kazakh in Settings changes every tab label at once', async ({ open }) => {
  const page = await open('/settings');
  const tabLabels = async () =>
    (await page.getByRole('navigation').getByRole('tab').allInnerTexts()).map((text) =>
      text.split('\n').at(-1),
    );
  await expect.poll(tabLabels).toEqual(['Турниры', 'Поиск', 'Подписки', 'Настройки']);

  await page.getByRole('radio', { name: 'Қазақша' }).click();
  expect(await tabLabels()).toEqual(['Турнирлер', 'Іздеу', 'Жазылым', 'Баптаулар']);
  expect(await page.locator('html').getAttribute('lang')).toBe('kk');

  await page.reload();
  await expect.poll(tabLabels).toEqual(['Турнирлер', 'Іздеу', 'Жазылым', 'Баптаулар']);
});

test("a guest's dark theme repaints the app, and goes to the account on signing in", async ({
  site,
  open,
}) => {
  const page = await open('/settings');
  await page.getByRole('radio', { name: 'Тёмная' }).click();
  expect(await page.getByRole('navigation').evaluate((bar) => getComputedStyle(bar).backgroundColor)).toBe(
    'rgb(21, 31, 43)',
  );

  await page.getByRole('button', { name: 'Войти' }).click();
  await signInOnPage(page, site);
  await page.waitForURL('**/role');
  const token = await page.evaluate(() => localStorage.getItem('token'));
  await expect.poll(async () => (await clientOf(site.url, token!).ok.get('/me')).theme).toBe('dark');
});

test('signing out voids the token and leaves nothing of the account in the browser', async ({
  site,
  open,
}) => {
  const user = await site.signIn(PHONE);
  const page = await open('/settings', { user });
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain(PHONE);

  await page.getByRole('button', { name: 'Выйти' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Выйти' }).click();
  await seeText(page, 'Вы не вошли');
  await expect.poll(async () => (await user.get('/me')).status).toBe(401);
  await expect.poll(stored).not.toContain(PHONE);
  expect(await stored()).not.toContain(user.token);
});
