import {
  choose,
  chooseRate,
  createCartWithTotal,
  createSampleCart,
  expectHeading,
  expectText,
  fill,
  getCartTotal,
  getOption,
  getRunningTotal,
  getStoredValue,
  getSubtotal,
  goBack,
  launchApp,
  openMenuEntry,
  press,
  pressElement,
  t,
} from '@/testing';

const MIXED_CART = createSampleCart([{ priceYen: 206 }, { priceYen: 200, taxRate: 10 }]);

async function launchCartDiscounts(cart = MIXED_CART) {
  await launchApp({ cart });
  await press(t('cartDiscount.title'));
}

const chooseDiscount = (name) => pressElement(getOption(t('cartDiscount.section'), name));

async function addCoupon(text) {
  await fill(t('cartDiscount.couponAmount'), text);
  await press(t('cartDiscount.addCoupon'));
}

test('the menu opens the screen too', async () => {
  await launchApp();
  await openMenuEntry(t('cartDiscount.title'));
  expectHeading(t('cartDiscount.title'));
});

test('5% applies to all items, or to food only', async () => {
  await launchCartDiscounts();
  await chooseDiscount('5%');
  expect(getRunningTotal()).toHaveTextContent('¥419');
  await choose(t('cartDiscount.food'));
  expect(getRunningTotal()).toHaveTextContent('¥430');
});

test('the 3/103 member discount makes ¥206 of food ¥200', async () => {
  await launchCartDiscounts();
  await chooseDiscount('3/103');
  await goBack();
  expect(getSubtotal(8)).toHaveTextContent(/¥216$/);
  expect(getSubtotal(10)).toHaveTextContent(/¥220$/);
});

test('the rounding changes the amount taken off', async () => {
  await launchCartDiscounts(createCartWithTotal(198));
  await chooseDiscount(t('discount.other'));
  await fill(t('discount.percentField'), '３０');
  expect(getRunningTotal()).toHaveTextContent('¥138');
  await choose(t('cartDiscount.floor'));
  expect(getRunningTotal()).toHaveTextContent('¥139');
});

test.each(['0', '100'])('the percentage %s is refused and takes nothing off', async (text) => {
  await launchCartDiscounts();
  await chooseDiscount(t('discount.other'));
  await fill(t('discount.percentField'), text);
  expectText(t('refusal.percentOutOfRange', { maxPercent: 99 }));
  expect(getRunningTotal()).toHaveTextContent('¥442');
});

test('a coupon comes off its rate before tax, until it is removed', async () => {
  await launchCartDiscounts();
  await chooseRate(10);
  await addCoupon('５０円');
  expect(getRunningTotal()).toHaveTextContent('¥387');
  await press(t('cartDiscount.removeCoupon', { amount: '¥50' }));
  expect(getRunningTotal()).toHaveTextContent('¥442');
});

test('a coupon above its subtotal stops at ¥0', async () => {
  await launchCartDiscounts();
  await addCoupon('1,000');
  await goBack();
  expect(getSubtotal(8)).toHaveTextContent(/¥0$/);
  expect(getCartTotal()).toHaveTextContent('¥220');
});

test('a coupon of zero is refused', async () => {
  await launchCartDiscounts();
  await addCoupon('0');
  expectText(t('refusal.priceOutOfRange', { maxPrice: '¥9,999,999' }));
  expect(await getStoredValue('cart')).toMatchObject({ coupons: [] });
});

test('going back with a coupon that was typed but not added asks first', async () => {
  await launchCartDiscounts();
  await fill(t('cartDiscount.couponAmount'), '50');
  await goBack();
  expectHeading(t('unsaved.title'));
});
