import { setTimeout } from 'node:timers/promises';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Api } from '../http/api';

/** How long one look at the database serves every request. */
const LEASE_MS = 10;
/** A timer may fire a millisecond early. */
const MARGIN_MS = 2;

/**
 * Keeps reads current when other processes write to the database too, at a cost that does not grow with the
 * readers. A request trusts a look that began under `LEASE_MS` ago, and a write is answered only that long after
 * its commit. So whoever hears the answer and asks any process is served by a look that began after the commit.
 */
export function keepCurrent(api: Api, { catalog, syncCatalog }: Context): void {
  let look = { beganAt: -Infinity, done: Promise.resolve() };
  const revisionsBefore = new WeakMap<FastifyRequest, number>();

  api.addHook('onRequest', async (request) => {
    const now = performance.now();
    if (now - look.beganAt >= LEASE_MS) look = { beganAt: now, done: syncCatalog() };
    await look.done;
    if (request.method !== 'GET') revisionsBefore.set(request, catalog.revision);
  });

  api.addHook('onSend', (request, _reply, _payload, done) => {
    if (catalog.revision > (revisionsBefore.get(request) ?? Infinity))
      void setTimeout(LEASE_MS + MARGIN_MS).then(() => done());
    else done();
  });
}
