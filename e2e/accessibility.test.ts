import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { SCREEN_STATES } from './states';
import { createAppDriver } from './testing/appDriver';
import { emulatePhone, scaleText } from './testing/phones';

const MIN_TARGET_SIZE = 48;

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function findSmallTargets(minSize) {
  const selector = '[role=button], [role=radio], [role=switch], [role=checkbox], input';
  return [...document.querySelectorAll(selector)]
    .filter(
      (element) =>
        element.checkVisibility() && Math.min(element.offsetWidth, element.offsetHeight) < minSize,
    )
    .map((element) => element.ariaLabel);
}

/** Returns the texts that are wider than their box or reach past the side of the window. */
function findOverflowingTexts() {
  return [...document.querySelectorAll('[dir]:not(input)')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-disabled=true]'))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < 0 || right > window.innerWidth || element.scrollWidth > element.clientWidth + 1;
    })
    .map((element) => element.textContent);
}

// English on the small phone is the tightest layout.
for (const [stateName, reachState] of Object.entries(SCREEN_STATES)) {
  test(`${stateName} is accessible on a small phone`, async ({ page }) => {
    const app = createAppDriver(page, 'en');
    await emulatePhone(page, 'small');
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await reachState(app);
    await app.waitUntilInteractive();

    expect
      .soft(await page.evaluate(findSmallTargets, MIN_TARGET_SIZE), 'small targets')
      .toEqual([]);
    expect.soft(await findSeriousViolations(page), 'axe violations').toEqual([]);
    await scaleText(page, 2);
    expect.soft(await page.evaluate(findOverflowingTexts), 'overflow at 200% text').toEqual([]);
  });
}
