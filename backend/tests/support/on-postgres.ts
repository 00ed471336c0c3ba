import { startPostgres } from './postgres';

/** Makes every test server of the run use a new database on one throw-away PostgreSQL. */
export default async function setup() {
  const server = await startPostgres();
  process.env.TEST_DATABASE_URL = server.url;
  return () => server.remove();
}
