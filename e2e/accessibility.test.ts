import { at, lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import type { Page } from 'playwright-core';
import type { Site } from '../backend/tests/support/site';
import { accessibilityProblems, expect, seeText, test } from './support';

/** A text is waited for, and a function is done. The page is scanned after each text. */
type Step = string | RegExp | ((page: Page) => Promise<unknown>);

const press =
  (name: string | RegExp, role: 'button' | 'tab' | 'radio' = 'button') =>
  (page: Page) =>
    page.getByRole(role, { name }).first().click();
const tab = (name: string) => press(name, 'tab');
const type = (name: string, text: string) => (page: Page) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true }).fill(text);

const TOURS: Record<string, [path: string, ...Step[]][]> = {
  guest: [
    ['/', 'Кубок Шымкента', tab('Подписки'), 'Следите за боксёром', tab('Настройки'), 'Вы не вошли'],
    [
      '/search',
      'Найдите своего',
      type('Фамилия боксёра', 'Касымав'),
      'Похожие фамилии',
      press('Выбрать турнир'),
      'Где искать',
    ],
    ['/tournaments/cup', 'Пары — после', tab('Расписание'), 'пара №1', tab('Кто дальше'), 'Ожидает'],
    ['/tournaments/cup?categoryId=cup-k2', 'Призёры', press(/^Вес/), 'До 46 кг'],
    ['/tournaments/cup/board/1', 'Предыдущий победитель'],
    ['/tournaments/none', /не найден/i],
    ['/boxers/b1', 'Серия побед', press('QR-код'), 'Поделиться ссылкой'],
    ['/bouts/cup-k1-r1p0', /остановлен рефери/],
    ['/bouts/cup-k1-r1p3', /Табло ринга/],
    ['/sign-in', 'Получить код', type('Номер телефона', '7015550000'), press('Получить код'), 'Введите код'],
    ['/b/a7', 'Следить и получать'],
    ['/b/b1', 'На этом турнире'],
    ['/b/none', 'Боксёр не найден'],
  ],
  follower: [
    [
      '/',
      'Кубок Шымкента',
      tab('Подписки'),
      'Петренко Максим',
      (page) => page.context().setOffline(true),
      'Вы не в сети',
    ],
    ['/search', type('Фамилия боксёра', 'Касымов'), /Найден/],
    ['/inbox', /победа/i],
    ['/settings', 'Удалить аккаунт', press('Удалить аккаунт'), 'Удалить аккаунт?'],
    [
      '/role',
      'Кто вы на турнире?',
      press(/^Боксёр/),
      'Найдите себя',
      type('Фамилия боксёра', 'Ким'),
      press(/Ким Артём/),
      'Привязать профиль',
    ],
    [
      '/role',
      press(/^Тренер/),
      press(/Барыс/, 'radio'),
      'Отправить запрос',
      press('Отправить запрос'),
      'Организатор должен',
    ],
  ],
  coach: [
    [
      '/coach',
      'Қасымов Әли',
      tab('Заявки'),
      'Принята',
      tab('Пары'),
      'Следить за всеми',
      tab('Итоги'),
      /место/,
    ],
    ['/coach', press('Добавить боксёра'), 'Дата рождения', press('Сохранить'), 'Дата рождения'],
    ['/coach', tab('Заявки'), press('Подать заявку'), 'Отправить заявку'],
    [
      '/tournaments/cup/board/1',
      'Текущий круг',
      press(/^Результат/),
      'Как закончился бой',
      press(/угол/, 'radio'),
      press('Отменить бой'),
      'Подтвердить',
    ],
    ['/tournaments/cup/board/1', press(/^Порядок и углы/), 'Поменять углы'],
    ['/tournaments/cup/board/1', press('Перерыв'), 'Объявить перерыв'],
  ],
};

/** A running tournament with every bout status and a podium, and one that takes entries. */
async function stage(site: Site) {
  await site.publish(tournamentOf('cup', [lines('a', 8), lines('b', 4)]));
  await site.publish(
    tournamentOf('spring', [], { name: 'Весенний турнир', startDate: '2027-04-02', endDate: '2027-04-03' }),
  );
  const [follower, coach] = [await site.signIn(), await site.signIn()];
  for (const boxerId of ['a1', 'a2', 'a3', 'a5', 'a7', 'b1']) await follower.ok.post('/follows', { boxerId });
  await site.organizer.ok.put('/organizer/coaches', { phone: coach.phone, clubId: 'barys', approved: true });
  await coach.ok.put('/me/role', { role: 'coach', clubId: 'barys' });
  await site.organizer.ok.put('/organizer/staff', {
    phone: coach.phone,
    tournamentId: 'cup',
    approved: true,
  });
  await site.setClock(at('10:12'));
  await site.score('cup-k2-r1p0', 'b1');
  await site.patchBout('cup-k2-r1p1', { status: 'cancelled' });
  await site.score('cup-k1-r1p0', 'a1', 'rsc');
  await site.patchBout('cup-k1-r1p1', { status: 'called' });
  await site.patchBout('cup-k1-r1p2', { status: 'preparing' });
  return { follower, coach };
}

// `open` itself fails a test in which any page asks another host for anything.
for (const theme of ['light', 'dark'] as const) {
  for (const [who, tours] of Object.entries(TOURS)) {
    test(
      `a ${who}'s screens in the ${theme} theme have no serious accessibility problem and call no other host`,
      { timeout: 300_000 },
      async ({ site, open }) => {
        const users = await stage(site);
        for (const [path, ...steps] of tours) {
          const page = await open(path, { theme, user: users[who] });
          for (const step of steps) {
            if (typeof step === 'function') await step(page);
            else {
              await seeText(page, step);
              expect.soft(await accessibilityProblems(page), `${path} at ${step}`).toEqual([]);
            }
          }
          await page.close();
        }
      },
    );
  }
}
