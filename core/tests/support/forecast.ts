import { forecast, type QueuedBout, type Tuning } from '../../estimate';
import { readHistory } from '../../estimate/history';
import { experienceOf, nominalLength } from '../../estimate/lengths';
import { readPlan } from '../../ring/plan';

export type BareBout = Pick<QueuedBout, 'plannedAt' | 'status' | 'resultType' | 'calledAt' | 'finishedAt'>;

/** The start of each bout of a ring that has no tournament around it; `null` where there is none. */
export function estimateStarts(bouts: BareBout[], now: number, tuning?: Tuning) {
  const plans = readPlan(bouts.map(({ plannedAt }) => ({ at: plannedAt, onItsRow: plannedAt !== null })));
  const turns = plans.map((plan, index): QueuedBout => ({
    ...bouts[index]!,
    ...plan,
    ...nominalLength(plan.allotted, '', null),
    ...{ placed: false, movedTo: null, forfeited: false, hidden: false },
  }));
  const conditions = { history: readHistory(turns, []), resumesAt: null, experience: experienceOf([])(null) };
  const starts = new Map(forecast(turns, conditions, now, tuning).map(({ turn, start }) => [turn, start]));
  return turns.map((turn) => starts.get(turn) ?? null);
}
