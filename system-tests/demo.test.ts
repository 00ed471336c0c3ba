import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { FROM_SOURCE, newFolder, startServer } from './support/processes';

test('the demo command obeys PORT, and takes no data folder, database or organizer key from the settings', async () => {
  const DATA_DIR = newFolder();
  const demo = await startServer({ DATA_DIR, DATABASE_URL: 'not an address' }, [...FROM_SOURCE, 'demo']);
  expect(new URL(demo.url).port).not.toBe('8080');
  expect((await demo.guest.ok.get('/demo')).demo.suggestion.surname).toMatch(/\p{L}/u);
  expect((await demo.organizer.get('/organizer/clubs')).status).toBe(401);
  expect((await demo.stop()).code).toBe(0);
  expect(readdirSync(DATA_DIR)).toEqual([]);
});
