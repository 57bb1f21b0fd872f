import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

export type StoredValue<T> = {
  /** Null when nothing is stored, or what is stored cannot be read. */
  read: () => Promise<T | null>;
  write: (value: T) => Promise<void>;
  remove: () => Promise<void>;
};

/** A small value on the phone, kept as `{version, value}`. A new version needs a migration from the old. */
export function storedValue<T>(key: string, version: number, schema: v.GenericSchema<unknown, T>): StoredValue<T> {
  const envelope = v.pipe(v.string(), v.parseJson(), v.object({ version: v.literal(version), value: schema }));
  return {
    read: async () => {
      const parsed = v.safeParse(envelope, await AsyncStorage.getItem(key).catch(() => null));
      return parsed.success ? parsed.output.value : null;
    },
    write: (value) => AsyncStorage.setItem(key, JSON.stringify({ version, value })),
    remove: () => AsyncStorage.removeItem(key),
  };
}
