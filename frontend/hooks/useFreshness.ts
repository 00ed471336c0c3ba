import { MINUTE } from '@boxing/core/time';
import type { QueryState } from '@tanstack/react-query';
import { serverTime } from '../services/serverClock';
import { useOffline } from '../store/connection';
import { useServerNow } from './useServerNow';

/** Estimates move with the clock even when no bout changes, so standings on a screen are read again this often. */
const STANDING_REFRESH_MS = MINUTE;
const STALE_AFTER_MS = 1.5 * STANDING_REFRESH_MS;
const SOONEST_MS = 250;
const TICK_MS = 5_000;

/** A `refetchInterval` that counts from the last reading. A plain number would start again at each event of the stream. */
export function untilNextReading({ state }: { state: QueryState }): number {
  if (state.fetchStatus !== 'idle') return STANDING_REFRESH_MS;
  return Math.max(
    SOONEST_MS,
    Math.max(state.dataUpdatedAt, state.errorUpdatedAt) + STANDING_REFRESH_MS - Date.now(),
  );
}

/** Both instants are on the server's clock. */
export interface Freshness {
  now: number;
  readAt: number;
  /** The data may have been overtaken, and must not pass for live. */
  stale: boolean;
}

export function useFreshness({ dataUpdatedAt }: { dataUpdatedAt: number }): Freshness {
  const now = useServerNow(TICK_MS);
  const offline = useOffline();
  const readAt = serverTime(dataUpdatedAt);
  return { now, readAt, stale: offline || now - readAt > STALE_AFTER_MS };
}
