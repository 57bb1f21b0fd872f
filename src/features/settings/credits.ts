import { GEONAMES_CREDIT, OSM_CREDIT } from '@paddling/contract';

export const CREDITS = [
  { id: 'nws', url: 'https://www.weather.gov' },
  { id: 'noaa', url: 'https://tidesandcurrents.noaa.gov' },
  { id: 'usgs', url: 'https://waterdata.usgs.gov' },
  { id: 'osm', url: OSM_CREDIT.url },
  { id: 'geonames', url: GEONAMES_CREDIT.url },
  { id: 'census', url: 'https://github.com/topojson/us-atlas' },
] as const;
