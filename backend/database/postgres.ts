import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Engine, NoticeHandler } from './engine';
import { plainError } from './errors';
import { formatOf, MIGRATIONS, refuseNewerFormat } from './format';

const RECONNECT_MS = 1000;
/** A server that freezes or loses its network inside a write would otherwise keep the others from writing. */
const ABANDONED_TRANSACTION_MS = 30_000;

/** A broken connection already fails the query that was using it; unheard, its event would end the process. */
function ignore(): void {}

function configOf(connectionString: string): pg.ClientConfig {
  return {
    connectionString,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
}

/** Runs `work` on a connection of its own, and leaves the database's format as it is. */
export async function withConnection(
  url: string,
  work: (db: NodePgDatabase) => Promise<void>,
): Promise<void> {
  const client = new pg.Client(configOf(url)).on('error', ignore);
  await client.connect().catch((error: Error) => {
    throw new Error(`Cannot reach PostgreSQL (${plainError(error).message}). Check DATABASE_URL.`);
  });
  await work(drizzle(client)).finally(() => client.end());
}

async function migrateAlone(db: NodePgDatabase): Promise<void> {
  await db.execute(sql`select pg_advisory_lock(hashtext('migrations'))`);
  await migrate(db, MIGRATIONS);
  refuseNewerFormat(await formatOf(db), 'database');
}

/** One connection that listens on every channel, and comes back after the database restarts. */
async function openListener(config: pg.ClientConfig): Promise<Pick<Engine, 'listen' | 'close'>> {
  const handlers: [channel: string, handler: NoticeHandler][] = [];
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function connect(): Promise<void> {
    client = new pg.Client(config).on('error', ignore);
    client.on('notification', (notice) => {
      for (const [channel, handler] of handlers)
        if (channel === notice.channel) handler(notice.payload ?? '');
    });
    client.once('end', () => {
      if (!closed) retry = setTimeout(() => connect().catch(ignore), RECONNECT_MS);
    });
    await client.connect();
    for (const [channel] of handlers) await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    for (const [, handler] of handlers) handler(null);
  }

  await connect();
  return {
    async listen(channel, handler) {
      handlers.push([channel, handler]);
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}

function pooled(pool: pg.Pool): NodePgDatabase {
  const db = drizzle(pool);
  // Drizzle's own never returns a connection whose `begin` fails, so each database restart would shrink the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect().catch((error: Error) => {
      throw new DrizzleQueryError('begin', [], error);
    });
    return drizzle(client)
      .transaction(work, config)
      .finally(() => client.release());
  };
  return db;
}

export async function openPostgres(url: string): Promise<Engine> {
  await withConnection(url, migrateAlone);
  const listener = await openListener(configOf(url));
  const pool = new pg.Pool({
    ...configOf(url),
    idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS,
  })
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));
  return {
    db: pooled(pool),
    shared: true,
    listen: listener.listen,
    close: async () => void (await Promise.all([listener.close(), pool.end()])),
  };
}
