import { Refusal, REFUSAL_STATUS, type RefusalBody, type RefusalCode } from '@boxing/core/refusal';
import { SERVER_TIME_HEADER } from '@boxing/core/vocabulary';
import { useAccount } from '../store/account';
import { useConnection } from '../store/connection';
import { backendUrl } from './address';
import { noteServerTime } from './serverClock';

const TIMEOUT_MS = 10_000;

/** The backend gave no answer. A `Refusal` is its answer of no. */
export class NoAnswer extends Error {
  constructor(readonly timedOut: boolean) {
    super(timedOut ? 'The backend did not answer in time.' : 'The backend cannot be reached.');
  }
}

interface Options {
  query?: Record<string, string | number | null | undefined>;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** In place of the signed-in account's. */
  token?: string;
}

export function apiUrl(path: string, query: Options['query'] = {}): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined && value !== null);
  const search = new URLSearchParams(given.map(([name, value]) => [name, String(value)])).toString();
  return backendUrl(`/api${path}${search && `?${search}`}`);
}

export function bearer(token: string | null): Record<string, string> {
  return token ? { authorization: `Bearer ${token}` } : {};
}

export function refusalCode(error: unknown): RefusalCode | undefined {
  return error instanceof Refusal ? error.body.code : undefined;
}

/** Gives the reply's status and body. It throws for a page that is not ours: a proxy's 502, a Wi-Fi's login. */
async function exchange(url: string, init: RequestInit): Promise<{ status: number; body: unknown }> {
  const response = await fetch(url, init);
  noteServerTime(response.headers.get(SERVER_TIME_HEADER));
  const { status } = response;
  if (status === REFUSAL_STATUS.too_large)
    return { status, body: { code: 'too_large', message: 'Too large.' } };
  const text = await response.text();
  return { status, body: response.ok && text === '' ? undefined : JSON.parse(text) };
}

async function request<T>(method: string, path: string, sent: unknown, options: Options = {}): Promise<T> {
  const { query, signal, timeoutMs = TIMEOUT_MS, token = useAccount.getState().token } = options;
  const attempt = new AbortController();
  const abort = (): void => attempt.abort();
  const timer = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);

  const { status, body } = await exchange(apiUrl(path, query), {
    method,
    headers: { ...bearer(token), ...(sent !== undefined && { 'content-type': 'application/json' }) },
    body: JSON.stringify(sent),
    signal: attempt.signal,
  })
    .catch((error: unknown) => {
      if (signal?.aborted) throw error;
      const timedOut = attempt.signal.aborted;
      // One slow call does not make the app offline: the health check decides.
      if (timedOut && path !== HEALTH_PATH) void checkConnection();
      else useConnection.setState({ offline: true });
      throw new NoAnswer(timedOut);
    })
    .finally(() => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    });

  if (path === HEALTH_PATH) useConnection.setState({ offline: status >= 400 });
  if (status < 400) return body as T;
  if (status === REFUSAL_STATUS.unauthorized && token) useAccount.setState({ refusedToken: token });
  const { code, message, ...details } = body as RefusalBody;
  throw new Refusal(code in REFUSAL_STATUS ? code : 'internal', message, details);
}

export const HEALTH_PATH = '/health';

let check: Promise<unknown> | undefined;

/** Asks the backend whether it is there, which is the only thing that ends the offline state. */
export async function checkConnection(): Promise<void> {
  check ??= request('GET', HEALTH_PATH, undefined).catch(() => undefined);
  await check;
  check = undefined;
}

/** Paths are under /api. A call throws a `Refusal` or `NoAnswer`. */
export const http = {
  get: <T>(path: string, options?: Options): Promise<T> => request('GET', path, undefined, options),
  post: <T = void>(path: string, body?: unknown, options?: Options): Promise<T> =>
    request('POST', path, body, options),
  put: <T = void>(path: string, body?: unknown, options?: Options): Promise<T> =>
    request('PUT', path, body, options),
  patch: <T = void>(path: string, body: unknown, options?: Options): Promise<T> =>
    request('PATCH', path, body, options),
  delete: <T = void>(path: string, options?: Options): Promise<T> =>
    request('DELETE', path, undefined, options),
};
