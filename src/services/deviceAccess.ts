import { Platform } from 'react-native';

import { SOURCE_URLS, USER_AGENT } from './addresses';
import type { Access } from './http';

const ANDROID_REQUESTS_PER_HOST = 5;

// A phone's fetch ignores the `cache` option. In a browser, either header would force a preflight that NWS refuses.
const PHONE_HEADERS = { 'User-Agent': USER_AGENT, 'Cache-Control': 'no-store' };

export const deviceAccess: Access = {
  urls: SOURCE_URLS,
  fetch: (url, init) => fetch(url, init),
  headers: Platform.OS === 'web' ? {} : PHONE_HEADERS,
  perHost: Platform.OS === 'android' ? ANDROID_REQUESTS_PER_HOST : Infinity,
};
