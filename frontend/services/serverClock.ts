/** Countdowns follow the server's clock, since a phone's may be set wrong. */

/** A reading arrives late by its time on the way. Ignoring small differences keeps countdowns from stuttering. */
const TOLERANCE_MS = 2_000;

let skew = 0;

export function noteServerTime(instant: string | null): void {
  const measured = Date.parse(instant ?? '') - Date.now();
  if (Math.abs(measured - skew) > TOLERANCE_MS) skew = measured;
}

/** The server's time at a moment on the phone's clock, such as a query's `dataUpdatedAt`. */
export function serverTime(phoneTime = Date.now()): number {
  return phoneTime + skew;
}
