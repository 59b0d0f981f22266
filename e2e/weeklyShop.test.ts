import { expect, test } from '@playwright/test';

import { LOCALES } from '@/domain/settings';

import { createLine } from '../dev/samples/tags';

import { createAppDriver } from './testing/appDriver';

const SCANNED_FOOD_PRICES = [198, 258, 98, 398, 138, 598, 218, 328, 158, 478, 118, 268, 178, 698];
const SPOKEN_FOOD_PRICES = [128, 248, 88, 358, 168, 298, 108, 448];
const TYPED_HOUSEHOLD_PRICES = [398, 278, 798, 148, 548, 1280, 328, 5];

function createTag(priceYen) {
  const includedText = (priceYen * 1.08).toFixed(2);
  return [
    createLine(`${priceYen}円`, 80, 50, 70),
    createLine(`(税込${includedText}円)`, 130, 140, 20),
  ];
}

for (const locale of LOCALES) {
  test(`a 30-item shop in ${locale} is recorded with the register's total`, async ({ page }) => {
    const app = createAppDriver(page, locale);
    const { t } = app;
    await app.launch();

    await app.press(t('cart.scan'));
    for (const priceYen of SCANNED_FOOD_PRICES) {
      await app.changeDevice({ tagLines: createTag(priceYen) });
      await expect(page.getByTestId('entry-amount')).toHaveText(`¥${priceYen}`);
      // A key within 600 ms of the previous one is ignored.
      await page.waitForTimeout(600);
      await app.pressVolumeKey();
    }
    await app.press(t('common.done'));

    await app.press(t('cart.voice'));
    for (const priceYen of SPOKEN_FOOD_PRICES) {
      await app.speak(locale === 'ja' ? `${priceYen}円` : `${priceYen} yen`);
      await app.press(t('common.addToBasket'));
    }

    await app.press(t('common.useKeypad'));
    await app.choose(t('tax.standardRate'));
    for (const priceYen of TYPED_HOUSEHOLD_PRICES) await app.addByKeypad(String(priceYen));
    await app.press(t('common.back'));

    await app.press(t('cart.clearLabel'));
    await app.press(t('cart.recordAndClear'));
    await app.press(t('history.title'));

    // Food: 4,132 + 1,844 = 5,976, tax 478. Household: 3,783, tax 378.
    await expect(page.getByTestId('month-total')).toHaveText('¥10,615');
  });
}
