import { parseSite } from '../../../../src/services/nws/parse/site';
import { parseObservations, parseStations } from '../../../../src/services/nws/parse/stations';

describe('/points', () => {
  const site = (overrides) =>
    parseSite({
      properties: {
        type: 'land',
        timeZone: 'America/Chicago',
        forecastGridData: 'https://api.weather.gov/gridpoints/MPX/108,72',
        forecastZone: 'https://api.weather.gov/zones/forecast/MNZ060',
        county: 'https://api.weather.gov/zones/county/MNC053',
        relativeLocation: { properties: { city: 'Minneapolis', state: 'MN' } },
        ...overrides,
      },
    });

  test('gives the name, the time zone and only the path of the grid', () => {
    expect(site()).toEqual({
      name: 'Minneapolis, MN',
      timeZone: 'America/Chicago',
      gridPath: '/gridpoints/MPX/108,72',
      isMarine: false,
      areaIds: ['MNZ060', 'MNC053'],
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

  test.each([null, 'https://api.weather.gov/zones/ANZ338&area=NY'])(
    'a zone link of %j names no zone',
    (forecastZone) => {
      expect(site({ forecastZone, county: undefined }).areaIds).toEqual([]);
    },
  );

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

describe('stations', () => {
  const listed = (id, lat) => ({
    geometry: { coordinates: [-122, lat] },
    properties: { stationIdentifier: id, name: `${id} field` },
  });
  const speed = (value, qualityControl = 'V') => ({ unitCode: 'wmoUnit:km_h-1', value, qualityControl });
  const timestamp = '2027-05-12T16:00:00+00:00';
  const readAll = (...list) =>
    parseObservations(
      { features: list.map((each) => ({ properties: { timestamp, ...each } })) },
      { id: 'K', name: 'Pier', miles: 2 },
    );
  const read = (properties) => readAll(properties)[0] ?? null;

  test('are listed nearest first, without those that cannot be read', () => {
    const features = [listed('FAR', 48), listed('BAD', null), listed('NEAR', 47.1), listed('MID', 46.5)];
    expect(parseStations({ features }, { lat: 47, lon: -122 })).toMatchObject([
      { id: 'NEAR', name: 'NEAR field', miles: expect.closeTo(6.9, 1) },
      { id: 'MID', name: 'MID field', miles: expect.closeTo(34.55, 1) },
      { id: 'FAR', name: 'FAR field', miles: expect.closeTo(69.1, 1) },
    ]);
  });

  test('a reading has its station, time, wind and gust', () => {
    expect(read({ windSpeed: speed(14.76), windGust: speed(40.68, 'S') })).toEqual({
      id: 'K',
      name: 'Pier',
      miles: 2,
      time: Date.parse(timestamp),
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

  test.each([
    ['KTST 151755Z 24007G22KT 10SM CLR 27/14 A2995', speed(12.96), { windMph: 8, gustMph: 25 }],
    ['KTST 151755Z VRB22KT 10SM', speed(null), { windMph: 25, gustMph: null }],
    ['KTST 151755Z 240100G120KT 10SM', speed(null), { windMph: 115, gustMph: 138 }],
    ['KTST 151755Z 24007G22KT 10SM', speed(90, 'X'), { windMph: null, gustMph: 25 }],
  ])('a null speed is taken from the raw report %s', (rawMessage, windSpeed, expected) => {
    expect(read({ rawMessage, windSpeed, windGust: speed(null, 'Z') })).toMatchObject(expected);
  });

  test('readings that have no wind or no time are left out', () => {
    const at = (clock, kmh) => ({ timestamp: clock && `2027-05-12T${clock}:00Z`, windSpeed: speed(kmh) });
    const readings = readAll(at('16:10', null), at('15:50', 8), at('16:00', 40), at(null, 90));
    expect(readings.map(({ windMph }) => windMph)).toEqual([5, 25]);
  });
});
