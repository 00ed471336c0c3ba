import { existsSync } from 'node:fs';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { launchBrowser, openPage } from '../e2e/support/browser';
import { publishFinals } from './support/fixtures';
import { launch, newFolder, ROOT, startServer } from './support/processes';

const BIN = 'node_modules/.bin/boxing-tournament';

async function npm(cwd: string, ...args: string[]) {
  // The registry's settings are kept, and those of the npm that runs these tests are not.
  const env = Object.entries(process.env).filter(
    ([name]) => !/^(npm_(?!config_(registry|cache)$)|NODE_ENV|INIT_CWD|VITEST)/.test(name),
  );
  expect(await launch(['npm', ...args], Object.fromEntries(env), cwd).ended).toMatchObject({ code: 0 });
}

async function install(source: string) {
  const home = newFolder();
  await writeFile(join(home, 'package.json'), '{}');
  await npm(home, 'install', '--no-audit', '--prefer-offline', source);
  for (const tool of ['expo', 'typescript', 'tsx', 'vitest'])
    expect(existsSync(join(home, 'node_modules', tool))).toBe(false);
  return home;
}

test('packed and installed elsewhere, it runs the demo, whose pages keep to their content policy', async () => {
  const shelf = newFolder();
  await npm(ROOT, 'pack', '--pack-destination', shelf);
  const home = await install(join(shelf, (await readdir(shelf))[0]));
  const demo = await startServer({}, [BIN, 'demo'], home);
  const [tournament] = (await demo.guest.ok.get('/tournaments')).tournaments;
  const [{ red }] = (await demo.guest.ok.get(`/tournaments/${tournament.id}/schedule`)).bouts;

  const browser = await launchBrowser();
  onTestFinished(() => browser.close());
  const refused = [];
  const { page, problems } = await openPage(browser, demo.url, {
    prepare: async (page) =>
      page.on('console', (line) => /Content Security Policy/.test(line.text()) && refused.push(line.text())),
  });
  await page.getByText(tournament.name).last().click();
  await page.waitForURL(`**/${tournament.id}**`);
  await page.goto(`/b/${red.id}`);
  await page.getByText(red.surname).first().waitFor();
  expect([...refused, ...problems]).toEqual([]);
  await demo.stop();
  expect(existsSync(join(home, 'data'))).toBe(false);
});

test('installed from a git URL, it serves the web app and keeps data across a restart', async () => {
  const home = await install(`git+file://${ROOT}`);
  const first = await startServer({}, [BIN, 'serve'], home);
  await publishFinals(first.organizer, 1);
  await first.stop();

  const { url, guest } = await startServer({}, [BIN, 'serve'], home);
  expect(await guest.ok.get('/boxers/red1')).toMatchObject({ surname: 'Қасымов' });
  const [script] = /\/_expo\/[^"]+\.js/.exec(await (await fetch(url)).text())!;
  expect(
    (await fetch(url + script, { headers: { 'accept-encoding': 'br' } })).headers.get('content-encoding'),
  ).toBe('br');
});
