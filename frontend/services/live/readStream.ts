import type { LiveEvent } from '@boxing/core/events';
import { HEARTBEAT_SECONDS } from '@boxing/core/vocabulary';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { apiUrl, bearer } from '../http';

const FIRST_WORD_MS = 10_000;
const SILENCE_MS = (HEARTBEAT_SECONDS + 5) * 1_000;

export interface StreamTopics {
  tournamentIds: string[];
  /** With a token the stream also carries that user's alerts. */
  token: string | null;
}

/** Reads one connection until it ends, fails, misses a heartbeat or is stopped. It never rejects. */
export async function readStream(
  { tournamentIds, token }: StreamTopics,
  stop: AbortSignal,
  onEvent: (event: LiveEvent) => void,
): Promise<void> {
  const connection = new AbortController();
  const close = (): void => connection.abort();
  stop.addEventListener('abort', close);
  // A dead link reports nothing, so silence is the only sign of it.
  let watchdog = setTimeout(close, FIRST_WORD_MS);
  const parser = createParser({ onEvent: ({ data }) => onEvent(JSON.parse(data) as LiveEvent) });
  const decoder = new TextDecoder();
  try {
    const response = await fetch(apiUrl('/events', { tournaments: tournamentIds.join(',') || undefined }), {
      headers: { accept: 'text/event-stream', ...bearer(token) },
      signal: connection.signal,
    });
    if (!response.ok || !response.body) return;
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done && !stop.aborted; chunk = await reader.read()) {
      clearTimeout(watchdog);
      watchdog = setTimeout(close, SILENCE_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } catch {
    // However it ended, the caller polls and reconnects.
  } finally {
    clearTimeout(watchdog);
    stop.removeEventListener('abort', close);
    close();
  }
}
