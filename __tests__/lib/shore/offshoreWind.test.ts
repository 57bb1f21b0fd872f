import { offshoreWindAt } from '../../../src/lib/shore/offshoreWind';

// Each beach has a point on the sand and a point straight out from it, model-labelled from general geography.
// The expected answers come from the bearing between the two, and not from the map.
const BEACHES = [
  ['Old Orchard Beach, Maine', [43.5155, -70.3725], [43.505, -70.346]],
  ['Nauset Light Beach, Cape Cod', [41.86, -69.9505], [41.865, -69.92]],
  ['Long Branch, New Jersey', [40.3, -73.978], [40.296, -73.95]],
  ['Virginia Beach', [36.85, -75.9745], [36.855, -75.945]],
  ['Myrtle Beach', [33.689, -78.881], [33.673, -78.862]],
  ['Fort Lauderdale', [26.13, -80.103], [26.127, -80.075]],
  ['Naples, Florida', [26.14, -81.8075], [26.136, -81.835]],
  ['Biloxi', [30.3925, -88.95], [30.37, -88.95]],
  ['Galveston', [29.279, -94.802], [29.26, -94.785]],
  ['Santa Monica', [34.012, -118.499], [33.997, -118.52]],
  ['Ocean Beach, San Francisco', [37.755, -122.51], [37.753, -122.54]],
  ['Cannon Beach, Oregon', [45.895, -123.965], [45.895, -123.995]],
  ['Nome, Alaska', [64.496, -165.4], [64.475, -165.415]],
  ['Kihei, Maui', [20.748, -156.458], [20.745, -156.485]],
  ['Condado, Puerto Rico', [18.457, -66.07], [18.48, -66.065]],
  ['Lake Michigan, west side: Sheboygan', [43.76, -87.696], [43.76, -87.665]],
  ['Lake Michigan, east side: Holland', [42.785, -86.21], [42.785, -86.24]],
  ['Lake Erie: Euclid', [41.611, -81.533], [41.628, -81.553]],
  ['Lake Tahoe, west side: Homewood', [39.087, -120.16], [39.093, -120.13]],
  ['Lake Tahoe, north side: Kings Beach', [39.236, -120.026], [39.215, -120.03]],
  ['Lake Tahoe, south side: El Dorado Beach', [38.945, -119.977], [38.968, -119.985]],
  ['Lake Winnebago, west side: Oshkosh', [44.02, -88.515], [44.02, -88.485]],
  ['Lake Winnebago, east side: Stockbridge', [44.07, -88.33], [44.07, -88.36]],
];

const pointOf = ([lat, lon]) => ({ lat, lon });

function bearing([lat, lon], [toLat, toLon]) {
  return (Math.atan2((toLon - lon) * Math.cos((lat * Math.PI) / 180), toLat - lat) * 180) / Math.PI;
}

test.each(BEACHES)('%s: only a wind from the land is off the shore', (_name, sand, out) => {
  const isOffshore = offshoreWindAt(pointOf(sand));
  const seaward = bearing(sand, out);
  // Two from the land and two from the water, each at a slant; then the two straight across.
  const turns = [150, 210, 30, -30, 180, 0];
  expect(turns.map((turn) => isOffshore((seaward + turn + 360) % 360))).toEqual([
    true,
    true,
    false,
    false,
    true,
    false,
  ]);
});

test.each([
  ['the Mississippi at St. Louis', [38.625, -90.183], 105],
  ['the Mississippi at New Orleans', [29.955, -90.062], 100],
  ['the Ohio at Cincinnati', [39.095, -84.51], 170],
  ['the Willamette at Portland', [45.517, -122.673], 110],
  ['the Potomac at Georgetown', [38.903, -77.066], 190],
  ['the East River at Midtown', [40.749, -73.967], 125],
  ['the Detroit River downtown', [42.327, -83.044], 160],
  ['the Hudson at Poughkeepsie', [41.707, -73.94], 270],
  ['the Connecticut at Hartford', [41.766, -72.667], 90],
  ['the St. Clair River at Marine City', [42.716, -82.491], 100],
])('it never fires across %s', (_name, bank, across) => {
  const isOffshore = offshoreWindAt(pointOf(bank)) ?? (() => false);
  const winds = [-45, -20, 0, 20, 45].flatMap((turn) => [across + turn, across + turn + 180]);
  expect(winds.filter(isOffshore)).toEqual([]);
});

test.each([
  ['a city with no wide water', [39.77, -86.16]],
  ['two miles behind a beach', [37.755, -122.47]],
  ['a narrow river', [45.517, -122.673]],
  ['a place off the map', [48.86, 2.35]],
])('it cannot be judged at %s', (_name, place) => {
  expect(offshoreWindAt(pointOf(place))).toBeNull();
});

test('half a mile out the shore still counts, and in mid-lake no wind is off it', () => {
  const [nearIn, farOut] = [-122.519, -122.58].map((lon) => offshoreWindAt({ lat: 37.755, lon }));
  expect([0, 90, 180, 270].filter(farOut)).toEqual([]);
  expect([90, 270].filter(nearIn)).toEqual([90]);
});

test('on a narrow barrier island either side is a shore: Salvo, on the Outer Banks', () => {
  expect([100, 280].map(offshoreWindAt({ lat: 35.545, lon: -75.47 }))).toEqual([true, true]);
});

test('north is 0 or 360, and a missing direction is not off the shore', () => {
  const atBiloxi = offshoreWindAt({ lat: 30.3925, lon: -88.95 });
  expect([0, 360, 358, -2, NaN].map(atBiloxi)).toEqual([true, true, true, true, false]);
});
