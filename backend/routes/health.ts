import { z } from 'zod';
import { storedRevision } from '../catalog/load';
import { coalesced } from '../coalesced';
import type { Context } from '../context';
import type { Api } from '../http/api';
import type { AlertJobs } from '../jobs/alerts';

/** A ring alert that is this late has lost much of its use. */
const LATE_SECONDS = 120;

const healthSchema = z.object({
  status: z.enum(['ok', 'alerts_late']),
  streams: z.int(),
  alerts: z.object({ waiting: z.int(), oldestSeconds: z.number() }),
});

/** 503 while the database does not answer. Late alerts leave it 200, since phones take a failure for being offline. */
export function healthRoutes(api: Api, { db, streams }: Context, jobs: AlertJobs): void {
  let alerts: z.infer<typeof healthSchema>['alerts'];
  const look = coalesced(async () => {
    await storedRevision(db);
    alerts = await jobs.backlog();
  });

  api.get(
    '/api/health',
    { schema: { summary: 'Whether the server is ready', response: { 200: healthSchema } } },
    async (): Promise<z.infer<typeof healthSchema>> => {
      await look();
      return {
        status: alerts.oldestSeconds > LATE_SECONDS ? 'alerts_late' : 'ok',
        streams: streams.size,
        alerts,
      };
    },
  );
}
