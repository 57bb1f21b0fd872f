import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

export type StoredValue<T> = {
  /** Null when nothing usable is stored. Rejects when storage fails, since the value may still be there. */
  read: () => Promise<T | null>;
  write: (value: T) => Promise<void>;
  remove: () => Promise<void>;
};

type Storage = Pick<typeof AsyncStorage, 'getItem' | 'setItem' | 'removeItem'>;

export function storedJson<T>(
  storage: Storage,
  key: string,
  schema: v.GenericSchema<unknown, T>,
  ifDamaged: T | null = null,
): StoredValue<T> {
  const textSchema = v.pipe(v.string(), v.parseJson(), schema);
  return {
    read: async () => {
      const text = await storage.getItem(key);
      if (text === null) return null;
      const parsed = v.safeParse(textSchema, text);
      return parsed.success ? parsed.output : ifDamaged;
    },
    write: (value) => storage.setItem(key, JSON.stringify(value)),
    remove: () => storage.removeItem(key),
  };
}

type Options<T> = {
  /** Converts the value of an older version. Its result is checked against the schema. */
  migrate?: (value: unknown, version: number) => unknown;
  /** What to read in place of a record that is damaged, or that a newer app wrote. */
  ifDamaged?: T;
};

/** A small value in AsyncStorage, kept as `{version, value}`. */
export function storedValue<T>(
  key: string,
  version: number,
  schema: v.GenericSchema<unknown, T>,
  { migrate, ifDamaged }: Options<T> = {},
): StoredValue<T> {
  const valueSchema = v.pipe(
    v.object({ version: v.pipe(v.number(), v.maxValue(version)), value: v.unknown() }),
    v.transform((record) => (record.version === version ? record.value : migrate?.(record.value, record.version))),
    schema,
  );
  return {
    ...storedJson(AsyncStorage, key, valueSchema, ifDamaged),
    write: (value) => AsyncStorage.setItem(key, JSON.stringify({ version, value })),
  };
}
