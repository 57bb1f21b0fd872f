export const CREDITS = [
  { id: 'nws', url: 'https://www.weather.gov' },
  { id: 'noaa', url: 'https://tidesandcurrents.noaa.gov' },
  { id: 'usgs', url: 'https://waterdata.usgs.gov' },
  { id: 'osm', url: 'https://www.openstreetmap.org/copyright' },
  { id: 'geonames', url: 'https://www.geonames.org' },
  { id: 'census', url: 'https://github.com/topojson/us-atlas' },
] as const;
