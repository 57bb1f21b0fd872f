import * as v from 'valibot';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { t } from '../i18n';
import { type Migrate, storedRecord } from '../services/storedValue';
import { reportFailure } from './failures';

type Options<T> = { key: string; version: number; schema: v.GenericSchema<unknown, T>; defaults: T; migrate?: Migrate };
type Restorable<T> = T & { isRestored: boolean };
type PersistedStore<T> = { useStore: UseBoundStore<StoreApi<Restorable<T>>>; restore: () => Promise<void> };

/** A store that saves each change to the phone. It holds `defaults` until `restore` finds something that fits `schema`. */
export function persistedStore<T extends object>({
  key,
  version,
  schema,
  defaults,
  migrate,
}: Options<T>): PersistedStore<T> {
  const stored = storedRecord(key, version);
  const useStore = create(
    persist<Restorable<T>, [], [], unknown>(() => ({ ...defaults, isRestored: false }), {
      name: key,
      version,
      migrate,
      skipHydration: true,
      partialize: ({ isRestored, ...value }) => (isRestored ? value : null),
      merge: (value) => {
        const parsed = v.safeParse(schema, value);
        return { ...(parsed.success ? parsed.output : defaults), isRestored: true };
      },
      storage: {
        getItem: async () => {
          const record = await stored.read();
          return record && { version: record.version, state: record.value };
        },
        setItem: async (_key, { state: value }) => {
          // Null until the store is restored, so that the defaults never overwrite what is on the phone.
          if (value !== null) await stored.write({ version, value }).catch(() => reportFailure(t('common.saveFailed')));
        },
        removeItem: stored.remove,
      },
    }),
  );
  return {
    useStore,
    restore: async () => {
      if (!useStore.getState().isRestored) await useStore.persist.rehydrate();
    },
  };
}
