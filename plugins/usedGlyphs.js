const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const GLYPH_MAP = 'glyphmaps/MaterialCommunityIcons.json';

/**
 * The icon font's table of 7,000 names is a quarter of a megabyte of bytecode. This writes a copy that holds only the
 * names quoted in `src`, so an icon's name must be written out whole.
 * @param {string} root
 * @returns {string} The copy's path.
 */
function writeUsedGlyphs(root) {
  const all = require(`@expo/vector-icons/build/vendor/react-native-vector-icons/${GLYPH_MAP}`);
  const quoted = new Set(
    readdirSync(path.join(root, 'src'), { recursive: true, encoding: 'utf8' })
      .filter((name) => /\.tsx?$/.test(name))
      .flatMap(
        (name) => readFileSync(path.join(root, 'src', name), 'utf8').match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? [],
      ),
  );
  const file = path.join(root, '.cache', 'glyphs.json');
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(Object.fromEntries(Object.entries(all).filter(([name]) => quoted.has(name)))));
  return file;
}

module.exports = { GLYPH_MAP, writeUsedGlyphs };
