import { fold, isSearchable } from '@boxing/core/search/words';
import { createStored } from './stored';

const KEPT = 6;

/** Newest first. */
export const useRecentSearches = createStored<{ queries: string[] }>('recent-searches', { queries: [] });

/** A longer query replaces its own beginnings. */
export function rememberSearch(query: string): void {
  if (!isSearchable(query)) return;
  useRecentSearches.setState(({ queries }) => ({
    queries: [query, ...queries.filter((earlier) => !fold(query).startsWith(fold(earlier)))].slice(0, KEPT),
  }));
}

export function setRecentSearches(queries: string[]): void {
  useRecentSearches.setState({ queries });
}
