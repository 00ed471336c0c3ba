import type { FastifyServerOptions } from 'fastify';
import { plainError } from '../database/errors';

/** An error from the database may quote the value that it refused. */
function masked(text: string): string {
  return text.replace(/\d{6,}/g, '…');
}

/** Logs hold no addresses, query strings or SQL parameters, which is where phones, codes and names would be. */
export function loggerOptions(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err(error) {
        const { name, message, stack = '' } = plainError(error);
        return { type: name, message: masked(message), stack: masked(stack) };
      },
    },
  };
}
