import { keepCurrent } from './catalog/freshness';
import { openContext, type Context, type Parts } from './context';
import type { Api } from './http/api';
import { createApi } from './http/app';
import { startAlertJobs, type AlertJobs } from './jobs/alerts';
import { startHousekeeping } from './jobs/housekeeping';
import { startBroadcast } from './listeners/broadcast';
import { accountRoutes, signInRoutes } from './routes/account';
import { clubRoutes } from './routes/club';
import { eventRoutes } from './routes/events';
import { healthRoutes } from './routes/health';
import { inboxRoutes } from './routes/inbox';
import { knownBoxerRoutes } from './routes/known-boxers';
import { noDemoRoute } from './routes/no-demo';
import { organizerRoutes } from './routes/organizer';
import { publicRoutes } from './routes/public';
import { searchRoutes } from './routes/search';
import { webAppRoutes } from './routes/web-app';
import { webCardRoutes } from './routes/web-card';

export interface Server {
  /** Not yet listening, so that a mode can add its own routes. Closing it leaves the engine open. */
  api: Api;
  context: Context;
  alerts: AlertJobs;
}

const ROUTES = [
  publicRoutes,
  searchRoutes,
  eventRoutes,
  signInRoutes,
  accountRoutes,
  inboxRoutes,
  clubRoutes,
  organizerRoutes,
  knownBoxerRoutes,
  webCardRoutes,
];

export async function buildServer(parts: Parts): Promise<Server> {
  const api = await createApi(parts);
  const context = await openContext(parts, api.log);
  await startBroadcast(context);
  const alerts = await startAlertJobs(context);
  const stopHousekeeping = startHousekeeping(context);

  api.addHook('preClose', async () => context.streams.close());
  api.addHook('onClose', async () => {
    stopHousekeeping();
    await alerts.stop();
  });

  void api.register(async (scope: Api) => {
    if (parts.engine.shared) keepCurrent(scope, context);
    for (const routes of ROUTES) routes(scope, context);
    healthRoutes(scope, context, alerts);
    if (!parts.settings.demo) noDemoRoute(scope);
  });
  await webAppRoutes(api, context);
  return { api, context, alerts };
}
