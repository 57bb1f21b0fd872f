import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { placeSearchReplySchema } from '@paddling/contract';
import fc from 'fast-check';
import * as v from 'valibot';

import { buildGazetteer } from '../src/places/gazetteer';
import { readPlaceData } from '../src/places/source';

const data = readPlaceData();
const suggest = buildGazetteer(data);
const labels = (query) => suggest(query).map(({ label }) => label);

const LIKELIEST = {
  'Allston, MA 02134': ['02134', '０２１３４', 'Boston, MA 02134, USA'],
  'Seattle, WA 98101': ['98101-1234', '981011234', '98101 1234', '98101-', 'Seattle, WA 98101'],
  'Seattle, WA': [
    'sea',
    'SEATTLE',
    'seattle wa',
    'Seattle, Washington, United States',
    'seattle wash',
    'Seattle, WA 98',
  ],
  'St. Petersburg, FL': ['st pete fl', 'Saint Petersburg', 'st. petersburg, fla'],
  'Saint Paul, MN': ['Saint Paul, Minnesota', 'st paul', 'St.Paul MN', 'stpaul'],
  "Coeur d'Alene, ID": ["coeur d'alene", 'Coeur d’Alene', 'coeur d alene id', 'coeur dalene'],
  'Mayagüez, PR': ['Mayagüez', 'mayaguez', 'Mayagu\u0308ez, Puerto Rico'],
  'Mayagüez, PR 00680': ['00680'],
  'Portland, OR': ['portland', 'portland or'],
  'Portland, ME': ['portland me', 'Portland, Maine', 'portland mai'],
  'New York, NY': ['new york', 'nyc', 'New York City', 'new york new york', 'New York, N.Y.'],
  'Washington, DC': ['washington', 'Washington, D.C.', 'dc'],
  'Charleston, WV': ['charleston west virginia', 'Charleston, W. Virginia'],
  'Fort Myers, FL': ['ft myers'],
  'Stockton, CA': ['sto'],
  'San Diego, CA': ['san d'],
  'La Crosse, WI': ['lacrosse', 'la crosse'],
  'Hagåtña, GU': ['hagatna', 'Hagatna Guam'],
  'Pago Pago, AS 96799': ['96799'],
  'Charlotte Amalie, VI': ['charlotte amalie usvi'],
  'Saipan, MP': ['saipan'],
  'Ohiopyle, PA': ['ohiopyle'],
};

describe('place suggestions', () => {
  for (const [label, queries] of Object.entries(LIKELIEST)) {
    it(`put ${label} first`, () => {
      for (const query of queries) assert.equal(labels(query)[0], label, query);
    });
  }

  it('list zip codes by their first digits', () => {
    assert.deepEqual(labels('9810').slice(0, 2), ['Seattle, WA 98101', 'Seattle, WA 98102']);
  });

  it('offer nothing for what is not a US place', () => {
    for (const query of ['00000', '10200', '09001', '96940', 'V6B 1A1', 'zzzz', '...', '東京', 'seattle, fl']) {
      assert.deepEqual(labels(query), [], query);
    }
  });

  it('find any city or zip code again from its own label', () => {
    const rowOf = (rows) => fc.nat(rows.length - 1).map((index) => rows[index]);
    const property = fc.property(rowOf(data.cities), rowOf(data.zips), ([name, state], [, , lat, lon, zip]) => {
      const [city] = suggest(`${name}, ${state}`);
      assert.equal(city.state, state);
      assert.deepEqual(suggest(city.label.toUpperCase())[0], city);
      const [area] = suggest(zip);
      assert.deepEqual([area.lat, area.lon, labels(area.label)], [lat, lon, [area.label]]);
    });
    fc.assert(property, { seed: 6, numRuns: 1000 });
  });

  it('give a short list with no repeats for any text', () => {
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z0-9 ,.]{2,5}$/));
    const property = fc.property(text, (query) => {
      const { places } = v.parse(placeSearchReplySchema, { places: suggest(query) });
      assert.ok(places.length <= 8);
      assert.equal(new Set(places.map(({ label }) => label)).size, places.length);
    });
    fc.assert(property, { seed: 6, numRuns: 1000 });
  });
});
