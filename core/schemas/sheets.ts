import { z } from 'zod';
import { MAX_TOURNAMENT_BOXERS } from '../vocabulary';
import { id } from './fields';
import { storedDocumentSchema } from './organizer';

/** What lets a secretary's sheet find the boxers whom the server already knows. */

export const MAX_PARTICIPANT_NUMBER = 1_000_000;

export const knownBoxersSchema = storedDocumentSchema.pick({ boxers: true });

export const participantNumbersSchema = z.object({
  numbers: z
    .array(z.object({ number: z.int().min(0).max(MAX_PARTICIPANT_NUMBER), boxerId: id }))
    .max(MAX_TOURNAMENT_BOXERS)
    .refine(
      (all) => new Set(all.map(({ number }) => number)).size === all.length,
      'A number is listed twice.',
    ),
});

export type KnownBoxers = z.infer<typeof knownBoxersSchema>;
export type ParticipantNumbers = z.infer<typeof participantNumbersSchema>;
