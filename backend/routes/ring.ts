import { Refusal } from '@boxing/core/refusal';
import { idParams } from '@boxing/core/schemas/fields';
import {
  boutPatchSchema,
  breakSchema,
  organizerBoutSchema,
  ringParams,
} from '@boxing/core/schemas/organizer';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { callerOf, guardedScope, holdsOrganizerKey } from '../http/access';
import { DONE, doneSchema, type Api } from '../http/api';
import { staffTournamentIds } from '../services/account';
import { changeBout, setBreak } from '../services/tournaments';

/** The routes that the organizer shares with a tournament's ring staff. */
export function ringRoutes(root: Api, context: Context): void {
  /** `tournamentOf` is given the route's `:id`. */
  function staffScope(tournamentOf: (id: string) => string | undefined, routes: (api: Api) => void): void {
    async function guard(request: FastifyRequest): Promise<void> {
      if (holdsOrganizerKey(context, request)) return;
      const { user } = await callerOf(context, request).catch(() => {
        throw new Refusal('unauthorized', 'The organizer key is missing or wrong.');
      });
      const tournamentId = tournamentOf((request.params as { id: string }).id);
      if (!tournamentId || !(await staffTournamentIds(context.db, user)).includes(tournamentId))
        throw new Refusal('forbidden', "Only the organizer and the tournament's ring staff may do this.");
    }
    guardedScope(root, 'organizer', guard, routes);
  }

  staffScope(
    (id) => context.catalog.viewOfBout(id)?.id,
    (api) => {
      api.patch(
        '/api/organizer/bouts/:id',
        {
          schema: {
            summary: "Call, score, correct or move a bout. Ring staff move only today's, within the day",
            params: idParams,
            body: boutPatchSchema,
            response: { 200: organizerBoutSchema },
          },
        },
        (request) =>
          changeBout(
            context,
            request.params.id,
            request.body,
            holdsOrganizerKey(context, request) ? 'organizer' : 'staff',
          ),
      );
    },
  );

  staffScope(
    (id) => id,
    (api) => {
      api.put(
        '/api/organizer/tournaments/:id/rings/:ring/break',
        {
          schema: {
            summary: 'Announce a break on a ring, or end it. The next call ends it too',
            params: ringParams,
            body: breakSchema,
            response: { 200: doneSchema },
          },
        },
        async ({ params, body }) => {
          await setBreak(context, params.id, params.ring, body.until);
          return DONE;
        },
      );
    },
  );
}
