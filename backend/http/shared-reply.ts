import { gzipSync } from 'node:zlib';
import type { TournamentView } from '@boxing/core/tournament/view';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { hashOf } from '../services/secrets';
import { acceptsGzip } from './compression';

interface Encoded {
  plain: Buffer;
  gzipped: Buffer;
  etag: string;
}

const KEPT_BYTES = 64 * 1024 * 1024;
/** An entry's own weight, which counts when a client asks for empty schedules by the million. */
const ENTRY_BYTES = 16 * 1024;

const serials = new WeakMap<TournamentView, number>();
let lastSerial = 0;
const kept = new LRUCache<string, Encoded>({
  maxSize: KEPT_BYTES,
  sizeCalculation: ({ plain, gzipped }) => plain.length + gzipped.length + ENTRY_BYTES,
});

/** Sends a reply that depends on the view and `key` alone: a hall full of phones has it built and compressed once. */
export function sendShared<T>(reply: FastifyReply, view: TournamentView, key: string, build: () => T): void {
  if (!serials.has(view)) serials.set(view, ++lastSerial);
  const fullKey = `${serials.get(view)}/${key}`;
  let encoded = kept.get(fullKey);
  if (!encoded) {
    const json = reply.serialize(build()) as string;
    encoded = { plain: Buffer.from(json), gzipped: gzipSync(json), etag: `W/"${hashOf(json).slice(0, 24)}"` };
    kept.set(fullKey, encoded);
  }
  const { headers } = reply.request;
  reply.headers({ etag: encoded.etag, vary: 'accept-encoding', 'cache-control': 'no-cache' });
  reply.type('application/json; charset=utf-8');
  if (headers['if-none-match'] === encoded.etag) reply.code(304).send();
  else if (acceptsGzip(reply.request)) reply.header('content-encoding', 'gzip').send(encoded.gzipped);
  else reply.send(encoded.plain);
}
