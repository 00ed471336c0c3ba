import { roleChoiceSchema } from '@boxing/core/schemas/club';
import { meSchema } from '@boxing/core/schemas/account';
import { clubListSchema } from '@boxing/core/schemas/public';
import type { Context } from '../context';
import { signedInScope } from '../http/access';
import type { Api } from '../http/api';
import { inNameOrder } from '../resources/entries';
import { describeUser } from '../services/account';
import { chooseRole } from '../services/roles';
import { entryRoutes } from './entries';
import { panelRoutes } from './panel';
import { photoRoutes } from './photos';
import { ringRoutes } from './ring';
import { rosterRoutes } from './roster';

export function clubRoutes(root: Api, context: Context): void {
  root.get('/api/clubs', { schema: { summary: 'Clubs by name', response: { 200: clubListSchema } } }, () => ({
    clubs: inNameOrder(context.catalog.clubs.values()),
  }));

  signedInScope(root, context, (api) => {
    api.put(
      '/api/me/role',
      {
        schema: {
          summary: 'Choose a role, with its club or profile',
          body: roleChoiceSchema,
          response: { 200: meSchema },
        },
      },
      async ({ caller, body }) => describeUser(context, await chooseRole(context, caller.user, body)),
    );
  });

  for (const routes of [rosterRoutes, photoRoutes, entryRoutes, ringRoutes, panelRoutes])
    routes(root, context);
}
