import type { LiveEvent } from '@boxing/core/events';
import { MAX_STREAM_TOURNAMENTS } from '@boxing/core/vocabulary';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { onLiveEvent, stayLive } from '../services/live/stayLive';
import { useAccount } from '../store/account';
import { useConnection } from '../store/connection';

/** One list of tournament ids for each mounted screen that asked, the latest first. */
const useInterests = create<string[][]>(() => []);

/** Keeps these tournaments' data live while the component is mounted. Missing ids are skipped. */
export function useLiveTournaments(ids: readonly (string | null | undefined)[]): void {
  const wanted = [...new Set(ids.filter(Boolean))].sort().join();
  useEffect(() => {
    if (!wanted) return;
    const interest = wanted.split(',');
    useInterests.setState((all) => [interest, ...all], true);
    return () => useInterests.setState((all) => all.filter((other) => other !== interest), true);
  }, [wanted]);
}

export function useLiveEvents(listener: (event: LiveEvent) => void): void {
  const hear = useEffectEvent(listener);
  useEffect(() => onLiveEvent((event) => hear(event)), []);
}

/** The app's one stream, for all that its screens asked for. */
export function useStream(): void {
  const wanted = useInterests((all) =>
    [...new Set(all.flat())].slice(0, MAX_STREAM_TOURNAMENTS).sort().join(),
  );
  const token = useAccount((account) => account.token);
  const possible = useConnection(({ foreground, offline }) => foreground && !offline);
  useEffect(() => {
    if (possible && (wanted || token))
      return stayLive({ tournamentIds: wanted ? wanted.split(',') : [], token });
  }, [possible, wanted, token]);
}
