import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// iOS backs up everything but its caches. On Android, backups are off for the whole app.
const folder = (): Directory => new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'saved-places');

export function listFiles(): string[] {
  return folder().exists
    ? folder()
        .list()
        .map(({ name }) => name)
    : [];
}

export function readFile(name: string): Promise<string> {
  return new File(folder(), name).text();
}

/** Atomic: it writes a draft, then renames it. */
export function writeNewFile(name: string, text: string): void {
  folder().create({ idempotent: true });
  const draft = new File(folder(), 'draft');
  draft.create({ overwrite: true });
  draft.write(text);
  draft.rename(name);
}

export function removeFile(name: string): void {
  new File(folder(), name).delete();
}
