import { lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, seeText, test } from './support';

async function scan(screenshot: Buffer) {
  const { data, info } = await sharp(screenshot).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test('acceptance check 12: the QR code opens a read-only web card on a device without the app', async ({
  site,
  open,
  browser,
}) => {
  // The longest id makes the densest code.
  const id = 'b'.repeat(64);
  await site.publish(tournamentOf('cup', [[id, 'b2']]));
  const link = `${site.url}/b/${id}`;
  for (const theme of ['light', 'dark'] as const) {
    const page = await open(`/boxers/${id}`, { theme, width: 320, height: 568 });
    await page.getByRole('button', { name: 'QR-код' }).click();
    await expect.poll(async () => scan(await page.screenshot())).toBe(link);
  }

  const stranger = await browser.newPage({ javaScriptEnabled: false });
  await stranger.goto(link);
  expect(await stranger.getByRole('heading', { level: 1 }).innerText()).toBe('Қасымов Әли');
  expect(await stranger.getByRole('main').innerText()).toMatch(/10:00.*Ринг 1 · пара №1.*Ким Артём/s);
  expect(await stranger.locator('button, input, form, script').count()).toBe(0);
  await stranger.getByRole('link', { name: 'Қазақша' }).click();
  await seeText(stranger, '1\u2011ринг · №1 жұп');
  await stranger.close();
});

test('the web card is styled under its own policy, and leads to following the boxer', async ({
  site,
  open,
}) => {
  await site.publish(tournamentOf('cup', [lines('b', 2)]));
  const page = await open('/b/b1', { theme: 'dark' });
  expect(await page.evaluate('getComputedStyle(document.body).backgroundColor')).toBe('rgb(11, 17, 24)');
  await page.getByRole('link', { name: 'Следить и получать оповещения' }).click();
  await page.getByRole('button', { name: /^Следить/ }).waitFor();
});

test('a browser without a share sheet copies the link', async ({ site, open }) => {
  await site.publish(tournamentOf('cup', [lines('b', 2)]));
  const page = await open('/boxers/b1');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.getByRole('button', { name: 'QR-код' }).click();
  await page.getByRole('button', { name: 'Поделиться ссылкой' }).click();
  await seeText(page, 'Ссылка скопирована');
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(`${site.url}/b/b1`);
});
