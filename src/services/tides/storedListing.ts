import { type StationListing, stationListingSchema } from '../../lib/tides/listing';
import { SOURCE_URLS } from '../addresses';
import { type StoredValue, storedValue } from '../storedValue';

// The key includes the source's URL, so that sample stations are never mistaken for NOAA's.
function listingNamed(name: string): StoredValue<StationListing> {
  return storedValue(`${name} ${SOURCE_URLS.tides}`, 1, stationListingSchema);
}

export const storedListing = listingNamed('tideStations');
export const storedThermometerListing = listingNamed('thermometerStations');
