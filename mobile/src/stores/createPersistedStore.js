import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const persistedStores = [];

/**
 * Creates a store that is saved on the phone under `perron.<name>`. When its stored shape changes,
 * pass a higher `version` and a `migrate` function in `persistOptions`.
 */
export function createPersistedStore(name, initialState, persistOptions) {
  const store = create(
    persist(() => initialState, {
      name: `perron.${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      ...persistOptions,
    }),
  );
  persistedStores.push(store);
  return store;
}

export function hydrateStores() {
  return Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
}
