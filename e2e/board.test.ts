import { lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { expect, seeText, test } from './support';

/** Chromium here has no voices, so the browser's speech engine is replaced by a list of what it was given. */
const RECORD_SPEECH = `
  window.spoken = [];
  speechSynthesis.getVoices = () => [{ lang: 'ru-RU' }];
  speechSynthesis.speak = ({ text, lang }) => spoken.push({ text, lang });
`;

function onRingTwo() {
  const document = tournamentOf('cup', [lines('b', 8)]);
  return { ...document, bouts: document.bouts.map((bout) => ({ ...bout, ring: 2 })) };
}

test('acceptance check 10: the board shows and speaks a call, and after muting the next is silent', async ({
  site,
  open,
}) => {
  await site.publish(onRingTwo());
  const page = await open('/tournaments/cup/board/2', {
    prepare: (page) => page.addInitScript(RECORD_SPEECH),
  });
  const panel = (title: string) => page.getByRole('group', { name: title });
  await seeText(page, 'Ринг свободен');

  await site.patchBout('cup-k1-r1p0', { status: 'called' });
  await panel('На ринге').getByText('Қасымов Әли').waitFor();
  const announcement = {
    text: 'Ринг 2. В красном углу — Касымов Али. В синем углу — Ким Артём.',
    lang: 'ru',
  };
  await expect.poll(() => page.evaluate('spoken')).toEqual([announcement]);

  await page.getByRole('button', { name: 'Выключить голос' }).click();
  await site.score('cup-k1-r1p0', 'b2');
  await site.patchBout('cup-k1-r1p1', { status: 'called' });
  await site.patchBout('cup-k1-r1p3', { status: 'preparing' });
  await panel('На ринге').getByText('Өмірзақов Нұрлан').waitFor();
  await panel('Готовятся').getByText('Петренко Максим').waitFor();
  await panel('Предыдущий победитель').getByText('Ким Артём').waitFor();
  expect(await page.evaluate('spoken')).toEqual([announcement]);
});

test('on a television the whole board fits the screen, with long names too', async ({ site, open }) => {
  const document = onRingTwo();
  for (const boxer of document.boxers) boxer.surname = 'Мұхамеджанұлы';
  document.boxers[2].surname = 'Абдрахманов-Мұхамеджанұлы';
  await site.publish(document);
  await site.score('cup-k1-r1p0', 'b2', 'rsc');
  await site.patchBout('cup-k1-r1p1', { status: 'called' });
  const page = await open('/tournaments/cup/board/2', { width: 1920, height: 1080 });
  const { y, height } = (await page.getByRole('group', { name: 'Предыдущий победитель' }).boundingBox())!;
  expect(y + height).toBeLessThanOrEqual(1080);
  expect((await page.getByText('Мұхамеджанұлы Даниил').boundingBox())!.height).toBeGreaterThan(80);
});
