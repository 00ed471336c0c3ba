import { z } from 'zod';
import { entrySchema } from './panel';
import { boutSchema, boxerRowSchema, categorySchema, medalSchema, tournamentSchema } from './public';

/** How a club's boxers are getting on, as their coach sees it. */

export const clubEntrySchema = entrySchema.extend({ tournament: tournamentSchema });
/** Latest tournament first. */
export const clubEntryListSchema = z.object({ entries: z.array(clubEntrySchema) });

/** The public boxers of tournaments that are not over, the nearest bout first. */
export const clubEntrantsSchema = z.object({ entrants: z.array(boxerRowSchema) });

export const clubResultsSchema = z.object({
  tournaments: z.array(
    z.object({
      tournament: tournamentSchema,
      medals: z.array(medalSchema.extend({ category: categorySchema })),
      /** Finished bouts, newest first. */
      bouts: z.array(boutSchema),
    }),
  ),
});

export type ClubEntry = z.infer<typeof clubEntrySchema>;
export type ClubResults = z.infer<typeof clubResultsSchema>;
