import { openBrowserAsync } from 'expo-web-browser';

/** In the phone's in-app browser. Rejects where there is none. */
export async function openWebPage(url: string): Promise<void> {
  await openBrowserAsync(url);
}
