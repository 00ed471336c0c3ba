import type { Bout } from '../schemas/public';
import type { Translate } from '../texts/translator';
import type { AlertKind } from '../vocabulary';

/** An alert for the followers of one boxer, before it is known who they are or what language they read. */
export interface AlertDraft {
  type: AlertKind;
  /** A user gets one alert per key, ever. Of several drafts with one key, the first that fits is taken. */
  key: string;
  boxerId: string;
  tournamentId: string;
  categoryId: string;
  /** `null` opens the category's bracket. */
  boutId: string | null;
  text(t: Translate): string;
  /** Timed alerts: it is due to those whose lead time reaches from now to this instant. */
  leadsTo?: number;
  /** Timed alerts: the bout's planned time. */
  plannedAt?: number | null;
  /** A drift alert: the key of its ring alert, which may set the planned time to measure from, or silence it. */
  ringKey?: string;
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
