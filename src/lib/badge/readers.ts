// Where each rule finds its value for an hour.
import type { Point } from '../geo/point';
import { estimateUv } from '../sun/uv';
import type { Span } from '../time/span';
import type { Forecast, LayerName } from '../weather/forecast';

/** One of NWS's grid cells. */
export type Cell = { side: 'land' | 'water'; forecast: Forecast };

export type Cells = {
  own: Cell;
  /** The cell across the shoreline. It supplies any layer that `own` lacks, and when near, its wind counts too. */
  otherSide: (Cell & { isNear: boolean }) | null;
};

export type Worse = 'higher' | 'lower';

/** `value` is null where the cell has no forecast for the hour. */
export type Reading = { side: Cell['side']; value: number | null };

export type Reader = {
  /** The layer that it reads, if it reads just one. */
  layer: LayerName | null;
  /** The hour's value, then the other side's if that must be checked too. Empty where the rule does not apply. */
  read: (hour: Span, place: Cells & { point: Point; solarNoon: number }, worse: Worse) => Reading[];
};

export function cellWith(layer: LayerName, { own, otherSide }: Cells): Cell {
  return own.forecast[layer].length === 0 && otherSide !== null ? otherSide : own;
}

/** The phone's own cell, and the other side's if it is near. */
export function nearCells({ own, otherSide }: Cells): Cell[] {
  return otherSide?.isNear ? [own, otherSide] : [own];
}

/** The worst value in an hour, or null unless the whole hour is forecast. */
export function readCell({ side, forecast }: Cell, layer: LayerName, hour: Span, worse: Worse = 'higher'): Reading {
  // The hottest loop in the app, so it makes one pass and calls nothing imported.
  const entries = forecast[layer].filter(({ start, end }) => start < hour.end && end > hour.start);
  const isCovered = entries.some(({ start, end }) => start <= hour.start && end >= hour.end);
  const worst = worse === 'higher' ? Math.max : Math.min;
  return { side, value: isCovered ? worst(...entries.map(({ value }) => value)) : null };
}

export function fromOwnCell(layer: LayerName): Reader {
  return { layer, read: (hour, cells, worse) => [readCell(cellWith(layer, cells), layer, hour, worse)] };
}

export function fromBothSides(layer: LayerName): Reader {
  return {
    layer,
    read: (hour, cells, worse) => {
      const near = nearCells(cells).filter(({ forecast }) => forecast[layer].length > 0);
      return [...new Set([cellWith(layer, cells), ...near])].map((cell) => readCell(cell, layer, hour, worse));
    },
  };
}

/** From the marine cell alone: a land cell gives a wave height of zero, even on the waterfront. */
export function fromWater(layer: LayerName): Reader {
  return {
    layer,
    read: (hour, { own, otherSide }, worse) =>
      [own, otherSide].flatMap((cell) => (cell?.side === 'water' ? readCell(cell, layer, hour, worse) : [])),
  };
}

/** The least cloud in the hour, which lets the most sun through. */
export function skyCover(hour: Span, cells: Cells): number | null {
  return readCell(cellWith('skyPct', cells), 'skyPct', hour, 'lower').value;
}

export const ESTIMATED_UV: Reader = {
  layer: null,
  read: (hour, place) => {
    const { side, forecast } = place.own;
    const highestSun = Math.max(hour.start, Math.min(hour.end, place.solarNoon));
    const sky = { skyPct: skyCover(hour, place), elevationKm: forecast.elevationKm };
    return [{ side, value: Math.round(estimateUv(highestSun, place.point, sky)) }];
  },
};
