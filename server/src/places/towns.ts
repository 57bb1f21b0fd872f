// Joins the cities file and the zip code file into one list of towns. Like source.ts, it is left out of the packed server.
import { countyAt, milesBetween, type Position } from './counties';
import { keyOf } from './spelling';

type Listed = Position & { name: string; state: string };
export type City = Listed & { population: number };
export type ZipCode = Listed & { zip: string };
/** `area` tells a town from others of its name in its state. It is null when there are none. */
export type Town = City & { area: string | null };

// Towns known only from their zip code are smaller than any in the cities file.
const UNLISTED_POPULATION = 500;
// A rural zip code's center can lie this far from its town.
const ZIP_REACH_MI = 25;
// The cities file lists some towns twice, a little apart.
const SAME_TOWN_MI = 6;

const nameInState = ({ name, state }: Listed): string => `${keyOf(name)} ${state}`;

function leastBy<Item>(items: Item[], measure: (item: Item) => number): Item | undefined {
  return items.map((item) => ({ item, size: measure(item) })).sort((one, other) => one.size - other.size)[0]?.item;
}

/** The town that these zip codes serve: the nearest of the cities, or else a new one at the most central zip code. */
function postalTown(cities: City[], zips: ZipCode[]): City | undefined {
  const milesToZips = (city: City): number => Math.min(...zips.map((zip) => milesBetween(city, zip)));
  const nearest = leastBy(cities, milesToZips);
  if (nearest && milesToZips(nearest) <= ZIP_REACH_MI) return nearest;
  const central = leastBy(zips, (zip) => zips.reduce((miles, other) => miles + milesBetween(zip, other), 0));
  if (central === undefined) return undefined;
  // The cities file has the better spelling: Mayagüez, Coeur d'Alene.
  const { name, state } = nearest ?? central;
  return { name, state, lat: central.lat, lon: central.lon, population: UNLISTED_POPULATION };
}

/** "northern", for a town that lies more north of `other` than east or west of it. */
function sideOf(town: Position, other: Position): string {
  if (Math.abs(town.lat - other.lat) > Math.abs(town.lon - other.lon))
    return town.lat > other.lat ? 'northern' : 'southern';
  return town.lon > other.lon ? 'eastern' : 'western';
}

/** The towns of one name in one state: the post office's, then the others from the largest down. */
function namesakes(cities: City[], zips: ZipCode[]): Town[] {
  const bySize = cities.toSorted((one, other) => other.population - one.population);
  const postal = postalTown(bySize, zips);
  const towns = (postal ? [postal, ...bySize] : bySize).filter(
    (town, index, all) => !all.slice(0, index).some((earlier) => milesBetween(earlier, town) <= SAME_TOWN_MI),
  );
  const located = towns.map((town) => ({ town, county: towns.length > 1 ? countyAt(town) : null }));
  return located.map(({ town, county }, index) => {
    const twin = located.find((other) => other.town !== town && other.county === county);
    // Suggestions are ranked by population, so the first takes the largest in order to stay first.
    const { population } = index === 0 ? (bySize[0] ?? town) : town;
    return {
      ...town,
      population: Math.max(population, UNLISTED_POPULATION),
      area: twin ? `${sideOf(town, twin.town)} ${county}` : county,
    };
  });
}

/** Every town, and the zip codes with their towns' names spelled as the towns spell them. */
export function joinTowns(cities: City[], zips: ZipCode[]): { towns: Town[]; zips: ZipCode[] } {
  const groups = new Map<string, { cities: City[]; zips: ZipCode[] }>();
  const groupOf = (row: Listed): { cities: City[]; zips: ZipCode[] } => {
    const key = nameInState(row);
    const group = groups.get(key) ?? { cities: [], zips: [] };
    groups.set(key, group);
    return group;
  };
  for (const city of cities) groupOf(city).cities.push(city);
  for (const zip of zips) groupOf(zip).zips.push(zip);

  const joined = [...groups.values()].map((group) => {
    const towns = namesakes(group.cities, group.zips);
    return { towns, zips: group.zips.map((zip) => ({ ...zip, name: towns[0]?.name ?? zip.name })) };
  });
  return { towns: joined.flatMap((group) => group.towns), zips: joined.flatMap((group) => group.zips) };
}
