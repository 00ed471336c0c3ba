import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

const run = promisify(execFile);
const output = async (file: string, ...args: string[]) => (await run(file, args)).stdout.trim();

export async function freePort() {
  const probe = createServer();
  await new Promise<void>((resolve) => probe.listen(0, '127.0.0.1', resolve));
  const { port } = probe.address() as AddressInfo;
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

/** A throw-away PostgreSQL server on loopback, from the programs that `pg_config` points to. */
export async function startPostgres() {
  const bin = await output('pg_config', '--bindir');
  const folder = await mkdtemp(join(tmpdir(), 'boxing-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner =
    process.getuid?.() === 0
      ? {
          uid: Number(await output('id', '-u', 'postgres')),
          gid: Number(await output('id', '-g', 'postgres')),
        }
      : undefined;
  if (owner) await chown(folder, owner.uid, owner.gid);
  const tool = (name: string, ...args: string[]) =>
    run(join(bin, name), ['-D', join(folder, 'data'), ...args], { cwd: folder, ...owner });

  const port = await freePort();
  const start = () =>
    tool(
      'pg_ctl',
      'start',
      '-w',
      '-l',
      join(folder, 'log'),
      '-o',
      `-p ${port} -h 127.0.0.1 -k ${folder} -N 300`,
    );
  const halt = () => tool('pg_ctl', 'stop', '-w', '-m', 'immediate');
  await tool('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    halt,
    async remove() {
      await halt();
      await rm(folder, { recursive: true });
    },
  };
}

/** Makes an empty database on that server and gives its address. */
export async function createDatabase(serverUrl: string) {
  const name = `test_${randomBytes(6).toString('hex')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(`/${name}`, serverUrl).href;
}
