import { MINUTE } from '../time';
import { quantile } from './statistics';

/** What the printed schedule allows for one bout. */
export interface Slot {
  length: number;
  /** The planned start of the bout's session: of the day, or after a planned break. */
  sessionAt: number | null;
}

/** Three rounds and the change of pairs, for a plan that does not say. */
const DEFAULT_SLOT = 10 * MINUTE;
const LONGEST_SLOT = 30 * MINUTE;
const SHORTEST_BREAK = 15 * MINUTE;

/** Bouts that share a planned time, and any untimed ones after them. */
interface Block {
  at: number | null;
  size: number;
}

function blocksOf(plannedTimes: readonly (number | null)[]): Block[] {
  const blocks: Block[] = [];
  for (const at of plannedTimes) {
    const open = blocks.at(-1);
    if (open && (at === null || at === open.at)) open.size += 1;
    else blocks.push({ at, size: 1 });
  }
  return blocks;
}

/** Reads slots and breaks out of planned times, given in running order. */
export function readPlan(plannedTimes: readonly (number | null)[]): Slot[] {
  const blocks = blocksOf(plannedTimes);
  const allowances = blocks.map(({ at, size }, index) => {
    const nextAt = blocks[index + 1]?.at ?? null;
    return at === null || nextAt === null ? null : (nextAt - at) / size;
  });
  const plausible = allowances.filter((each) => each !== null).filter((each) => each <= LONGEST_SLOT);
  const usual = quantile(plausible, 0.5) ?? DEFAULT_SLOT;

  let sessionAt: number | null = null;
  return blocks.flatMap(({ at, size }, index) => {
    sessionAt ??= at;
    const allowance = allowances[index] ?? usual;
    const beforeBreak = (allowance - usual) * size >= SHORTEST_BREAK;
    const slot: Slot = { length: beforeBreak ? usual : allowance, sessionAt };
    if (beforeBreak) sessionAt = null;
    return Array<Slot>(size).fill(slot);
  });
}
