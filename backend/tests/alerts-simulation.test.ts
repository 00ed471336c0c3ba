import { expect, test } from 'vitest';
import { simulate } from './support/simulation/verdict';
import { openTestEngine } from './support/site';

test('through pair lists, breaks, moves, withdrawals and restarts, no alert is missed, doubled, leaked or first at the call', async () => {
  const engine = await openTestEngine();
  const size = { seed: 1, boxers: 80, days: 2, rings: 3, restartsPerDay: 2 };
  const { faults, alerts, counts } = await simulate(engine, size);
  await engine.close();

  expect(faults).toEqual({ missed: [], surplus: [], forHiddenBouts: [], firstWarnedByTheCall: [] });
  expect(Object.keys(alerts).sort()).toEqual(['bracket', 'drift', 'result', 'ring', 'schedule']);
  expect(Object.values(counts)).not.toContain(0);
}, 180_000);
