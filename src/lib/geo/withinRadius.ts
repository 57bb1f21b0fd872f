import { nearestFirst } from './nearest';
import type { Point } from './point';

export type Measured<T> = T & { distanceMi: number };

/** Nearest first. The server knows only a rounded point, so it sends a little more than was asked for. */
export function withinRadius<T extends Point>(items: T[], center: Point, radiusMi: number): Measured<T>[] {
  return nearestFirst(items, center, radiusMi).map((item) => ({ ...item, distanceMi: item.miles }));
}
