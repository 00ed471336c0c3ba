/** Bundles the command line, with the backend and core, into dist/cli.js. Libraries stay outside it. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';

const ROOT = join(import.meta.dirname, '..');
const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));

const { metafile } = await build({
  absWorkingDir: ROOT,
  entryPoints: ['backend/commands/cli.ts'],
  outfile: 'dist/cli.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  charset: 'utf8',
  external: Object.keys(dependencies),
  metafile: true,
});

const undeclared = Object.values(metafile.inputs)
  .flatMap(({ imports }) => imports)
  .find(({ path }) => path.includes('node_modules/'));
if (undeclared) throw new Error(`Add ${undeclared.original} to the root package's dependencies.`);
