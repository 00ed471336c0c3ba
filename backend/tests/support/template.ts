import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openEmbedded } from '../../database/embedded';

/** Migrates one embedded database for the whole run. Each test server starts from a copy, which is much quicker. */
export default async function setup() {
  const folder = await mkdtemp(join(tmpdir(), 'boxing-template-'));
  const engine = await openEmbedded();
  process.env.TEST_TEMPLATE = join(folder, 'template.tar');
  await writeFile(
    process.env.TEST_TEMPLATE,
    Buffer.from(await (await engine.client.dumpDataDir('none')).arrayBuffer()),
  );
  await engine.close();
  return () => rm(folder, { recursive: true });
}
