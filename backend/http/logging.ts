import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyServerOptions } from 'fastify';

/** Logs hold no addresses, query strings or SQL parameters, which is where phones, codes and names would be. */
export function loggerOptions(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err(error) {
        const shown =
          error instanceof DrizzleQueryError ? (error.cause ?? new Error('A query failed.')) : error;
        return { type: shown.name, message: shown.message, stack: shown.stack ?? '' };
      },
    },
  };
}
