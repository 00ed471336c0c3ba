import type { LiveEvent } from '@boxing/core/events';
import { matchQuery } from '@tanstack/react-query';
import { useConnection } from '../../store/connection';
import { keys } from '../keys';
import { noteServerTime } from '../serverClock';
import { applyEvent, followsBouts } from './applyEvent';
import { forgetHeardBouts } from './newestBouts';
import { readStream, type StreamTopics } from './readStream';
import { refreshSoon } from './refresh';

export const POLL_MS = 5_000;
const RECONNECT_MS = { first: 1_000, longest: 15_000 };

const listeners = new Set<(event: LiveEvent) => void>();

/** Hears every event, after the cache has. Gives the function that stops it. */
export function onLiveEvent(listener: (event: LiveEvent) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function poll(): void {
  if (useConnection.getState().live) return;
  refreshSoon((query) => followsBouts(query) || matchQuery({ queryKey: keys.inbox }, query));
}

function noteStreamDown(): void {
  forgetHeardBouts();
  useConnection.setState({ live: false });
}

/** Keeps a stream open, and polls whenever it is down. Gives the function that stops both. */
export function stayLive(topics: StreamTopics): () => void {
  const stop = new AbortController();
  const polling = setInterval(poll, POLL_MS);
  let reconnection: ReturnType<typeof setTimeout> | undefined;
  let wait = RECONNECT_MS.first;

  function hear(event: LiveEvent): void {
    if (!useConnection.getState().live) {
      useConnection.setState({ live: true });
      wait = RECONNECT_MS.first;
      // Anything may have changed between the last reply and this stream's start.
      refreshSoon(() => true);
    }
    if (event.type === 'ping') noteServerTime(event.now);
    applyEvent(event);
    for (const listener of listeners) listener(event);
  }

  async function connect(): Promise<void> {
    await readStream(topics, stop.signal, hear);
    if (stop.signal.aborted) return;
    noteStreamDown();
    reconnection = setTimeout(connect, wait * (1 + Math.random()));
    wait = Math.min(wait * 2, RECONNECT_MS.longest);
  }

  void connect();
  return () => {
    stop.abort();
    clearInterval(polling);
    clearTimeout(reconnection);
    noteStreamDown();
  };
}
