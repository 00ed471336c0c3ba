import type { FastifyBaseLogger } from 'fastify';
import { Catalog } from './catalog/catalog';
import { CATALOG_CHANNEL, catalogSync } from './catalog/sync';
import type { Clock } from './clock';
import type { Engine, Queries } from './database/engine';
import { Streams } from './listeners/streams';
import type { Messenger } from './messenger/messenger';

export interface Settings {
  /** Without one, the organizer routes refuse everybody. */
  organizerKey: string | null;
  /** Off in the stand-in, where every client has the same address. */
  addressLimits: boolean;
  /** The built web app, if it is to be served. */
  webAppDir?: string;
  /** The address that people reach this server at, such as "https://boxing.example". */
  publicUrl?: string;
  /** What the phones' link association files name. */
  appLinks?: { appleAppIds: string[]; androidPackage?: string; androidFingerprints: string[] };
  /** The addresses of the proxies whose `X-Forwarded-For` is believed, separated by commas. */
  trustedProxies?: string;
  logLevel?: string;
  /** The demo describes itself to the app at `/api/demo`. */
  demo?: boolean;
}

/** What the demo, the stand-in and production plug into the one server. */
export interface Parts {
  engine: Engine;
  clock: Clock;
  messenger: Messenger | null;
  settings: Settings;
}

export interface Context extends Parts {
  db: Queries;
  log: FastifyBaseLogger;
  catalog: Catalog;
  streams: Streams;
  /** Brings the catalog up to every write committed before the call. Never call it inside a transaction. */
  syncCatalog(): Promise<void>;
  /** Queues this process's catalog writes, so that those waiting for the lock hold no connection. */
  inWriteOrder<T>(write: () => Promise<T>): Promise<T>;
}

export async function openContext(parts: Parts, log: FastifyBaseLogger): Promise<Context> {
  const { engine, clock } = parts;
  const catalog = new Catalog();
  const syncCatalog = catalogSync(engine.db, catalog);
  await engine.listen(CATALOG_CHANNEL, () => {
    syncCatalog().catch((error: unknown) => log.warn({ err: error }, 'Could not read the latest changes.'));
  });
  await syncCatalog();

  let lastWrite: Promise<unknown> = Promise.resolve();
  function inWriteOrder<T>(write: () => Promise<T>): Promise<T> {
    const result = lastWrite.then(write);
    lastWrite = result.catch(() => undefined);
    return result;
  }
  return { ...parts, db: engine.db, log, catalog, streams: new Streams(clock), syncCatalog, inWriteOrder };
}
