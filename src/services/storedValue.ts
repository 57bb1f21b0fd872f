import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

export type StoredValue<T> = {
  /** Null when nothing is stored, or what is stored cannot be read. */
  read: () => Promise<T | null>;
  write: (value: T) => Promise<void>;
  remove: () => Promise<void>;
};

/** The `migrate` of zustand's `persist`: turns a value of an older version into the current one. It must not throw. */
export type Migrate = (value: unknown, version: number) => unknown;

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

/** The `{version, value}` record that holds every value in AsyncStorage. One from a newer app reads as null. */
export function storedRecord(key: string, version: number): StoredValue<{ version: number; value: unknown }> {
  const recordSchema = v.object({ version: v.pipe(v.number(), v.maxValue(version)), value: v.unknown() });
  return storedJson(AsyncStorage, key, recordSchema);
}

/** A small value that is read and written on request. For a store that saves itself, see `persistedStore`. */
export function storedValue<T>(
  key: string,
  version: number,
  schema: v.GenericSchema<unknown, T>,
  migrate?: Migrate,
): StoredValue<T> {
  const stored = storedRecord(key, version);
  return {
    read: async () => {
      const record = await stored.read();
      if (record === null) return null;
      const parsed = v.safeParse(
        schema,
        record.version === version ? record.value : migrate?.(record.value, record.version),
      );
      return parsed.success ? parsed.output : null;
    },
    write: (value) => stored.write({ version, value }),
    remove: stored.remove,
  };
}
