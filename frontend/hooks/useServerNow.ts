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

/** Seconds to a moment on the phone's own clock, ticking down to 0: for a wait that the server gave as a duration. */
export function useSecondsUntil(phoneTime: number): number {
  return useSyncExternalStore(everySecond, () => Math.max(0, Math.ceil((phoneTime - Date.now()) / 1_000)));
}
