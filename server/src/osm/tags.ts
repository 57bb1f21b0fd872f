// What OpenStreetMap's tags mean for a launch.
import {
  AMENITIES,
  LAUNCH_NAME_MAX,
  LAUNCH_NAME_MIN,
  tidyLine,
  type Amenity,
  type WaterType,
} from '@paddling/contract';

import type { Tags } from './file';

export type Description = { name: string | undefined; amenities: Amenity[]; waterType: WaterType | undefined };

function valuesOf(tags: Tags, key: string): string[] {
  const value = tags[key];
  // GIS tools write a null or a blank for every tag that a feature lacks.
  if (value === undefined || value === null) return [];
  const parts = String(value).toLowerCase().split(';');
  return parts.map((part) => part.trim()).filter(Boolean);
}

function has(tags: Tags, key: string, ...wanted: string[]): boolean {
  return valuesOf(tags, key).some((value) => wanted.includes(value));
}

export function isLaunch(tags: Tags): boolean {
  return (
    has(tags, 'leisure', 'slipway') ||
    has(tags, 'waterway', 'access_point') ||
    ['canoe', 'whitewater'].some((key) => has(tags, key, 'put_in', 'egress', 'put_in_out'))
  );
}

export function isClosedToPaddlers(tags: Tags): boolean {
  return (
    has(tags, 'access', 'private', 'no', 'customers') ||
    has(tags, 'canoe', 'no', 'private') ||
    ['disused', 'abandoned'].some((key) => has(tags, key, 'yes'))
  );
}

const AMENITY_TESTS: Record<Amenity, (tags: Tags) => boolean> = {
  parking: (tags) => has(tags, 'amenity', 'parking'),
  restroom: (tags) => has(tags, 'toilets', 'yes'),
  ramp: (tags) => has(tags, 'leisure', 'slipway'),
  dock: (tags) => has(tags, 'man_made', 'pier'),
  rental: (tags) =>
    has(tags, 'amenity', 'boat_rental') || ['canoe_rental', 'kayak_rental'].some((key) => has(tags, key, 'yes')),
  fee: (tags) => valuesOf(tags, 'fee').some((value) => value !== 'no'),
};

export function describe(tags: Tags): Description {
  // Tidied again after the cut, which can leave a space or half an emoji.
  const name = tidyLine(tidyLine(String(tags.name ?? '')).slice(0, LAUNCH_NAME_MAX));
  return {
    name: name.length >= LAUNCH_NAME_MIN ? name : undefined,
    amenities: AMENITIES.filter((amenity) => AMENITY_TESTS[amenity](tags)),
    waterType: valuesOf(tags, 'whitewater').some((value) => value !== 'no') ? 'river' : undefined,
  };
}
