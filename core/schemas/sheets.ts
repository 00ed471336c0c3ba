import { z } from 'zod';
import { id } from './fields';
import { listOf, storedDocumentSchema, tournamentDocumentSchema } from './organizer';

/** What lets a secretary's sheet find the boxers whom the server already knows. */

export const MAX_PARTICIPANT_NUMBER = 1_000_000;

export const knownBoxersSchema = storedDocumentSchema.pick({ boxers: true });

const participantNumber = z.object({ number: z.int().min(0).max(MAX_PARTICIPANT_NUMBER), boxerId: id });

export const participantNumbersSchema = z.object({ numbers: z.array(participantNumber) });

/** `numbers` replaces all of the tournament's, in the same write as the rest. */
export const numberedDocumentSchema = tournamentDocumentSchema.extend({
  numbers: listOf(participantNumber).refine(
    (all = []) => new Set(all.map(({ number }) => number)).size === all.length,
    'A number is listed twice.',
  ),
});

export type KnownBoxers = z.infer<typeof knownBoxersSchema>;
export type ParticipantNumbers = z.infer<typeof participantNumbersSchema>;
export type NumberedDocument = z.infer<typeof numberedDocumentSchema>;
