import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { MAX_FOLLOWS } from '@boxing/core/vocabulary';
import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../backend/tests/support/postgres';
import { publishFinals, tablesIn } from './support/fixtures';
import { startGateway } from './support/gateway';
import { command, newFolder, startServer } from './support/processes';

const KILLS = 20;
const RINGS = 3;
const STEPS = ['scheduled', 'preparing', 'finished'];

const STORES = {
  'the embedded database': async () => ({ DATA_DIR: newFolder() }),
  async PostgreSQL() {
    const postgres = await startPostgres();
    onTestFinished(async () => postgres.remove());
    return { DATABASE_URL: postgres.url };
  },
};

test.each(Object.keys(STORES))(
  `on %s, kill -9 during writes, ${KILLS} times, loses no acknowledged write and doubles no alert`,
  async (engine) => {
    const gateway = await startGateway();
    const env = { ...(await STORES[engine]()), ...gateway.env };
    let server = await startServer(env);
    const bouts = await publishFinals(server.organizer, MAX_FOLLOWS);
    const parent = await gateway.signIn(server.url);
    await parent.ok.patch('/me', { messengerAlerts: true });
    for (const { red } of bouts) await parent.ok.post('/follows', { boxerId: red });

    const acknowledged = new Map(bouts.map(({ id }) => [id, 0]));
    /** Like the panel, it sends again whatever got no answer. */
    async function runRing(ring: number, onAnswer: () => void) {
      for (const { id, path, result } of bouts.filter((_, index) => index % RINGS === ring))
        for (let step = acknowledged.get(id)! + 1; step < STEPS.length; step++) {
          await server.organizer.ok.patch(path, step === 1 ? { status: 'preparing' } : result);
          acknowledged.set(id, step);
          onAnswer();
        }
    }
    const runRings = (onAnswer = () => {}) =>
      Array.from({ length: RINGS }, (_, ring) => runRing(ring, onAnswer));

    for (let kill = 0; kill < KILLS; kill++) {
      let answers = 0;
      const rings = await Promise.allSettled(
        runRings(() => {
          // A different delay each time lands the kill in a different part of the next write.
          if (++answers === 4) void setTimeout(kill).then(() => server.stop('SIGKILL'));
        }),
      );
      expect(rings.map(({ reason }) => reason?.name)).toEqual(Array(RINGS).fill('TypeError'));
      await server.ended;
      server = await startServer(env);
      const stored = (await server.guest.ok.get('/tournaments/t/schedule')).bouts;
      expect(stored).toHaveLength(bouts.length);
      expect(stored.filter(({ id, status }) => STEPS.indexOf(status) < acknowledged.get(id)!)).toEqual([]);
    }
    await Promise.all(runRings());
    await server.stop();

    const file = join(newFolder(), 'after.backup');
    await command(['backup', file], env);
    const { alerts } = await tablesIn(file);
    const told = alerts
      .filter(({ type }) => type !== 'schedule')
      .map(({ bout_id, type }) => `${bout_id} ${type}`);
    expect(told.sort()).toEqual(bouts.flatMap(({ id }) => [`${id} result`, `${id} ring`]).sort());
    // A pair that prepares behind others is also told as its start comes sooner, but of each start once.
    const starts = alerts
      .filter(({ type }) => type !== 'result')
      .map(({ bout_id, planned_at }) => `${bout_id} ${planned_at}`);
    expect(new Set(starts).size).toBe(starts.length);

    // A message that a kill caught on its way may go again, but under the same id.
    const sent = gateway.messages.filter(({ kind }) => kind === 'alert');
    expect(sent).not.toEqual([]);
    expect(new Set(sent.map(({ id }) => id)).size).toBe(new Set(sent.map(({ text }) => text)).size);
  },
);
