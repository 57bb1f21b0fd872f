import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { DARK, LIGHT, TOUCH_SIZE } from '../../src/theme/tokens';

const CONTROLS = 'button, a, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox]';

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
  // What the icon font draws for a name that it does not have.
  const unknown = [...document.querySelectorAll('[dir=auto][aria-hidden]')].filter((icon) => icon.textContent === '?');
  return [
    ...unknown.map(() => 'unknown icon'),
    ...small.map((e) => `too small: ${name(e)}`),
    ...clipped.map((e) => `clipped: ${name(e)}`),
  ];
}

/** Checks the screen as it stands, light and dark, and leaves both pictures in reports/screens. */
export async function inspect(page, name) {
  // A toast hides part of the screen, and has no contrast while it fades in.
  await expect(page.getByTestId('toast')).toHaveCount(0);
  for (const [colorScheme, palette] of Object.entries({ dark: DARK, light: LIGHT })) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('main')).toHaveCSS('background-color', rgb(palette.page));
    await page.screenshot({ path: `reports/screens/${name}.${colorScheme}.png` });
    const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
    expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`))).toEqual([]);
  }
  expect(await page.evaluate(layoutFaults, [CONTROLS, TOUCH_SIZE])).toEqual([]);
}
