import { once } from 'node:events';
import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import type { Command } from 'commander';
import { dump } from '../backup/dump';
import { readBackup } from '../backup/file';
import { databaseIn, dumpFromHolder, openOnDisk } from '../database/on-disk';
import { withConnection } from '../database/postgres';
import type { StoreLocation } from '../database/store';
import { syncPath } from '../database/synced-files';
import { readStoreLocation } from './settings';

async function dumpStore(location: StoreLocation, output: Writable): Promise<void> {
  if ('url' in location) return withConnection(location.url, (db) => dump(db, output));
  if (!existsSync(databaseIn(location.folder)))
    throw new Error(`There is no database in ${location.folder}. Set DATA_DIR or DATABASE_URL as for serve.`);
  const fromServer = await dumpFromHolder(location.folder);
  if (fromServer) return pipeline(fromServer, output);
  const engine = await openOnDisk(location.folder);
  await dump(engine.db, output).finally(() => engine.close());
}

async function backup(file: string): Promise<void> {
  const location = readStoreLocation();
  if (existsSync(file)) throw new Error(`${file} already exists. Give the backup a new name.`);
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
  const draft = `${file}.${process.pid}.part`;
  const output = createWriteStream(draft, { mode: 0o600, flush: true });
  // The draft must exist before the dump can fail, or it could appear after it is cleared away.
  await once(output, 'open');
  try {
    // The fastest level, since the embedded database waits for it.
    const gzip = createGzip({ level: constants.Z_BEST_SPEED });
    await Promise.all([pipeline(gzip, output), dumpStore(location, gzip)]);
    let rows = 0;
    for await (const part of readBackup(draft)) if ('rows' in part) rows += part.rows.length;
    await rename(draft, file);
    await syncPath(dirname(file));
    console.log(`Saved ${rows} rows to ${file}. It holds phones and birth dates: keep it private.`);
  } finally {
    await rm(draft, { force: true });
  }
}

export function addBackupCommand(program: Command): void {
  program
    .command('backup')
    .description('save all data and photos of DATA_DIR or DATABASE_URL, also while the server runs')
    .argument('<file>', 'a new file, such as boxing.backup')
    .action(backup);
}
