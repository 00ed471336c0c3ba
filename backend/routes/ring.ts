import { found, Refusal } from '@boxing/core/refusal';
import { idParams } from '@boxing/core/schemas/fields';
import { boutPatchSchema, organizerBoutSchema, type BoutPatch } from '@boxing/core/schemas/organizer';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { callerOf, guardedScope, holdsOrganizerKey } from '../http/access';
import type { Api } from '../http/api';
import { staffTournamentIds } from '../services/account';
import { changeBout } from '../services/tournaments';

const STAFF_FIELDS: string[] = ['status', 'winnerId', 'resultType'] satisfies (keyof BoutPatch)[];

/** The one route that the organizer shares with a tournament's ring staff. */
export function ringRoutes(root: Api, context: Context): void {
  async function guard(request: FastifyRequest): Promise<void> {
    if (holdsOrganizerKey(context, request)) return;
    const { user } = await callerOf(context, request).catch(() => {
      throw new Refusal('unauthorized', 'The organizer key is missing or wrong.');
    });
    const { id } = request.params as { id: string };
    const view = context.catalog.viewOfBout(id);
    if (!view || !(await staffTournamentIds(context.db, user)).includes(view.id))
      throw new Refusal('forbidden', "Only the organizer and the tournament's ring staff may do this.");
  }

  function refuseBeyondStaff(id: string, patch: BoutPatch): void {
    if (Object.keys(patch).some((field) => !STAFF_FIELDS.includes(field)))
      throw new Refusal('forbidden', 'Only the organizer moves or renumbers a bout.');
    // Even a change of nothing would be answered with the hidden pair.
    if (!found(context.catalog.viewOfBout(id), 'bout').bout(id))
      throw new Refusal('bout_hidden', `Bout ${id} is not public.`);
  }

  guardedScope(root, 'organizer', guard, (api) => {
    api.patch(
      '/api/organizer/bouts/:id',
      {
        schema: {
          summary: 'Call, score, correct or move a bout. Ring staff may do all but move it',
          params: idParams,
          body: boutPatchSchema,
          response: { 200: organizerBoutSchema },
        },
      },
      (request) => {
        const { params, body } = request;
        if (!holdsOrganizerKey(context, request)) refuseBeyondStaff(params.id, body);
        return changeBout(context, params.id, body);
      },
    );
  });
}
