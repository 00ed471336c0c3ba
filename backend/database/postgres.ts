import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../paths';
import type { Engine, NoticeHandler } from './engine';

const RECONNECT_MS = 1000;

/** A broken connection already fails the query that was using it; unheard, its event would end the process. */
function ignore(): void {}

async function migrateAlone(config: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(config).on('error', ignore);
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    await client.end();
  }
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

export async function openPostgres(connectionString: string): Promise<Engine> {
  const config = { connectionString, connectionTimeoutMillis: 5000, keepAlive: true };
  await migrateAlone(config);
  const listener = await openListener(config);
  const pool = new pg.Pool(config).on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return {
    db: drizzle(pool),
    shared: true,
    listen: listener.listen,
    close: async () => void (await Promise.all([listener.close(), pool.end()])),
  };
}
