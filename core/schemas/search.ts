import { z } from 'zod';
import { QUERY_LENGTH } from '../vocabulary';
import { id } from './fields';
import { boxerRowSchema } from './public';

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

export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type SearchResult = z.infer<typeof searchResultSchema>;
