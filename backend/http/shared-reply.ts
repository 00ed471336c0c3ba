import type { TournamentView } from '@boxing/core/tournament/view';
import type { FastifyReply } from 'fastify';
import { Encoded, keptReplies } from './encoded';

const serials = new WeakMap<TournamentView, number>();
let lastSerial = 0;
const kept = keptReplies();

/** Sends a reply that depends on the view and `key` alone: a hall full of phones has it built and compressed once. */
export function sendShared<T>(reply: FastifyReply, view: TournamentView, key: string, build: () => T): void {
  if (!serials.has(view)) serials.set(view, ++lastSerial);
  const fullKey = `${serials.get(view)}/${key}`;
  const encoded = kept.get(fullKey) ?? new Encoded(reply.serialize(build()) as string);
  kept.set(fullKey, encoded);
  encoded.sendTo(reply);
}
