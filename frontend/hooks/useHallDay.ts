import { hallDay, MINUTE } from '@boxing/core/time';
import { DEFAULT_UTC_OFFSET } from '@boxing/core/vocabulary';
import { useServerNow } from './useServerNow';

/** Today's date in the hall. */
export function useHallDay(utcOffset = DEFAULT_UTC_OFFSET): string {
  return hallDay(useServerNow(MINUTE), utcOffset);
}
