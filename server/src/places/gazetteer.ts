import { PLACE_SUGGESTIONS_MAX, type PlaceSuggestion } from '@paddling/contract';
import SearchableMap from 'minisearch/SearchableMap';

import type { PlaceData } from './source';
import { keyOf, keysFor, typosAllowed, wordsOf } from './spelling';
import type { Town, ZipCode } from './towns';

export type Gazetteer = (query: string) => PlaceSuggestion[];

/** One way to split a query into a town's name and its state. */
type Reading = { name: string[]; states?: Set<string>; mayBeUnfinished: boolean; mayHaveTypos: boolean };
type Match = { town: Town; score: number };
/** Postal codes, by the key of a state's name, abbreviation or code. */
type StateIndex = SearchableMap<string>;
/** Towns by the key of their name, and by the key of each ending of it: "Lake Tahoe" and "Tahoe" for South Lake Tahoe. */
type TownIndex = Record<'byName' | 'byEnding', SearchableMap<Town[]>>;

// A whole name beats the start of one, which beats a later word or a typo, unless the other town is this many times larger.
const CLOSER_MATCH_WEIGHT = 25;
const STATE_WORDS_MAX = 4;
// A search for typos is the slow part, so only the likeliest keys get one.
const TYPO_KEYS_MAX = 2;

const COUNTRY_SUFFIX = /[\s,]+(u\.?s\.?a?\.?|united states( of america)?)$/i;
const AREA_SUFFIX = /\([^()]*\)?$/;
const TRAILING_ZIP = /(?:^|\D)(\d{5})(?:\W{0,3}\d{0,4})?\W*$/;

function townSuggestion({ name, state, area, lat, lon }: Town): PlaceSuggestion {
  return { label: `${name}, ${state}${area === null ? '' : ` (${area})`}`, lat, lon, kind: 'city', state };
}

function zipSuggestion({ name, state, zip, lat, lon }: ZipCode): PlaceSuggestion {
  return { label: `${name}, ${state} ${zip}`, lat, lon, kind: 'zip', state };
}

/** Takes the last words of the query as a state, in each way that they can be. */
function readingsWithState(words: string[], hasComma: boolean, index: StateIndex): Reading[] {
  const readings: Reading[] = [];
  for (let count = 1; count <= Math.min(STATE_WORDS_MAX, words.length - 1); count += 1) {
    const keys = keysFor(words.slice(-count));
    const named = keys.flatMap((key) => index.get(key) ?? []);
    const guessed = keys.flatMap((key) => [
      ...index.atPrefix(key).values(),
      ...[...index.fuzzyGet(key, typosAllowed(key)).values()].map(([code]) => code),
    ]);
    // An unfinished or misspelled state counts only after a comma or a whole town name: "san d" is not Sandy, Delaware.
    const isSure = named.length > 0 || hasComma;
    const states = new Set(named.length > 0 ? named : guessed);
    if (states.size > 0)
      readings.push({ name: words.slice(0, -count), states, mayBeUnfinished: isSure, mayHaveTypos: isSure });
  }
  return readings;
}

/** Spells out a state's name at the start of a town's: "Va Beach", "Okla City". */
function withStateSpelledOut([first = '', ...rest]: string[], index: StateIndex): string[][] {
  if (first.length < 2 || rest.length === 0) return [];
  const codes = new Set(index.has(first) ? [index.get(first)] : index.atPrefix(first).values());
  if (codes.size !== 1) return [];
  return [...index]
    .filter(([key, code]) => key.length > first.length && codes.has(code))
    .map(([key]) => [key, ...rest]);
}

function readingsOf(text: string, index: StateIndex): Reading[] {
  const words = wordsOf(text);
  const hasComma = text.includes(',');
  const lastWord = words.at(-1) ?? '';
  // "Seattle FL" asks for a town in Florida. It is not "Seattle" with two stray letters.
  const endsInStateCode = words.length > 1 && index.get(lastWord) === lastWord.toUpperCase();
  const readings: Reading[] = [
    { name: words, mayBeUnfinished: true, mayHaveTypos: !endsInStateCode },
    ...readingsWithState(words, hasComma, index),
  ];
  return readings.flatMap((reading) => [
    reading,
    ...withStateSpelledOut(reading.name, index).map((name) => ({ ...reading, name })),
  ]);
}

function matchesIn({ states }: Reading, towns: Town[], weight = 1): Match[] {
  return towns
    .filter(({ state }) => states?.has(state) ?? true)
    .map((town) => ({ town, score: town.population * weight }));
}

function bestFirst(matches: Match[]): Town[] {
  return matches.toSorted((one, other) => other.score - one.score).map(({ town }) => town);
}

function rankTowns(readings: Reading[], { byName, byEnding }: TownIndex): Town[] {
  const wholeNames = (reading: Reading): Match[] =>
    matchesIn(
      reading,
      keysFor(reading.name).flatMap((key) => byName.get(key) ?? []),
      CLOSER_MATCH_WEIGHT,
    );
  const longerNames = (reading: Reading): Match[] => {
    const startingWithIt = (index: SearchableMap<Town[]>): Town[] =>
      keysFor(reading.name).flatMap((key) => [...index.atPrefix(key).values()].flat());
    return [
      ...matchesIn(reading, startingWithIt(byName)),
      ...matchesIn(reading, startingWithIt(byEnding), 1 / CLOSER_MATCH_WEIGHT),
    ];
  };
  const similarNames = (reading: Reading): Match[] =>
    keysFor(reading.name)
      .slice(0, TYPO_KEYS_MAX)
      .flatMap((key) => [...byName.fuzzyGet(key, typosAllowed(key)).values()])
      .flatMap(([towns, typos]) => matchesIn(reading, towns, CLOSER_MATCH_WEIGHT ** -typos));

  // A whole name in one state is an address: "Gaston, NC" is not Gastonia, however much larger that is.
  const addressed = readings.filter(({ states }) => states?.size === 1).flatMap(wholeNames);
  const whole = readings.flatMap(wholeNames);
  const longer = readings.filter(({ mayBeUnfinished }) => mayBeUnfinished).flatMap(longerNames);
  const found = new Set([...bestFirst(addressed), ...bestFirst([...whole, ...longer])]);
  if (addressed.length > 0 || found.size >= PLACE_SUGGESTIONS_MAX) return [...found];

  // Beside a whole name, only a far larger town is worth a guess: Houston for Huston, Idaho.
  const toBeat = Math.max(0, ...whole.map(({ town }) => town.population));
  const similar = readings.filter(({ mayHaveTypos }) => mayHaveTypos).flatMap(similarNames);
  return [...new Set([...found, ...bestFirst(similar.filter(({ score }) => score > toBeat))])];
}

function indexTowns(towns: Town[]): TownIndex {
  const index: TownIndex = { byName: new SearchableMap(), byEnding: new SearchableMap() };
  for (const town of towns) {
    const words = wordsOf(town.name);
    for (const start of words.keys()) {
      // People leave out a leading "The", so "Woodlands" counts as the whole name of The Woodlands.
      const isWholeName = start === 0 || (start === 1 && words[0] === 'the');
      (isWholeName ? index.byName : index.byEnding).fetch(keyOf(words.slice(start).join(' ')), () => []).push(town);
    }
  }
  return index;
}

export function buildGazetteer(data: PlaceData): Gazetteer {
  const zips = SearchableMap.from<ZipCode>(data.zips.map((row) => [row.zip, row]));
  const towns = indexTowns(data.towns);
  const states: StateIndex = new SearchableMap();
  for (const [name, code] of Object.entries(data.states)) {
    states.set(wordsOf(name).join(''), code).set(code.toLowerCase(), code);
  }

  const findTowns = (text: string): PlaceSuggestion[] => {
    const name = text.replace(AREA_SUFFIX, '');
    if (wordsOf(name).length === 0) return [];
    const found = rankTowns(readingsOf(name, states), towns).slice(0, PLACE_SUGGESTIONS_MAX).map(townSuggestion);
    // A label typed with its area means that one town.
    const labeled = name === text ? undefined : found.find(({ label }) => keyOf(label) === keyOf(text));
    return labeled ? [labeled] : found;
  };

  const findZips = (digits: string): PlaceSuggestion[] =>
    [...zips.atPrefix(digits).values()]
      .sort((one, other) => Number(one.zip) - Number(other.zip))
      .slice(0, PLACE_SUGGESTIONS_MAX)
      .map(zipSuggestion);

  return (query) => {
    const text = query.normalize('NFKC').replace(COUNTRY_SUFFIX, '');
    const digits = TRAILING_ZIP.exec(text)?.[1] ?? /^\d+$/.exec(text)?.[0];
    const byZip = digits ? findZips(digits) : [];
    // An unknown or unfinished zip code after a town still finds the town.
    return byZip.length > 0 ? byZip : findTowns(text.replace(/[\d\s-]+$/, ''));
  };
}
