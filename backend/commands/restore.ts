import { existsSync } from 'node:fs';
import type { Command } from 'commander';
import { readBackup } from '../backup/file';
import { load } from '../backup/load';
import { nameOf, openStore } from '../database/store';
import { readStoreLocation } from './settings';

async function restore(file: string): Promise<void> {
  const location = readStoreLocation();
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  const engine = await openStore(location);
  const rows = await load(engine.db, readBackup(file)).finally(() => engine.close());
  console.log(`Restored ${rows} rows into ${nameOf(location)}.`);
}

export function addRestoreCommand(program: Command): void {
  program
    .command('restore')
    .description('load a backup into a new DATA_DIR or an empty DATABASE_URL')
    .argument('<file>', 'a file that backup made')
    .action(restore);
}
