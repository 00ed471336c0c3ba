import type { EntryStatus } from './vocabulary';

/** What a coach may send. Free of zod, so that any screen may import it. */

export const MAX_BATCH_ENTRIES = 200;
export const PHOTO_LIMITS = { perBoxer: 5, megabytes: 8, megapixels: 52, storedSide: 1024 } as const;

/** A boxer has one active entry in a tournament, and may be entered again once it is not. */
export function isActiveEntry({ status }: { status: EntryStatus }): boolean {
  return status !== 'rejected' && status !== 'withdrawn';
}
