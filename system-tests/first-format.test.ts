import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../backend/tests/support/postgres';
import { clientOf } from '../backend/tests/support/site';
import { command, newFolder, startServer } from './support/processes';

/**
 * The samples are a DATA_DIR and a backup as version 0.1.0 wrote them, with invented people. Never remake them:
 * when one stops opening, so do real installations. A new format gets samples of its own.
 */
const SAMPLES = join(import.meta.dirname, 'samples');

async function expectItServes(store: object) {
  const { url, guest, organizer, stop } = await startServer(store);
  const coach = clientOf(url, 'sample-token');
  expect(await coach.ok.get('/me')).toMatchObject({ lang: 'kk', leadMinutes: 45, coachApproved: true });
  expect((await coach.ok.get('/follows')).follows).toMatchObject([{ surname: 'Қасымов' }]);
  const { winStreak, photoUrls } = await guest.ok.get('/boxers/b1');
  expect(winStreak).toBe(1);
  expect(await sharp(await (await fetch(url + photoUrls[0])).arrayBuffer()).metadata()).toMatchObject({
    width: 40,
  });

  await organizer.ok.patch('/organizer/bouts/t-k1-r1p1', {
    status: 'finished',
    winnerId: 'b3',
    resultType: 'ko',
  });
  expect(await guest.ok.get('/bouts/t-k1-r2p0')).toMatchObject({ redBoxerId: 'b1', blueBoxerId: 'b3' });
  const types = (await coach.ok.get('/notifications')).notifications.map(({ type }) => type);
  expect(types).toEqual(expect.arrayContaining(['ring', 'result', 'bracket']));
  await stop();
}

test('an embedded database of the first format opens and takes writes', async () => {
  const DATA_DIR = newFolder();
  const input = brotliDecompressSync(readFileSync(join(SAMPLES, 'format-1.tar.br')));
  execFileSync('tar', ['-xf', '-', '-C', DATA_DIR], { input });
  await expectItServes({ DATA_DIR });
});

test('a backup of the first format restores into PostgreSQL and takes writes', async () => {
  const postgres = await startPostgres();
  onTestFinished(() => postgres.remove());
  const store = { DATABASE_URL: postgres.url };
  expect(await command(['restore', join(SAMPLES, 'format-1.json.gz')], store)).toMatchObject({ code: 0 });
  await expectItServes(store);
});
