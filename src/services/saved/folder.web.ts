// A browser has no expo-file-system. A write to localStorage is atomic.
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
