import { Refusal } from '@boxing/core/refusal';
import fastifyStatic from '@fastify/static';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { sendRefusal } from '../http/refusals';

/** Serves the built web app, whose own router takes every page address that no route has. */
export async function webAppRoutes(api: Api, { settings: { webAppDir } }: Context): Promise<void> {
  if (webAppDir) await api.register(fastifyStatic, { root: webAppDir, preCompressed: true });

  api.setNotFoundHandler((request, reply) => {
    const isPage =
      request.method === 'GET' &&
      !request.url.startsWith('/api/') &&
      request.headers.accept?.includes('text/html');
    return webAppDir && isPage
      ? reply.sendFile('index.html')
      : sendRefusal(reply, new Refusal('not_found', 'No such route.'));
  });
}
