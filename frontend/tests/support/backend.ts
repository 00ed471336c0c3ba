/** A fake of the backend's HTTP side, with the replies that a test gives it. The browser tests use the real one. */
import { Refusal, REFUSAL_STATUS } from '@boxing/core/refusal';
import { SERVER_TIME_HEADER } from '@boxing/core/vocabulary';
import { act } from '@testing-library/react-native';

const DEFAULT_REPLIES = {
  'GET /api/health': { ok: true },
  'GET /api/tournaments': { tournaments: [] },
  'GET /api/follows': { follows: [] },
  'GET /api/notifications': { notifications: [], unread: 0 },
  'PUT /api/me/device': undefined,
};

let replies = new Map<string, unknown>(Object.entries(DEFAULT_REPLIES));
let reachable = true;
let streaming = true;
let skew = 0;
const streams = new Set<{ url: string; send: (chunk) => void }>();

const serverNow = () => new Date(Date.now() + skew).toISOString();
const chunkOf = (event) => ({
  value: Buffer.from(`event: ${event.type}\ndata: ${JSON.stringify(event)}\n\n`),
});
const whenAborted = (signal) =>
  new Promise((_, reject) => signal?.addEventListener('abort', () => reject(new Error('Aborted'))));

function openStream(url, signal) {
  const chunks = [chunkOf({ type: 'ping', now: serverNow() })];
  let wake = () => {};
  const stream = { url, send: (chunk) => void (chunks.push(chunk), wake()) };
  streams.add(stream);
  signal.addEventListener('abort', () => {
    streams.delete(stream);
    stream.send({ done: true });
  });
  const read = async () => {
    if (!chunks.length) await new Promise<void>((resolve) => (wake = resolve));
    return chunks.shift();
  };
  return { ok: true, body: { getReader: () => ({ read }) } };
}

async function answer(request) {
  try {
    if (!replies.has(request.route)) throw new Refusal('not_found', `No reply is set for ${request.route}.`);
    const reply = replies.get(request.route);
    const body = await (typeof reply === 'function' ? reply(request) : reply);
    if (body instanceof Refusal) throw body;
    return { status: body === undefined ? 204 : 200, body };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { status: REFUSAL_STATUS[error.body.code], body: error.body };
  }
}

export const backend = {
  /** Every call but the stream's: `{ route: 'POST /api/follows', query, body, token }`. */
  requests: [],

  /** Sets a route's reply: a body, a `Refusal`, or a function of the request that gives either, now or later. */
  on(route: string, reply?: unknown) {
    replies.set(route, reply);
  },
  /** Sets a write that makes these boxers the follows, for later reads too. */
  onFollow(route: string, follows: unknown[]) {
    backend.on(route, () => {
      backend.on('GET /api/follows', { follows });
      return { follows };
    });
  },
  calls: (route: string) => backend.requests.filter((request) => request.route === route),
  setClock(instant: string) {
    skew = Date.parse(instant) - Date.now();
  },
  setReachable(value: boolean) {
    reachable = value;
    if (!value) for (const stream of streams) stream.send({ done: true });
  },
  /** False drops the open streams and refuses new ones, while other calls still work. */
  setStreaming(value: boolean) {
    streaming = value;
    if (!value) for (const stream of streams) stream.send({ done: true });
  },
  openStreams: () => [...streams].map(({ url }) => decodeURIComponent(url)),
  async emit(event) {
    if (!streams.size) throw new Error('No stream is open. Does the screen call useLiveTournaments?');
    await act(async () => streams.forEach((stream) => stream.send(chunkOf(event))));
  },

  async fetch(url, { method = 'GET', headers = {}, body, signal } = {}) {
    const { pathname, searchParams } = new URL(url);
    if (!reachable) throw new TypeError('Network request failed');
    if (pathname === '/api/events') return streaming ? openStream(url, signal) : { ok: false };
    const request = {
      route: `${method} ${pathname}`,
      query: Object.fromEntries(searchParams),
      body: typeof body === 'string' ? JSON.parse(body) : body,
      token: headers.authorization?.replace('Bearer ', ''),
    };
    backend.requests.push(request);
    const reply = await Promise.race([answer(request), whenAborted(signal)]);
    return {
      ok: reply.status < 400,
      status: reply.status,
      headers: new Map([[SERVER_TIME_HEADER, serverNow()]]),
      text: async () => JSON.stringify(reply.body) ?? '',
    };
  },

  reset() {
    replies = new Map(Object.entries(DEFAULT_REPLIES));
    backend.requests = [];
    streams.clear();
    reachable = streaming = true;
    skew = 0;
  },
};
