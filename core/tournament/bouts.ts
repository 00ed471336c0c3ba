import type { Bout, Corner } from '../schemas/public';
import type { BoutStatus } from '../vocabulary';

export function isOver({ status }: { status: BoutStatus }): boolean {
  return status === 'finished' || status === 'cancelled';
}

/** Called or finished: no other write may hide such a bout or change its pair. */
export function hasBegun({ status }: { status: BoutStatus }): boolean {
  return status === 'called' || status === 'finished';
}

export function cornerOf(bout: Bout, boxerId: string): 'red' | 'blue' {
  return bout.redBoxerId === boxerId ? 'red' : 'blue';
}

export function opponentOf(bout: Bout, boxerId: string): Corner {
  return bout.redBoxerId === boxerId ? bout.blue : bout.red;
}

/** Ascending, with missing values last. */
export function compareKnown<T extends string | number>(a: T | null, b: T | null): number {
  if (a === b) return 0;
  if (a === null || b === null) return a === null ? 1 : -1;
  return a < b ? -1 : 1;
}
