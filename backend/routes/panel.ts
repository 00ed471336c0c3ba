import { found } from '@boxing/core/refusal';
import { id, idParams } from '@boxing/core/schemas/fields';
import { clubFields } from '@boxing/core/schemas/organizer';
import {
  claimListSchema,
  clubPutSchema,
  coachApprovalSchema,
  entryPatchSchema,
  entrySchema,
  panelClubListSchema,
  panelCoachListSchema,
  panelCoachSchema,
  panelEntryListSchema,
  staffAppointmentSchema,
  staffListSchema,
} from '@boxing/core/schemas/panel';
import { ENTRY_STATUSES } from '@boxing/core/vocabulary';
import { z } from 'zod';
import type { Context } from '../context';
import { organizerScope } from '../http/access';
import { DONE, doneSchema, filter, type Api } from '../http/api';
import { inNameOrder, presentEntries } from '../resources/entries';
import { appointStaff, approveCoach, listCoaches, listStaff, putClub } from '../services/appointments';
import { reviewEntry } from '../services/entries';
import { listClaims, releaseClaim } from '../services/roles';

function clubsAndCoaches(api: Api, context: Context): void {
  api.get(
    '/api/organizer/clubs',
    { schema: { summary: 'All clubs', response: { 200: panelClubListSchema } } },
    () => ({
      clubs: inNameOrder(context.catalog.clubs.values()),
    }),
  );

  api.put(
    '/api/organizer/clubs/:id',
    {
      schema: {
        summary: 'Add or change a club',
        params: idParams,
        body: clubPutSchema,
        response: { 200: clubFields },
      },
    },
    ({ params, body }) => putClub(context, params.id, body),
  );

  api.get(
    '/api/organizer/coaches',
    {
      schema: {
        summary: 'Coaches, those who wait first',
        querystring: z.object({ approved: filter(z.stringbool()) }),
        response: { 200: panelCoachListSchema },
      },
    },
    async ({ query }) => ({
      coaches: (await listCoaches(context)).filter(
        ({ approved }) => approved === (query.approved ?? approved),
      ),
    }),
  );

  api.put(
    '/api/organizer/coaches',
    {
      schema: {
        summary: 'Give or take back an approval',
        body: coachApprovalSchema,
        response: { 200: panelCoachSchema },
      },
    },
    ({ body }) => approveCoach(context, body),
  );
}

function entryReview(api: Api, context: Context): void {
  const { catalog } = context;

  api.get(
    '/api/organizer/tournaments/:id/entries',
    {
      schema: {
        summary: "A tournament's entries",
        params: idParams,
        querystring: z.object({ status: filter(z.enum(ENTRY_STATUSES)) }),
        response: { 200: panelEntryListSchema },
      },
    },
    ({ params, query }) => {
      const view = found(catalog.views.get(params.id), 'tournament');
      const records = [...view.state.entries.values()].filter(
        ({ status }) => status === (query.status ?? status),
      );
      return { entries: presentEntries(catalog, view, records) };
    },
  );

  api.patch(
    '/api/organizer/tournaments/:id/entries/:boxerId',
    {
      schema: {
        summary: 'Accept, reject or weigh an entry, or give it a category',
        params: idParams.extend({ boxerId: id }),
        body: entryPatchSchema,
        response: { 200: entrySchema },
      },
    },
    async ({ params, body }) => {
      await reviewEntry(context, params.id, params.boxerId, body);
      const view = found(catalog.views.get(params.id), 'tournament');
      return presentEntries(catalog, view, [found(view.state.entries.get(params.boxerId), 'entry')])[0]!;
    },
  );
}

function staffAndClaims(api: Api, context: Context): void {
  const staff = { 200: staffListSchema };

  api.get(
    '/api/organizer/staff',
    {
      schema: { summary: 'Ring staff', querystring: z.object({ tournamentId: filter(id) }), response: staff },
    },
    ({ query }) => listStaff(context, query.tournamentId),
  );

  api.put(
    '/api/organizer/staff',
    { schema: { summary: 'Name or dismiss ring staff', body: staffAppointmentSchema, response: staff } },
    ({ body }) => appointStaff(context, body),
  );

  api.get(
    '/api/organizer/claims',
    { schema: { summary: 'Claimed profiles', response: { 200: claimListSchema } } },
    () => listClaims(context),
  );

  api.delete(
    '/api/organizer/claims/:id',
    {
      schema: {
        summary: "Undo the claim on a boxer's profile",
        params: idParams,
        response: { 200: doneSchema },
      },
    },
    async ({ params }) => {
      found(await releaseClaim(context.db, params.id), 'claim');
      return DONE;
    },
  );
}

export function panelRoutes(root: Api, context: Context): void {
  organizerScope(root, context, (api) => {
    for (const routes of [clubsAndCoaches, entryReview, staffAndClaims]) routes(api, context);
  });
}
