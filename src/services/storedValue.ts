import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

export type StoredValue<T> = {
  /** Null when nothing is stored, or what is stored cannot be read. */
  read: () => Promise<T | null>;
  write: (value: T) => Promise<void>;
  remove: () => Promise<void>;
};

type Storage = Pick<typeof AsyncStorage, 'getItem' | 'setItem' | 'removeItem'>;

export function storedJson<T>(storage: Storage, key: string, schema: v.GenericSchema<unknown, T>): StoredValue<T> {
  const text = v.pipe(v.string(), v.parseJson(), schema);
  return {
    read: async () => {
      const parsed = v.safeParse(text, await storage.getItem(key).catch(() => null));
      return parsed.success ? parsed.output : null;
    },
    write: (value) => storage.setItem(key, JSON.stringify(value)),
    remove: () => storage.removeItem(key),
  };
}

/** A small value on the phone, kept as `{version, value}`. A new version needs a migration from the old. */
export function storedValue<T>(key: string, version: number, schema: v.GenericSchema<unknown, T>): StoredValue<T> {
  const stored = storedJson(AsyncStorage, key, v.object({ version: v.literal(version), value: schema }));
  return {
    read: async () => (await stored.read())?.value ?? null,
    write: (value) => stored.write({ version, value }),
    remove: stored.remove,
  };
}
