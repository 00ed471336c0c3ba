/** The product's closed word lists and limits. Free of zod, so that any screen may import them. */

export const LANGUAGES = ['ru', 'kk'] as const;
export const THEMES = ['system', 'light', 'dark'] as const;
export const ROLES = ['spectator', 'boxer', 'coach'] as const;
export const SEXES = ['M', 'F'] as const;
export const LEVELS = ['novice', 'experienced'] as const;
export const TOURNAMENT_STATUSES = ['upcoming', 'ongoing', 'finished'] as const;
export const ENTRY_STATUSES = ['submitted', 'accepted', 'rejected', 'weighed', 'withdrawn'] as const;
export const BOUT_STATUSES = ['scheduled', 'preparing', 'called', 'finished', 'cancelled'] as const;
export const RESULT_TYPES = ['points', 'rsc', 'ko', 'wo', 'dsq', 'abd'] as const;
export const PLACES = ['1', '2', '3a', '3b'] as const;
export const ALERT_TYPES = ['ring', 'schedule', 'bracket', 'result'] as const;
export const STANDING_STATES = [
  'not_entered',
  'awaiting_draw',
  'no_opponent',
  'bye',
  'time_not_set',
  'queued',
  'scheduled',
  'early',
  'delayed',
  'opponent_withdrawn',
  'preparing',
  'in_ring',
  'awaiting_result',
  'awaiting_pairs',
  'out',
  'medal',
  'cancelled',
  'withdrawn',
] as const;

export type Language = (typeof LANGUAGES)[number];
export type ThemeChoice = (typeof THEMES)[number];
export type Role = (typeof ROLES)[number];
export type Sex = (typeof SEXES)[number];
export type Level = (typeof LEVELS)[number];
export type TournamentStatus = (typeof TOURNAMENT_STATUSES)[number];
export type EntryStatus = (typeof ENTRY_STATUSES)[number];
export type BoutStatus = (typeof BOUT_STATUSES)[number];
export type ResultType = (typeof RESULT_TYPES)[number];
export type Place = (typeof PLACES)[number];
export type AlertKind = (typeof ALERT_TYPES)[number];
export type StandingState = (typeof STANDING_STATES)[number];

export const WEIGHT_KG = { min: 20, max: 150 } as const;
export const HEIGHT_CM = { min: 100, max: 230 } as const;
export const LEAD_MINUTES = { min: 5, max: 120, default: 30 } as const;
export const SIGN_IN_CODE = {
  digits: 6,
  validSeconds: 300,
  attempts: 5,
  lockSeconds: 900,
  resendSeconds: 60,
} as const;
export const QUERY_LENGTH = { min: 2, max: 100 } as const;
export const MAX_FOLLOWS = 200;
export const MAX_TOURNAMENT_BOXERS = 10_000;
export const MAX_STREAM_TOURNAMENTS = 20;
export const HEARTBEAT_SECONDS = 15;
/** A start that moves this far has drifted: from the plan for a bout's state, and from the last alert for a new one. */
export const DRIFT_MINUTES = { early: 10, late: 15 } as const;
export const DEFAULT_UTC_OFFSET = '+05:00';
/** Every reply carries the server's clock in this header, as an ISO instant. */
export const SERVER_TIME_HEADER = 'x-server-time';
