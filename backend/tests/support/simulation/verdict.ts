import { LEAD_MINUTES } from '@boxing/core/vocabulary';
import type { Engine } from '../../../database/engine';
import { Simulation, type Size } from './simulation';

/** Runs a simulation and holds what each user got against the oracle, alert by alert and to the minute. */
export async function simulate(engine: Engine, size: Size) {
  const simulation = new Simulation(engine, size);
  const faults = {
    missed: [] as string[],
    surplus: [] as string[],
    forHiddenBouts: [] as string[],
    firstWarnedByTheCall: [] as string[],
  };
  const name = (type: string, about: string, at: number) => `${type} ${about} ${new Date(at).toISOString()}`;

  for (const [fan, received] of await simulation.run()) {
    const owed = fan.expected.map(({ type, about, at }) => name(type, about, at));
    for (const { type, boutId, categoryId, sentAt } of received) {
      const alert = name(type, boutId ?? categoryId, Date.parse(sentAt));
      if (owed.includes(alert)) owed.splice(owed.indexOf(alert), 1);
      else faults.surplus.push(alert);
      if (boutId && !simulation.oracle.publicAt.get(boutId)?.has(Date.parse(sentAt)))
        faults.forHiddenBouts.push(alert);
    }
    faults.missed.push(...owed);
    // A parent follows one child from the start, with the default settings.
    if (fan.preferences.leadMinutes !== LEAD_MINUTES.default) continue;
    for (const { id, pair } of simulation.model.bouts) {
      const start = simulation.trueStarts.get(id);
      if (!start || simulation.outOfTurn.has(id) || !pair?.some((boxerId) => fan.follows.has(boxerId)))
        continue;
      const warned = fan.expected.some(
        ({ type, drift, about, at }) => about === id && (type === 'ring' || drift) && at < start,
      );
      if (!warned) faults.firstWarnedByTheCall.push(name('call', id, start));
    }
  }

  const { counts, oracle, trueStarts, outOfTurn } = simulation;
  const alerts: Record<string, number> = {};
  for (const { type, drift } of oracle.fans.flatMap((fan) => fan.expected)) {
    const kind = drift ? 'drift' : type;
    alerts[kind] = (alerts[kind] ?? 0) + 1;
  }
  return { faults, alerts, counts, fans: oracle.fans, trueStarts, outOfTurn };
}
