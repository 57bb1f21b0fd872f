const ABBREVIATIONS = new Map(
  Object.entries({
    st: 'saint',
    ste: 'sainte',
    ft: 'fort',
    mt: 'mount',
    lk: 'lake',
    bch: 'beach',
    hts: 'heights',
    spgs: 'springs',
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
  }),
);

const NICKNAMES = new Map(
  Object.entries({
    ny: 'newyork',
    nyc: 'newyork',
    newyorkcity: 'newyork',
    la: 'losangeles',
    sf: 'sanfrancisco',
    dc: 'washington',
    philly: 'philadelphia',
  }),
);

/** Lower-case words with no accents or punctuation. An apostrophe or ʻokina does not split a word. */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .replace(/[\p{M}'`‘’ʻʼ]/gu, '')
    .toLowerCase();
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Spaces are dropped, so that "La Crosse" and "Lacrosse" meet. */
export function keyOf(words: string[]): string {
  return words.map((word) => ABBREVIATIONS.get(word) ?? word).join('');
}

/** Every key that typed words may stand for: "st" may be short for Saint or the start of Stamford. */
export function keysFor(words: string[]): string[] {
  const typed = words.join('');
  const unfinished = keyOf(words.slice(0, -1)) + (words.at(-1) ?? '');
  const runTogether = keyOf(typed.split(/^(st|ft|mt)/));
  return [...new Set([keyOf(words), unfinished, runTogether, typed, NICKNAMES.get(typed) ?? typed])];
}
