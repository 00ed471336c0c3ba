import { Refusal } from '@boxing/core/refusal';
import fastifyStatic from '@fastify/static';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { sendRefusal } from '../http/refusals';

/** Expo puts a hash of the content in the name of everything but the page and its icon. */
const HASHED_NAME = /[.-][\da-f]{32}[.@][^/]*$/;

function notFound(reply: FastifyReply): FastifyReply {
  return sendRefusal(reply, new Refusal('not_found', 'No such route.'));
}

/** Serves the built web app, whose own router takes every page address that no route has. */
export async function webAppRoutes(api: Api, { settings: { webAppDir } }: Context): Promise<void> {
  api.setNotFoundHandler(({ method, url, headers }, reply) => {
    const isPage = method === 'GET' && !url.startsWith('/api/') && headers.accept?.includes('text/html');
    return webAppDir && isPage ? reply.sendFile('index.html') : notFound(reply);
  });
  if (!webAppDir) return;

  await api.register(fastifyStatic, {
    root: webAppDir,
    preCompressed: true,
    dotfiles: 'ignore',
    serve: false,
    // Both come from a file's size and date, which two versions of the page can share.
    etag: false,
    lastModified: false,
  });
  api.get<{ Params: { '*': string } }>('/*', { schema: { hide: true } }, ({ url, params }, reply) => {
    if (url.startsWith('/api/')) return void notFound(reply);
    const path = params['*'] || 'index.html';
    void reply
      .header('vary', 'accept-encoding')
      .sendFile(path, HASHED_NAME.test(path) ? { maxAge: '1y', immutable: true } : {});
  });
}
