import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const stores: { persist: { rehydrate: () => Promise<void> | void } }[] = [];

/** A store of plain data that survives a restart. */
export function createStored<T extends object>(name: string, initial: T): UseBoundStore<StoreApi<T>> {
  const store = create<T>()(persist(() => initial, { name, storage: createJSONStorage(() => AsyncStorage) }));
  stores.push(store);
  return store;
}

/** Settles once every store made so far holds what was saved. */
export async function readStores(): Promise<void> {
  await Promise.all(stores.map((store) => store.persist.rehydrate()));
}
