import { createStored } from '../store/stored';

/** Countdowns follow the server's clock, since a phone's may be set wrong. */

/** A reading arrives late by its time on the way. Ignoring small differences keeps countdowns from stuttering. */
const TOLERANCE_MS = 2_000;

/** Stored, so that the last correction holds through a start with no signal. */
const useClock = createStored('server-clock', { skew: 0 });

export function noteServerTime(instant: string | null): void {
  const skew = Date.parse(instant ?? '') - Date.now();
  if (Math.abs(skew - useClock.getState().skew) > TOLERANCE_MS) useClock.setState({ skew });
}

/** The server's time at a moment on the phone's clock, such as a query's `dataUpdatedAt`. */
export function serverTime(phoneTime = Date.now()): number {
  return phoneTime + useClock.getState().skew;
}
