// Writes every screen state to screenshots/<language>-<phone>-<theme>/<state>.png.

import { test } from '@playwright/test';

import { LOCALES } from '@/domain/settings';

import { SCREEN_STATES } from './states';
import { createAppDriver } from './testing/appDriver';
import { emulatePhone, scaleText } from './testing/phones';

const SETTLE_DELAY_MS = 150;

for (const locale of LOCALES) {
  for (const phoneName of ['small', 'large'] as const) {
    for (const [stateName, reachState] of Object.entries(SCREEN_STATES)) {
      test(`${locale}-${phoneName} ${stateName}`, async ({ page }) => {
        const app = createAppDriver(page, locale);
        await emulatePhone(page, phoneName);
        await page.emulateMedia({ reducedMotion: 'reduce' });
        await reachState(app);
        await app.waitUntilInteractive();

        async function writeScreenshot(variantName: string) {
          await page.waitForTimeout(SETTLE_DELAY_MS);
          await page.screenshot({
            path: `screenshots/${locale}-${phoneName}-${variantName}/${stateName}.png`,
          });
        }

        await writeScreenshot('light');
        await page.emulateMedia({ colorScheme: 'dark' });
        await writeScreenshot('dark');
        await scaleText(page, 2);
        await writeScreenshot('text-200');
      });
    }
  }
}
