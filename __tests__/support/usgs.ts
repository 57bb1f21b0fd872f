// Made-up replies in USGS's shapes.
import { pointAt } from '../../src/lib/geo/point';
import { MINUTE_MS } from '../../src/lib/time/span';
import { withSourceLimit } from '../../src/services/http';
import { waterQuota } from '../../src/services/water/quota';
import { usgsSession } from '../../src/services/water/session';

export const NOW = Date.parse('2027-01-06T15:00Z');
export const RAMP = { lat: 39.77, lon: -86.16 };
export const CODES = { temp: '00010', gage: '00065', elevation: '62614', do: '00300', ph: '00400', turbidity: '63680' };

export function sensor(
  parameter,
  value,
  { id = 'USGS-1', miles = 2, bearing = 0, minutesOld = 20, ...properties } = {},
) {
  const { lat, lon } = pointAt(RAMP, miles, bearing);
  return {
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: {
      time_series_id: `${id}/${parameter}`,
      monitoring_location_id: id,
      parameter_code: CODES[parameter],
      time: new Date(NOW - minutesOld * MINUTE_MS).toISOString().replace('.000Z', '+00:00'),
      value,
      approval_status: 'Provisional',
      qualifier: null,
      ...properties,
    },
  };
}

export const site = (id, name, type = 'ST') => ({
  id,
  properties: { monitoring_location_name: name, site_type_code: type },
});
export const collection = (features, links = []) => ({ body: { type: 'FeatureCollection', features, links } });

export const isNames = (url) => url.pathname.includes('monitoring-locations');

export const sessionOn = ({ access }, options = {}) =>
  usgsSession({ access, point: RAMP, now: NOW, quota: waterQuota(), limit: withSourceLimit, ...options });
