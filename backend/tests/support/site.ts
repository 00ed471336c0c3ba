import { openAsBlob } from 'node:fs';
import { createParser } from 'eventsource-parser';
import { StoppableClock } from '../../clock';
import type { Settings } from '../../context';
import { openEmbedded } from '../../database/embedded';
import type { Engine } from '../../database/engine';
import { openPostgres } from '../../database/postgres';
import type { Messenger } from '../../messenger/messenger';
import { buildStandIn } from '../../stand-in';
import { createDatabase } from './postgres';
import { at } from '@boxing/core/tests/support/tournaments';

export const ORGANIZER_KEY = 'test-organizer-key';

export async function openTestEngine(): Promise<Engine> {
  const { TEST_DATABASE_URL, TEST_TEMPLATE } = process.env;
  if (TEST_DATABASE_URL) return openPostgres(await createDatabase(TEST_DATABASE_URL));
  return openEmbedded({ loadDataDir: TEST_TEMPLATE ? await openAsBlob(TEST_TEMPLATE) : undefined });
}

/** Calls `/api` over real HTTP. Each call gives `{ status, body, headers }`; those under `ok` give the body or throw. */
export function clientOf(url: string, token?: string) {
  const authorization = token ? { authorization: `Bearer ${token}` } : undefined;
  async function call(method: string, path: string, body?: unknown) {
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: { 'content-type': 'application/json', ...authorization },
      body: JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: JSON.parse(await response.text()) };
  }
  async function succeed(method: string, path: string, body?: unknown) {
    const reply = await call(method, path, body);
    if (reply.status >= 300)
      throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }
  const verbs = <R>(send: (method: string, path: string, body?: unknown) => R) => ({
    get: (path: string) => send('GET', path),
    post: (path: string, body?: unknown) => send('POST', path, body),
    put: (path: string, body?: unknown) => send('PUT', path, body),
    patch: (path: string, body?: unknown) => send('PATCH', path, body),
    delete: (path: string) => send('DELETE', path),
  });

  /** Opens an event stream; `events` fills as they come. */
  async function stream(path: string) {
    const abort = new AbortController();
    const response = await fetch(`${url}/api${path}`, { headers: authorization, signal: abort.signal });
    const events: ReturnType<typeof JSON.parse>[] = [];
    const parser = createParser({ onEvent: ({ data }) => events.push(JSON.parse(data)) });
    const ended = response
      .body!.pipeThrough(new TextDecoderStream())
      .pipeTo(new WritableStream({ write: (text) => parser.feed(text) }))
      .catch(() => undefined);
    return { status: response.status, events, ended, close: () => abort.abort() };
  }
  return { token, call, stream, ...verbs(call), ok: verbs(succeed) };
}

export type Client = ReturnType<typeof clientOf>;

interface SiteOptions {
  /** Where the clock is stopped: 09:00 on the fixtures' first day unless given; `null` lets it run. */
  now?: string | null;
  /** An engine that is passed in stays open when the site closes, so that another site can start on it. */
  engine?: Engine;
  settings?: Partial<Settings>;
  messenger?: Messenger | null;
}

let phones = 0;

/** The stand-in, listening on loopback. */
export async function startSite({ now = at('09:00'), engine: given, settings, ...parts }: SiteOptions = {}) {
  const engine = given ?? (await openTestEngine());
  const clock = new StoppableClock();
  if (now) clock.stoppedAt = Date.parse(now);
  const server = await buildStandIn(
    {
      engine,
      settings: { organizerKey: ORGANIZER_KEY, addressLimits: false, logLevel: 'error', ...settings },
      ...parts,
    },
    clock,
  );
  const url = await server.api.listen({ host: '127.0.0.1', port: 0 });
  const [guest, organizer] = [clientOf(url), clientOf(url, ORGANIZER_KEY)];
  const lastCode = (phone: string) => server.messenger.messagesTo(phone).findLast(({ code }) => code)!.code!;
  const patchBout = (id: string, patch: object) => organizer.ok.patch(`/organizer/bouts/${id}`, patch);

  return {
    ...server,
    url,
    guest,
    organizer,
    lastCode,
    patchBout,
    setClock: (instant: string) => guest.ok.post('/stand-in/clock', { now: instant }),
    publish: ({ id, ...document }: { id: string }) =>
      organizer.ok.put(`/organizer/tournaments/${id}`, document),
    score: (id: string, winnerId: string, resultType = 'points') =>
      patchBout(id, { status: 'finished', winnerId, resultType }),
    async signIn(phone = `+7701${String(++phones).padStart(7, '0')}`) {
      await guest.ok.post('/auth/code', { phone });
      const { token } = await guest.ok.post('/auth/verify', { phone, code: lastCode(phone) });
      return { ...clientOf(url, token), token: token as string, phone };
    },
    async close() {
      const closing = server.api.close();
      server.api.server.closeAllConnections();
      await closing;
      if (!given) await engine.close();
    },
  };
}

export type Site = Awaited<ReturnType<typeof startSite>>;
