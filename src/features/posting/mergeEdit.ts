type Values = Record<string, unknown>;

const TEXT_FIELDS = ['name', 'notes', 'description'];

/**
 * Carries an edit made on the `base` version of a post over to its `latest` version. A field that the user changed keeps
 * their value. `replacedTexts` is what the latest version says in the text fields that both changed.
 */
export function mergeEdit(base: Values, edited: Values, latest: Values): { values: Values; replacedTexts: string[] } {
  const differs = (one: Values, other: Values, name: string): boolean => String(one[name]) !== String(other[name]);
  const changed = Object.keys(edited).filter((name) => differs(edited, base, name));
  // One version's latitude with the other's longitude would be a spot that nobody chose.
  if (changed.includes('lat') || changed.includes('lon')) changed.push('lat', 'lon');
  const clashing = changed.filter((name) => differs(latest, base, name) && differs(latest, edited, name));
  return {
    values: { ...latest, ...Object.fromEntries(changed.map((name) => [name, edited[name]])) },
    replacedTexts: clashing.filter((name) => TEXT_FIELDS.includes(name)).map((name) => String(latest[name])),
  };
}
