import { athleteSchema, rosterBoxerSchema, rosterSchema } from '@boxing/core/schemas/club';
import { idParams } from '@boxing/core/schemas/fields';
import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { coachScope } from '../http/coach-access';
import { addAthlete, editAthlete, listRoster, removeAthlete } from '../services/roster';

export function rosterRoutes(root: Api, context: Context): void {
  const saving = { body: athleteSchema, response: { 200: rosterBoxerSchema } };

  coachScope(root, context, (api) => {
    api.get(
      '/api/roster',
      { schema: { summary: "The club's boxers", response: { 200: rosterSchema } } },
      async ({ coach }) => ({ boxers: await listRoster(context, coach) }),
    );

    api.post('/api/roster', { schema: { summary: 'Add a boxer', ...saving } }, ({ coach, body }) =>
      addAthlete(context, coach, body),
    );

    api.put(
      '/api/roster/:id',
      { schema: { summary: 'Edit a boxer', params: idParams, ...saving } },
      ({ coach, params, body }) => editAthlete(context, coach, params.id, body),
    );

    api.delete(
      '/api/roster/:id',
      {
        schema: {
          summary: 'Delete a boxer, or hide one who is public or drawn',
          params: idParams,
          response: { 200: z.object({ hidden: z.boolean() }) },
        },
      },
      ({ coach, params }) => removeAthlete(context, coach, params.id),
    );
  });
}
