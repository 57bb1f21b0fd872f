import { Platform } from 'react-native';

import { PHONE_HEADERS, SOURCE_URLS } from './addresses';
import type { Access } from './http';

const ANDROID_REQUESTS_PER_HOST = 5;

export const deviceAccess: Access = {
  urls: SOURCE_URLS,
  fetch: (url, init) => fetch(url, init),
  headers: Platform.OS === 'web' ? {} : PHONE_HEADERS,
  perHost: Platform.OS === 'android' ? ANDROID_REQUESTS_PER_HOST : Infinity,
};
