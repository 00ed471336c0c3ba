import { found } from '@boxing/core/refusal';
import { id, idParams } from '@boxing/core/schemas/fields';
import { lineUpSchema, searchQuerySchema, searchResultSchema } from '@boxing/core/schemas/search';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context';
import { filter, type Api } from '../http/api';
import { JSON_TYPE } from '../http/encoded';
import { sendShared } from '../http/shared-reply';
import { jsonWithBoxers } from '../resources/kept-boxers';
import { lineUpOf } from '../resources/search';
import { BoxerSearch } from '../services/search';

export function searchRoutes(api: Api, { catalog, clock }: Context): void {
  const search = new BoxerSearch(catalog);

  api.get(
    '/api/boxers',
    {
      schema: {
        summary: 'Public boxers by surname, best first: the matches, then similar names',
        querystring: searchQuerySchema.extend({ tournamentId: filter(id) }),
        response: { 200: searchResultSchema },
      },
    },
    ({ query }, reply) => {
      const now = clock.now();
      const { matches, similar, ...counts } = search.find(query, now);
      // Each row has passed the schema already.
      (reply as FastifyReply)
        .type(JSON_TYPE)
        .send(jsonWithBoxers(catalog, now, { matches, similar }, counts));
    },
  );

  api.get(
    '/api/tournaments/:id/line-up',
    {
      schema: {
        summary: "A tournament's public boxers, which the app keeps for searching offline",
        params: idParams,
        response: { 200: lineUpSchema },
      },
    },
    ({ params }, reply) => {
      const now = clock.now();
      const view = found(catalog.views.get(params.id), 'tournament');
      sendShared(reply, view, `line-up/${view.header(now).status}`, () => lineUpOf(catalog, view, now));
    },
  );
}
