import type { ServerResponse } from 'node:http';
import type { LiveEvent } from '@boxing/core/events';
import { Refusal } from '@boxing/core/refusal';
import { HEARTBEAT_SECONDS } from '@boxing/core/vocabulary';
import type { Clock } from '../clock';

/** For one process. A whole hall, or a mobile network, may share an address, but cannot take every place. */
const LIMITS = { inAll: 20_000, perAddress: 10_000 };
/** A reader this far behind is cut off; it refetches when it reconnects. */
const MAX_UNSENT_BYTES = 1024 * 1024;

export function tournamentTopic(id: string): string {
  return `tournament/${id}`;
}

export function userTopic(id: string): string {
  return `user/${id}`;
}

function addressTopic(address: string): string {
  return `address/${address}`;
}

function encode(events: LiveEvent[]): Buffer {
  return Buffer.from(
    events.map((event) => `event: ${event.type}\ndata: ${JSON.stringify(event)}\n\n`).join(''),
  );
}

/** This process's open event streams. Each event is encoded once, however many read it. */
export class Streams {
  private readonly all = new Set<ServerResponse>();
  private readonly byTopic = new Map<string, Set<ServerResponse>>();
  private readonly heartbeat = setInterval(
    () => this.write(this.all, [this.ping()]),
    HEARTBEAT_SECONDS * 1000,
  ).unref();

  constructor(
    private readonly clock: Clock,
    private readonly limits = LIMITS,
  ) {}

  get size(): number {
    return this.all.size;
  }

  /** Past a limit it throws, and leaves the response untouched. */
  open(response: ServerResponse, wanted: string[], address?: string): void {
    if (response.destroyed) return;
    const fromAddress = address === undefined ? 0 : this.readers(addressTopic(address));
    if (this.size >= this.limits.inAll || fromAddress >= this.limits.perAddress)
      throw new Refusal('too_many_requests', 'Too many open streams: poll instead.', {
        retryAfterSeconds: 30,
      });
    const topics = address === undefined ? wanted : [...wanted, addressTopic(address)];
    // The body then ends with the connection, and the shared bytes go out with no framing per reader.
    response.useChunkedEncodingByDefault = false;
    response.writeHead(200, {
      'content-type': 'text/event-stream; charset=utf-8',
      'cache-control': 'no-store',
      'x-accel-buffering': 'no',
    });
    response.write(encode([this.ping()]));
    this.all.add(response);
    for (const topic of topics) this.byTopic.set(topic, (this.byTopic.get(topic) ?? new Set()).add(response));
    response.once('close', () => {
      this.all.delete(response);
      for (const topic of topics) {
        this.byTopic.get(topic)?.delete(response);
        if (this.readers(topic) === 0) this.byTopic.delete(topic);
      }
    });
  }

  readers(topic: string): number {
    return this.byTopic.get(topic)?.size ?? 0;
  }

  send(topic: string, events: LiveEvent[]): void {
    const readers = this.byTopic.get(topic);
    if (readers && events.length > 0) this.write(readers, events);
  }

  /** Ends one topic's streams, or all of them. */
  disconnect(topic?: string): void {
    for (const response of topic ? (this.byTopic.get(topic) ?? []) : this.all) response.destroy();
  }

  close(): void {
    clearInterval(this.heartbeat);
    this.disconnect();
  }

  private ping(): LiveEvent {
    return { type: 'ping', now: new Date(this.clock.now()).toISOString() };
  }

  private write(readers: Set<ServerResponse>, events: LiveEvent[]): void {
    const bytes = encode(events);
    for (const response of readers) {
      if (response.writableLength > MAX_UNSENT_BYTES) response.destroy();
      // Straight to the socket, which spares each reader a cork and a tick.
      else response.socket?.write(bytes);
    }
  }
}
