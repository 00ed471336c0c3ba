import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { clientOf, ORGANIZER_KEY } from '../../backend/tests/support/site';

export const ROOT = join(import.meta.dirname, '../..');
export const FROM_SOURCE = [process.execPath, '--import', 'tsx', 'backend/commands/cli.ts'];

const scratch = mkdtempSync(join(tmpdir(), 'boxing-system-'));
const running = new Set<{ stop(signal?: NodeJS.Signals): Promise<unknown> }>();
afterAll(async () => {
  await Promise.all([...running].map((program) => program.stop()));
  await rm(scratch, { recursive: true });
});

/** An empty folder that goes when the test file ends, as do the programs that `launch` started. */
export function newFolder() {
  return mkdtempSync(join(scratch, 'f'));
}

/** Starts a program that inherits none of the product's settings. */
export function launch([file, ...args]: string[], env: object = {}, cwd = ROOT) {
  const { PATH, HOME, TMPDIR } = process.env;
  const child = spawn(file, args, { cwd, env: { PATH, HOME, TMPDIR, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => {
    running.delete(program);
    return { code, output };
  });
  const program = {
    child,
    ended,
    output: () => output,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
    /** The first match in its output, once there is one. */
    async prints(pattern: RegExp) {
      while (!pattern.test(output)) {
        if (!running.has(program)) throw new Error(`It ended without printing ${pattern}:\n${output}`);
        await new Promise((resolve) => setTimeout(resolve, 20));
      }
      return pattern.exec(output)![0];
    },
  };
  running.add(program);
  return program;
}

/** Runs a command to its end, and gives `{ code, output }`. */
export function command(args: string[], env: object = {}) {
  return launch([...FROM_SOURCE, ...args], env).ended;
}

export async function startServer(env: object, words = [...FROM_SOURCE, 'serve'], cwd = ROOT) {
  const program = launch(words, { PORT: '0', ORGANIZER_KEY, ...env }, cwd);
  const url = await program.prints(/http:\/\/(127\.0\.0\.1|localhost):\d+(?=\D)/);
  return { ...program, url, guest: clientOf(url), organizer: clientOf(url, ORGANIZER_KEY) };
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;
