import { expect } from '@playwright/test';

/** 9:10 am in Seattle and 12:10 pm in Indianapolis. */
export const MORNING = '2027-05-12T16:10:00Z';

export async function expectBadge(page, level, reason) {
  await expect(page.getByTestId('badge.level')).toHaveText(level);
  await expect(page.getByTestId('badge.reason')).toHaveText(reason);
}

export const CALM = ['Green', 'Wind up to 6 mph'];

export const settled = (page) => expect(page.getByTestId('home.refresh')).toHaveAttribute('aria-busy', 'false');

/** Stops the page's clock, so that nothing heals by itself before the test has acted. */
export async function holdClock(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 500);
}

/** Records each word that the badge ever shows, however briefly. Call it before opening the app. */
export async function watchBadge(page) {
  await page.addInitScript(() => {
    window.badgeWords = [];
    new MutationObserver(() => {
      const word = document.querySelector('[data-testid="badge.level"]')?.textContent;
      if (word && word !== window.badgeWords.at(-1)) window.badgeWords.push(word);
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });
  return () => page.evaluate(() => window.badgeWords);
}
