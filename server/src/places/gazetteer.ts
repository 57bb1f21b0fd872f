import { PLACE_SUGGESTIONS_MAX, type PlaceSuggestion } from '@paddling/contract';

import type { PlaceData } from './source';
import { keyOf, keysFor, wordsOf } from './spelling';

export type Gazetteer = (query: string) => PlaceSuggestion[];

type Town = { key: string; population: number; place: PlaceSuggestion };
/** One way to split a query into a name and a state. */
type Reading = { name: string[]; states?: Set<string>; wholeNameOnly?: boolean };

// Towns known only from their zip code are smaller than any in the cities file.
const UNLISTED_POPULATION = 500;
// A name typed in full beats a longer one unless that place is this many times larger.
const WHOLE_NAME_WEIGHT = 25;
const STATE_WORDS_MAX = 4;
const INITIALS = 2;

const COUNTRY_SUFFIX = /[\s,]+(u\.?s\.?a?\.?|united states( of america)?)$/i;
const TRAILING_ZIP = /(?:^|\D)(\d{5})(?:\W{0,3}\d{0,4})?\W*$/;

function push<Value>(groups: Map<string, Value[]>, key: string, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

function index(data: PlaceData): { towns: Map<string, Town[]>; zips: Map<string, [string, PlaceSuggestion][]> } {
  const byName = new Map<string, Town>();
  const towns = new Map<string, Town[]>();
  // The first of a name in a state stands for it.
  const townFor = (name: string, state: string, lat: number, lon: number, population: number): Town => {
    const key = keyOf(wordsOf(name));
    const known = byName.get(`${key} ${state}`);
    if (known) return known;
    const town: Town = { key, population, place: { label: `${name}, ${state}`, lat, lon, kind: 'city', state } };
    byName.set(`${key} ${state}`, town);
    push(towns, key.slice(0, INITIALS), town);
    return town;
  };

  for (const [name, state, lat, lon, population] of data.cities.toSorted((one, other) => other[4] - one[4])) {
    townFor(name, state, lat, lon, Math.max(population, UNLISTED_POPULATION));
  }
  const zips = new Map<string, [string, PlaceSuggestion][]>();
  for (const [name, state, lat, lon, zip] of data.zips) {
    // The cities file has the better spelling: Mayagüez, Coeur d'Alene.
    const { label } = townFor(name, state, lat, lon, UNLISTED_POPULATION).place;
    push(zips, zip.slice(0, INITIALS), [zip, { label: `${label} ${zip}`, lat, lon, kind: 'zip', state }]);
  }
  return { towns, zips };
}

function readingsOf(words: string[], hasComma: boolean, stateNames: [string, string][]): Reading[] {
  const readings: Reading[] = [{ name: words }];
  for (let count = 1; count <= Math.min(STATE_WORDS_MAX, words.length - 1); count += 1) {
    const name = words.slice(0, -count);
    const typed = keysFor(words.slice(-count));
    const statesWhere = (matches: (stateName: string) => boolean): Set<string> =>
      new Set(stateNames.filter(([stateName]) => matches(stateName)).map(([, code]) => code));

    const named = statesWhere((stateName) => typed.includes(stateName));
    if (named.size > 0) {
      readings.push({ name, states: named });
    } else {
      // Half a state's name counts only after a comma or a whole town name: "san d" is not Sandy in Delaware.
      const begun = statesWhere((stateName) => typed.some((start) => stateName.startsWith(start)));
      if (begun.size > 0) readings.push({ name, states: begun, wholeNameOnly: !hasComma });
    }
  }
  return readings;
}

export function buildGazetteer(data: PlaceData): Gazetteer {
  const { towns, zips } = index(data);
  const stateNames = Object.entries(data.states).flatMap(([name, code]): [string, string][] => [
    [wordsOf(name).join(''), code],
    [code.toLowerCase(), code],
  ]);

  const findZips = (digits: string): PlaceSuggestion[] =>
    (zips.get(digits.slice(0, INITIALS)) ?? []).filter(([zip]) => zip.startsWith(digits)).map(([, place]) => place);

  const findTowns = (text: string): PlaceSuggestion[] => {
    const scores = new Map<Town, number>();
    for (const { name, states, wholeNameOnly } of readingsOf(wordsOf(text), text.includes(','), stateNames)) {
      for (const key of keysFor(name)) {
        for (const town of towns.get(key.slice(0, INITIALS)) ?? []) {
          const whole = town.key === key;
          if (!(wholeNameOnly ? whole : town.key.startsWith(key)) || (states && !states.has(town.place.state)))
            continue;
          scores.set(town, Math.max(scores.get(town) ?? 0, town.population * (whole ? WHOLE_NAME_WEIGHT : 1)));
        }
      }
    }
    return [...scores].sort((one, other) => other[1] - one[1]).map(([town]) => town.place);
  };

  return (query) => {
    const text = query.normalize('NFKC').replace(COUNTRY_SUFFIX, '');
    const digits = TRAILING_ZIP.exec(text)?.[1] ?? /^\d+$/.exec(text)?.[0];
    const byZip = digits ? findZips(digits) : [];
    // An unknown or unfinished zip code after a town still finds the town.
    const places = byZip.length > 0 ? byZip : findTowns(text.replace(/[\d\s-]+$/, ''));
    return places.slice(0, PLACE_SUGGESTIONS_MAX);
  };
}
