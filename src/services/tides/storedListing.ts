import { type TideListing, tideListingSchema } from '../../lib/tides/listing';
import { SOURCE_URLS } from '../addresses';
import { type StoredValue, storedValue } from '../storedValue';

// Keyed by its source, so that a stand-in's few stations never pass for NOAA's.
export const storedListing: StoredValue<TideListing> = storedValue(
  `tideStations ${SOURCE_URLS.tides}`,
  1,
  tideListingSchema,
);
