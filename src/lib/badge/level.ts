export type Level = 'green' | 'yellow' | 'red';

const RANK = { green: 0, yellow: 1, red: 2 };

/** No verdict (null) is better than nothing, and nothing is better than it. */
export function isBetter(a: Level | null, b: Level | null): boolean {
  return a !== null && b !== null && RANK[a] < RANK[b];
}

export function worstLevel(levels: Level[]): Level {
  return levels.reduce((worst, level) => (isBetter(worst, level) ? level : worst), 'green');
}
