import type { Engine } from './engine';
import { openOnDisk } from './on-disk';
import { openPostgres } from './postgres';

/** Where an installation keeps its data: a PostgreSQL database, or the embedded one's folder. */
export type StoreLocation = { url: string } | { folder: string };

export function openStore(location: StoreLocation): Promise<Engine> {
  return 'url' in location ? openPostgres(location.url) : openOnDisk(location.folder);
}

/** For messages, so without the password that an address may hold. */
export function nameOf(location: StoreLocation): string {
  return 'url' in location ? 'PostgreSQL' : location.folder;
}
