import type { Query } from '@tanstack/react-query';
import { queryClient } from '../queryClient';

/** A burst of events costs one request, and a hall full of phones does not ask in the same instant. */
const GATHER_MS = 200;
const JITTER_MS = 600;

const due = new Set<Query>();

function refetchWhenIdle(query: Query): void {
  // A request under way may have left before the change. Cancelling it could starve a slow link, so it ends first.
  const underWay = query.state.fetchStatus === 'fetching' ? query.promise : undefined;
  void Promise.allSettled([underWay]).then(() => {
    due.delete(query);
    void queryClient.invalidateQueries({ predicate: (other) => other === query }, { cancelRefetch: false });
  });
}

/** Soon reads again the chosen queries that are on a screen. The others are read when they are next shown. */
export function refreshSoon(chosen: (query: Query) => boolean): void {
  const delay = GATHER_MS + Math.random() * JITTER_MS;
  for (const query of queryClient.getQueryCache().findAll({ predicate: chosen })) {
    if (!query.isActive()) query.invalidate();
    else if (!due.has(query)) {
      due.add(query);
      setTimeout(refetchWhenIdle, delay, query);
    }
  }
}
