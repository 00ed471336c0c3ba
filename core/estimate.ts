import type { BoutStatus, ResultType } from './vocabulary';

/** One bout of a ring's day. Instants are epoch ms. */
export interface QueuedBout {
  plannedAt: number | null;
  status: BoutStatus;
  resultType: ResultType | null;
  /** When it was last called, if the secretary marked that. */
  calledAt: number | null;
  /** When its result was first entered. */
  finishedAt: number | null;
}

/** The expected start of each bout of one ring's day, given in running order; `null` where there is none. */
export function estimateStarts(queue: readonly QueuedBout[], now: number): (number | null)[] {
  const last = queue.filter((bout) => bout.calledAt !== null && bout.plannedAt !== null).at(-1);
  const delay = last ? last.calledAt! - last.plannedAt! : null;
  return queue.map(({ status, plannedAt }) =>
    delay !== null && plannedAt !== null && (status === 'scheduled' || status === 'preparing')
      ? Math.max(now, plannedAt + delay)
      : null,
  );
}
