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

export type Description = {
  name: string | undefined;
  amenities: Amenity[];
  waterType: WaterType | undefined;
  putIn: boolean;
  takeOut: boolean;
};

// Any other value of `access` names a group, such as residents or employees, so it counts as closed.
const PUBLIC_ACCESS = ['yes', 'public', 'permissive', 'designated', 'official', 'permit', 'destination', 'seasonal'];
// `canoe` also says what a place is used for, so there the closed values are listed instead.
const CLOSED_TO_CANOES = ['no', 'private', 'customers', 'members', 'military', 'residents'];
const TAKE_OUT_SUFFIX = ' (take-out)';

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

const isSet = (tags: Tags, key: string): boolean => valuesOf(tags, key).some((value) => value !== 'no');

const isUsedFor = (tags: Tags, use: 'put_in' | 'egress'): boolean =>
  ['canoe', 'whitewater'].some((key) => has(tags, key, use, 'put_in_out'));

export function isLaunch(tags: Tags): boolean {
  return (
    has(tags, 'leisure', 'slipway') ||
    has(tags, 'waterway', 'access_point') ||
    isUsedFor(tags, 'put_in') ||
    isUsedFor(tags, 'egress')
  );
}

export function isTaggedPublic(tags: Tags): boolean {
  return has(tags, 'access', ...PUBLIC_ACCESS);
}

export function isClosedToPaddlers(tags: Tags): boolean {
  return (
    valuesOf(tags, 'access').some((value) => value !== 'unknown' && !PUBLIC_ACCESS.includes(value)) ||
    has(tags, 'canoe', ...CLOSED_TO_CANOES) ||
    ['private', 'military'].some((key) => isSet(tags, key)) ||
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
  fee: (tags) => isSet(tags, 'fee'),
};

// Tidied again after the cut, which can leave a space or half an emoji.
const cut = (text: string, length: number): string => tidyLine(tidyLine(text).slice(0, length));

export function describe(tags: Tags): Description {
  const name = cut(String(tags.name ?? ''), LAUNCH_NAME_MAX);
  return {
    name: name.length >= LAUNCH_NAME_MIN ? name : undefined,
    amenities: AMENITIES.filter((amenity) => AMENITY_TESTS[amenity](tags)),
    waterType: isSet(tags, 'whitewater') ? 'river' : undefined,
    putIn: isUsedFor(tags, 'put_in'),
    takeOut: isUsedFor(tags, 'egress'),
  };
}

/** A place that is only for getting out is often the last one above a dam or a rapid, so its name says so. */
export function nameOf({ name, amenities, putIn, takeOut }: Description): string {
  if (putIn || !takeOut) return name ?? (amenities.includes('ramp') ? 'Boat ramp' : 'Paddle launch');
  if (name === undefined) return 'Take-out';
  return /\btake[ -]?out/i.test(name) ? name : cut(name, LAUNCH_NAME_MAX - TAKE_OUT_SUFFIX.length) + TAKE_OUT_SUFFIX;
}
