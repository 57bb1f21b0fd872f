import type { Point } from '../lib/geo/point';

const OFFICIAL = {
  nws: 'https://api.weather.gov',
  tides: 'https://api.tidesandcurrents.noaa.gov',
  water: 'https://api.waterdata.usgs.gov',
};

export type SourceUrls = typeof OFFICIAL;

// Expo inlines these at build time, and only when each is spelled out in full.
export const SOURCE_URLS: SourceUrls = {
  nws: process.env.EXPO_PUBLIC_NWS_URL || OFFICIAL.nws,
  tides: process.env.EXPO_PUBLIC_TIDES_URL || OFFICIAL.tides,
  water: process.env.EXPO_PUBLIC_WATER_URL || OFFICIAL.water,
};

export const BACKEND_URL: string = process.env.EXPO_PUBLIC_BACKEND_URL || 'http://localhost:8787';

/** NWS asks every client to name itself, and a way to reach its owner. */
const USER_AGENT = `PaddlingConditions/0.3 ${process.env.EXPO_PUBLIC_CONTACT ?? ''}`.trim();

/** A phone's fetch ignores the `cache` option. In a browser, either header would force a preflight that NWS refuses. */
export const PHONE_HEADERS = { 'User-Agent': USER_AGENT, 'Cache-Control': 'no-store' };

export const IS_SAMPLE_DATA: boolean = JSON.stringify(SOURCE_URLS) !== JSON.stringify(OFFICIAL);

/** NWS's own forecast page. Its cells are 1.5 mi across, so the position is rounded. */
export function forecastPageUrl({ lat, lon }: Point): string {
  return `https://forecast.weather.gov/MapClick.php?lat=${lat.toFixed(3)}&lon=${lon.toFixed(3)}`;
}
