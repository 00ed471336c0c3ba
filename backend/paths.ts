import { fileURLToPath } from 'node:url';

/** This file and the packaged bundle both lie one folder below the package's root. */
function inPackage(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}

export const MIGRATIONS_DIR = inPackage('backend/database/migrations');
export const WEB_APP_DIR = inPackage('frontend/dist');
