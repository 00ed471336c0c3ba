import { openEmbedded } from './embedded';
import type { Engine } from './engine';
import { openPostgres } from './postgres';

/** Where an installation keeps its data: a PostgreSQL database, or the embedded one's folder. */
export type StoreLocation = { url: string } | { folder: string };

export function openStore(location: StoreLocation): Promise<Engine> {
  return 'url' in location ? openPostgres(location.url) : openEmbedded({ dataDir: location.folder });
}
