import { found } from '@boxing/core/refusal';
import { day, idParams } from '@boxing/core/schemas/fields';
import {
  advancingSchema,
  boutDetailSchema,
  boxerCardSchema,
  bracketSchema,
  categoryListSchema,
  scheduleSchema,
  tournamentDetailSchema,
  tournamentListSchema,
} from '@boxing/core/schemas/public';
import { minuteOf } from '@boxing/core/time';
import { compareKnown } from '@boxing/core/tournament/bouts';
import { advancingOf, detailOf } from '@boxing/core/tournament/overview';
import { tournamentStatus } from '@boxing/core/tournament/status';
import type { TournamentView } from '@boxing/core/tournament/view';
import { TOURNAMENT_STATUSES } from '@boxing/core/vocabulary';
import { z } from 'zod';
import type { Context } from '../context';
import { filter, type Api } from '../http/api';
import { sendShared } from '../http/shared-reply';
import { boutDetail } from '../resources/bouts';
import { encodedBoxerCard } from '../resources/kept-boxers';

export function publicRoutes(api: Api, { catalog, clock }: Context): void {
  const viewOf = (id: string): TournamentView => found(catalog.views.get(id), 'tournament');
  const byId = <T extends z.ZodType>(summary: string, reply: T) => ({
    summary,
    params: idParams,
    response: { 200: reply },
  });

  api.get(
    '/api/tournaments',
    {
      schema: {
        summary: 'Tournaments: ongoing, then upcoming soonest first, then finished latest first',
        querystring: z.object({ status: filter(z.enum(TOURNAMENT_STATUSES)) }),
        response: { 200: tournamentListSchema },
      },
    },
    ({ query }) => {
      const all = [...catalog.views.values()]
        .map((view) => view.header(clock.now()))
        .sort((a, b) => compareKnown(a.startDate, b.startDate) || compareKnown(a.id, b.id));
      const statuses = query.status ? [query.status] : (['ongoing', 'upcoming', 'finished'] as const);
      return {
        tournaments: statuses.flatMap((status) => {
          const group = all.filter((tournament) => tournament.status === status);
          return status === 'finished' ? group.reverse() : group;
        }),
      };
    },
  );

  api.get(
    '/api/tournaments/:id',
    { schema: byId('A tournament', tournamentDetailSchema) },
    ({ params }, reply) => {
      const [view, now] = [viewOf(params.id), clock.now()];
      sendShared(reply, view, tournamentStatus(view.state.tournament, now), () => detailOf(view, now));
    },
  );

  api.get(
    '/api/tournaments/:id/categories',
    { schema: byId('Its categories', categoryListSchema) },
    ({ params }, reply) => {
      const view = viewOf(params.id);
      sendShared(reply, view, 'categories', () => ({ categories: view.categories() }));
    },
  );

  api.get(
    '/api/tournaments/:id/schedule',
    {
      schema: {
        ...byId("Its public bouts, and each ring's queue", scheduleSchema),
        querystring: z.object({ day: filter(day), ring: filter(z.coerce.number().int().min(1)) }),
      },
    },
    ({ params, query }, reply) => {
      const [view, now] = [viewOf(params.id), clock.now()];
      sendShared(reply, view, `schedule/${query.day}/${query.ring}/${minuteOf(now)}`, () =>
        view.schedule(now, query),
      );
    },
  );

  api.get(
    '/api/tournaments/:id/advancing',
    { schema: byId('Who is through to the next round', advancingSchema) },
    ({ params }, reply) => {
      const view = viewOf(params.id);
      sendShared(reply, view, 'advancing', () => advancingOf(view));
    },
  );

  api.get(
    '/api/categories/:id/bouts',
    { schema: byId("A category's bracket", bracketSchema) },
    ({ params }, reply) => {
      const view = found(catalog.viewOfCategory(params.id), 'category');
      sendShared(reply, view, `bracket/${params.id}`, () => view.bracket(params.id));
    },
  );

  api.get('/api/bouts/:id', { schema: byId('A public bout', boutDetailSchema) }, ({ params }) =>
    boutDetail(catalog, params.id, clock.now()),
  );

  api.get('/api/boxers/:id', { schema: byId("A boxer's card", boxerCardSchema) }, ({ params }, reply) => {
    encodedBoxerCard(catalog, params.id, clock.now()).sendTo(reply);
  });
}
