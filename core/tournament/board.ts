import type { Bout } from '../schemas/public';

export interface RingBoard {
  called: Bout | undefined;
  /** The pair that is getting ready, else the first that is waiting. */
  next: Bout | undefined;
  previous: Bout | undefined;
}

/** What a ring's board shows, from the ring's bouts of all days in running order. */
export function boardOf(bouts: Bout[], today: string): RingBoard {
  const having = (status: Bout['status']): Bout[] => bouts.filter((bout) => bout.status === status);
  // A secretary may leave a bout open overnight, or call a pair without closing the last one.
  const waiting = [...having('preparing'), ...having('scheduled')];
  return {
    called: having('called')
      .sort((a, b) => a.version - b.version)
      .at(-1),
    next: waiting.find((bout) => bout.day! >= today) ?? waiting[0],
    previous: having('finished')
      .sort((a, b) => Date.parse(a.finishedAt!) - Date.parse(b.finishedAt!))
      .at(-1),
  };
}
