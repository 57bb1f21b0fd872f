// One ramp is often mapped twice, as a node and as a way. These rules decide which nearby features are one place.
import { AMENITIES, type Point } from '@paddling/contract';

import type { Shape } from './file';
import type { Description } from './tags';

export type Candidate = Shape & Description & { osmId: string; isTaggedPublic: boolean };

const SAME_RAMP_M = 25;
const METERS_PER_DEGREE = 111_195;
const STEPS = [-1, 0, 1];

// A flat map is exact enough between points this close.
function metersApart(one: Point, other: Point): number {
  const east = (one.lon - other.lon) * Math.cos((one.lat * Math.PI) / 180);
  return Math.hypot(one.lat - other.lat, east) * METERS_PER_DEGREE;
}

/** Points in squares of 0.001°. Up to 77° north a square is wider than SAME_RAMP_M, so nine squares hold every match. */
class Grid<Item extends Point> {
  private readonly squares = new Map<string, Item[]>();

  private square({ lat, lon }: Point, north = 0, east = 0): string {
    return `${Math.floor(lat * 1000) + north} ${Math.floor(lon * 1000) + east}`;
  }

  add(item: Item): void {
    this.squares.set(this.square(item), [...(this.squares.get(this.square(item)) ?? []), item]);
  }

  /** What lies within SAME_RAMP_M, nearest first. */
  near(point: Point): Item[] {
    return STEPS.flatMap((north) => STEPS.flatMap((east) => this.squares.get(this.square(point, north, east)) ?? []))
      .filter((item) => metersApart(item, point) <= SAME_RAMP_M)
      .sort((one, other) => metersApart(one, point) - metersApart(other, point));
  }
}

/** Often only one copy of a ramp says that it is private. Only a neighbor that is tagged as public is kept. */
export function dropCopiesOfClosed(candidates: Candidate[], closed: Shape[]): Candidate[] {
  const pointsOf = (shape: Shape): Point[] => [shape, ...shape.corners];
  const grid = new Grid();
  for (const point of closed.flatMap(pointsOf)) grid.add(point);
  const touchesClosed = (shape: Shape): boolean => pointsOf(shape).some((point) => grid.near(point).length > 0);
  return candidates.filter((candidate) => candidate.isTaggedPublic || !touchesClosed(candidate));
}

const statesUse = ({ putIn, takeOut }: Candidate): boolean => putIn || takeOut;

/** A take-out and a put-in that lie close together are usually the two ends of a portage, with a dam between them. */
function mayBeOnePlace(one: Candidate, other: Candidate): boolean {
  if (!statesUse(one) || !statesUse(other)) return true;
  if (one.putIn !== other.putIn || one.takeOut !== other.takeOut) return false;
  // Both ends of a two-way portage are tagged for both uses, so such a pair merges only if it is a node and a way.
  return !(one.putIn && one.takeOut) || one.osmId.startsWith('node') !== other.osmId.startsWith('node');
}

/** The order of the file changes nothing. A merged launch has the lowest of its IDs, which is a node's if it has one. */
export function mergeCopies(candidates: Candidate[]): Candidate[] {
  const byId = (one: Candidate, other: Candidate): number => (one.osmId < other.osmId ? -1 : 1);
  // Put-ins and take-outs go first, so that they keep their exact positions.
  const inOrder = candidates.toSorted((one, other) => +statesUse(other) - +statesUse(one) || byId(one, other));
  const grid = new Grid<Candidate>();
  const merged: Candidate[] = [];
  for (const candidate of inOrder) {
    const copy = grid.near(candidate).find((kept) => mayBeOnePlace(kept, candidate));
    if (copy) {
      if (candidate.osmId < copy.osmId) copy.osmId = candidate.osmId;
      copy.name ??= candidate.name;
      copy.waterType ??= candidate.waterType;
      copy.amenities = AMENITIES.filter((each) => copy.amenities.includes(each) || candidate.amenities.includes(each));
    } else {
      grid.add(candidate);
      merged.push(candidate);
    }
  }
  return merged.sort(byId);
}
