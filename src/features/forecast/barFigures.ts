const GAP = 3;
// A bar's margin and rounded corner leave a figure this much room on each side.
const SLACK = 2;

/**
 * Which bars get a figure on top. The tallest always does. A figure is left out where it would touch another,
 * or overhang a taller bar.
 */
export function barsWithFigures(heights: number[], barWidth: number, figureWidth: number): boolean[] {
  const barsApart = Math.ceil((figureWidth + GAP) / barWidth);
  const overhang = Math.ceil(((figureWidth - barWidth) / 2 - SLACK) / barWidth);
  const chosen: number[] = [];
  for (const [index, height] of [...heights.entries()].sort(([, a], [, b]) => b - a)) {
    const overhung = heights.slice(Math.max(0, index - overhang), index + overhang + 1);
    const isClear = chosen.every((other) => Math.abs(other - index) >= barsApart);
    if (isClear && overhung.every((other) => other <= height)) chosen.push(index);
  }
  return heights.map((_, index) => chosen.includes(index));
}
