import { at } from '@boxing/core/tests/support/tournaments';
import { MINUTE } from '@boxing/core/time';
import { isWaiting } from '@boxing/core/tournament/bouts';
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

test('on a pair list, a parent searches, follows, sees a start, is warned in time and sees the result', async ({
  open,
}) => {
  const demo = await startDemo(at('14:00'), WEB_APP_DIR);
  onTestFinished(demo.close);
  const { bouts } = await demo.guest.ok.get('/tournaments/cup-1/schedule?ring=3');
  const { id, number, red } = bouts.find((bout) => !bout.plannedAt && bout.estimatedAt > at('14:32'));
  const page = await open(`${demo.url}/search`, { user: await demo.signIn('+77015550102') });
  const shown = () => page.locator('body').ariaSnapshot();
  await page.getByRole('searchbox').fill(`${red.surname} ${red.name}`);
  await expect
    .poll(shown)
    .toMatch(new RegExp(`≈\\s1\\d:\\d\\d · ринг 3 · пара №${number} · перерыв до 14:11`));
  await page
    .getByRole('button', { name: `Следить: ${red.surname} ${red.name}` })
    .first()
    .click();
  await page.getByRole('tab', { name: /Подписки/ }).click();
  await expect.poll(shown).toMatch(/В очереди.*прогноз ≈\s1\d:\d\d/s);

  const boutNow = () => demo.guest.ok.get(`/bouts/${id}`);
  while (Date.parse((await boutNow()).estimatedAt) - demo.clock.now() > 30 * MINUTE) await demo.pass(MINUTE);
  await page
    .getByRole('alert')
    .filter({ hasText: /бой через \d\d мин/ })
    .waitFor();
  const warnedAt = demo.clock.now();
  while (isWaiting(await boutNow())) await demo.pass(MINUTE);
  expect(demo.clock.now() - warnedAt).toBeGreaterThanOrEqual(15 * MINUTE);
  while ((await boutNow()).status !== 'finished') await demo.pass(MINUTE);
  await expect.poll(() => page.getByRole('main').ariaSnapshot()).toMatch(/сегодня.*(победа|поражение)/i);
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
