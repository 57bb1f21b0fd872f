// A browser has no expo-file-system. Each write to its own storage is whole or not at all.
const PREFIX = 'saved-places/';

export function listFiles(): string[] {
  return Object.keys(localStorage).flatMap((key) => (key.startsWith(PREFIX) ? key.slice(PREFIX.length) : []));
}

export async function readFile(name: string): Promise<string> {
  return localStorage.getItem(PREFIX + name) ?? '';
}

export function writeNewFile(name: string, text: string): void {
  localStorage.setItem(PREFIX + name, text);
}

export function removeFile(name: string): void {
  localStorage.removeItem(PREFIX + name);
}
