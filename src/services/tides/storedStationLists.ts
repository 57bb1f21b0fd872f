import { type StationList, stationListSchema } from '../../lib/tides/stationList';
import { SOURCE_URLS } from '../addresses';
import { type StoredValue, storedValue } from '../storedValue';

// The key includes the source's URL, so that sample stations are never mistaken for NOAA's.
function listNamed(name: string): StoredValue<StationList> {
  return storedValue(`${name} ${SOURCE_URLS.tides}`, 1, stationListSchema);
}

export const storedTideStations = listNamed('tideStations');
export const storedThermometers = listNamed('thermometerStations');
