import { gzip, gzipSync } from 'node:zlib';
import type { FastifyRequest, onSendHookHandler } from 'fastify';

/** Anything smaller fits in one packet as it is. */
const MIN_LENGTH = 1024;
/** Below this, handing the work to another thread costs more than doing it. */
const THREAD_LENGTH = 64 * 1024;
const FAST = { level: 1 };

export function acceptsGzip({ headers }: FastifyRequest): boolean {
  return /\bgzip\b(?!\s*;\s*q=0(?![.\d]*[1-9]))/.test(headers['accept-encoding'] ?? '');
}

/** Compresses JSON and pages that were built for this request. Files and shared replies come compressed. */
export const compressReply: onSendHookHandler = (request, reply, payload, done) => {
  const isWhole = typeof payload === 'string' || Buffer.isBuffer(payload);
  const isText = /^(application\/json|text\/)/.test(String(reply.getHeader('content-type')));
  if (!isWhole || !isText || payload.length < MIN_LENGTH || reply.hasHeader('etag')) return done();
  reply.header('vary', [reply.getHeader('vary') ?? [], 'accept-encoding'].flat().join(', '));
  if (!acceptsGzip(request)) return done();
  reply.header('content-encoding', 'gzip');
  if (payload.length < THREAD_LENGTH) done(null, gzipSync(payload, FAST));
  else gzip(payload, FAST, (error, bytes) => (error ? done(error) : done(null, bytes)));
};
