import { parseSite, parseZones } from '../../../../src/services/nws/parse/places';
import { parseObservation, parseStations } from '../../../../src/services/nws/parse/stations';

describe('/points', () => {
  const site = (overrides) =>
    parseSite({
      properties: {
        type: 'land',
        timeZone: 'America/Chicago',
        forecastGridData: 'https://api.weather.gov/gridpoints/MPX/108,72',
        county: 'https://api.weather.gov/zones/county/MNC053',
        relativeLocation: { properties: { city: 'Minneapolis', state: 'MN' } },
        ...overrides,
      },
    });

  test('gives the name, the time zone and only the path of the grid', () => {
    expect(site()).toEqual({
      name: 'Minneapolis, MN',
      zone: 'America/Chicago',
      gridPath: '/gridpoints/MPX/108,72',
      isMarine: false,
    });
  });

  test.each([
    [{ type: 'marine' }, true],
    [{ type: 'lake' }, true],
    [{ county: undefined }, false],
    [{ type: undefined }, false],
    [{ type: undefined, county: undefined }, true],
  ])('with %j, marine is %s', (overrides, isMarine) => {
    expect(site(overrides).isMarine).toBe(isMarine);
  });

  test('may lack a grid and a name', () => {
    expect(site({ forecastGridData: null, relativeLocation: { properties: {} } })).toMatchObject({
      gridPath: null,
      name: null,
    });
  });

  test.each([
    { timeZone: undefined },
    { timeZone: 'America/Atlantis' },
    { forecastGridData: undefined },
    { forecastGridData: 'https://api.weather.gov/gridpoints/MPX/108,72/forecast' },
  ])('is malformed with %j', (overrides) => {
    expect(() => site(overrides)).toThrow('malformed');
  });
});

describe('/zones', () => {
  const zones = (...listed) => parseZones({ features: listed.map((properties) => ({ properties })) });

  test('gives each zone, named by its id if need be', () => {
    expect(zones()).toEqual([]);
    expect(zones({ id: 'ANZ338', name: 'New York Harbor' }, { id: 'ANZ355' })).toEqual([
      { id: 'ANZ338', name: 'New York Harbor' },
      { id: 'ANZ355', name: 'ANZ355' },
    ]);
  });

  test.each([null, 'ANZ338&area=NY', 'zone/ANZ338'])('an id of %j is malformed, and not dry land', (id) => {
    expect(() => zones({ id })).toThrow('malformed');
  });

  test('a reply with no list is malformed', () => {
    expect(() => parseZones({})).toThrow('malformed');
  });
});

describe('stations', () => {
  const listed = (id, lat) => ({
    geometry: { coordinates: [-122, lat] },
    properties: { stationIdentifier: id, name: `${id} field` },
  });
  const speed = (value, qualityControl = 'V') => ({ unitCode: 'wmoUnit:km_h-1', value, qualityControl });
  const timestamp = '2027-05-12T16:00:00+00:00';
  const read = (properties) =>
    parseObservation({ properties: { timestamp, ...properties } }, { id: 'K', name: 'Pier', miles: 2 });

  test('are listed nearest first, without those that cannot be read', () => {
    const features = [listed('FAR', 48), listed('BAD', null), listed('NEAR', 47.1), listed('MID', 46.5)];
    expect(parseStations({ features }, { lat: 47, lon: -122 })).toEqual([
      { id: 'NEAR', name: 'NEAR field', miles: expect.closeTo(6.9, 1) },
      { id: 'MID', name: 'MID field', miles: expect.closeTo(34.55, 1) },
      { id: 'FAR', name: 'FAR field', miles: expect.closeTo(69.1, 1) },
    ]);
  });

  test('a reading has its station, time, wind and gust', () => {
    expect(read({ windSpeed: speed(14.76), windGust: speed(40.68, 'S') })).toEqual({
      name: 'Pier',
      miles: 2,
      measuredAt: Date.parse(timestamp),
      windMph: 9,
      gustMph: 25,
    });
  });

  test('either speed may be missing', () => {
    expect(read({ windSpeed: speed(0), windGust: speed(null, 'Z') })).toMatchObject({ windMph: 0, gustMph: null });
    expect(read({ windGust: speed(40.68, 'Q') })).toMatchObject({ windMph: null, gustMph: 25 });
  });

  test.each([speed(null, 'Z'), speed(90, 'X'), speed(90, 'B'), speed(900), undefined])(
    'a wind of %j is no reading, and never a calm',
    (windSpeed) => {
      expect(read({ windSpeed })).toBeNull();
    },
  );

  test('a reading with no time is malformed', () => {
    expect(() => read({ timestamp: null, windSpeed: speed(5) })).toThrow('malformed');
  });
});
