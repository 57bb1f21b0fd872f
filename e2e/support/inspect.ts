import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { DARK, LIGHT, TOUCH_SIZE } from '../../src/theme/tokens';

const CONTROLS = 'button, a, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox]';

const AXE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

const rgb = (hex) => `rgb(${[...Buffer.from(hex.slice(1), 'hex')].join(', ')})`;

function layoutFaults([controls, touchSize]) {
  const shown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true], [inert]');
  const name = (element) => element.getAttribute('aria-label') ?? element.textContent;
  const small = [...document.querySelectorAll(controls)].filter(shown).filter((element) => {
    const { width, height } = element.getBoundingClientRect();
    return Math.min(width, height) < touchSize - 0.5;
  });
  const scrollsSideways = (element) =>
    element !== null && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const clipped = [...document.querySelectorAll('[dir=auto]')].filter(shown).filter((element) => {
    const offScreen = element.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(element);
    return offScreen || element.scrollWidth > element.clientWidth + 1;
  });
  return [...small.map((e) => `too small: ${name(e)}`), ...clipped.map((e) => `clipped: ${name(e)}`)];
}

/** With SCREENSHOTS=1, leaves a picture in reports/screens. */
export async function screenshot(page, name) {
  if (process.env.SCREENSHOTS === '1') await page.screenshot({ path: `reports/screens/${name}.png` });
}

async function axeFaults(page, options) {
  // Loading axe costs more than running it, so a page loads it once.
  if (await page.evaluate(() => window.axe === undefined)) await page.evaluate(AXE);
  return page.evaluate(async (options) => {
    const { violations } = await window.axe.run({ ...options, resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
  }, options);
}

const LOOKS = [
  // Only the colors differ in the dark, so only axe's rules about color run twice.
  { colorScheme: 'dark', palette: DARK, axe: { runOnly: ['color-contrast', 'link-in-text-block'] } },
  { colorScheme: 'light', palette: LIGHT, axe: {} },
];

/** Checks the screen as it stands, light and dark: axe, touch size and clipped text. */
export async function inspect(page, name) {
  // A toast hides part of the screen, and has no contrast while it fades in.
  await expect(page.getByTestId('toast')).toHaveCount(0);
  // Home draws its rows a moment after the badge.
  if (await page.getByTestId('home.verify').isVisible()) await expect(page.getByTestId('sun.card')).toBeAttached();
  for (const { colorScheme, palette, axe } of LOOKS) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('main')).toHaveCSS('background-color', rgb(palette.page));
    await screenshot(page, `${name}.${colorScheme}`);
    expect(await axeFaults(page, axe), `${name}, ${colorScheme}`).toEqual([]);
  }
  expect(await page.evaluate(layoutFaults, [CONTROLS, TOUCH_SIZE]), name).toEqual([]);
}
