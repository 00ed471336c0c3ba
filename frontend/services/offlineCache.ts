import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey, type Query, type QueryKey } from '@tanstack/react-query';
import { upgraded } from './cacheUpgrade';
import { keys } from './keys';
import { queryClient } from './queryClient';

/** What other formats stored is dropped at the start, so a reply that has only grown goes through `upgraded` instead. */
const FORMAT = 1;
const FAMILY = 'cache/';
const PREFIX = `${FAMILY}${FORMAT}/`;
/**
 * In characters, of which Cyrillic ones take two bytes. Android reads at most 2 MB from a key and holds 6 MB in
 * all, and Safari holds 5 MB at two bytes for every character.
 */
export const CACHE_LIMITS = { entry: 900_000, total: 2_200_000 };
const SAVE_DELAY_MS = 500;

interface Entry {
  queryKey: QueryKey;
  updatedAt: number;
  data: unknown;
}

/** What is in storage, by query hash. */
const stored = new Map<string, { size: number; updatedAt: number }>();
const changed = new Map<string, Query>();
let saveTimer: ReturnType<typeof setTimeout> | undefined;

/** The account and its followed boxers outlast everything; after them, what was read last. */
function hashesOverLimit(): string[] {
  const followed = queryClient.getQueryData<{ follows: { id: string }[] }>(keys.follows)?.follows ?? [];
  const ranks = new Map<string, number>(followed.map(({ id }) => [hashKey(keys.boxer(id)), 1]));
  for (const key of [keys.me, keys.follows, keys.tournaments]) ranks.set(hashKey(key), 2);
  let total = 0;
  return [...stored]
    .sort(
      ([a, first], [b, second]) =>
        (ranks.get(b) ?? 0) - (ranks.get(a) ?? 0) || second.updatedAt - first.updatedAt,
    )
    .filter(([, { size }]) => (total += size) > CACHE_LIMITS.total)
    .map(([hash]) => hash);
}

/** Writes what has changed since the last save. */
export async function saveCache(): Promise<void> {
  clearTimeout(saveTimer);
  saveTimer = undefined;
  const written = new Map<string, string>();
  const removed: string[] = [];
  for (const [hash, { queryKey, state }] of changed) {
    const updatedAt = state.dataUpdatedAt;
    const text =
      state.data === undefined
        ? ''
        : JSON.stringify({ queryKey, updatedAt, data: state.data } satisfies Entry);
    if (text && text.length <= CACHE_LIMITS.entry) {
      written.set(hash, text);
      stored.set(hash, { size: text.length, updatedAt });
    } else if (stored.delete(hash)) removed.push(hash);
  }
  changed.clear();
  for (const hash of hashesOverLimit()) {
    stored.delete(hash);
    written.delete(hash);
    removed.push(hash);
  }
  try {
    if (removed.length) await AsyncStorage.multiRemove(removed.map((hash) => PREFIX + hash));
    if (written.size) await AsyncStorage.multiSet([...written].map(([hash, text]) => [PREFIX + hash, text]));
  } catch (error) {
    // A full disk costs only the offline copy.
    console.warn('The offline cache was not saved.', error);
  }
}

function restoreEntry(text: string): void {
  const { queryKey, updatedAt, data } = JSON.parse(text) as Entry;
  queryClient.setQueryData(queryKey, upgraded(queryKey, data, updatedAt), { updatedAt });
  stored.set(hashKey(queryKey), { size: text.length, updatedAt });
}

async function storedKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(FAMILY));
}

/** Fills the query cache from storage. A guest gets nothing of an earlier account's. */
export async function restoreCache(signedIn: boolean): Promise<void> {
  const privatePrefix = PREFIX + hashKey(keys.mine()).slice(0, -1);
  const all = await storedKeys();
  const usable = all.filter((key) => key.startsWith(PREFIX) && (signedIn || !key.startsWith(privatePrefix)));
  const unusable = new Set(all);
  stored.clear();
  for (const [key, text] of usable.length ? await AsyncStorage.multiGet(usable) : []) {
    try {
      restoreEntry(text ?? '');
      unusable.delete(key);
    } catch {
      // A damaged entry is dropped below, and read again from the backend.
    }
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });
  if (unusable.size) await AsyncStorage.multiRemove([...unusable]);
}

/** Saves every reply shortly after it comes. Gives the function that stops it. */
export function keepSavingCache(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.query.meta?.stored === false) return;
    if (event.action.type !== 'success' && event.action.type !== 'setState') return;
    changed.set(event.query.queryHash, event.query);
    saveTimer ??= setTimeout(saveCache, SAVE_DELAY_MS);
  });
}

export async function clearCache(): Promise<void> {
  queryClient.clear();
  changed.clear();
  stored.clear();
  const all = await storedKeys();
  if (all.length) await AsyncStorage.multiRemove(all);
}
