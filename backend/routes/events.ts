import { found } from '@boxing/core/refusal';
import { id, idParams } from '@boxing/core/schemas/fields';
import { MAX_STREAM_TOURNAMENTS } from '@boxing/core/vocabulary';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { bearerOf, callerOf } from '../http/access';
import type { Api } from '../http/api';
import { tournamentTopic, userTopic } from '../listeners/streams';

const tournamentIds = z
  .string()
  .default('')
  .transform((list) => list.split(',').filter(Boolean))
  .pipe(z.array(id).max(MAX_STREAM_TOURNAMENTS));

export function eventRoutes(api: Api, context: Context): void {
  const { streams, catalog, settings } = context;

  function open(reply: FastifyReply, topics: string[]): void {
    streams.open(reply.raw, topics, settings.addressLimits ? reply.request.ip : undefined);
    reply.hijack();
  }

  api.get(
    '/api/tournaments/:id/events',
    { exposeHeadRoute: false, schema: { summary: "A tournament's server-sent events", params: idParams } },
    async ({ params }, reply) => {
      open(reply, [tournamentTopic(found(catalog.views.get(params.id), 'tournament').id)]);
    },
  );

  api.get(
    '/api/events',
    {
      exposeHeadRoute: false,
      schema: {
        summary: "Several tournaments' events, and with a token the user's alerts, on one stream",
        querystring: z.object({ tournaments: tournamentIds }),
      },
    },
    async (request, reply) => {
      const own = bearerOf(request) ? [userTopic((await callerOf(context, request)).user.id)] : [];
      open(reply, [...own, ...request.query.tournaments.map(tournamentTopic)]);
    },
  );
}
