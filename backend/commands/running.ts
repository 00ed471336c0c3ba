import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Api } from '../http/api';
import { WEB_APP_DIR } from '../paths';

/** Under the 10 seconds that Docker waits before it kills. */
const GRACE_MS = 8000;
/** A hall's phones all reconnect in the same second after a restart. */
const BACKLOG = 4096;

const LISTEN_ADVICE: Record<string, string> = {
  EADDRINUSE: 'it is in use. Stop the other program, or set PORT to a free one.',
  EACCES: 'this user may not take it. Set PORT above 1023.',
  EADDRNOTAVAIL: "that is not this machine's address. Set HOST to 127.0.0.1 or 0.0.0.0.",
};

/** The web app's folder, unless this is a checkout that has not built it. */
export function builtWebApp(): string | undefined {
  return existsSync(join(WEB_APP_DIR, 'index.html')) ? WEB_APP_DIR : undefined;
}

/**
 * Listens, and gives the address. On SIGINT or SIGTERM it finishes the requests under way, closes the server,
 * runs `afterClose` and exits. A second signal ends the process at once.
 */
export async function listenUntilStopped(
  api: Api,
  { host, port }: { host: string; port: number },
  afterClose?: () => Promise<void>,
): Promise<string> {
  async function close(): Promise<void> {
    const impatience = setTimeout(() => api.server.closeAllConnections(), GRACE_MS);
    // Node closes only the connections that are idle now, not those whose request ends later.
    const sweep = setInterval(() => api.server.closeIdleConnections(), 50);
    await api.close();
    clearInterval(sweep);
    clearTimeout(impatience);
    await afterClose?.();
  }
  function stop(): void {
    process.off('SIGINT', stop).off('SIGTERM', stop);
    void close().then(() => process.exit(0));
  }

  try {
    const address = await api.listen({ host, port, backlog: BACKLOG });
    process.on('SIGINT', stop).on('SIGTERM', stop);
    return address;
  } catch (error) {
    await close();
    const advice = LISTEN_ADVICE[(error as NodeJS.ErrnoException).code ?? ''];
    throw advice ? new Error(`Cannot listen on ${host}:${port}: ${advice}`) : error;
  }
}
