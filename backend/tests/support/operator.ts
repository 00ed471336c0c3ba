import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Command } from 'commander';
import { test as base, vi } from 'vitest';
import { addOperatorCommands } from '../../commands/operator';
import { ORGANIZER_KEY, startSite, type Site } from './site';

export const example = (name: string) => join(import.meta.dirname, '../../../examples', name);
export const BOXERS = await readFile(example('boxers.csv'), 'utf8');
export const BOUTS = await readFile(example('bouts.csv'), 'utf8');
export const HEADER = '--name Кубок --city Шымкент --start-date 12.03.2027 --end-date 14.03.2027'.split(' ');

/** Runs the command line in this process. It gives what was printed, or rejects with the error's message. */
export async function run(...args: string[]) {
  const printed: string[] = [];
  const spies = (['log', 'warn'] as const).map((method) =>
    vi.spyOn(console, method).mockImplementation((text) => printed.push(text)),
  );
  const program = new Command().exitOverride().configureOutput({ writeErr: () => undefined });
  addOperatorCommands(program);
  try {
    await program.parseAsync(args, { from: 'user' });
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
  return printed.join('\n');
}

export async function openDesk() {
  const site = await startSite();
  const folder = await mkdtemp(join(tmpdir(), 'boxing-sheets-'));
  vi.stubEnv('SERVER_URL', site.url);
  vi.stubEnv('ORGANIZER_KEY', ORGANIZER_KEY);

  async function save(name: string, content: string | Buffer) {
    await writeFile(join(folder, name), content);
    return join(folder, name);
  }
  const stored = (id = 'cup') => site.organizer.ok.get(`/organizer/tournaments/${id}`);
  return {
    site,
    save,
    stored,
    /** Imports CSV texts, given by file name, into the tournament `cup`. Later options override earlier ones. */
    async load(sheets: Record<string, string | Buffer>, ...options: string[]) {
      const paths = await Promise.all(
        Object.entries(sheets).map(([name, text]) => save(`${name}.csv`, text)),
      );
      return run('import', ...paths, '-t', 'cup', ...HEADER, ...options);
    },
    async idOf(surname: string, tournamentId?: string): Promise<string> {
      return (await stored(tournamentId)).boxers.find(
        (boxer: { surname: string }) => boxer.surname === surname,
      ).id;
    },
    async bout(number: number) {
      return (await stored()).bouts.find((bout: { number: number }) => bout.number === number);
    },
    async close() {
      vi.unstubAllEnvs();
      await Promise.all([site.close(), rm(folder, { recursive: true })]);
    },
  };
}

export type Desk = Awaited<ReturnType<typeof openDesk>>;

/** A fresh server for each test, which the commands reach. */
export const test = base.extend<{ desk: Desk; site: Site }>({
  desk: async ({}, provide) => {
    const desk = await openDesk();
    await provide(desk);
    await desk.close();
  },
  site: ({ desk }, provide) => provide(desk.site),
});
