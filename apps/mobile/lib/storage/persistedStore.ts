import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { create } from 'zustand';

import { registerUserDataResetter } from '@/lib/session/resetters';

const KEY_PREFIX = 'cranny.store.';
const USER_KEY_PREFIX = `${KEY_PREFIX}user.`;

/** A copy of every stored value, so that a store whose module loads late hydrates synchronously. */
const storedValues = new Map<string, string>();
const rehydrateCallbacks: (() => unknown)[] = [];

const storage: StateStorage<Promise<void>> = {
  getItem: (key) => storedValues.get(key) ?? null,
  setItem: (key, value) => {
    storedValues.set(key, value);
    return AsyncStorage.setItem(key, value);
  },
  removeItem: (key) => {
    storedValues.delete(key);
    return AsyncStorage.removeItem(key);
  },
};

type PersistedStoreOptions<State> = {
  name: string;
  /** A `user` store is erased when the user changes; a `device` store is kept. */
  scope: 'user' | 'device';
  /** Increment it and supply `migrate` when the shape of `State` changes. */
  version: number;
  migrate?: (storedState: unknown, storedVersion: number) => State;
  initialState: State;
};

/** Creates a zustand store that is hydrated before the first screen renders. */
export function createPersistedStore<State extends object>({
  name,
  scope,
  version,
  migrate,
  initialState,
}: PersistedStoreOptions<State>) {
  const store = create<State>()(
    persist(() => initialState, {
      name: `${KEY_PREFIX}${scope}.${name}`,
      storage: createJSONStorage(() => storage),
      version,
      migrate,
    }),
  );
  rehydrateCallbacks.push(store.persist.rehydrate);
  if (scope === 'user') {
    registerUserDataResetter(() => store.setState(initialState, true));
  }
  return store;
}

export async function loadPersistedStores(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  for (const [key, value] of await AsyncStorage.multiGet(keys)) {
    if (value !== null) storedValues.set(key, value);
  }
  await Promise.all(rehydrateCallbacks.map((rehydrate) => rehydrate()));
}

// Covers the user stores whose modules have not been loaded in this run.
registerUserDataResetter(() => {
  const userKeys = [...storedValues.keys()].filter((key) => key.startsWith(USER_KEY_PREFIX));
  return Promise.all(userKeys.map((key) => storage.removeItem(key)));
});
