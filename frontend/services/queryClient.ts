import { MINUTE } from '@boxing/core/time';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { refusalCode } from './http';
import { keys } from './keys';
import { withNewestBout, withNewestBouts } from './live/newestBouts';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Read it again after any bout changes. */
      live?: boolean;
      /** False keeps it out of the offline cache. */
      stored?: boolean;
    };
  }
}

const WITHDRAWN = ['not_found', 'forbidden', 'coach_not_approved'];

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      const code = refusalCode(error);
      // What the backend has hidden must not live on as a cached copy.
      if (code && WITHDRAWN.includes(code)) query.setState({ data: undefined });
      if (code === 'coach_not_approved') void queryClient.invalidateQueries({ queryKey: keys.me });
    },
  }),
  defaultOptions: {
    // Waking, reconnecting and retrying are the work of services/live, which knows whether our backend is there.
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnWindowFocus: false,
      staleTime: 10_000,
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

queryClient.setQueryDefaults(['schedule'], { structuralSharing: withNewestBouts });
queryClient.setQueryDefaults(['bracket'], { structuralSharing: withNewestBouts });
queryClient.setQueryDefaults(['bout'], { structuralSharing: withNewestBout });
queryClient.setQueryDefaults(keys.search(), { gcTime: 5 * MINUTE, meta: { stored: false } });
