import { screen } from '@testing-library/react-native';

import { TRANSLATORS } from '@/i18n/translate';
import {
  addByKeypad,
  addFromCart,
  choose,
  chooseRate,
  createCartWithTotal,
  createSampleCart,
  expectHeading,
  expectNoText,
  expectText,
  fill,
  getCartTotal,
  getOutput,
  getRows,
  getStorageKeys,
  getStoredItems,
  getSubtotal,
  goBack,
  launchApp,
  launchBudget,
  launchKeypad,
  launchScan,
  launchVoice,
  openMenuEntry,
  openRow,
  press,
  pressCapture,
  pressVolumeKey,
  restartApp,
  save,
  showTag,
  speak,
  t,
} from '@/testing';
import { LIGHT_THEME } from '@/theme';

const { text: BLACK, warning: ORANGE, danger: RED } = LIGHT_THEME.colors;

test('1. a fresh install shows the empty state, ¥0 and "No budget"', async () => {
  await launchApp();
  expectText('Add a price with the camera, voice or keypad.');
  expect(getCartTotal()).toHaveTextContent('¥0');
  expectText('No budget');
});

test('2. ¥100 by keypad with the defaults, 8% excluded, totals ¥108', async () => {
  await launchApp();
  await addFromCart('100');
  expect(getCartTotal()).toHaveTextContent('¥108');
});

test('3. ¥100 at 8% and ¥200 at 10% give subtotals of ¥108 and ¥220, and ¥328', async () => {
  await launchKeypad();
  await addByKeypad('100');
  await chooseRate(10);
  await addByKeypad('200');
  await goBack();
  expect(getSubtotal(8)).toHaveTextContent(/¥108$/);
  expect(getSubtotal(10)).toHaveTextContent(/¥220$/);
  expect(getCartTotal()).toHaveTextContent('¥328');
});

test('4. against ¥1,000 the total is black at ¥740, orange at ¥800 and red at ¥1,001', async () => {
  await launchBudget();
  await fill(t('budget.amount'), '1000');
  await save();
  await choose(t('tax.included'));

  await addFromCart('740');
  expect(getCartTotal()).toHaveStyle({ color: BLACK });
  await addFromCart('60');
  expect(getCartTotal()).toHaveTextContent('¥800');
  expect(getCartTotal()).toHaveStyle({ color: ORANGE });
  await addFromCart('201');
  expect(getCartTotal()).toHaveStyle({ color: RED });
  expectText('Over by ¥1');
});

test('5. a total of exactly the budget is orange, not red', async () => {
  await launchApp({ cart: createCartWithTotal(1000, { budgetYen: 1000 }) });
  expect(getCartTotal()).toHaveStyle({ color: ORANGE });
  expectNoText(/Over/);
});

test('6. a volume key on "298円（税込）" adds one included item and stores nothing else', async () => {
  await launchScan();
  await showTag('taxIncluded');
  await pressVolumeKey();
  expect(await getStoredItems()).toMatchObject([
    { priceYen: 298, quantity: 1, basis: 'included', source: 'camera' },
  ]);
  expect(await getStorageKeys()).toEqual(['cart']);
  expect(getOutput().vibrations).toEqual(['confirmation']);
});

test('7. a capture with no price in view shows "No price found" and adds nothing', async () => {
  await launchScan({ cart: createCartWithTotal(500) });
  await showTag('noPrice');
  await pressCapture();
  expectText('No price found');
  expect(await getStoredItems()).toHaveLength(1);
});

test('8. saying "298円 3個" and confirming adds ¥298 × 3', async () => {
  await launchVoice();
  await speak('298円 3個');
  expect(await getStoredItems()).toEqual([]);
  await press(t('common.addToBasket'));
  expect(await getStoredItems()).toMatchObject([{ priceYen: 298, quantity: 3, source: 'voice' }]);
  await goBack();
  expectText('¥298 × 3');
});

test('9. without the camera permission Scan explains it, and Keypad still adds', async () => {
  await launchScan({ device: { cameraPermission: 'denied' } });
  expectText(t('scan.deniedMessage'));
  await press('Open settings');
  expect(getOutput().openSettingsCount).toBe(1);
  await goBack();
  await addFromCart('100');
  expect(getRows()).toHaveLength(1);
});

test('10. offline, 3 items and the budget survive a restart and all screens work', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
  await launchBudget();
  await fill(t('budget.amount'), '5000');
  await save();
  await press(t('cart.keypad'));
  for (const digits of ['25', '50', '75']) await addByKeypad(digits);

  await restartApp();
  expect(getRows()).toHaveLength(3);
  expect(getCartTotal()).toHaveTextContent('¥162');
  expectText(t('total.budget', { amount: '¥5,000' }));

  await press(t('cart.scan'));
  expectText(t('scan.searching'));
  await press('Done');
  const screenOpeners = {
    [t('voice.title')]: () => press(t('cart.voice')),
    [t('keypad.title')]: () => press(t('cart.keypad')),
    [t('budget.title')]: () => press(t('cart.budget')),
    [t('itemEdit.title')]: () => openRow(0),
    [t('settings.title')]: () => openMenuEntry(t('settings.title')),
    [t('about.title')]: () => openMenuEntry(t('about.title')),
  };
  for (const [title, openScreen] of Object.entries(screenOpeners)) {
    await openScreen();
    expectHeading(title);
    await goBack();
  }
  expect(fetchSpy).not.toHaveBeenCalled();
  fetchSpy.mockRestore();
});

test('11. editing a ¥150 item from 10% to 8% moves the subtotals and the total', async () => {
  await launchApp({ cart: createSampleCart([{ priceYen: 150, taxRate: 10 }]) });
  expect(getSubtotal(10)).toHaveTextContent(/¥165$/);
  await openRow(0);
  await chooseRate(8);
  await save();
  expect(getSubtotal(8)).toHaveTextContent(/¥162$/);
  expect(getSubtotal(10)).toHaveTextContent(/¥0$/);
  expect(getCartTotal()).toHaveTextContent('¥162');
});

test('12. About shows the notice in both languages on a screen of its own', async () => {
  await launchApp();
  await openMenuEntry('About this app');
  await press(t('about.fullScreen'));
  for (const translate of [TRANSLATORS.ja, TRANSLATORS.en]) {
    expectText(translate('about.noticeTitle'));
    expectText(translate('about.noticeMessage'));
  }
  expect(screen.getAllByRole('button')).toHaveLength(1);
  await press(t('common.close'));
  expectHeading('About this app');
});
