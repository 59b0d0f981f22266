import { expect, test } from '@playwright/test';

import { createSampleCart } from '../dev/samples/storedData';

import { createAppDriver } from './testing/appDriver';

const ORANGE = 'rgb(210, 98, 0)';
const RED = 'rgb(193, 18, 31)';

async function launchApp(page, options = {}, locale = 'en') {
  const app = createAppDriver(page, locale);
  await app.launch(options);
  return app;
}

test('a fresh install opens on the empty cart', async ({ page }) => {
  const app = await launchApp(page);
  await expect(app.getText('Add a price with the camera, voice or keypad.')).toBeVisible();
  await expect(app.getText('No budget')).toBeVisible();
  await expect(app.cartTotal).toHaveText('¥0');
});

test('the total turns orange and then red against the budget', async ({ page }) => {
  const app = await launchApp(page);
  await app.press('Budget');
  await app.fill('Budget, tax included', '１，０００円');
  await app.press('Save');
  await app.press('Keypad');
  await app.choose('Tax incl.');
  await app.addByKeypad('800');
  await expect(app.runningTotal).toHaveCSS('color', ORANGE);
  await app.addByKeypad('201');
  await app.press('Back');
  await expect(app.cartTotal).toHaveCSS('color', RED);
  await expect(app.getText('Over by ¥1')).toBeVisible();
});

test('a volume key adds the tag in view', async ({ page }) => {
  const app = await launchApp(page);
  await app.press('Scan');
  await app.showTag('taxIncluded');
  await app.pressVolumeKey();
  await app.press('Done');
  await expect(app.getRow(0)).toHaveAccessibleName(/^¥298 × 1, Tax incl\./);
});

test('holding the microphone and confirming adds the spoken item', async ({ page }) => {
  const app = await launchApp(page, { device: { transcripts: ['298円 3個'] } });
  await app.press('Voice');
  await app.waitUntilInteractive();
  await page.getByRole('switch', { name: 'Microphone' }).click({ delay: 900 });
  await expect(app.getText('Hold or tap to speak')).toBeVisible();
  await app.press('Add to cart');
  await expect(app.runningTotal).toHaveText('¥965');
});

test('editing the rate changes the total', async ({ page }) => {
  const app = await launchApp(page, { cart: createSampleCart([{ priceYen: 150, taxRate: 10 }]) });
  await app.getRow(0).click();
  await app.choose('8%');
  await app.press('Save');
  await expect(app.cartTotal).toHaveText('¥162');
});

test('a swipe deletes a row and Undo restores it', async ({ page }) => {
  const app = await launchApp(page, {
    cart: createSampleCart([{ priceYen: 100 }, { priceYen: 200 }]),
  });
  await app.dragRow(0, 200);
  await page.mouse.up();
  await expect(app.cartTotal).toHaveText('¥216');
  await app.press('Undo');
  await expect(app.cartTotal).toHaveText('¥324');
});

test('a short swipe neither deletes nor opens the row', async ({ page }) => {
  const app = await launchApp(page, { cart: createSampleCart([{ priceYen: 100 }]) });
  await app.dragRow(0, 30);
  await page.waitForTimeout(300);
  await page.mouse.up();
  await expect(app.getText('Delete')).toBeHidden();
  await expect(app.getRow(0)).toBeVisible();
});

test('the cart survives a reload', async ({ page }) => {
  const app = await launchApp(page);
  await app.press('Keypad');
  await app.addByKeypad('100');
  await page.reload();
  await expect(app.cartTotal).toHaveText('¥108');
});

test('a double tap on Keypad does not press the key that appears under it', async ({ page }) => {
  const app = await launchApp(page);
  await app.waitUntilInteractive();
  await page.getByRole('button', { name: 'Keypad' }).dblclick();
  await app.waitUntilInteractive();
  await expect(page.getByRole('button', { name: 'Add', exact: true })).toHaveCount(1);
  await expect(page.getByTestId('entry-amount')).toHaveText('¥0');
});

test('a sticker, a cart discount and a coupon give the register total', async ({ page }) => {
  const app = await launchApp(page);
  await app.press('Scan');
  await app.showTag('discountSticker');
  await app.press('Apply 20% off', 'checkbox');
  await app.press('Add to cart');
  await app.press('Done');
  await app.press('Keypad');
  await app.choose('10% other');
  await app.addByKeypad('398');
  await app.press('Back');
  await app.openMenuEntry(app.t('cartDiscount.title'));
  await app.choose('5%');
  await app.fill('Coupon amount', '50');
  await app.press('Add coupon');
  await app.press('Back');

  // 8%:  680 - 136 = 544; 544 - 28 = 516; 516 - 50 = 466; tax 37; 503.
  // 10%: 398 - 20 = 378; tax 37; 415.
  await expect(app.cartTotal).toHaveText('¥918');
});

test('a whole purchase works offline, with no request after load', async ({ page, context }) => {
  const app = await launchApp(page, {}, 'ja');
  await page.waitForLoadState('networkidle');
  const requestUrls = [];
  context.on('request', (request) => requestUrls.push(request.url()));
  await context.setOffline(true);

  await app.press('スキャン');
  await app.showTag('decimalPair');
  await app.pressVolumeKey();
  await app.press('完了');
  await app.press('音声');
  await app.speak('百円をふたつ');
  await app.press('カゴに追加');
  await app.press('電卓で入力');
  await app.addByKeypad('2');
  await app.press('戻る');
  await app.press('カゴを空にする');
  await app.press('記録して空にする');
  await app.press('買い物の記録');

  await expect(page.getByTestId('month-total')).toHaveText('¥540');
  expect(requestUrls).toEqual([]);
});

test('the notice for staff opens full screen in both languages', async ({ page }) => {
  const app = await launchApp(page);
  await app.openMenuEntry('About this app');
  await app.press('Show full screen');
  await expect(page.getByRole('heading')).toHaveText([
    /電卓です/,
    'This is a shopping calculator.',
  ]);
});
