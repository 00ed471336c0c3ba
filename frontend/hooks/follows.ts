import type { BoxerRow } from '@boxing/core/schemas/public';
import { matchQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStack } from '../app/routes';
import { setFollowed, useWishes } from '../services/follows';
import { keys } from '../services/keys';
import { refreshSoon } from '../services/live/refresh';
import { useSignedIn } from '../store/account';
import { useConnection } from '../store/connection';
import { queries } from './queries';
import { keepFollowForSignIn } from './useAwaitedFollow';
import { untilNextReading } from './useFreshness';
import { useLiveEvents, useLiveTournaments } from './useLive';

/** The account's follows as the backend last gave them, and the boxers to show: with unconfirmed taps applied. */
export function useFollows(): { query: UseQueryResult<{ follows: BoxerRow[] }>; boxers: BoxerRow[] } {
  const signedIn = useSignedIn();
  const query = useQuery({ ...queries.follows, enabled: signedIn });
  const wishes = useWishes((state) => state.wishes);
  if (!signedIn) return { query, boxers: [] };
  const saved = query.data?.follows ?? [];
  const kept = saved.filter(({ id }) => wishes.find(({ boxer }) => boxer.id === id)?.followed ?? true);
  const added = wishes.filter(({ boxer, followed }) => followed && !saved.some(({ id }) => id === boxer.id));
  return { query, boxers: [...kept, ...added.map(({ boxer }) => boxer)] };
}

export function useFollowedIds(): ReadonlySet<string> {
  return new Set(useFollows().boxers.map(({ id }) => id));
}

/** A guest's tap leads to sign-in, and is carried out after it. */
export function useFollowToggle(boxer: BoxerRow): { followed: boolean; toggle: () => void } {
  const stack = useStack();
  const signedIn = useSignedIn();
  const { data: saved = false } = useQuery({
    ...queries.follows,
    enabled: signedIn,
    // Rows scroll in and out of a list, and the stream keeps this current without their help.
    refetchOnMount: false,
    select: ({ follows }) => follows.some(({ id }) => id === boxer.id),
  });
  const wished = useWishes(({ wishes }) => wishes.find((wish) => wish.boxer.id === boxer.id)?.followed);
  const followed = signedIn && (wished ?? saved);
  return {
    followed,
    toggle() {
      if (signedIn) return setFollowed(boxer, !followed);
      keepFollowForSignIn(boxer);
      stack.navigate('SignIn', { reason: 'follow' });
    },
  };
}

/** Keeps the follows current on every screen, since the start screen and the phone's reminders depend on them. */
export function useLiveFollows(): void {
  const { boxers } = useFollows();
  const watching = useConnection(({ foreground, offline }) => foreground && !offline) && boxers.length > 0;
  useQuery({ ...queries.follows, enabled: watching, refetchInterval: untilNextReading });
  const streamed = boxers.map(({ standing }) =>
    standing.state === 'not_entered' ? null : standing.tournament?.id,
  );
  useLiveTournaments(streamed);
  // An alert may be the first news of a tournament that the stream does not carry.
  useLiveEvents((event) => {
    if (
      event.type === 'alerts' &&
      event.notifications.some(({ tournamentId }) => tournamentId && !streamed.includes(tournamentId))
    )
      refreshSoon((query) => matchQuery({ queryKey: keys.follows }, query));
  });
}
