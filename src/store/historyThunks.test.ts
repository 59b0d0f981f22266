import { addMonths } from '@/domain/history/months';
import { createPurchase } from '@/domain/history/purchase';
import { createCart, createFields } from '@/domain/testing/carts';

import {
  deleteAllHistory,
  deletePurchase,
  listStoredMonths,
  loadMonths,
  savePurchase,
} from './historyThunks';
import { serializeValue } from './persistence/storedValue';
import {
  createReadFault,
  createSingleWriteFault,
  createWriteFault,
  readBackups,
  readEntries,
  writeEntries,
} from './testing/faultyStorage';
import { MONTH, runRetries, setUpStorageTests, startTestApp } from './testing/testApp';

setUpStorageTests();

const MONTH_KEY = `history.${MONTH}`;

function createPurchaseOf(totalYen, month = MONTH) {
  const cart = createCart([createFields(totalYen, { basis: 'included' })]);
  return createPurchase(cart, `purchase-${totalYen}`, `${month}-05T18:00:00`);
}

async function startWithPurchases(...purchases) {
  const app = await startTestApp();
  for (const purchase of purchases) await app.dispatch(savePurchase(purchase));
  await app.restart();
  return app;
}

describe('reading', () => {
  test('startup makes the same storage calls with no history and with ten years', async () => {
    const app = await startTestApp(100);
    await app.restart();
    const callsWithoutHistory = app.storage.calls;
    for (let index = 0; index < 120; index++) {
      const month = addMonths(MONTH, -index);
      await writeEntries({
        [`history.${month}`]: serializeValue({ purchases: [createPurchaseOf(1, month)] }),
      });
    }
    await app.restart();
    expect(app.storage.calls).toEqual(callsWithoutHistory);
    expect(app.storage.calls.map(({ key }) => key)).toEqual(['settings', 'cart']);
  });

  test('only the requested months are read, once', async () => {
    const app = await startWithPurchases(createPurchaseOf(1), createPurchaseOf(2, '2026-12'));
    await app.loadMonth();
    await app.loadMonth();
    expect(app.storage.calls.map(({ key }) => key)).toEqual(['settings', 'cart', MONTH_KEY]);
  });

  test('one corrupt month leaves the others readable', async () => {
    const app = await startWithPurchases(createPurchaseOf(1, '2026-12'));
    await writeEntries({ [MONTH_KEY]: '{"purch' });
    await app.dispatch(loadMonths(['2026-12', MONTH]));
    expect(app.getState().history.records).toEqual({
      '2026-12': { purchases: [createPurchaseOf(1, '2026-12')], problem: null },
      [MONTH]: { purchases: [], problem: 'unreadable' },
    });
  });

  test('a month whose read failed is read again', async () => {
    const app = await startWithPurchases(createPurchaseOf(1));
    app.selectFault = createReadFault('reject');
    expect((await app.loadMonth()).problem).toBe('readFailed');
    await app.recoverStorage();
    expect(await app.listPurchaseTotals()).toEqual([1]);
  });

  test('the month list is in order and has no backups', async () => {
    const app = await startWithPurchases(createPurchaseOf(1), createPurchaseOf(2, '2026-12'));
    await writeEntries({ 'history.2026-11.backup.a': '{' });
    await app.dispatch(listStoredMonths());
    expect(app.getState().history.storedMonths).toEqual(['2026-12', MONTH]);
  });
});

describe('saving', () => {
  test('concurrent changes of a month are both kept', async () => {
    const app = await startTestApp();
    app.selectFault = createSingleWriteFault('slow', 0);
    app.dispatch(savePurchase(createPurchaseOf(1)));
    app.dispatch(savePurchase(createPurchaseOf(2)));
    await runRetries();
    await app.restart();
    expect(await app.listPurchaseTotals()).toEqual([2, 1]);
  });

  test('a month that cannot be read is not overwritten', async () => {
    const app = await startWithPurchases(createPurchaseOf(1));
    app.selectFault = createReadFault('reject');
    expect(await app.dispatch(savePurchase(createPurchaseOf(2)))).toBe('failed');
    await app.restart();
    expect(await app.listPurchaseTotals()).toEqual([1]);
  });

  test.each(['{"purch', '{"schemaVersion":2,"purchases":[]}'])(
    'the month %s is backed up first',
    async (json) => {
      await writeEntries({ [MONTH_KEY]: json });
      const app = await startWithPurchases(createPurchaseOf(1));
      expect(await readBackups(MONTH_KEY)).toEqual([json]);
      expect(await app.listPurchaseTotals()).toEqual([1]);
    },
  );

  test('an invalid purchase is refused, so that its month stays readable', async () => {
    const app = await startWithPurchases(createPurchaseOf(1));
    expect(await app.dispatch(savePurchase({ ...createPurchaseOf(2), correctedYen: -1 }))).toBe(
      'failed',
    );
    expect(await app.listPurchaseTotals()).toEqual([1]);
  });

  test("a month is refused before its UTF-8 size passes Android's read limit", async () => {
    const cart = createCart(Array(200).fill(createFields(100, { label: '豚'.repeat(40) })));
    const createLargePurchase = (id) => createPurchase(cart, String(id), `${MONTH}-05T18:00:00`);
    const purchases = Array.from({ length: 30 }, (_, index) => createLargePurchase(index));
    await writeEntries({ [MONTH_KEY]: serializeValue({ purchases }) });
    const app = await startTestApp();
    const results = [];
    for (let id = 30; id < 40; id++)
      results.push(await app.dispatch(savePurchase(createLargePurchase(id))));
    expect([...new Set(results)]).toEqual(['saved', 'monthFull']);
    expect(new TextEncoder().encode((await readEntries())[MONTH_KEY]).length).toBeLessThan(
      2_000_000,
    );
  });
});

describe('deleting', () => {
  test('the last purchase of a month removes its key', async () => {
    const app = await startWithPurchases(createPurchaseOf(1));
    await app.dispatch(deletePurchase(createPurchaseOf(1)));
    expect(Object.keys(await readEntries())).not.toContain(MONTH_KEY);
  });

  test.each([
    ['reject', 'failed', [1]],
    ['rejectAfterEffect', 'saved', []],
  ])(
    'with the fault %s reports %s and shows what is stored',
    async (fault, expectedResult, expectedTotals) => {
      const app = await startWithPurchases(createPurchaseOf(1));
      await app.loadMonth();
      app.selectFault = createWriteFault(fault, 'history');
      expect(await app.dispatch(deletePurchase(createPurchaseOf(1)))).toBe(expectedResult);
      expect(await app.listPurchaseTotals()).toEqual(expectedTotals);
    },
  );

  test('all history removes every month and its backups, and keeps the cart', async () => {
    const app = await startWithPurchases(createPurchaseOf(1), createPurchaseOf(2, '2026-12'));
    await writeEntries({ [`${MONTH_KEY}.backup.a`]: '{' });
    await app.addPrices(100);
    await app.dispatch(deleteAllHistory());
    expect(Object.keys(await readEntries())).toEqual(['cart']);
  });
});
