import type { Notice } from './schemas/account';
import type { Bout } from './schemas/public';

/** The data of a server-sent event. Its `type` is also the event's name. */
export type LiveEvent =
  /** First on every stream, then every `HEARTBEAT_SECONDS`. */
  | { type: 'ping'; now: string }
  /** A public bout changed or became public. */
  | { type: 'bout'; id: string; bout: Bout }
  /** Something else changed in these categories, or anywhere in the tournament when `categoryIds` is `null`. */
  | { type: 'refetch'; tournamentId: string; categoryIds: string[] | null }
  /** New alerts for the stream's signed-in user. */
  | { type: 'alerts'; notifications: Notice[] };
