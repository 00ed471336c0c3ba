import { z } from 'zod';
import { QUERY_LENGTH, SEXES } from '../vocabulary';
import { id } from './fields';
import { boxerRowSchema, categorySchema, clubSchema, tournamentSchema } from './public';

export const searchQuerySchema = z.object({
  q: z.string().max(QUERY_LENGTH.max, 'too_long').default(''),
  tournamentId: id.optional(),
  offset: z.coerce.number().int().min(0).default(0),
});

/** A page of one list: all the matches, then the similar names. */
export const searchResultSchema = z.object({
  matches: z.array(boxerRowSchema),
  similar: z.array(boxerRowSchema),
  /** Matches on all pages. */
  total: z.int(),
  /** Boxers that the tournament filter left out: matches, or similar names when there is nothing else to show. */
  hidden: z.int(),
  nextOffset: z.int().nullable(),
});

/** A tournament's public boxers for searching offline, packed so that the largest one fits in a phone's cache. */
export const lineUpSchema = z.object({
  tournament: tournamentSchema,
  clubs: z.array(clubSchema),
  categories: z.array(categorySchema),
  boxers: z
    .array(z.tuple([z.string(), z.string(), z.string(), z.int(), z.enum(SEXES), z.int(), z.int()]))
    .describe(
      'Id, surname, name, birth year, sex, and the places in `clubs` and in `categories` (-1 for none)',
    ),
});

export type LineUp = z.infer<typeof lineUpSchema>;
export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type SearchResult = z.infer<typeof searchResultSchema>;
