import type { Bout, Corner } from '../schemas/public';
import type { BoutStatus } from '../vocabulary';

export function isOver({ status }: { status: BoutStatus }): boolean {
  return status === 'finished' || status === 'cancelled';
}

export function isWaiting({ status }: { status: BoutStatus }): boolean {
  return status === 'scheduled' || status === 'preparing';
}

/** Called and never scored, while another pair has been called since or its day has ended. */
export function awaitsResult(
  { status, inRingUntil }: Pick<Bout, 'status' | 'inRingUntil'>,
  now: number,
): boolean {
  return (
    status === 'called' &&
    inRingUntil !== undefined &&
    (inRingUntil === null || Date.parse(inRingUntil) <= now)
  );
}

/** The bout's planned start, unless that is only the opening that it shares with others. */
export function ownTime({ plannedAt, sharesTime }: Pick<Bout, 'plannedAt' | 'sharesTime'>): string | null {
  return sharesTime ? null : plannedAt;
}

/** A plan that the secretary has overtaken by hand says nothing about the time left. An estimate still does. */
export function timeStillHolds({
  status,
  estimatedAt,
}: {
  status: BoutStatus;
  estimatedAt: string | null;
}): boolean {
  return status === 'scheduled' || estimatedAt !== null;
}

/** Whether this boxer, or without one either of the two, has withdrawn before the bout. */
export function isWithdrawn({ withdrawnIds = [] }: Pick<Bout, 'withdrawnIds'>, boxerId?: string): boolean {
  return boxerId === undefined ? withdrawnIds.length > 0 : withdrawnIds.includes(boxerId);
}

export function pairOf({ redBoxerId, blueBoxerId }: Bout): string[] {
  return [redBoxerId, blueBoxerId];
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
