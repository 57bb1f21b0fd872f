import { File, Paths } from 'expo-file-system';

/** A phone's fetch takes a file's bytes, and refuses React Native's `{uri}` parts. */
export async function photoBlob(uri: string): Promise<Blob> {
  return new File(uri);
}

/** Deletes the picker's copy of a photo, which still holds its location. Never touches the user's own file. */
export function discardCopy(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}
