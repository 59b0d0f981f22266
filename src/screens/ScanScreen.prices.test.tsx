import {
  choose,
  chooseRate,
  createCartWithTotal,
  expectText,
  fill,
  getControl,
  getRateOption,
  getRunningTotal,
  getStoredItems,
  launchScan,
  press,
  pressCapture,
  queryControl,
  restartApp,
  save,
  showTag,
  t,
} from '@/testing';

import { createLine, SAMPLE_TAGS } from '../../dev/samples/tags';

const STICKER_CHIP = t('scan.applyDiscount', {
  discount: t('discount.percentBadge', { percent: 20 }),
});

/** Waits out the 600 ms rule in front of `tag`, captures it and returns the new item. */
async function captureTag(tag) {
  await showTag(tag, 3);
  await pressCapture();
  return (await getStoredItems())[0];
}

describe('rate and basis', () => {
  test('an unmarked price takes the default rate and the current tax mode', async () => {
    await launchScan({ settings: { defaultRate: 10 } });
    await showTag('unmarked');
    expectText(t('scan.basisUnknown'));
    await choose(t('tax.included'));
    expect(await captureTag('unmarked')).toMatchObject({ taxRate: 10, basis: 'included' });
  });

  test('a pair with decimals is stored as its base price', async () => {
    await launchScan({ settings: { defaultRate: 10, defaultBasis: 'included' } });
    const expectedItem = { priceYen: 298, basis: 'excluded', taxRate: 8 };
    expect(await captureTag('decimalPair')).toMatchObject(expectedItem);
  });

  test("a pair's rate is preselected, and the shopper can override it", async () => {
    await launchScan();
    await showTag('wholeYenPair');
    expect(getRateOption(10)).toBeChecked();
    await chooseRate(8);
    expect(await captureTag('wholeYenPair')).toMatchObject({ taxRate: 8 });
  });

  test('a rate chosen by hand lasts for unmarked tags until Scan closes', async () => {
    await launchScan();
    await chooseRate(10);
    expect(await captureTag('unmarked')).toMatchObject({ taxRate: 10 });
    expect(await captureTag('decimalPair')).toMatchObject({ taxRate: 8 });
    await press('Done');
    await press(t('cart.scan'));
    expect(await captureTag('unmarked')).toMatchObject({ priceYen: 158, taxRate: 8 });
  });

  test('a rate chosen for an unmarked tag yields to a pair with the same price', async () => {
    await launchScan();
    await showTag([createLine('298円', 70, 70, 72)]);
    await chooseRate(10);
    await showTag('none');
    expect(await captureTag('decimalPair')).toMatchObject({ priceYen: 298, taxRate: 8 });
  });

  test("the pair's second chip holds for later pairs until the cart is cleared", async () => {
    await launchScan();
    expect(await captureTag('wholeYenPair')).toMatchObject({ priceYen: 418, basis: 'included' });
    await press(t('scan.useOtherPrice', { amount: '¥380', basis: t('tax.excluded') }));

    await restartApp();
    await press(t('cart.scan'));
    expect(await captureTag('wholeYenPair')).toMatchObject({ priceYen: 380, basis: 'excluded' });

    await press('Done');
    await press('Clear cart');
    await press(t('cart.clearOnly'));
    await press(t('cart.scan'));
    expect(await captureTag('wholeYenPair')).toMatchObject({ priceYen: 418 });
  });

  test.each([
    ['2027-01-31', 1],
    ['2027-02-01', 8],
    ['2027-05-31', 8],
    ['2027-06-01', 1],
  ])('on %s a 1%% tag with the food rate at 8%% adds the rate %i', async (date, taxRate) => {
    await launchScan({ device: { date: `${date}T12:00:00+09:00` } });
    const expectedItem = { priceYen: 598, basis: 'excluded', taxRate };
    expect(await captureTag('onePercentPair')).toMatchObject(expectedItem);
  });
});

describe('discount chips', () => {
  test.each([
    ['discountSticker', 680],
    ['multiBuy', 59],
  ])('the offer on %s is not applied unasked', async (tag, priceYen) => {
    await launchScan();
    expect(await captureTag(tag)).toMatchObject({ priceYen, quantity: 1, discount: null });
    expect(getControl(/./, 'checkbox')).not.toBeChecked();
  });

  test('a tap applies the sticker', async () => {
    await launchScan();
    await showTag('discountSticker');
    await press(STICKER_CHIP, 'checkbox');
    await pressCapture();
    expect(getRunningTotal()).toHaveTextContent('¥587');
  });

  test('a tap applies the multi-buy with its number of units', async () => {
    await launchScan();
    await showTag('multiBuy');
    await press(/¥158/, 'checkbox');
    expect(await captureTag('multiBuy')).toMatchObject({
      quantity: 3,
      discount: { type: 'multiBuy', unitCount: 3, priceYen: 158 },
    });
  });

  test('an applied sticker does not apply another sticker on the same price', async () => {
    const otherTag = SAMPLE_TAGS.discountSticker.map((line) => ({
      ...line,
      text: line.text.replace('20%', '30%'),
    }));
    await launchScan();
    await showTag('discountSticker');
    await press(STICKER_CHIP, 'checkbox');
    expect(await captureTag(otherTag)).toMatchObject({ priceYen: 680, discount: null });
  });

  test('an applied sticker survives a moment out of view before the capture', async () => {
    await launchScan();
    await showTag('discountSticker');
    await press(STICKER_CHIP, 'checkbox');
    await showTag('none');
    expect(await captureTag('discountSticker')).toMatchObject({ discount: { percent: 20 } });
  });

  test('an applied sticker is not applied again after a capture of another tag', async () => {
    await launchScan();
    await showTag('discountSticker');
    await press(STICKER_CHIP, 'checkbox');
    await pressCapture();
    await captureTag('unmarked');
    expect(await captureTag('discountSticker')).toMatchObject({ priceYen: 680, discount: null });
  });
});

describe('the last item', () => {
  beforeEach(async () => {
    await launchScan({ cart: createCartWithTotal(1000) });
    await captureTag('taxIncluded');
  });

  test('+1 raises its quantity', async () => {
    await press(t('entry.addOne'));
    expect(await getStoredItems()).toMatchObject([{ quantity: 2 }, { quantity: 1 }]);
  });

  test('Undo removes only that item', async () => {
    await press(t('entry.undoLabel'));
    expect(getRunningTotal()).toHaveTextContent('¥1,000');
    expect(queryControl(t('entry.undoLabel'))).toBeNull();
  });

  test('takes a common sticker in two taps', async () => {
    await press(t('discount.title'));
    await choose(t('discount.half'));
    expect(getRunningTotal()).toHaveTextContent('¥1,149');
  });

  test('takes any other discount in Item edit', async () => {
    await press(t('discount.title'));
    await choose(t('discount.other'));
    await choose(t('discount.amount'));
    await fill(t('discount.amountField'), '98');
    await save();
    expect(getRunningTotal()).toHaveTextContent('¥1,200');
  });
});

test('a rate override does not return for a later tag with the same price', async () => {
  await launchScan();
  await showTag('decimalPair');
  await chooseRate(10);
  await showTag('unmarked', 3);
  expect(await captureTag('decimalPair')).toMatchObject({ priceYen: 298, taxRate: 8 });
});
