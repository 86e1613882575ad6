import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storage } from '../device/storage';

/** A store that survives a restart. It is read back once, by `restoreDeviceState`. */
export const persistedStore = <State extends object>(
  name: string,
  initial: State,
  partialize: (state: State) => Partial<State> = (state) => state,
) =>
  create<State>()(
    persist(() => initial, {
      name: `foyer.${name}`,
      storage: createJSONStorage(() => storage),
      partialize,
      skipHydration: true,
    }),
  );
