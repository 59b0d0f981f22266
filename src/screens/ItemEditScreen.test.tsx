import { screen } from '@testing-library/react-native';

import {
  choose,
  chooseRate,
  createCartNearTotalLimit,
  createCartWithTotal,
  createSampleCart,
  expectHeading,
  expectText,
  fill,
  getCartTotal,
  getControl,
  getMetric,
  getRows,
  getStoredItems,
  goBack,
  launchApp,
  openRow,
  press,
  save,
  t,
  toggle,
} from '@/testing';

const CART = createSampleCart([{ priceYen: 100, quantity: 3 }]);
const PRICE_LIMIT = t('refusal.priceOutOfRange', { maxPrice: '¥9,999,999' });
const PERCENT_LIMIT = t('refusal.percentOutOfRange', { maxPercent: 99 });

async function launchItemEdit(cart = CART) {
  await launchApp({ cart });
  await openRow(0);
}

async function enterDiscount(type, fieldTexts) {
  await choose(t('discount.other'));
  await choose(t(`discount.${type}`));
  for (const [name, text] of Object.entries(fieldTexts)) await fill(t(`discount.${name}`), text);
}

async function expectRefusedSave(message, cart = CART) {
  await save();
  expectText(message);
  expectHeading(t('itemEdit.title'));
  expect(await getStoredItems()).toEqual(cart.items);
}

test('Save stores every field', async () => {
  await launchItemEdit();
  await fill(t('itemEdit.price'), '250');
  await fill(t('itemEdit.label'), 'Soap');
  await press(t('common.increase', { name: t('itemEdit.quantity') }));
  await chooseRate(10);
  await choose(t('tax.included'));
  await save();
  expect(getCartTotal()).toHaveTextContent('¥1,000');
  expect(await getStoredItems()).toMatchObject([
    { priceYen: 250, label: 'Soap', quantity: 4, taxRate: 10, basis: 'included' },
  ]);
});

test.each(['１９８０', '¥1,980', '￥１，９８０円'])('the price %s is ¥1,980', async (text) => {
  await launchItemEdit();
  await fill(t('itemEdit.price'), text);
  await save();
  expectText('¥1,980 × 3');
});

test.each(['%{amount} $& <b>', 'あ'.repeat(40)])('the label %s shows as typed', async (label) => {
  await launchItemEdit();
  await fill(t('itemEdit.label'), label);
  await save();
  expectText(label);
  expect(getRows()[0].props.accessibilityLabel).toContain(label);
});

test.each([
  [1, 'common.decrease'],
  [99, 'common.increase'],
])('the quantity stepper stops at %i', async (quantity, key) => {
  await launchItemEdit(createSampleCart([{ priceYen: 100, quantity }]));
  expect(getControl(t(key, { name: t('itemEdit.quantity') }))).toBeDisabled();
});

test('a non-taxable item gets a subtotal of its own', async () => {
  await launchItemEdit();
  await choose(t('tax.nonTaxable'));
  await save();
  expect(getMetric(t('tax.nonTaxable'))).toHaveTextContent(/¥300$/);
});

test('Delete returns to Cart with Undo, also after an unsaved change', async () => {
  await launchItemEdit();
  await fill(t('itemEdit.price'), '5');
  await press('Delete');
  expect(getCartTotal()).toHaveTextContent('¥0');
  await press('Undo');
  expect(await getStoredItems()).toEqual(CART.items);
});

describe('discounts', () => {
  test.each([
    ['percent', { percentField: '15' }, '¥275', t('discount.percentBadge', { percent: 15 })],
    ['amount', { amountField: '50円' }, '¥162', t('discount.amountBadge', { amount: '¥50' })],
    [
      'multiBuy',
      { unitCountField: '2', groupPriceField: '150' },
      '¥270',
      t('discount.multiBuyBadge', { count: 2, amount: '¥150' }),
    ],
  ])('%s %j gives %s and a badge', async (type, fieldTexts, total, badge) => {
    await launchItemEdit();
    await enterDiscount(type, fieldTexts);
    await save();
    expect(getCartTotal()).toHaveTextContent(total);
    expectText(badge);
  });

  test('Cart shows the amount saved', async () => {
    await launchItemEdit(createCartWithTotal(500));
    await choose('30%');
    await save();
    expectText(t('cart.saved', { amount: '¥150' }));
  });

  test('an item can be exempted from the cart discount', async () => {
    const cartDiscount = { numerator: 5, denominator: 100, scope: 'all' };
    await launchItemEdit(createCartWithTotal(200, { cartDiscount }));
    await toggle(t('itemEdit.exempt'));
    await save();
    expect(getCartTotal()).toHaveTextContent('¥200');
  });
});

describe('refusals', () => {
  test.each([
    ['price', '', t('refusal.empty')],
    ['price', '0', PRICE_LIMIT],
    ['price', '10,000,000', PRICE_LIMIT],
    ['price', '1.5', t('refusal.notAWholeNumber')],
    ['price', 'abc', t('refusal.notANumber')],
    ['label', 'a'.repeat(41), t('refusal.labelTooLong', { maxLabelLength: 40 })],
  ])('the %s "%s" leaves the cart unchanged', async (field, text, message) => {
    await launchItemEdit();
    await fill(t(`itemEdit.${field}`), text);
    await expectRefusedSave(message);
  });

  test.each([
    ['percent', { percentField: '0' }, PERCENT_LIMIT],
    ['percent', { percentField: '100' }, PERCENT_LIMIT],
    ['amount', { amountField: '101' }, t('refusal.discountAbovePrice')],
    ['multiBuy', { unitCountField: '3', groupPriceField: '301' }, t('refusal.multiBuyNotCheaper')],
  ])('the discount %s %j leaves the cart unchanged', async (type, fieldTexts, message) => {
    await launchItemEdit();
    await enterDiscount(type, fieldTexts);
    await expectRefusedSave(message);
  });

  test("a price below the item's yen discount leaves the cart unchanged", async () => {
    const cart = createSampleCart([{ priceYen: 100, discount: { type: 'amount', amountYen: 50 } }]);
    await launchItemEdit(cart);
    await fill(t('itemEdit.price'), '49');
    await expectRefusedSave(t('refusal.discountAbovePrice'), cart);
  });

  test('a total over ¥999,999,999 leaves the cart unchanged', async () => {
    const cart = createCartNearTotalLimit();
    await launchItemEdit(cart);
    await choose(t('tax.excluded'));
    await expectRefusedSave(t('refusal.totalTooLarge', { maxTotal: '¥999,999,999' }), cart);
  });
});

describe('going back', () => {
  test('without a change asks nothing', async () => {
    await launchItemEdit();
    await goBack();
    expect(getCartTotal()).toBeOnTheScreen();
  });

  test('and keeping on editing preserves the typed text', async () => {
    await launchItemEdit();
    await fill(t('itemEdit.price'), '250');
    await goBack();
    await press(t('unsaved.keepEditing'));
    expect(screen.getByLabelText(t('itemEdit.price'))).toHaveDisplayValue('250');
  });

  test('and discarding leaves the cart unchanged', async () => {
    await launchItemEdit();
    await fill(t('itemEdit.price'), '250');
    await goBack();
    await press(t('unsaved.discard'));
    expect(getCartTotal()).toHaveTextContent('¥324');
  });
});

test('a multi-buy that the quantity does not reach names the quantity that it needs', async () => {
  const discount = { type: 'multiBuy', unitCount: 3, priceYen: 158 };
  await launchApp({ cart: createSampleCart([{ priceYen: 59, discount }]) });
  await openRow(0);
  expectText(t('discount.multiBuyUnmet', { count: 3 }));
});
