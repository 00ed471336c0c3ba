import type { Notice } from './schemas/account';
import type { Bout, RingQueue } from './schemas/public';
import type { Place, StandingState } from './vocabulary';

/** A boxer's new standing, with its bouts by id. With a next bout the state follows from that, and is `null` here. */
export interface StandingChange {
  boxerId: string;
  tournamentId: string | null;
  state: StandingState | null;
  place: Place | null;
  nextBoutId: string | null;
  lastBoutId: string | null;
}

export interface StandingsEvent {
  type: 'standings';
  tournamentId: string;
  boxers: StandingChange[];
  queues: RingQueue[];
}

/** The data of a server-sent event. Its `type` is also the event's name. */
export type LiveEvent =
  /** First on every stream, then every `HEARTBEAT_SECONDS`. */
  | { type: 'ping'; now: string }
  /** A public bout changed or became public. */
  | { type: 'bout'; id: string; bout: Bout }
  /** What a write to bouts or rings means for the boxers and the queues. It follows that write's `bout` events. */
  | StandingsEvent
  /** Something else changed in these categories, or anywhere in the tournament when `categoryIds` is `null`. */
  | { type: 'refetch'; tournamentId: string; categoryIds: string[] | null }
  /** New alerts for the stream's signed-in user. */
  | { type: 'alerts'; notifications: Notice[] };
