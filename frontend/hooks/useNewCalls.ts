import type { Bout } from '@boxing/core/schemas/public';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useConnection } from '../store/connection';

function callOf({ id, call }: Bout): string {
  return `${id}/${call}`;
}

/**
 * Reports each call that is made or repeated while the app is watching. A stored copy proves nothing, so the first
 * reply after opening, waking or reconnecting only sets what is already known. `readAt` is when `bouts` were fetched.
 */
export function useNewCalls(bouts: Bout[] | undefined, readAt: number, onCall: (bout: Bout) => void): void {
  const watching = useConnection(({ foreground, offline }) => foreground && !offline);
  const report = useEffectEvent(onCall);
  const staleAt = useRef(readAt);
  const known = useRef<Set<string>>(undefined);
  useEffect(() => {
    if (!watching) {
      staleAt.current = readAt;
      known.current = undefined;
    }
    if (!bouts || readAt === staleAt.current) return;
    const called = bouts.filter(({ status }) => status === 'called');
    for (const bout of called) if (known.current?.has(callOf(bout)) === false) report(bout);
    known.current = new Set(called.map(callOf));
  }, [bouts, readAt, watching]);
}
