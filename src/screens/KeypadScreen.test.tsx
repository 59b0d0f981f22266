import {
  addByKeypad,
  addFromCart,
  choose,
  chooseRate,
  createCartNearTotalLimit,
  createCartWithTotal,
  createLargeCart,
  createSampleCart,
  expectText,
  fill,
  getRunningTotal,
  getStoredItems,
  goBack,
  launchKeypad,
  press,
  queryEntryAmount,
  t,
  toggle,
  typeDigits,
} from '@/testing';

const PRICE_LIMIT = t('refusal.priceOutOfRange', { maxPrice: '¥9,999,999' });

const pressAdd = () => press(t('keypad.add'));

test('Add stays on the keypad for the next price, and the newest item is first', async () => {
  await launchKeypad();
  await addByKeypad('50');
  expect(queryEntryAmount()).toHaveTextContent('¥0');
  await addByKeypad('25');
  expect(getRunningTotal()).toHaveTextContent('¥81');
  expect(await getStoredItems()).toMatchObject([{ priceYen: 25 }, { priceYen: 50 }]);
});

test('00 and backspace edit the price', async () => {
  await launchKeypad();
  await typeDigits('12');
  await press(t('keypad.backspace'));
  await press('00');
  expect(queryEntryAmount()).toHaveTextContent('¥100');
});

test('the quantity key multiplies the price, in the previewed total too', async () => {
  await launchKeypad();
  await typeDigits('93');
  await toggle(t('keypad.quantityLabel'));
  await typeDigits('3');
  expectText(t('total.afterAdding', { amount: '¥301' }));
  await pressAdd();
  expect(await getStoredItems()).toMatchObject([{ priceYen: 93, quantity: 3 }]);
});

test('the preview says when the price would exceed the budget', async () => {
  await launchKeypad({ cart: createCartWithTotal(1000, { budgetYen: 1000 }) });
  await typeDigits('1');
  expectText(t('total.afterAddingOver', { amount: '¥1,001' }));
});

test('a rate chosen by hand lasts until the screen closes', async () => {
  await launchKeypad();
  await chooseRate(10);
  await addByKeypad('1');
  await addByKeypad('2');
  await goBack();
  await addFromCart('3');
  expect((await getStoredItems()).map((item) => item.taxRate)).toEqual([8, 10, 10]);
});

test('a sticker takes two taps and applies to one item', async () => {
  await launchKeypad();
  await press(t('discount.title'));
  await choose('20%');
  await addByKeypad('50');
  await addByKeypad('5');
  expect(await getStoredItems()).toMatchObject([{ discount: null }, { discount: { percent: 20 } }]);
});

test('Undo removes the last item', async () => {
  await launchKeypad({ cart: createCartWithTotal(500) });
  await addByKeypad('5');
  await press(t('entry.undoLabel'));
  expect(getRunningTotal()).toHaveTextContent('¥500');
});

describe('refusals', () => {
  test.each([
    ['no price', createSampleCart([]), '', t('keypad.prompt')],
    ['zero', createSampleCart([]), '0', PRICE_LIMIT],
    ['¥10,000,000', createSampleCart([]), '10000000', PRICE_LIMIT],
    ['a 201st item', createLargeCart(200), '5', t('refusal.cartFull', { maxItemCount: 200 })],
    [
      'a total of ¥1,000,000,000',
      createCartNearTotalLimit(),
      '100',
      t('refusal.totalTooLarge', { maxTotal: '¥999,999,999' }),
    ],
  ])('%s gets a message and leaves the cart unchanged', async (_name, cart, digits, message) => {
    await launchKeypad({ cart });
    await addByKeypad(digits);
    expectText(message);
    expect(await getStoredItems()).toEqual(cart.items);
  });

  test('a total of exactly ¥999,999,999 is accepted', async () => {
    await launchKeypad({ cart: createCartNearTotalLimit() });
    await addByKeypad('99');
    expect(getRunningTotal()).toHaveTextContent('¥999,999,999');
  });

  test.each(['0', '100'])('the quantity %s is refused', async (quantityDigits) => {
    await launchKeypad();
    await typeDigits('5');
    await toggle(t('keypad.quantityLabel'));
    await addByKeypad(quantityDigits);
    expectText(t('refusal.quantityOutOfRange', { maxQuantity: 99 }));
    expect(await getStoredItems()).toEqual([]);
  });

  test('a price below a yen discount that was chosen first is refused', async () => {
    await launchKeypad();
    await press(t('discount.title'));
    await choose(t('discount.other'));
    await choose(t('discount.amount'));
    await fill(t('discount.amountField'), '50');
    await press(t('discount.apply'));
    await addByKeypad('49');
    expectText(t('refusal.discountAbovePrice'));
    expect(await getStoredItems()).toEqual([]);
  });
});

test('going back from the discount form keeps the entered price', async () => {
  await launchKeypad();
  await typeDigits('680');
  await press(t('discount.title'));
  await goBack();
  expect(queryEntryAmount()).toHaveTextContent('¥680');
});
