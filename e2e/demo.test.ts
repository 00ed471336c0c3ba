import { at } from '@boxing/core/tests/support/tournaments';
import { onTestFinished } from 'vitest';
import { startDemo } from '../backend/tests/support/demo';
import { accessibilityProblems, expect, seeText, test } from './support';
import { WEB_APP_DIR } from './support/browser';

test('a newcomer follows the demo’s suggestion, signs in with the pretend code and sees the bout through', async ({
  open,
}) => {
  const demo = await startDemo(at('14:00'), WEB_APP_DIR);
  onTestFinished(demo.close);
  const { surname, name, standing } = await demo.suggested();
  const page = await open(demo.url);
  await seeText(page, 'Это демо');
  expect(await accessibilityProblems(page)).toEqual([]);

  await page.getByRole('button', { name: `Найти: ${surname}` }).click();
  await page
    .getByRole('button', { name: `Следить: ${surname} ${name}` })
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Номер телефона' }).fill('8 701 555 01 01');
  await page.getByRole('button', { name: 'Получить код' }).click();
  await seeText(page, 'сообщение не отправлялось');
  await page.getByRole('button', { name: 'Ввести этот код' }).click();
  await page.getByRole('tab', { name: /Подписки/ }).click();
  // The Search tab stays in the page, so read only what a screen reader would.
  const shown = () => page.locator('body').ariaSnapshot();

  for (const [status, words] of [
    ['preparing', /Готовится/],
    ['called', /На ринге/],
    ['finished', /победа|поражение/i],
  ] as const) {
    while ((await demo.guest.ok.get(`/bouts/${standing.nextBout.id}`)).status !== status)
      await demo.pass(10_000);
    await expect.poll(shown).toMatch(words);
  }
  await expect.poll(shown).not.toMatch(/На ринге/);
});

test('outside the demo, its parts draw nothing and log no error', async ({ open }) => {
  const errors: string[] = [];
  const page = await open('/sign-in', {
    prepare: async (page) =>
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text())),
  });
  await page.getByRole('textbox', { name: 'Номер телефона' }).fill('8 701 555 01 01');
  await page.getByRole('button', { name: 'Получить код' }).click();
  await seeText(page, 'Введите код');
  expect(await page.getByText(/демо/i).count()).toBe(0);
  expect(errors).toEqual([]);
});
