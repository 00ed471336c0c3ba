import { gzipSync } from 'node:zlib';
import { once } from '@boxing/core/once';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { hashOf } from '../services/secrets';
import { acceptsGzip } from './compression';

export const JSON_TYPE = 'application/json; charset=utf-8';

/** A JSON reply that many will be sent, and so is compressed once. */
export class Encoded {
  private readonly etag: string;
  readonly plain: Buffer;
  // Copied, since zlib's own buffer is 16 kB however little of it is used.
  private readonly gzipped = once(() => Buffer.from(gzipSync(this.plain)));

  constructor(json: string) {
    this.plain = Buffer.from(json);
    this.etag = `W/"${hashOf(json).slice(0, 24)}"`;
  }

  sendTo(reply: FastifyReply): void {
    reply.type(JSON_TYPE).headers({ etag: this.etag, vary: 'accept-encoding', 'cache-control': 'no-cache' });
    if (reply.request.headers['if-none-match'] === this.etag) reply.code(304).send();
    else if (acceptsGzip(reply.request)) reply.header('content-encoding', 'gzip').send(this.gzipped());
    else reply.send(this.plain);
  }
}

export function keptReplies(): LRUCache<string, Encoded> {
  return new LRUCache({
    max: 10_000,
    maxSize: 64 * 1024 * 1024,
    sizeCalculation: ({ plain }) => plain.length,
  });
}
