/** Exports the web app to frontend/dist, unless what is there was built from these very sources. */
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { WEB_APP_DIR } from '../backend/paths';

const ROOT = join(import.meta.dirname, '..');
const STAMP = join(WEB_APP_DIR, '.sources');
const NOT_SOURCE = /^(\..*|node_modules|dist|tests|ios|android)$/;
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;

function filesIn(folder: string, skipped?: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skipped?.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesIn(path, skipped) : [path];
    });
}

function hashOfSources(): string {
  const hash = createHash('sha256');
  const sources = ['core', 'frontend'].flatMap((folder) => filesIn(join(ROOT, folder), NOT_SOURCE));
  for (const path of [...sources, join(ROOT, 'package-lock.json'), import.meta.filename].sort())
    hash.update(relative(ROOT, path)).update(readFileSync(path));
  return hash.digest('hex');
}

async function precompress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
}

const sources = hashOfSources();
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
  console.error('Building the web app, which takes about a minute…');
  execSync('npx --no -- expo export --platform web', {
    cwd: join(ROOT, 'frontend'),
    // Progress goes to stderr, since `npm pack` keeps stdout for the package's name.
    stdio: ['ignore', process.stderr, process.stderr],
    // The web app talks to the server that it came from, whatever a phone build is set to.
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BACKEND_URL: '' },
  });
  console.error('Compressing it…');
  await rm(join(WEB_APP_DIR, 'metadata.json'));
  await Promise.all(
    filesIn(WEB_APP_DIR)
      .filter((path) => COMPRESSIBLE.test(path))
      .map(precompress),
  );
  await writeFile(STAMP, sources);
}
