import { gzip } from 'node:zlib';
import type { FastifyRequest, onSendHookHandler } from 'fastify';

/** Anything smaller fits in one packet as it is. */
const MIN_CHARACTERS = 1024;

export function acceptsGzip({ headers }: FastifyRequest): boolean {
  return /\bgzip\b(?!\s*;\s*q=0(?![.\d]*[1-9]))/.test(headers['accept-encoding'] ?? '');
}

/** Compresses text that was built for this request. Shared replies, files and photos come as bytes, and pass. */
export const compressReply: onSendHookHandler = (request, reply, payload, done) => {
  if (typeof payload !== 'string' || payload.length < MIN_CHARACTERS) return done();
  reply.header('vary', [reply.getHeader('vary') ?? [], 'accept-encoding'].flat().join(', '));
  if (!acceptsGzip(request)) return done();
  reply.header('content-encoding', 'gzip');
  gzip(payload, (error, bytes) => (error ? done(error) : done(null, bytes)));
};
