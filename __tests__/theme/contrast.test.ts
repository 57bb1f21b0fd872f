import { DARK, LIGHT } from '../../src/theme/tokens';

const TONES = ['neutral', 'good', 'caution', 'danger'];

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

test("the measure agrees with WCAG's own examples", () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#767676', '#ffffff')).toBeCloseTo(4.54, 2);
});

describe.each(Object.entries({ light: LIGHT, dark: DARK }))('%s', (_name, palette) => {
  test.each(TONES)("the badge's word reaches 4.5:1 on a %s band", (tone) => {
    expect(contrast(palette[tone].onSolid, palette[tone].solid)).toBeGreaterThanOrEqual(4.5);
  });

  test('its reason and its cautions reach 7:1', () => {
    for (const ground of [palette.card, palette.caution.tint])
      expect(contrast(palette.text, ground)).toBeGreaterThanOrEqual(7);
  });

  test.each(TONES)('other text and the shape stand out on a %s card', (tone) => {
    const { ink, tint, solid, onSolid } = palette[tone];
    expect(contrast(palette.muted, tint)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(ink, tint)).toBeGreaterThanOrEqual(4.5);
    // The yellow triangle is drawn with an outline.
    expect(Math.max(contrast(solid, tint), tone === 'caution' ? contrast(onSolid, tint) : 0)).toBeGreaterThanOrEqual(3);
  });

  test('text reaches 4.5:1 on the page, on cards and on buttons', () => {
    for (const ground of [palette.page, palette.card]) {
      for (const ink of [palette.text, palette.muted, palette.primary, palette.danger.ink]) {
        expect(contrast(ink, ground)).toBeGreaterThanOrEqual(4.5);
      }
    }
    expect(contrast(palette.onPrimary, palette.primary)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(palette.danger.ink, palette.neutral.tint)).toBeGreaterThanOrEqual(4.5);
  });
});
