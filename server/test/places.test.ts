import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { placeSearchReplySchema } from '@paddling/contract';
import { distance } from '@turf/distance';
import fc from 'fast-check';
import * as v from 'valibot';
import zipcodes from 'zipcodes';

import { buildGazetteer } from '../src/places/gazetteer';
import { readPlaceData } from '../src/places/source';

const data = readPlaceData();
const suggest = buildGazetteer(data);
const labels = (query) => suggest(query).map(({ label }) => label);
const milesBetween = (a, b) => distance([a.lon, a.lat], [b.lon, b.lat], { units: 'miles' });
const rowOf = (rows) => fc.noBias(fc.nat(rows.length - 1)).map((index) => rows[index]);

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
    'Seatle',
    'seattel wa',
    'Seattle, Washingtn',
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
  'Point Reyes Station, CA': ['Pt Reyes', 'pt. reyes sta'],
  'Port Townsend, WA': ['Pt Townsend', 'pt townsnd'],
  'Virginia Beach, VA': ['Va Beach', 'va bch, va', 'Va. Beech'],
  'Oklahoma City, OK': ['Okla City', 'okc'],
  'Colorado Springs, CO': ['colo spgs'],
  'Hilton Head Island, SC': ['hilton head isl'],
  'Gaston, NC': ['Gaston, NC', 'gaston north carolina'],
  'Miami, FL': ['Maimi'],
  'Cincinnati, OH': ['Cincinatti'],
  'South Lake Tahoe, CA': ['lake tahoe', 'Lake Tahoe, CA', 'lk tah'],
  'The Woodlands, TX': ['woodlands tx', 'the woodlands', 'woodlands'],
  'The Dalles, OR': ['dalles or'],
  'York, PA': ['york'],
  'Tucson, AZ': ['Tuscon'],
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

  it("offer each of a state's namesakes with its county, the post office's first", () => {
    for (const [town, ...counties] of [
      ['Oakdale, NY', 'Suffolk County', 'Columbia County'],
      ['Geneva, OH', 'Ashtabula County', 'Fairfield County'],
      ['Milford, PA', 'Pike County', 'Somerset County'],
      ['Greenwood, LA', 'Caddo Parish', 'East Baton Rouge Parish'],
      ['Madawaska, ME', 'northern Aroostook County', 'southern Aroostook County'],
    ]) {
      assert.deepEqual(
        labels(town).slice(0, 2),
        counties.map((county) => `${town} (${county})`),
      );
    }
  });

  it('put every postal town within 25 mi of one of its own zip codes', () => {
    const zipsByTown = new Map();
    for (const row of data.zips) {
      const typed = `${zipcodes.codes[row.zip].city}, ${row.state}`;
      zipsByTown.set(typed, [...(zipsByTown.get(typed) ?? []), row]);
    }
    assert.ok(zipsByTown.size > 29_000);
    const astray = [...zipsByTown].filter(([typed, zips]) => {
      const [first] = suggest(typed);
      return !zips.some((zip) => milesBetween(first, zip) <= 25);
    });
    assert.deepEqual(
      astray.map(([typed]) => typed),
      [],
    );
  });

  it('give every town a label of its own', () => {
    const labeled = new Set(data.towns.map(({ name, state, area }) => `${name} ${state} ${area}`));
    assert.equal(labeled.size, data.towns.length);
  });

  it('find any town or zip code again from its own label', () => {
    const towns = fc.oneof(rowOf(data.towns), rowOf(data.towns.filter(({ area }) => area !== null)));
    const property = fc.property(towns, rowOf(data.zips), (town, { lat, lon, zip }) => {
      const city = suggest(`${town.name}, ${town.state}`).find((place) => milesBetween(place, town) === 0);
      assert.deepEqual(suggest(city.label.toUpperCase())[0], city);
      const [area] = suggest(zip);
      assert.deepEqual([area.lat, area.lon, labels(area.label)], [lat, lon, [area.label]]);
    });
    fc.assert(property, { seed: 6, numRuns: 1000 });
  });

  it('find a city in its state after one or two letters are dropped, changed or added', () => {
    const cities = data.towns.filter(({ name, population }) => population > 20_000 && /^[a-z]{7,}$/i.test(name));
    const slip = fc.record({ at: fc.nat(), dropped: fc.nat(1), added: fc.constantFrom('', 'a', 'e', 'r', 'x') });
    const property = fc.property(rowOf(cities), fc.array(slip, { minLength: 1, maxLength: 2 }), (city, slips) => {
      const typed = slips.reduce(
        (text, { at, dropped, added }) => [...text].toSpliced(at % text.length, dropped, added).join(''),
        city.name,
      );
      assert.ok(
        suggest(`${typed}, ${city.state}`).some((place) => milesBetween(place, city) === 0),
        typed,
      );
    });
    fc.assert(property, { seed: 6, numRuns: 500 });
  });

  it('guess beside a name typed in full only at a far larger town', () => {
    assert.deepEqual(
      labels('huston').filter((label) => /^Ho?uston,/.test(label)),
      ['Huston, ID', 'Houston, TX'],
    );
    assert.deepEqual(labels('seattle'), ['Seattle, WA']);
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
