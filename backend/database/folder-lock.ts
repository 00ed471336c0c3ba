import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/**
 * A process holds a folder by listening on a socket in it. The kernel answers for a holder that is busy or
 * paused and refuses for one that is dead, so the lock needs no timeout and a crash leaves nothing to clear.
 */
const SUFFIX = '.lock';

/** A socket's path is cut off at about 100 bytes, so the folder is reached through a short link. */
async function throughShortPath<T>(folder: string, use: (path: string) => Promise<T>): Promise<T> {
  const parent = await mkdtemp(join(tmpdir(), 'boxing-'));
  try {
    await symlink(folder, join(parent, 'd'));
    return await use(join(parent, 'd'));
  } finally {
    await rm(parent, { recursive: true });
  }
}

async function locksIn(folder: string): Promise<string[]> {
  return (await readdir(folder)).filter((name) => name.endsWith(SUFFIX));
}

function firstToAnswer(folder: string, names: string[]): Promise<Socket | undefined> {
  return throughShortPath(folder, async (path) => {
    for (const name of names) {
      const socket = connect(join(path, name));
      try {
        await once(socket, 'connect');
        return socket;
      } catch (error) {
        if (!['ECONNREFUSED', 'ECONNRESET', 'ENOENT'].includes((error as NodeJS.ErrnoException).code!))
          throw error;
      }
    }
    return undefined;
  });
}

/** A connection to the process that holds the folder, if one does. */
export async function callHolder(folder: string): Promise<Socket | undefined> {
  return firstToAnswer(folder, await locksIn(folder));
}

/** Takes the folder, or throws. Gives the function that lets it go. `onCall` gets each `callHolder` connection. */
export async function lockFolder(
  folder: string,
  onCall: (socket: Socket) => void,
): Promise<() => Promise<void>> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const own = randomBytes(6).toString('hex') + SUFFIX;
  const server = createServer((socket) => onCall(socket.on('error', () => socket.destroy()))).unref();
  await throughShortPath(folder, (path) => once(server.listen(join(path, own)), 'listening'));
  async function release(): Promise<void> {
    server.close();
    await rm(join(folder, own), { force: true });
  }

  // Each listens before it looks for rivals, so of two that start together at most one goes on.
  const others = (await locksIn(folder)).filter((name) => name !== own);
  const rival = await firstToAnswer(folder, others).catch((error: unknown) =>
    release().then(() => Promise.reject(error)),
  );
  if (rival) {
    rival.destroy();
    await release();
    throw new Error(
      `Another process is using ${folder}. Stop it, or set another DATA_DIR. Several servers need PostgreSQL (DATABASE_URL).`,
    );
  }
  for (const dead of others) await rm(join(folder, dead), { force: true });
  return release;
}
