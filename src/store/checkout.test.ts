import { createFields } from '@/domain/testing/carts';

import { addItem, setBudget } from './cartThunks';
import { checkOutCart, deleteAllHistory, deletePurchase } from './historyThunks';
import { createReadFault, createSingleWriteFault, createWriteFault } from './testing/faultyStorage';
import {
  flushPromises,
  MONTH,
  runRetries,
  setUpStorageTests,
  startTestApp,
} from './testing/testApp';

setUpStorageTests();

const IN_CART = { prices: [100], purchaseTotals: [] };
const IN_HISTORY = { prices: [], purchaseTotals: [108] };
const WRITE_INDEXES = { marker: 0, purchase: 1, 'empty cart': 2 };

async function readOutcome(app) {
  return { prices: app.listPrices(), purchaseTotals: await app.listPurchaseTotals() };
}

/** Returns an app whose process ended during the checkout of a ¥100 item. */
async function crashCheckout(fault, writeName) {
  const app = await startTestApp(100);
  app.selectFault = createSingleWriteFault(fault, WRITE_INDEXES[writeName]);
  app.dispatch(checkOutCart());
  await flushPromises();
  return app;
}

test('checkout writes the marker, the purchase and the empty cart, in that order', async () => {
  const app = await startTestApp(100);
  await app.restart();
  await app.dispatch(checkOutCart());
  await flushPromises();
  const writtenKeys = app.storage.calls.filter(({ isWrite }) => isWrite).map(({ key }) => key);
  expect(writtenKeys).toEqual(['cart', `history.${MONTH}`, 'cart']);
});

test('checkout keeps the budget', async () => {
  const app = await startTestApp(100);
  app.dispatch(setBudget({ budgetYen: 3000, giftCertificates: null }));
  await app.dispatch(checkOutCart());
  expect(app.getState().cart).toMatchObject({ items: [], budgetYen: 3000, pendingCheckout: null });
});

test('two equal carts make two purchases', async () => {
  const app = await startTestApp(100);
  await app.dispatch(checkOutCart());
  await app.addPrices(100);
  await app.dispatch(checkOutCart());
  expect(await app.listPurchaseTotals()).toEqual([108, 108]);
});

test('a second checkout during the first records nothing', async () => {
  const app = await startTestApp(100);
  await Promise.all([app.dispatch(checkOutCart()), app.dispatch(checkOutCart())]);
  expect(await readOutcome(app)).toEqual(IN_HISTORY);
});

test('an empty cart is not recorded', async () => {
  const app = await startTestApp();
  await app.dispatch(checkOutCart());
  expect(await app.listPurchaseTotals()).toEqual([]);
});

test('the cart refuses changes during checkout', async () => {
  const app = await startTestApp(100);
  app.dispatch(checkOutCart());
  expect(app.dispatch(addItem(createFields(200), 'keypad')).refusal).toBe('checkoutInProgress');
});

test.each([
  ['crash', 'marker', IN_CART],
  ['crashAfterEffect', 'marker', IN_CART],
  ['crash', 'purchase', IN_CART],
  ['crashAfterEffect', 'purchase', IN_HISTORY],
  ['crash', 'empty cart', IN_HISTORY],
  ['crashAfterEffect', 'empty cart', IN_HISTORY],
])('%s at the %s write leaves the purchase once', async (fault, writeName, expectedOutcome) => {
  const app = await crashCheckout(fault, writeName);
  await app.restart();
  expect(await readOutcome(app)).toEqual(expectedOutcome);
  expect(app.getState().cart.pendingCheckout).toBeNull();
});

describe.each([
  // A marker write that fails once is retried at once.
  ['reject', 'marker', 'saved', IN_HISTORY],
  ['rejectAfterEffect', 'marker', 'saved', IN_HISTORY],
  ['reject', 'purchase', 'failed', IN_CART],
  ['rejectAfterEffect', 'purchase', 'saved', IN_HISTORY],
  ['reject', 'empty cart', 'saved', IN_HISTORY],
  ['rejectAfterEffect', 'empty cart', 'saved', IN_HISTORY],
])('%s at the %s write', (fault, writeName, expectedResult, expectedOutcome) => {
  async function failCheckout() {
    const app = await startTestApp(100);
    app.selectFault = createSingleWriteFault(fault, WRITE_INDEXES[writeName]);
    return { app, result: await app.dispatch(checkOutCart()) };
  }

  test(`reports ${expectedResult} and leaves the purchase once, also after a restart`, async () => {
    const { app, result } = await failCheckout();
    expect(result).toBe(expectedResult);
    expect(await readOutcome(app)).toEqual(expectedOutcome);
    await app.restart();
    expect(await readOutcome(app)).toEqual(expectedOutcome);
  });

  test('followed by another checkout records one purchase', async () => {
    const { app } = await failCheckout();
    await app.dispatch(checkOutCart());
    await app.restart();
    expect(await readOutcome(app)).toEqual(IN_HISTORY);
  });
});

test.each(['reject', 'rejectAfterEffect'])(
  '%s at every marker write keeps the cart and records nothing',
  async (fault) => {
    const app = await startTestApp(100);
    app.selectFault = createWriteFault(fault, 'cart');
    expect(await app.dispatch(checkOutCart())).toBe('failed');
    await app.restart();
    expect(await readOutcome(app)).toEqual(IN_CART);
  },
);

test('repeating a checkout whose write took effect but could not be confirmed records it once', async () => {
  const app = await startTestApp(100);
  app.selectFault = ({ key, isWrite }) => {
    if (!isWrite || key === 'cart') return null;
    app.selectFault = createReadFault('reject');
    return 'rejectAfterEffect';
  };
  expect(await app.dispatch(checkOutCart())).toBe('failed');
  await app.restart();
  await app.dispatch(checkOutCart());
  expect(await readOutcome(app)).toEqual(IN_HISTORY);
});

test('checkout does not record late-loaded items that the shopper has not seen', async () => {
  const app = await startTestApp(100);
  await app.restart(createReadFault('reject'));
  await app.addPrices(200);
  app.selectFault = () => null;
  expect(await app.dispatch(checkOutCart())).toBe('failed');
  expect(await readOutcome(app)).toEqual({ prices: [200, 100], purchaseTotals: [] });
});

describe('after a crash that follows the purchase write', () => {
  test('the cart is not restored while its month cannot be read', async () => {
    const app = await crashCheckout('crash', 'empty cart');
    await app.restart(createReadFault('reject', 'history'));
    await app.addPrices(200);
    await runRetries();
    await app.recoverStorage();
    expect(await readOutcome(app)).toEqual({ prices: [200], purchaseTotals: [108] });
  });

  test.each([
    ['the purchase', deletePurchase],
    ['all history', deleteAllHistory],
  ])('deleting %s does not restore the cart', async (_name, createDeletion) => {
    const app = await crashCheckout('crash', 'empty cart');
    await app.restart();
    await app.dispatch(createDeletion((await app.loadMonth()).purchases[0]));
    await app.restart();
    expect(await readOutcome(app)).toEqual({ prices: [], purchaseTotals: [] });
  });

  test('history can be deleted while the cart cannot be written', async () => {
    const app = await crashCheckout('crash', 'empty cart');
    await app.restart(createWriteFault('reject', 'cart'));
    expect(await app.dispatch(deleteAllHistory())).toBe('saved');
  });
});
