import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { lockFolder } from '../backend/database/folder-lock';
import { openOnDisk } from '../backend/database/on-disk';
import { rowsOf } from '../backend/database/tables';
import { UPKEEP_MS } from '../backend/database/upkeep';
import { newFolder } from './support/processes';

test('a table that is rewritten over and over stops growing', async () => {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  const engine = await openOnDisk(newFolder());
  const valueOf = async (query) => (await rowsOf(engine.db, sql`select (${query})::text as value`))[0].value;
  const lastCheckpoint = () => valueOf(sql`select checkpoint_lsn from pg_control_checkpoint()`);
  await engine.db.execute(
    sql`insert into allowances select n::text, 0, now() from generate_series(1, 5000) n`,
  );

  const sizes = [];
  for (let round = 0; round < 6; round++) {
    await engine.db.execute(sql`update allowances set key = (key::int + 5000)::text`);
    const before = await lastCheckpoint();
    vi.advanceTimersByTime(UPKEEP_MS);
    await expect.poll(lastCheckpoint).not.toBe(before);
    sizes.push(+(await valueOf(sql`pg_relation_size('allowances')`)));
  }
  await engine.close();
  expect(sizes.at(-1)).toBeLessThan(1.2 * sizes[0]);
});

test('of many that lock a folder at once at most one holds it, and it is free again afterwards', async () => {
  const folder = newFolder();
  const lock = () => lockFolder(folder, (socket) => socket.destroy());
  for (let round = 0; round < 20; round++) {
    const tries = await Promise.allSettled(Array.from({ length: 5 }, lock));
    const held = tries.filter((each) => each.status === 'fulfilled');
    expect(held.length).toBeLessThanOrEqual(1);
    await held[0]?.value();
  }
  const release = await lock();
  await expect(lock()).rejects.toThrow('Another process is using');
  await release();
});
