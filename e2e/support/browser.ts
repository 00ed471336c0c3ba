/** The web build in the system's Chromium. Free of vitest, so that benchmarks and scripts can use it too. */
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import axe from 'axe-core';
import { chromium, type Browser, type Page } from 'playwright-core';
import { clientOf, startSite } from '../../backend/tests/support/site';

export const WEB_APP_DIR = fileURLToPath(new URL('../../frontend/dist', import.meta.url));

export function launchBrowser() {
  const executablePath = process.env
    .PATH!.split(delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)))
    .find(existsSync);
  if (!executablePath) throw new Error('The browser tests need Chromium on the PATH.');
  return chromium.launch({ executablePath });
}

/** The stand-in backend, serving the web build. */
export function startWebSite(options: Parameters<typeof startSite>[0] = {}) {
  if (!existsSync(join(WEB_APP_DIR, 'index.html')))
    throw new Error('Build the web app first: frontend/dist is missing.');
  return startSite({ ...options, settings: { webAppDir: WEB_APP_DIR, ...options.settings } });
}

export interface Visit {
  width?: number;
  height?: number;
  /** Device pixels to a point, for screenshots. */
  scale?: number;
  theme?: 'light' | 'dark';
  lang?: 'ru' | 'kk';
  timezone?: string;
  /** Starts signed in, with what `site.signIn()` gave. */
  user?: { token: string };
  /** Runs before the page loads: the place for `page.route` and `page.addInitScript`. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** Opens an address on a fresh install. `problems` collects uncaught errors and requests to other hosts. */
export async function openPage(browser: Browser, url: string, visit: Visit = {}) {
  const {
    width = 390,
    height = 844,
    scale = 1,
    theme = 'light',
    lang = 'ru',
    timezone = 'Etc/GMT-5',
    user,
  } = visit;
  const { origin } = new URL(url);
  if (user) await clientOf(origin, user.token).ok.patch('/me', { lang });
  const context = await browser.newContext({
    baseURL: origin,
    viewport: { width, height },
    deviceScaleFactor: scale,
    colorScheme: theme,
    locale: `${lang}-KZ`,
    timezoneId: timezone,
    reducedMotion: 'reduce',
    storageState: {
      cookies: [],
      origins: user ? [{ origin, localStorage: [{ name: 'token', value: user.token }] }] : [],
    },
  });
  context.setDefaultTimeout(20_000);
  const problems: string[] = [];
  context.on('weberror', (event) => problems.push(`Uncaught: ${event.error().stack}`));
  context.on('request', (request) => {
    const target = new URL(request.url());
    if (target.protocol.startsWith('http') && target.origin !== origin)
      problems.push(`Another host: ${target}`);
  });
  const page = await context.newPage();
  await visit.prepare?.(page);
  await page.goto(url);
  return { page, problems };
}

/** What axe finds serious or critical on the page as it stands. */
export async function accessibilityProblems(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
}
