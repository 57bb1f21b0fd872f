import type { Point } from '../../lib/geo/point';
import type { IconName } from '../../ui/Icon';

export type Pin = {
  id: string;
  point: Point;
  /** For a screen reader. */
  label: string;
  icon: IconName;
  /** Two short lines, drawn in place of the icon. */
  tag?: { title: string; detail: string };
  /** Set on a cluster: how many pins it stands for. */
  count?: number;
  onPress?: () => void;
};

export type MapProps = {
  label: string;
  /** With `radiusMi`, the area shown at first. Give the map a new `key` to move it. */
  center: Point;
  radiusMi: number;
  /** `search` rings the area searched, since nothing is known beyond it. `spot` is a close satellite view. */
  look: 'search' | 'spot';
  pins: Pin[];
  /** Lets the user drag the pin, or tap where it belongs. */
  onMove?: (point: Point) => void;
};

export type SurfaceProps = MapProps & { onCluster: (pins: Pin[]) => void };

/** The most room that a tag takes. */
export const TAG_SIZE = { width: 104, height: 56 };

/** The share of a map's width that its radius takes, which leaves room for pins at the edge. */
export const RADIUS_SHARE = 0.42;
