import type { Bout, RingQueue, Schedule } from '../schemas/public';

export interface RingBoard {
  called: Bout | undefined;
  next: Bout | undefined;
  /** A pair is next whose round is not public yet. */
  nextIsHidden: boolean;
  /** The day of the next pair, when today has none left. */
  nextDay: string | undefined;
  previous: Bout | undefined;
  breakUntil: string | undefined;
}

/** The first of a ring's days that has a pair still to call. */
export function currentQueue(queues: readonly RingQueue[]): RingQueue | undefined {
  return queues.find(({ over, waiting }) => !over && waiting.length > 0);
}

/** What a ring's board shows, from the ring's schedule of all days. */
export function boardOf({ bouts, queues }: Schedule, today: string): RingBoard {
  const byId = (id: string | null | undefined): Bout | undefined => bouts.find((bout) => bout.id === id);
  const current = currentQueue(queues);
  return {
    called: byId(queues.find(({ inRing }) => inRing)?.inRing!.id),
    next: byId(current?.waiting[0]),
    nextIsHidden: current?.waiting[0] === null,
    nextDay: current && current.day > today ? current.day : undefined,
    previous: queues
      .flatMap(({ previousId }) => byId(previousId) ?? [])
      .filter(({ status }) => status === 'finished')
      .sort((a, b) => Date.parse(a.finishedAt!) - Date.parse(b.finishedAt!))
      .at(-1),
    breakUntil: queues.find(({ breakUntil }) => breakUntil)?.breakUntil ?? undefined,
  };
}
