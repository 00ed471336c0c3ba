import { MINUTE } from '@boxing/core/time';

/** How far the phone's own clock is ahead of UTC at that instant, in ms. */
export function phoneOffsetAt(instant: string): number {
  return -new Date(instant).getTimezoneOffset() * MINUTE;
}
