import { screen } from '@testing-library/react-native';

import {
  addFromCart,
  advanceTime,
  changeDevice,
  choose,
  createCartWithTotal,
  createLargeCart,
  createSampleCart,
  deleteRow,
  expectNoText,
  expectText,
  getCartTotal,
  getMetric,
  getRows,
  getStorageKeys,
  getStoredItems,
  getStoredValue,
  launchApp,
  press,
  queryControl,
  restartApp,
  swipeRow,
  t,
} from '@/testing';
import { LIGHT_THEME } from '@/theme';

const THREE_ITEMS = createSampleCart(
  [300, 200, 100].map((priceYen) => ({ priceYen, basis: 'included' })),
);

describe('budget state', () => {
  test.each([
    [799, 'text', null],
    [800, 'warning', '80%'],
    [1000, 'warning', '80%'],
    [1001, 'danger', 'Over'],
  ])('¥%i of ¥1,000 has the colour "%s" and the label %p', async (totalYen, role, label) => {
    await launchApp({ cart: createCartWithTotal(totalYen, { budgetYen: 1000 }) });
    expect(getCartTotal()).toHaveStyle({ color: LIGHT_THEME.colors[role] });
    if (label === null) expectNoText(/^(80%|Over)$/);
    else expectText(label);
  });

  test('the remainder includes tax in tax-excluded mode', async () => {
    const changes = { budgetYen: 1000, displayMode: 'excluded' };
    await launchApp({ cart: createSampleCart([{ priceYen: 100 }], changes) });
    expectText(t('total.remaining', { amount: '¥892' }));
  });
});

describe('tax toggle', () => {
  test('back-calculates an included row as "approx." and keeps the item and total', async () => {
    const cart = createCartWithTotal(298);
    await launchApp({ cart });
    expectNoText('approx.');
    await choose(t('tax.excluded'));
    expect(getRows()[0]).toHaveTextContent(/¥275approx\./);
    expect(getMetric(t('tax.beforeTax'))).toHaveTextContent(/¥275approx\./);
    expect(getCartTotal()).toHaveTextContent('¥298');
    expect(await getStoredItems()).toEqual(cart.items);
  });

  test('shows an excluded row exactly in both modes', async () => {
    await launchApp({ cart: createSampleCart([{ priceYen: 100, quantity: 2 }]) });
    expect(getRows()[0]).toHaveTextContent(/¥100 × 2.*8%¥216$/);
    await choose(t('tax.excluded'));
    expect(getRows()[0]).toHaveTextContent(/¥200$/);
    expectNoText('approx.');
  });
});

test('a line explains the difference between the rounded rows and the total', async () => {
  await launchApp({ cart: createSampleCart([{ priceYen: 98 }, { priceYen: 98 }]) });
  expect(getCartTotal()).toHaveTextContent('¥211');
  expectText(t('cart.rounding', { amount: '+¥1' }));
  await deleteRow(0);
  expectNoText(t('cart.rounding', { amount: '+¥1' }));
});

describe('deletion', () => {
  test('a swipe deletes the row, and Undo restores it at its index', async () => {
    await launchApp({ cart: THREE_ITEMS });
    await swipeRow('item-1');
    expect(getCartTotal()).toHaveTextContent('¥400');
    await press('Undo');
    expect(getRows()[1]).toBeEnabled();
    expect(await getStoredItems()).toEqual(THREE_ITEMS.items);
  });

  test('a short swipe keeps the row', async () => {
    await launchApp({ cart: THREE_ITEMS });
    await swipeRow('item-1', 30);
    expect(getRows()).toHaveLength(3);
    expect(getRows()[1]).toBeEnabled();
  });

  test('Undo expires after 5 s', async () => {
    await launchApp({ cart: THREE_ITEMS });
    await deleteRow(1);
    await advanceTime(4999);
    expect(queryControl('Undo')).toBeOnTheScreen();
    await advanceTime(1);
    expect(queryControl('Undo')).toBeNull();
  });

  test('a screen reader deletes a row with a labelled action', async () => {
    await launchApp({ cart: THREE_ITEMS });
    expect(getRows()[0]).toHaveProp('accessibilityActions', [{ name: 'delete', label: 'Delete' }]);
    await deleteRow(0);
    expect(getCartTotal()).toHaveTextContent('¥300');
  });

  test('Undo is refused when the cart holds 200 items again', async () => {
    await launchApp({ cart: createLargeCart(200) });
    await deleteRow(0);
    await addFromCart('5');
    await press('Undo');
    expectText(t('refusal.cartFull', { maxItemCount: 200 }));
    expect(await getStoredItems()).toHaveLength(200);
  });
});

describe('Clear cart', () => {
  const cart = createCartWithTotal(500, {
    budgetYen: 1000,
    cartDiscount: { numerator: 5, denominator: 100, scope: 'all' },
    coupons: [{ id: 'coupon', amountYen: 50, taxRate: 8 }],
    discountRounding: 'floor',
  });

  test('Cancel keeps the items', async () => {
    await launchApp({ cart });
    await press('Clear cart');
    await press(t('common.cancel'));
    expectNoText(t('cart.clearTitle'));
    expect(getRows()).toHaveLength(1);
  });

  test('removes items and discounts, and keeps the budget and the rounding', async () => {
    await launchApp({ cart });
    await press('Clear cart');
    await press(t('cart.clearOnly'));
    expectText(t('cart.empty'));
    expect(await getStoredValue('cart')).toMatchObject({
      budgetYen: 1000,
      cartDiscount: null,
      coupons: [],
      discountRounding: 'floor',
      displayMode: 'excluded',
    });
    expect(await getStorageKeys()).toEqual(['cart']);
  });

  test('drops an Undo of the old cart', async () => {
    await launchApp({ cart: THREE_ITEMS });
    await deleteRow(0);
    await press('Clear cart');
    await press(t('cart.clearOnly'));
    expect(queryControl('Undo')).toBeNull();
  });

  test('says that an empty cart is already empty', async () => {
    await launchApp();
    await press('Clear cart');
    expectText(t('cart.alreadyEmpty'));
  });
});

describe('what still fits', () => {
  test('is hidden below 80% of the budget', async () => {
    await launchApp({ cart: createCartWithTotal(799, { budgetYen: 1000 }) });
    expectNoText(t('total.stillFits'));
  });

  test('gives the highest price at each rate for the current basis', async () => {
    await launchApp({ cart: createCartWithTotal(800, { budgetYen: 1000 }) });
    expectText(/up to ¥200/);
    await choose(t('tax.excluded'));
    expectText(/^8%.*¥186/);
    expectText(/^10%.*¥182/);
  });

  test('is nothing at exactly the budget', async () => {
    await launchApp({ cart: createCartWithTotal(1000, { budgetYen: 1000 }) });
    expectText(t('total.nothingFits'));
  });
});

test.each([
  [1400, t('total.certificatesUnused', { amount: '¥100' }), '80%'],
  [1500, t('total.certificatesExact'), '80%'],
  [1620, t('total.certificatesCashDue', { amount: '¥120' }), 'Over'],
])('¥%i against 3 certificates of ¥500 shows "%s" and "%s"', async (totalYen, status, label) => {
  const giftCertificates = { faceValueYen: 500, count: 3 };
  await launchApp({ cart: createCartWithTotal(totalYen, { budgetYen: 1500, giftCertificates }) });
  expectText(status);
  expectText(label);
});

describe('food rate question', () => {
  const device = { date: '2027-04-01T09:00:00+09:00' };
  const question = t('foodRate.title', { rate: 1 });

  test.each([
    ['2027', 8, 1],
    ['2029', 1, 8],
  ])('appears at midnight in Japan on 1 April %s', async (year, foodTaxRate, newRate) => {
    await launchApp({ device: { date: `${year}-03-31T14:59:59Z` }, settings: { foodTaxRate } });
    expectNoText(t('foodRate.title', { rate: newRate }));
    await changeDevice({ date: `${year}-03-31T15:00:00Z` });
    await advanceTime(1000);
    expectText(t('foodRate.title', { rate: newRate }));
  });

  test('stays, and the rate stays 8%, until it is answered', async () => {
    await launchApp({ device });
    await addFromCart('50');
    await restartApp();
    expectText(question);
    expect(getCartTotal()).toHaveTextContent('¥54');
  });

  test.each([
    ['foodRate.switchTo', 1],
    ['foodRate.keep', 8],
  ])('%s sets the food rate to %i and ends the question', async (key, rate) => {
    await launchApp({ device });
    await press(t(key, { rate }));
    await restartApp();
    expectNoText(question);
    await addFromCart('5');
    expect(await getStoredItems()).toMatchObject([{ taxRate: rate }]);
  });
});

test('each of four quick deletions keeps its Undo', async () => {
  await launchApp({
    cart: createSampleCart([100, 200, 300, 400].map((priceYen) => ({ priceYen }))),
  });
  for (const index of [3, 2, 1, 0]) await deleteRow(index);
  expect(screen.getAllByRole('button', { name: t('common.undo') })).toHaveLength(4);
});
