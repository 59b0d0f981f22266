import { screen } from '@testing-library/react-native';

import { createPurchase } from '@/domain/history/purchase';
import {
  changeDevice,
  choose,
  createCartWithTotal,
  createSampleCart,
  expectHeading,
  expectNoText,
  expectText,
  fill,
  getControl,
  getOption,
  getRows,
  getStorageKeys,
  getStoredValue,
  getSubtotal,
  goBack,
  launchApp,
  launchBudget,
  launchHistory,
  openMenuEntry,
  press,
  pressElement,
  recordPurchase,
  restartApp,
  save,
  t,
} from '@/testing';

function createRecord(date, totalYen) {
  return createPurchase(createCartWithTotal(totalYen), date, `${date}T18:00:00`);
}

const history = {
  '2027-01': [createRecord('2027-01-08', 2000), createRecord('2027-01-03', 1000)],
  '2026-12': [createRecord('2026-12-24', 7000)],
  '2026-10': [createRecord('2026-10-01', 400)],
};

const getMonthTotal = () => screen.getByTestId('month-total');
const openPurchase = (amount) => press(new RegExp(`${amount}$`));

describe('recording', () => {
  const cart = createSampleCart([{ priceYen: 100 }, { priceYen: 200, taxRate: 10 }], {
    budgetYen: 1000,
  });

  test('a fresh History says how to record and that records stay on the phone', async () => {
    await launchHistory();
    expectText(t('history.emptyMessage'));
    expectText(t('history.privacy'));
  });

  test('empties the cart, keeps the budget and adds the purchase to this month', async () => {
    await launchHistory({ cart, history });
    await goBack();
    await recordPurchase();
    expect(getRows()).toHaveLength(0);
    expectText(t('total.budget', { amount: '¥1,000' }));
    await press(t('history.title'));
    expect(getMonthTotal()).toHaveTextContent('¥3,328');
  });

  test('a failed write keeps the cart and says so, and a second attempt records once', async () => {
    await launchApp({ cart, device: { failsWrites: true } });
    await recordPurchase();
    expectText(t('cart.recordFailed'));
    expect(getRows()).toHaveLength(2);

    await changeDevice({ failsWrites: false });
    await recordPurchase();
    expect((await getStoredValue('history.2027-01')).purchases).toHaveLength(1);
  });

  test('a record keeps its rows and subtotals after the food rate changes', async () => {
    await launchApp({ cart });
    await recordPurchase();
    await openMenuEntry(t('settings.title'));
    await pressElement(getOption(t('settings.foodRate'), '1%'));

    await restartApp();
    await press(t('history.title'));
    await openPurchase('¥328');
    expect(getSubtotal(8)).toHaveTextContent(/¥108$/);
    expect(getSubtotal(10)).toHaveTextContent(/¥220$/);
    expectText('¥100 × 1');
  });
});

describe('months', () => {
  test('the arrows move between the earliest month and this one', async () => {
    await launchHistory({ history });
    expect(getControl(t('history.nextMonth'))).toBeDisabled();
    await press(t('history.previousMonth'));
    expect(getMonthTotal()).toHaveTextContent('¥7,000');
    await press(t('history.previousMonth'));
    expectText(t('history.emptyMonth'));
    await press(t('history.previousMonth'));
    expect(getControl(t('history.previousMonth'))).toBeDisabled();
  });

  test('the chart has six months, and a bar selects its month', async () => {
    await launchHistory({ history });
    expect(screen.getAllByRole('radio')).toHaveLength(6);
    await choose('October 2026, ¥400');
    expect(getMonthTotal()).toHaveTextContent('¥400');
  });

  test('one corrupt month leaves the others readable', async () => {
    await launchHistory({ history, rawStorage: { 'history.2027-01': '{"purchases":' } });
    expectText(t('history.unreadable'));
    await press(t('history.previousMonth'));
    expect(getMonthTotal()).toHaveTextContent('¥7,000');
  });

  test('a failed read offers a retry', async () => {
    await launchApp({ history });
    await changeDevice({ failsReads: true });
    await press(t('history.title'));
    expectText(t('history.readFailed'));
    await changeDevice({ failsReads: false });
    await press(t('common.retry'));
    expect(getMonthTotal()).toHaveTextContent('¥3,000');
  });
});

describe('monthly budget', () => {
  test('shows the remainder', async () => {
    await launchHistory({ history });
    await press(t('history.noMonthlyBudget'));
    await fill(t('history.monthlyBudget'), '３０，０００');
    await save();
    expectText(t('total.remaining', { amount: '¥27,000' }));
  });

  test("Budget offers this month's remainder as a preset", async () => {
    await launchBudget({ history, settings: { monthlyBudgetYen: 30_000 } });
    await press("This month's remainder");
    await save();
    expectText(t('total.budget', { amount: '¥27,000' }));
  });

  test('Budget offers no preset when nothing remains', async () => {
    await launchBudget({ history, settings: { monthlyBudgetYen: 3000 } });
    expectNoText("This month's remainder");
  });
});

describe('a purchase', () => {
  beforeEach(async () => {
    await launchHistory({ history });
    await openPurchase('¥2,000');
  });

  test('can be corrected to the amount paid', async () => {
    await press(t('purchase.correct'));
    await fill(t('purchase.paid'), '1,980円');
    await save();
    expectText(t('purchase.calculated', { amount: '¥2,000' }));
    await goBack();
    expect(getMonthTotal()).toHaveTextContent('¥2,980');
  });

  test('keeps the form open when its correction cannot be written', async () => {
    await press(t('purchase.correct'));
    await fill(t('purchase.paid'), '1980');
    await changeDevice({ failsWrites: true });
    await save();
    expectText(t('history.failed'));
    expect(screen.getByLabelText(t('purchase.paid'))).toHaveDisplayValue('1980');
  });

  test('can be deleted, and restored with Undo', async () => {
    await press('Delete');
    expect(getMonthTotal()).toHaveTextContent('¥1,000');
    await press('Undo');
    expect(getMonthTotal()).toHaveTextContent('¥3,000');
    expect((await getStoredValue('history.2027-01')).purchases).toEqual(history['2027-01']);
  });
});

describe('deleting all history', () => {
  beforeEach(async () => {
    await launchHistory({ history, cart: createCartWithTotal(500) });
    await press(t('history.deleteAll'));
  });

  test('can be cancelled', async () => {
    await press(t('common.cancel'));
    expect(getMonthTotal()).toHaveTextContent('¥3,000');
  });

  test('removes every month and keeps the cart', async () => {
    await press('Delete');
    expectHeading(t('history.emptyTitle'));
    expect(await getStorageKeys()).toEqual(['cart']);
  });
});

test('recording into an unreadable month tells the shopper', async () => {
  await launchApp({ cart: createCartWithTotal(500), rawStorage: { 'history.2027-01': '{' } });
  await recordPurchase();
  expectText(t('storage.monthReplaced'));
});
