import { z } from 'zod';
import {
  BOUT_STATUSES,
  ENTRY_STATUSES,
  LEVELS,
  MAX_TOURNAMENT_BOXERS,
  RESULT_TYPES,
  SEXES,
  TOURNAMENT_STATUSES,
} from '../vocabulary';
import { clockTime, day, heightCm, id, optionalText, text, utcOffset, weightKg } from './fields';

const MAX_DRAW_LINES = 1024;
const MAX_RINGS = 50;

export const headerFields = z.object({
  name: text(200),
  city: text(100),
  startDate: day,
  endDate: day,
  utcOffset,
  status: z.enum(TOURNAMENT_STATUSES).nullable(),
  rings: z.int().min(1).max(MAX_RINGS),
});

export const clubFields = z.object({
  id,
  name: text(200),
  city: optionalText(100),
  federation: optionalText(200).nullable(),
});

export const boxerFields = z.object({
  id,
  surname: text(80),
  name: optionalText(80),
  birthDate: day,
  sex: z.enum(SEXES, 'required'),
  heightCm: heightCm.nullable(),
  clubId: id,
});

export const categoryFields = z.object({
  id,
  ageGroup: text(60),
  sex: z.enum(SEXES),
  level: z.enum(LEVELS),
  weightClass: z
    .string()
    .trim()
    .regex(/^([-+]?\d{1,3}([.,]\d{1,2})?|\d{1,3}([.,]\d{1,2})?\+)$/, 'Write it as "-57" or "+92".'),
  published: z.boolean(),
  draw: z.array(id.nullable()).max(MAX_DRAW_LINES),
});

export const entryFields = z.object({
  boxerId: id,
  categoryId: id.nullable(),
  declaredWeightKg: weightKg,
  level: z.enum(LEVELS, 'required'),
  status: z.enum(ENTRY_STATUSES),
  weighedKg: weightKg.nullable(),
});

const placement = {
  number: z.int().min(0).max(1_000_000).nullable(),
  day: day.nullable(),
  ring: z.int().min(1).max(MAX_RINGS).nullable(),
  plannedTime: clockTime.nullable(),
};

export const listedBoutFields = z.object({
  id,
  categoryId: id,
  round: z.int().min(1).max(Math.log2(MAX_DRAW_LINES)),
  position: z
    .int()
    .min(0)
    .max(MAX_DRAW_LINES / 2 - 1),
  ...placement,
});

/** The length is checked before the items, so that an oversized list is refused at once. */
export function listOf<T extends z.ZodType>(
  item: T,
  max = MAX_TOURNAMENT_BOXERS,
): z.ZodOptional<z.ZodType<z.output<T>[], z.input<T>[]>> {
  return z
    .preprocess((items: z.input<T>[], context) => {
      if (Array.isArray(items) && items.length > max) context.addIssue(`At most ${max} items.`);
      return items;
    }, z.array(item))
    .optional();
}

/** Only the keys are required here: the rest may be left out of whatever the server already holds. */
export const tournamentDocumentSchema = headerFields.partial().extend({
  clubs: listOf(clubFields.partial().extend({ id })),
  boxers: listOf(boxerFields.partial().extend({ id })),
  categories: listOf(categoryFields.partial().extend({ id })),
  entries: listOf(entryFields.partial().extend({ boxerId: id })),
  bouts: listOf(listedBoutFields.partial().extend({ id }), 2 * MAX_TOURNAMENT_BOXERS),
});

const outcome = {
  status: z.enum(BOUT_STATUSES),
  winnerId: id.nullable(),
  resultType: z.enum(RESULT_TYPES).nullable(),
};

export const boutPatchSchema = z
  .object({
    ...outcome,
    ...placement,
    place: z.int().min(1).describe('Its place among the bouts that wait on its ring, where 1 is next'),
    redCorner: id.describe('The boxer who takes the red corner'),
    repeatCall: z.boolean().describe('Has the board announce a called bout again'),
    ifVersion: z.int().describe('Refuses the write unless the bout still has this version'),
  })
  .partial();

export const ringParams = z.object({ id, ring: z.coerce.number().int().min(1) });
export const breakSchema = z.object({ until: z.iso.datetime({ offset: true }).nullable() });

/** A bout as the organizer sees it, public or not. */
export const organizerBoutSchema = listedBoutFields.extend({
  ...outcome,
  redBoxerId: id.nullable(),
  blueBoxerId: id.nullable(),
  public: z.boolean(),
  version: z.int(),
});

export const storedDocumentSchema = headerFields.extend({
  clubs: z.array(clubFields),
  boxers: z.array(boxerFields.extend({ heightCm: z.int().nullable() })),
  categories: z.array(categoryFields),
  entries: z.array(entryFields.extend({ declaredWeightKg: z.number(), weighedKg: z.number().nullable() })),
  bouts: z.array(organizerBoutSchema),
});

const tally = z.object({
  added: z.array(z.string()),
  changed: z.array(z.string()),
  /** For each changed id, the fields that differ. */
  fields: z.record(z.string(), z.array(z.string())),
});

/** The ids (for entries, the boxers' ids) that a `PUT` added or changed, or would in a dry run. */
export const documentReportSchema = z.object({
  id: z.string(),
  tournament: z.enum(['added', 'changed', 'unchanged']),
  clubs: tally,
  boxers: tally,
  categories: tally,
  entries: tally,
  bouts: tally,
});

export type TournamentDocument = z.infer<typeof tournamentDocumentSchema>;
export type StoredDocument = z.infer<typeof storedDocumentSchema>;
export type DocumentReport = z.infer<typeof documentReportSchema>;
export type ListedBout = z.infer<typeof listedBoutFields>;
export type BoutPatch = z.infer<typeof boutPatchSchema>;
