import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { z } from 'zod';

/**
 * A backup is gzipped JSON, one part a line: the header, batches of rows with parents before children, and
 * the end. A value is PostgreSQL's own text for it, which both engines read back exactly.
 */
const partSchema = z.union([
  z.object({ backup: z.literal('boxing-tournament'), format: z.int() }),
  z.object({
    table: z.string(),
    columns: z.array(z.string()),
    rows: z.array(z.array(z.string().nullable())),
  }),
  z.object({ end: z.literal(true) }),
]);

export type Part = z.infer<typeof partSchema>;

/** Gives a backup's parts, and throws if the file proves not to be a whole backup. */
export async function* readBackup(path: string): AsyncGenerator<Part> {
  // A failure reaches the loop below through the last stream.
  const input = pipeline(createReadStream(path), createGunzip(), () => undefined);
  let last: Part | undefined;
  try {
    for await (const line of createInterface({ input })) yield (last = partSchema.parse(JSON.parse(line)));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall) throw error;
    last = undefined;
  }
  if (!last || !('end' in last)) throw new Error(`${path} is damaged, cut short or not a backup.`);
}
