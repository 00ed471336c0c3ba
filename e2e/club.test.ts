import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { ATHLETE, signInCoach, signInStaff, upcomingTournament } from '../backend/tests/support/club';
import { accessibilityProblems, expect, seeText, signInOnPage, test } from './support';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().click();
const type = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

async function tick(page: Page, name: string, weight: string) {
  const athlete = page.getByRole('group', { name });
  await athlete.getByRole('checkbox').click();
  await athlete.getByRole('textbox').fill(weight);
  await athlete.getByRole('radio', { name: 'Новички' }).click();
}

test("from a coach's sign-up to a result at the board that reaches a following parent", async ({
  site,
  open,
}) => {
  const { organizer } = site;
  const phone = '+77015550101';
  await site.publish(upcomingTournament('u'));

  const coach = await open('/sign-in');
  await signInOnPage(coach, site, phone);
  await press(coach, /^Тренер/);
  await coach.getByRole('radio', { name: /Барыс/ }).click();
  await press(coach, 'Отправить запрос');
  await seeText(coach, 'Ждём подтверждения');
  expect((await organizer.ok.get('/organizer/coaches?approved=false')).coaches).toMatchObject([{ phone }]);
  await organizer.ok.put('/organizer/coaches', { phone, clubId: 'barys', approved: true });

  for (const [surname, name] of [
    ['Серікова', 'Аружан'],
    ['Ли', 'Дана'],
  ]) {
    await press(coach, 'Добавить боксёра');
    await type(coach, 'Фамилия', surname);
    await type(coach, 'Имя', name);
    await type(coach, 'Дата рождения', '12.03.2012');
    await coach.getByRole('radio', { name: 'Женский' }).click();
    const chooser = coach.waitForEvent('filechooser');
    await press(coach, 'Добавить фото');
    const buffer = await sharp({ create: { width: 60, height: 80, channels: 3, background: 'teal' } })
      .png()
      .toBuffer();
    await (await chooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
    await coach.getByRole('button', { name: 'Убрать фото 1' }).waitFor();
    expect(await accessibilityProblems(coach)).toEqual([]);
    const photo = coach.waitForResponse((reply) => reply.url().includes('/api/photos/') && reply.ok());
    await press(coach, 'Сохранить');
    await photo;
    await coach.getByRole('button', { name: new RegExp(`${surname} ${name}`) }).waitFor();
  }

  await coach.getByRole('tab', { name: 'Заявки' }).click();
  await press(coach, 'Подать заявку');
  await tick(coach, 'Серікова Аружан', '42,5');
  await tick(coach, 'Ли Дана', '43');
  expect(await accessibilityProblems(coach)).toEqual([]);
  await press(coach, 'Отправить заявку');
  await seeText(coach, '42,5 кг · новички');

  const [dana, aruzhan] = (await organizer.ok.get('/organizer/tournaments/u/entries')).entries.map(
    ({ boxerId }) => boxerId,
  );
  const category = { id: 'k', ageGroup: '2012', sex: 'F', level: 'novice', weightClass: '-44' };
  await organizer.ok.put('/organizer/tournaments/u', { categories: [{ ...category, published: false }] });
  for (const boxerId of [aruzhan, dana])
    await organizer.ok.patch(`/organizer/tournaments/u/entries/${boxerId}`, {
      weighedKg: 42.8,
      categoryId: 'k',
    });
  await seeText(coach, 'на весах 42,8 кг');
  await organizer.ok.put('/organizer/tournaments/u', {
    categories: [{ id: 'k', published: true, draw: [aruzhan, dana] }],
    bouts: [
      {
        id: 'final',
        categoryId: 'k',
        round: 1,
        position: 0,
        number: 7,
        day: '2027-04-12',
        ring: 1,
        plannedTime: '10:00',
      },
    ],
  });
  await site.setClock('2027-04-12T09:50:00+05:00');
  await coach.getByRole('tab', { name: 'Пары' }).click();
  await seeText(coach, /№7/);

  const account = await site.signIn();
  await account.ok.post('/follows', { boxerId: aruzhan });
  const parent = await open('/following', { user: account });
  await seeText(parent, 'Серікова Аружан');

  const staff = await open('/tournaments/u/board/1', { user: await signInStaff(site, 'u') });
  await press(staff, /^Вызвать/);
  await seeText(parent, 'На ринге');
  await press(staff, /^Победил красный/);
  await staff.getByRole('radio', { name: /Серікова Аружан/ }).click();
  expect(await accessibilityProblems(staff)).toEqual([]);
  await press(staff, 'Записать победу: Серікова Аружан');

  await seeText(parent, 'Победа по очкам');
  expect((await account.ok.get('/notifications')).notifications).toContainEqual(
    expect.objectContaining({ type: 'result', boutId: 'final' }),
  );
  await coach.getByRole('tab', { name: 'Итоги' }).click();
  await seeText(coach, /1 место/);
});

test('acceptance check 8: a weight of 300 kg shows an error and saves nothing', async ({ site, open }) => {
  await site.publish(upcomingTournament('u'));
  const user = await signInCoach(site);
  await user.ok.post('/roster', ATHLETE);
  const page = await open('/coach/entry', { user });
  await tick(page, 'Серікова Аружан', '300');
  await press(page, 'Отправить заявку');
  await seeText(page, 'Вес — от 20 до 150 кг');
  expect(await user.ok.get('/entries')).toEqual({ entries: [] });
});

test("the browser's Back and Reload ask before typed text is lost", async ({ site, open }) => {
  await site.publish(upcomingTournament('u'));
  const page = await open('/coach', { user: await signInCoach(site) });
  await press(page, 'Добавить боксёра');
  await type(page, 'Фамилия', 'Серікова');
  await page.evaluate('history.back()');
  await seeText(page, 'Выйти без сохранения?');
  await press(page, 'Отмена');
  const asked = page.waitForEvent('dialog');
  await page.evaluate('setTimeout(() => location.reload())');
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();
  expect(await page.getByRole('textbox', { name: 'Фамилия' }).inputValue()).toBe('Серікова');
});
