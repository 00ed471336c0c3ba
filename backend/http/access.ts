import { Refusal } from '@boxing/core/refusal';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { batched } from '../database/batched';
import { isAnyOf } from '../database/bulk';
import { signIns, users, type User } from '../database/schema/accounts';
import { hashOf, matchesHash } from '../services/secrets';
import type { Api } from './api';

export interface Caller {
  user: User;
  tokenHash: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes of a `signedInScope`. */
    caller: Caller;
  }
}

export function bearerOf(request: FastifyRequest): string | undefined {
  return /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export function holdsOrganizerKey({ settings }: Context, request: FastifyRequest): boolean {
  const bearer = bearerOf(request);
  return (
    bearer !== undefined &&
    settings.organizerKey !== null &&
    matchesHash(bearer, hashOf(settings.organizerKey))
  );
}

const callersWith = batched(
  (db, tokenHashes) =>
    db
      .select({ user: users, tokenHash: signIns.tokenHash })
      .from(signIns)
      .innerJoin(users, eq(users.id, signIns.userId))
      .where(isAnyOf(signIns.tokenHash, tokenHashes)),
  (caller: Caller) => caller.tokenHash,
);

export async function callerOf({ db }: Context, request: FastifyRequest): Promise<Caller> {
  const bearer = bearerOf(request);
  const [caller] = bearer ? await callersWith(db, hashOf(bearer)) : [];
  if (!caller) throw new Refusal('unauthorized', 'Sign in first.');
  return caller;
}

/** Routes whose `guard` runs before the body is read. */
export function guardedScope(
  api: Api,
  tag: string,
  guard: (request: FastifyRequest) => Promise<void>,
  routes: (scope: Api) => void,
): void {
  void api.register(async (scope: Api) => {
    scope.addHook('onRoute', (route) => {
      route.schema = { tags: [tag], security: [{ bearer: [] }], ...route.schema };
    });
    scope.addHook('onRequest', guard);
    routes(scope);
  });
}

export function signedInScope(api: Api, context: Context, routes: (scope: Api) => void): void {
  guardedScope(
    api,
    'account',
    async (request) => void (request.caller = await callerOf(context, request)),
    routes,
  );
}

/** A signed-in user who is not the organizer gets 403, and anybody else 401. */
export function organizerScope(api: Api, context: Context, routes: (scope: Api) => void): void {
  async function guard(request: FastifyRequest): Promise<void> {
    if (holdsOrganizerKey(context, request)) return;
    await callerOf(context, request).catch(() => {
      throw new Refusal('unauthorized', 'The organizer key is missing or wrong.');
    });
    throw new Refusal('forbidden', 'Only the organizer may do this.');
  }
  guardedScope(api, 'organizer', guard, routes);
}
