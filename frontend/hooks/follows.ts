import type { BoxerRow } from '@boxing/core/schemas/public';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStack } from '../app/routes';
import { setFollowed, useWishes } from '../services/follows';
import { useSignedIn } from '../store/account';
import { queries } from './queries';
import { keepFollowForSignIn } from './useAwaitedFollow';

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
