import { z } from 'zod';
import {
  BOUT_STATUSES,
  LEVELS,
  PLACES,
  RESULT_TYPES,
  SEXES,
  STANDING_STATES,
  TOURNAMENT_STATUSES,
} from '../vocabulary';
import { instant } from './fields';

/**
 * Everything that a guest may see. A field that is not listed here is never sent. The optional ones are always sent,
 * but a copy that a phone stored in format 1 lacks them.
 */

export const clubSchema = z.object({ id: z.string(), name: z.string(), city: z.string() });

export const tournamentSchema = z.object({
  id: z.string(),
  name: z.string(),
  city: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  utcOffset: z.string(),
  status: z.enum(TOURNAMENT_STATUSES),
  rings: z.int(),
});

export const tournamentDetailSchema = tournamentSchema.extend({
  currentRound: z.int(),
  /** The days that have bouts, hidden ones included. */
  days: z.array(z.string()),
  boxerCount: z.int(),
});

export const categorySchema = z.object({
  id: z.string(),
  ageGroup: z.string(),
  sex: z.enum(SEXES),
  level: z.enum(LEVELS),
  weightClass: z.string(),
});

export const categoryRowSchema = categorySchema.extend({ published: z.boolean(), boxerCount: z.int() });

export const cornerSchema = z.object({
  id: z.string(),
  surname: z.string(),
  name: z.string(),
  club: clubSchema,
});

export const boutSchema = z.object({
  id: z.string(),
  tournamentId: z.string(),
  categoryId: z.string(),
  /** Grows with every change of the bout. */
  version: z.int(),
  round: z.int(),
  position: z.int(),
  /** Rounds after this one: 0 is the final, 1 a semifinal. */
  stage: z.int(),
  number: z.int().nullable(),
  day: z.string().nullable(),
  ring: z.int().nullable(),
  plannedAt: instant.nullable(),
  /** `plannedAt` is the opening of a session, and not this bout's own start. */
  sharesTime: z.boolean().optional(),
  /** Where the public last saw it, if it has been moved since. */
  movedFrom: z
    .object({ day: z.string().nullable(), ring: z.int().nullable(), plannedAt: instant.nullable() })
    .nullable(),
  status: z.enum(BOUT_STATUSES),
  redBoxerId: z.string(),
  blueBoxerId: z.string(),
  winnerId: z.string().nullable(),
  resultType: z.enum(RESULT_TYPES).nullable(),
  /** Grows each time that the bout is called. */
  call: z.int().nullable().optional(),
  /** A called bout is in the ring until then. After that, or with `null`, it awaits its result. */
  inRingUntil: instant.nullable().optional(),
  /** Those of its boxers who have withdrawn, while it is not over. */
  withdrawnIds: z.array(z.string()).optional(),
  finishedAt: instant.nullable(),
  red: cornerSchema,
  blue: cornerSchema,
  category: categorySchema,
});

const inRing = z
  .object({ id: z.string(), number: z.int().nullable(), red: cornerSchema, blue: cornerSchema })
  .nullable();

/** One ring's day as it stands. Every phone is sent it after every bout, so its lists are packed. */
export const ringQueueSchema = z.object({
  tournamentId: z.string(),
  day: z.string(),
  ring: z.int(),
  utcOffset: z.string(),
  over: z.boolean().describe('The day has ended, whatever was left unboxed'),
  inRing,
  inRingUntil: instant.nullable(),
  previousId: z.string().nullable().describe('The bout that finished last'),
  breakUntil: instant.nullable(),
  waiting: z
    .array(z.string().nullable())
    .describe('The bouts still to be called, the next first; null for a hidden one'),
  starts: z.array(z.int().nullable()).describe('Their estimated starts, in Unix seconds'),
  sessions: z
    .array(z.object({ from: z.int(), opensAt: instant.nullable() }))
    .describe('The opening, if still to come, of the waiting bouts from each index on'),
});

const outlook = {
  estimatedAt: instant.nullable(),
  /** `null` while the bout has no day or ring, and once it has left the ring. */
  boutsAhead: z.int().nullable(),
  /** The other pair that is being boxed on this ring. */
  inRing,
  /** The opening of its session, while that is still to come. */
  opensAt: instant.nullable().optional(),
  /** The end of the break that its ring is on. */
  breakUntil: instant.nullable().optional(),
};

export const nextBoutSchema = boutSchema.extend({ ...outlook, opponent: cornerSchema });

export const boutDetailSchema = boutSchema.extend({
  ...outlook,
  tournament: tournamentSchema,
  /** Earlier finished bouts of the same two boxers, newest first. */
  meetings: z.array(z.object({ tournament: tournamentSchema, bout: boutSchema })),
});

export const standingSchema = z.object({
  state: z.enum(STANDING_STATES),
  /** The tournament that the state speaks of; the latest one when the state is `not_entered`. */
  tournament: tournamentSchema.nullable(),
  category: categorySchema.nullable(),
  place: z.enum(PLACES).nullable(),
  nextBout: nextBoutSchema.nullable(),
  /** The latest finished or cancelled bout: in this tournament if there is one, else in an earlier one. */
  lastBout: boutSchema.nullable(),
});

export const boxerRowSchema = cornerSchema.extend({
  birthYear: z.int(),
  sex: z.enum(SEXES),
  /** Paths on the backend. */
  photoUrls: z.array(z.string()),
  standing: standingSchema,
});

export const appearanceSchema = z.object({
  tournament: tournamentSchema,
  category: categorySchema.nullable(),
  place: z.enum(PLACES).nullable(),
  /** First round first. */
  bouts: z.array(boutSchema),
});

export const boxerCardSchema = boxerRowSchema.extend({
  age: z.int(),
  heightCm: z.int().nullable(),
  weightKg: z.number().nullable(),
  winStreak: z.int(),
  wins: z.int(),
  losses: z.int(),
  /** Newest first, the standing's own tournament included. */
  appearances: z.array(appearanceSchema),
});

export const medalSchema = z.object({ place: z.enum(PLACES), boxerId: z.string(), boxer: cornerSchema });

export const bracketSchema = z.object({
  tournamentId: z.string(),
  category: categoryRowSchema,
  /** All rounds of the draw; 0 until it is published. */
  roundCount: z.int(),
  /** Rounds 1 to this one are public. */
  publicRounds: z.int(),
  bouts: z.array(boutSchema),
  /** Lines of public rounds on which one boxer goes through without a bout. */
  byes: z.array(z.object({ round: z.int(), position: z.int(), boxer: cornerSchema })),
  medals: z.array(medalSchema),
});

export const advancingSchema = z.object({
  categories: z.array(
    z.object({
      category: categorySchema,
      /** Boxers who came through a round and are still in; `bout` is `null` until their next pair is public. */
      boxers: z.array(z.object({ boxer: cornerSchema, stage: z.int(), bout: boutSchema.nullable() })),
    }),
  ),
});

export const tournamentListSchema = z.object({ tournaments: z.array(tournamentSchema) });
export const categoryListSchema = z.object({ categories: z.array(categoryRowSchema) });
/** Sorted by day, ring and running order. */
export const scheduleSchema = z.object({
  bouts: z.array(boutSchema.extend({ estimatedAt: instant.nullable().optional() })),
  queues: z.array(ringQueueSchema),
});
export const clubListSchema = z.object({ clubs: z.array(clubSchema) });

export type Club = z.infer<typeof clubSchema>;
export type Tournament = z.infer<typeof tournamentSchema>;
export type TournamentDetail = z.infer<typeof tournamentDetailSchema>;
export type Category = z.infer<typeof categorySchema>;
export type CategoryRow = z.infer<typeof categoryRowSchema>;
export type Corner = z.infer<typeof cornerSchema>;
export type Bout = z.infer<typeof boutSchema>;
export type NextBout = z.infer<typeof nextBoutSchema>;
export type BoutOutlook = Pick<NextBout, keyof typeof outlook>;
export type BoutDetail = z.infer<typeof boutDetailSchema>;
export type RingQueue = z.infer<typeof ringQueueSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
export type Standing = z.infer<typeof standingSchema>;
export type BoxerRow = z.infer<typeof boxerRowSchema>;
export type Appearance = z.infer<typeof appearanceSchema>;
export type BoxerCard = z.infer<typeof boxerCardSchema>;
export type Medal = z.infer<typeof medalSchema>;
export type Bracket = z.infer<typeof bracketSchema>;
export type Advancing = z.infer<typeof advancingSchema>;
