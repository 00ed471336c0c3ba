import { useSyncExternalStore } from 'react';
import { serverTime } from '../services/serverClock';

function everySecond(tick: () => void): () => void {
  const timer = setInterval(tick, 1_000);
  return () => clearInterval(timer);
}

/** The server's time in epoch ms, rounded down to `stepMs`. The component renders once a step. */
export function useServerNow(stepMs = 1_000): number {
  return useSyncExternalStore(everySecond, () => Math.floor(serverTime() / stepMs) * stepMs);
}
