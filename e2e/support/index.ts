import type { Browser, Page } from 'playwright-core';
import { test as base, expect } from 'vitest';
import type { Site } from '../../backend/tests/support/site';
import { launchBrowser, openPage, startWebSite, type Visit } from './browser';

export { expect };
export { accessibilityProblems } from './browser';

interface Fixtures {
  browser: Browser;
  /** A fresh stand-in backend for each test, with its clock stopped. */
  site: Site;
  /** Opens a path on a fresh install. The test fails if the page throws or calls another host. */
  open: (path?: string, visit?: Visit) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  browser: [
    async ({}, provide) => {
      const browser = await launchBrowser();
      await provide(browser);
      await browser.close();
    },
    { scope: 'file' },
  ],
  site: async ({}, provide) => {
    const site = await startWebSite();
    await provide(site);
    await site.close();
  },
  open: async ({ browser, site }, provide) => {
    const opened: Awaited<ReturnType<typeof openPage>>[] = [];
    await provide(async (path = '/', visit = {}) => {
      opened.push(await openPage(browser, new URL(path, site.url).href, visit));
      return opened.at(-1)!.page;
    });
    for (const { page } of opened) await page.context().close();
    expect(opened.flatMap(({ problems }) => problems)).toEqual([]);
  },
});

/** Waits for a text on the screen that is showing. The screens under it stay in the page, hidden. */
export function seeText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Goes through the Russian Sign-in screen, which must be open. */
export async function signInOnPage(page: Page, site: Site, phone = '+77012345678') {
  await page.getByRole('textbox', { name: 'Номер телефона' }).fill(phone);
  await page.getByRole('button', { name: 'Получить код' }).click();
  const code = page.getByRole('textbox', { name: 'Код из сообщения' });
  await code.waitFor();
  await code.fill(site.lastCode(phone));
  await code.waitFor({ state: 'detached' });
}
