/** What each short form may stand for. In a town's listed name it stands for the first. */
const ABBREVIATIONS = new Map(
  Object.entries({
    bch: ['beach'],
    ck: ['creek'],
    crk: ['creek'],
    ctr: ['center'],
    cty: ['city'],
    fls: ['falls'],
    ft: ['fort'],
    gr: ['grand', 'great', 'grove'],
    hbr: ['harbor'],
    hgts: ['heights'],
    hts: ['heights'],
    isl: ['island', 'isle'],
    jct: ['junction'],
    lk: ['lake'],
    lks: ['lakes'],
    mt: ['mount', 'mountain'],
    mtn: ['mountain'],
    pk: ['park'],
    pt: ['point', 'port'],
    rpds: ['rapids'],
    spg: ['spring'],
    spgs: ['springs'],
    st: ['saint'],
    sta: ['station', 'santa'],
    ste: ['sainte'],
    twp: ['township'],
    vlg: ['village'],
    vly: ['valley'],
    n: ['north', 'new'],
    no: ['north'],
    s: ['south'],
    so: ['south'],
    e: ['east'],
    w: ['west'],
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
    kc: 'kansascity',
    okc: 'oklahomacity',
    slc: 'saltlakecity',
    nola: 'neworleans',
    philly: 'philadelphia',
    vegas: 'lasvegas',
  }),
);

// Each abbreviation multiplies the spellings, so a query made of nothing else needs a limit.
const SPELLINGS_MAX = 16;

/** Lower-case words with no accents or punctuation. An apostrophe or ʻokina does not split a word. */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .replace(/[\p{M}'`‘’ʻʼ]/gu, '')
    .toLowerCase();
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The key that a listed name is found under. It has no spaces, so "La Crosse" and "Lacrosse" share one. */
export function keyOf(name: string): string {
  return wordsOf(name)
    .map((word) => ABBREVIATIONS.get(word)?.[0] ?? word)
    .join('');
}

/** Every key that typed words may stand for, likeliest first: "st" may be short for Saint or the start of Stamford. */
export function keysFor(words: string[]): string[] {
  let keys = [''];
  for (const word of words) {
    const meanings = [...(ABBREVIATIONS.get(word) ?? []), word];
    keys = keys.flatMap((start) => meanings.map((meaning) => start + meaning)).slice(0, SPELLINGS_MAX);
  }
  const typed = words.join('');
  const runTogether = keyOf(typed.replace(/^(st|ft|mt)/, '$1 '));
  return [...new Set([...keys, runTogether, NICKNAMES.get(typed) ?? typed])];
}

/** How many wrong, missing or extra letters a key may have. Two swapped letters count as two. */
export function typosAllowed(key: string): number {
  if (key.length < 4 || /\d/.test(key)) return 0;
  return key.length === 4 ? 1 : 2;
}
