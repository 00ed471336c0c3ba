import { found } from '@boxing/core/refusal';
import { LANGUAGES, type Language } from '@boxing/core/vocabulary';
import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { boxerCard } from '../resources/boxers';
import { boxerPage, missingBoxerPage } from '../views/boxer';
import { PAGE_HEADERS } from '../views/page';

/** The link's own choice, else whichever of our languages the browser lists first. */
function languageOf(chosen: Language | undefined, accepted = ''): Language {
  return chosen ?? (/\b(ru|kk)\b/.exec(accepted)?.[1] === 'kk' ? 'kk' : 'ru');
}

export function webCardRoutes(api: Api, { catalog, clock, settings }: Context): void {
  api.get(
    '/b/:boxerId',
    {
      schema: {
        summary: "A boxer's read-only web page, which the QR code links to",
        params: z.object({ boxerId: z.string() }),
        querystring: z.object({ lang: z.enum(LANGUAGES).optional().catch(undefined) }),
      },
    },
    ({ params, query, headers }, reply) => {
      const language = languageOf(query.lang, headers['accept-language']);
      const [boxer, now] = [catalog.publicBoxer(params.boxerId), clock.now()];
      const hasWebApp = settings.webAppDir !== undefined;
      reply.headers(PAGE_HEADERS).code(boxer ? 200 : 404);
      return boxer
        ? boxerPage(boxerCard(catalog, boxer, now), { language, now, hasWebApp })
        : missingBoxerPage({ language, hasWebApp });
    },
  );

  api.get(
    '/.well-known/apple-app-site-association',
    { schema: { summary: "Lets the iOS app open boxers' links" } },
    () => {
      const appIDs = settings.appLinks?.appleAppIds ?? [];
      found(appIDs[0], 'iOS app');
      return { applinks: { details: [{ appIDs, components: [{ '/': '/b/*' }] }] } };
    },
  );

  api.get(
    '/.well-known/assetlinks.json',
    { schema: { summary: "Lets the Android app open boxers' links" } },
    () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: found(settings.appLinks?.androidPackage, 'Android app'),
          sha256_cert_fingerprints: settings.appLinks?.androidFingerprints,
        },
      },
    ],
  );
}
