import { found } from '@boxing/core/refusal';
import { idParams } from '@boxing/core/schemas/fields';
import { knownBoxersSchema, participantNumbersSchema } from '@boxing/core/schemas/sheets';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { boxers } from '../database/schema/catalog';
import { organizerScope } from '../http/access';
import type { Api } from '../http/api';
import { compareNames } from '../resources/entries';
import { listNumbers } from '../services/participant-numbers';

export function knownBoxerRoutes(root: Api, context: Context): void {
  organizerScope(root, context, (api) => {
    api.get(
      '/api/organizer/clubs/:id/boxers',
      {
        schema: {
          summary: "A club's boxers, private and hidden ones included",
          params: idParams,
          response: { 200: knownBoxersSchema },
        },
      },
      async ({ params }) => {
        found(context.catalog.clubs.get(params.id), 'club');
        const rows = await context.db.select().from(boxers).where(eq(boxers.clubId, params.id));
        return { boxers: rows.sort(compareNames) };
      },
    );

    api.get(
      '/api/organizer/tournaments/:id/numbers',
      {
        schema: {
          summary: "The participant numbers of the secretary's sheets",
          params: idParams,
          response: { 200: participantNumbersSchema },
        },
      },
      ({ params }) => listNumbers(context, params.id),
    );
  });
}
