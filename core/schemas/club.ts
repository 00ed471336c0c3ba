import { z } from 'zod';
import { MAX_BATCH_ENTRIES } from '../club-limits';
import { dayFromTyped } from '../typed-day';
import { LEVELS, SEXES } from '../vocabulary';
import { day, heightCm, id, weightKg } from './fields';
import { boxerFields } from './organizer';

/** What a boxer or a coach types. The app's forms and the server check with these same rules. */

const birthDate = z.string('date').max(40, 'date').overwrite(dayFromTyped).pipe(day);

export const claimSchema = z.object({ role: z.literal('boxer'), boxerId: id, birthDate });

export const roleChoiceSchema = z.discriminatedUnion('role', [
  z.object({ role: z.literal('spectator') }),
  z.object({ role: z.literal('coach'), clubId: id }),
  claimSchema,
]);

export const athleteSchema = boxerFields.pick({ surname: true, name: true, sex: true }).extend({
  birthDate,
  /** Blank or `null` is unknown. Left out of an edit, it stays as it is. */
  heightCm: z
    .preprocess(
      (typed: number | string | null) => (typeof typed === 'string' && typed.trim() === '' ? null : typed),
      heightCm.nullable(),
    )
    .optional(),
});

export const entryBatchSchema = z.object({
  tournamentId: id,
  athletes: z
    .array(z.object({ boxerId: id, declaredWeightKg: weightKg, level: z.enum(LEVELS, 'required') }))
    .min(1, 'required')
    .max(MAX_BATCH_ENTRIES, 'too_long'),
});

export const photoUploadSchema = z.object({
  image: z.string('required').describe('A JPEG, PNG or WebP file in base64.'),
});

export const rosterBoxerSchema = z.object({
  id: z.string(),
  surname: z.string(),
  name: z.string(),
  birthDate: z.string(),
  sex: z.enum(SEXES),
  heightCm: z.int().nullable(),
  photos: z.array(z.object({ id: z.string(), url: z.string() })),
  /** Once true, only the organizer changes the name, birth date and sex. */
  public: z.boolean(),
  /** False once the boxer is public or in a draw: removing then only hides from the roster. */
  deletable: z.boolean(),
});

export const rosterSchema = z.object({ boxers: z.array(rosterBoxerSchema) });

export type RoleChoice = z.infer<typeof roleChoiceSchema>;
export type Athlete = z.infer<typeof athleteSchema>;
export type TypedAthlete = z.input<typeof athleteSchema>;
export type EntryBatch = z.infer<typeof entryBatchSchema>;
export type RosterBoxer = z.infer<typeof rosterBoxerSchema>;
