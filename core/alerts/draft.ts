import type { Bout } from '../schemas/public';
import type { Translate } from '../texts/translator';
import type { AlertKind } from '../vocabulary';

/** An alert for the followers of one boxer, before it is known what language they read. */
export interface AlertDraft {
  type: AlertKind;
  /**
   * `<cause>/<subject>/…`, where the subject of an alert about a bout is its `slotId`. A user gets one alert per key,
   * ever. Of several drafts with one key, the first that fits is taken.
   */
  key: string;
  boxerId: string;
  tournamentId: string;
  categoryId: string;
  /** `null` opens the category's bracket. */
  boutId: string | null;
  /** `null` shows nothing, and only records that an earlier alert has served in its place. */
  text(t: Translate): string | null;
  /** The start that it gives. */
  start?: number | null;
  /** Just these users, rather than every follower who has its type switched on. */
  userIds?: string[];
  /** A bracket alert: what it announces. A user who was last told just that is not told again. */
  news?: string;
}

/** What every draft about a bout shares. */
export function aboutBout(
  { id, tournamentId, categoryId }: Bout,
  boxerId: string,
): Pick<AlertDraft, 'boxerId' | 'tournamentId' | 'categoryId' | 'boutId'> {
  return { boxerId, tournamentId, categoryId, boutId: id };
}
