import fc from 'fast-check';

import { decodeTile, encodeRuns, SEA, TILE, tileKey } from '../../../src/lib/shore/format';

const run = fc.tuple(fc.integer({ min: 0, max: SEA }), fc.oneof(fc.nat(70), fc.nat(TILE * TILE)));
const tile = fc.array(run, { maxLength: 60 }).map((runs) => {
  const cells = new Uint8Array(TILE * TILE);
  let start = 0;
  for (const [value, length] of runs) cells.fill(value, start, (start += length));
  return cells;
});

test('any tiles in a row read back as written, in printable ASCII', () => {
  const columns = [1, 11, 111];
  const property = fc.property(fc.tuple(tile, tile, tile), (tiles) => {
    const text = tiles.map((cells, index) => tileKey(columns[index]) + encodeRuns(cells)).join('');
    expect(text).toMatch(/^[ -~]+$/);
    expect(columns.map((column) => decodeTile(['', text], column, 1).join())).toEqual(tiles.map(String));
    expect([decodeTile(['', text], 2, 1), decodeTile(['', text], 1, 0), decodeTile([text], 1, -1)]).toEqual([
      null,
      null,
      null,
    ]);
  });
  fc.assert(property, { seed: 1, numRuns: 60 });
});
