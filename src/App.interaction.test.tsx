import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';

import { ItemSummary } from '@/components/ItemSummary';
import {
  addByKeypad,
  advanceTime,
  app,
  createCartWithTotal,
  createLargeCart,
  deleteRow,
  expectHeading,
  fill,
  getCartTotal,
  getOutput,
  getStoredItems,
  getStoredValue,
  goBack,
  launchApp,
  launchBudget,
  launchHistory,
  launchKeypad,
  launchScan,
  launchVoice,
  openRow,
  press,
  pressTwice,
  save,
  showTag,
  speak,
  t,
  typeDigits,
} from '@/testing';

// Each render of a `CartRow` renders one `ItemSummary`, so the calls of this spy count rows.
jest.mock('@/components/ItemSummary', () => {
  const actual = jest.requireActual('@/components/ItemSummary');
  return { ...actual, ItemSummary: jest.fn(actual.ItemSummary) };
});

describe('announcements', () => {
  test.each([
    ['the new total', null, `${t('total.short')} ¥800`],
    ['the warning state', 1000, t('total.warningState')],
    ['the excess over the budget', 799, 'Over by ¥1'],
  ])('an add announces %s', async (_name, budgetYen, expectedText) => {
    await launchKeypad({ cart: createCartWithTotal(799, { budgetYen }) });
    await addByKeypad('1');
    expect(getOutput().announcements).toEqual([expect.stringContaining(expectedText)]);
  });

  test('a toast is announced', async () => {
    await launchApp({ cart: createCartWithTotal(500) });
    await deleteRow(0);
    expect(getOutput().announcements).toContain(t('cart.deleted', { amount: '¥500' }));
  });

  test('a refusal is announced', async () => {
    await launchBudget();
    await save();
    expect(getOutput().announcements).toEqual([t('refusal.empty')]);
  });
});

describe('a double tap', () => {
  test('on Add adds one item on Keypad', async () => {
    await launchKeypad();
    await typeDigits('5');
    await pressTwice(t('keypad.add'));
    expect(await getStoredItems()).toHaveLength(1);
  });

  test('on Add adds one item on Scan', async () => {
    await launchScan();
    await showTag('taxIncluded');
    await pressTwice(t('common.addToBasket'));
    expect(await getStoredItems()).toHaveLength(1);
  });

  test('on Add adds one item on Voice', async () => {
    await launchVoice();
    await speak('298円');
    await pressTwice(t('common.addToBasket'));
    expect(await getStoredItems()).toHaveLength(1);
  });

  test('on a navigation button opens one screen', async () => {
    await launchApp();
    await pressTwice(t('cart.keypad'));
    await goBack();
    expect(getCartTotal()).toBeOnTheScreen();
  });

  test.each(['common.back', 'common.save'])('on %s closes one screen', async (key) => {
    await launchHistory({ settings: { monthlyBudgetYen: 30_000 } });
    await press(t('history.monthlyBudgetAmount', { amount: '¥30,000' }));
    await pressTwice(t(key));
    expectHeading(t('history.title'));
  });

  test('on "Record and clear" records one purchase and reports no failure', async () => {
    await launchApp({ cart: createCartWithTotal(500) });
    await press(t('cart.clearLabel'));
    await pressTwice(t('cart.recordAndClear'));
    expect((await getStoredValue('history.2027-01')).purchases).toHaveLength(1);
    expect(getOutput().announcements).not.toContain(t('cart.recordFailed'));
  });

  test('cannot reach the screen that the first tap opened', async () => {
    await launchApp();
    await press(t('cart.keypad'));
    expect(screen.getByTestId('double-tap-guard')).toBeOnTheScreen();
    await advanceTime(300);
    expect(screen.queryByTestId('double-tap-guard')).toBeNull();
  });
});

describe.each([
  ['on', true],
  ['off', false],
])('with reduced motion %s', (_name, isReduced) => {
  beforeEach(async () => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(isReduced);
    await launchApp();
  });

  test(`the menu ${isReduced ? 'appears at once' : 'slides in'}`, async () => {
    const timingSpy = jest.spyOn(Animated, 'timing');
    await press(t('cart.menu'));
    const durations = timingSpy.mock.calls.map(([, config]) => config.duration);
    timingSpy.mockRestore();
    expect(Math.max(...durations) === 0).toBe(isReduced);
  });

  test(`screens have ${isReduced ? 'no' : 'the default'} transition`, () => {
    const stackAnimation = isReduced ? 'none' : 'default';
    expect(screen.UNSAFE_queryAllByProps({ stackAnimation })).not.toHaveLength(0);
  });
});

describe('render counts', () => {
  /** Returns the IDs of the items whose rows rendered during `action`, once per render. */
  async function listRenderedRows(action) {
    jest.mocked(ItemSummary).mockClear();
    await action();
    return jest.mocked(ItemSummary).mock.calls.map(([{ item }]) => item.id);
  }

  test('adding the 200th item renders only its row', async () => {
    await launchKeypad({ cart: createLargeCart(199) });
    const itemIds = await listRenderedRows(() => addByKeypad('5'));
    expect(itemIds).toEqual([(await getStoredItems())[0].id]);
  });

  test('editing one of 200 items renders only its row', async () => {
    await launchApp({ cart: createLargeCart(200) });
    await openRow(2);
    await fill(t('itemEdit.price'), '500');
    expect(await listRenderedRows(save)).toEqual(['item-2']);
  });

  test('deleting one of 200 items renders no other row again', async () => {
    const mountedIds = await listRenderedRows(() => launchApp({ cart: createLargeCart(200) }));
    const itemIds = await listRenderedRows(() => deleteRow(0));
    expect(await getStoredItems()).toHaveLength(199);
    expect(itemIds.filter((id) => mountedIds.includes(id))).toEqual([]);
  });

  test.each(['decimalPair', 'noPrice'])('further frames of %s render nothing', async (tag) => {
    await launchScan();
    await showTag(tag);
    const { commitCount } = app;
    await advanceTime(3000);
    expect(app.commitCount).toBe(commitCount);
  });
});
