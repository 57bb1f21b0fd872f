import { type StationListing, stationListingSchema } from '../../lib/tides/listing';
import { SOURCE_URLS } from '../addresses';
import { type StoredValue, storedValue } from '../storedValue';

// Keyed by its source, so that a stand-in's few stations never pass for NOAA's.
function listingNamed(name: string): StoredValue<StationListing> {
  return storedValue(`${name} ${SOURCE_URLS.tides}`, 1, stationListingSchema);
}

export const storedListing = listingNamed('tideStations');
export const storedThermometerListing = listingNamed('thermometerStations');
