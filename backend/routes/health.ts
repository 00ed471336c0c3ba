import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import type { AlertJobs } from '../jobs/alerts';

const healthSchema = z.object({
  status: z.literal('ok'),
  streams: z.int(),
  alerts: z.object({ waiting: z.int(), oldestSeconds: z.number() }),
});

export function healthRoutes(api: Api, { streams }: Context, alerts: AlertJobs): void {
  api.get(
    '/api/health',
    { schema: { summary: 'Whether the server is ready', response: { 200: healthSchema } } },
    async () => ({
      status: 'ok' as const,
      streams: streams.size,
      alerts: await alerts.backlog(),
    }),
  );
}
