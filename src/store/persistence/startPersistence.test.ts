import { emptyCart } from '../cartThunks';
import { settingsChanged } from '../settingsSlice';
import {
  createReadFault,
  createSingleWriteFault,
  createWriteFault,
  readBackups,
  readEntries,
  writeEntries,
} from '../testing/faultyStorage';
import {
  createTestApp,
  flushPromises,
  runRetries,
  setUpStorageTests,
  startTestApp,
} from '../testing/testApp';

setUpStorageTests();

/** Returns an app that has saved a ¥100 item and the dark theme. */
async function startUsedApp() {
  const app = await startTestApp(100);
  app.dispatch(settingsChanged({ theme: 'dark' }));
  await flushPromises();
  return app;
}

function listWrites(app) {
  return app.storage.calls.filter(({ isWrite }) => isWrite);
}

describe('loading', () => {
  test('a fresh install writes nothing and reports no problem', async () => {
    const app = await startTestApp();
    await runRetries();
    expect(listWrites(app)).toEqual([]);
    expect(app.getState().storageStatus.loadProblems).toEqual({});
  });

  test('restores the cart and the settings', async () => {
    const app = await startUsedApp();
    const { cart, settings } = app.getState();
    await app.restart();
    expect(app.getState()).toMatchObject({ cart, settings });
  });

  test('writes nothing during slow reads', async () => {
    await startUsedApp();
    const app = createTestApp();
    const startup = app.start(createReadFault('slow'));
    await runRetries();
    await startup;
    expect(listWrites(app)).toEqual([]);
    expect(app.listPrices()).toEqual([100]);
  });
});

describe('writing', () => {
  test('a slow write does not overwrite a later state', async () => {
    const app = await startTestApp();
    app.selectFault = createSingleWriteFault('slow', 0);
    await app.addPrices(1);
    await app.addPrices(2);
    await runRetries();
    await app.restart();
    expect(app.listPrices()).toEqual([2, 1]);
  });

  test('changes during a slow write share the next write', async () => {
    const app = await startTestApp();
    app.selectFault = createWriteFault('slow');
    for (const priceYen of [1, 2, 3, 4]) await app.addPrices(priceYen);
    await runRetries();
    expect(listWrites(app)).toHaveLength(2);
  });

  test('a failure keeps the state and is reported until a write succeeds', async () => {
    const app = await startTestApp();
    app.selectFault = createWriteFault('reject');
    await app.addPrices(100);
    expect(app.listPrices()).toEqual([100]);
    expect(app.getState().storageStatus.hasWriteFailed.cart).toBe(true);
    await app.recoverStorage();
    expect(app.getState().storageStatus.hasWriteFailed.cart).toBe(false);
  });

  test('repeated failures are retried without another change', async () => {
    const app = await startTestApp();
    app.selectFault = createWriteFault('reject');
    await app.addPrices(100);
    app.dispatch(settingsChanged({ theme: 'dark' }));
    await runRetries();
    await app.recoverStorage();
    await app.restart();
    expect(app.getState()).toMatchObject({
      cart: { items: [{ priceYen: 100 }] },
      settings: { theme: 'dark' },
    });
  });

  test('a change that reverts a write that rejected after taking effect is saved', async () => {
    const app = await startTestApp();
    app.selectFault = createSingleWriteFault('rejectAfterEffect', 0);
    await app.addPrices(100);
    app.dispatch(emptyCart());
    await app.restart();
    expect(app.listPrices()).toEqual([]);
  });
});

describe('a failed read', () => {
  test('starts with an empty cart and reports the problem', async () => {
    const app = await startUsedApp();
    await app.restart(createReadFault('reject', 'cart'));
    expect(app.getState()).toMatchObject({
      cart: { items: [] },
      settings: { theme: 'dark' },
      storageStatus: { loadProblems: { cart: 'readFailed' } },
    });
  });

  test('blocks writes to the unread keys', async () => {
    const app = await startUsedApp();
    await app.restart(createReadFault('reject'));
    await app.addPrices(200);
    app.dispatch(settingsChanged({ haptics: false }));
    await runRetries();
    expect(listWrites(app)).toEqual([]);
  });

  test('is retried without a change', async () => {
    const app = await startUsedApp();
    await app.restart(createReadFault('reject'));
    await runRetries();
    await app.recoverStorage();
    expect(app.getState()).toMatchObject({
      cart: { items: [{ priceYen: 100 }] },
      settings: { theme: 'dark' },
    });
  });

  test('merges the late cart with the items added since, and saves both', async () => {
    const app = await startUsedApp();
    await app.restart(createReadFault('reject'));
    await app.addPrices(200);
    await app.recoverStorage();
    await app.restart();
    expect(app.listPrices()).toEqual([200, 100]);
  });

  test('merges the late settings with the changes made since, and saves both', async () => {
    const app = await startUsedApp();
    await app.restart(createReadFault('reject'));
    app.dispatch(settingsChanged({ haptics: false }));
    await flushPromises();
    await app.recoverStorage();
    await app.restart();
    expect(app.getState().settings).toMatchObject({ theme: 'dark', haptics: false });
  });

  test('backs up a late cart that would exceed the item limit', async () => {
    const app = await startTestApp(...Array(200).fill(1));
    await app.restart(createReadFault('reject'));
    await app.addPrices(200);
    await app.recoverStorage();
    expect(app.listPrices()).toEqual([200]);
    expect((await readBackups('cart')).map((json) => JSON.parse(json).items.length)).toEqual([200]);
  });
});

describe.each([
  ['truncated JSON', (json) => json.slice(0, -10)],
  ['JSON of another type', () => 'null'],
  ['a value out of range', (json) => json.replace(/(udgetYen":)null/, '$1-5')],
  ['a newer version', (json) => json.replace('"schemaVersion":1', '"schemaVersion":2')],
])('%s', (_name, corruptJson) => {
  async function startWithUnreadableKey(key) {
    const app = await startUsedApp();
    const json = corruptJson((await readEntries())[key]);
    await writeEntries({ [key]: json });
    await app.restart();
    return { app, json };
  }

  async function changeBothKeys(app) {
    app.dispatch(settingsChanged({ haptics: false }));
    await app.addPrices(200);
  }

  test.each([
    ['cart', [], 'dark'],
    ['settings', [100], 'auto'],
  ])('in %s resets only that key and is reported', async (key, expectedPrices, expectedTheme) => {
    const { app } = await startWithUnreadableKey(key);
    expect(app.listPrices()).toEqual(expectedPrices);
    expect(app.getState().settings.theme).toBe(expectedTheme);
    expect(app.getState().storageStatus.loadProblems).toEqual({ [key]: 'unreadable' });
  });

  test.each(['cart', 'settings'])('in %s is backed up once, then overwritten', async (key) => {
    const { app, json } = await startWithUnreadableKey(key);
    await changeBothKeys(app);
    await app.addPrices(300);
    await app.restart();
    expect(await readBackups(key)).toEqual([json]);
    expect(app.getState().storageStatus.loadProblems).toEqual({});
  });

  test('is not overwritten while its backup fails', async () => {
    const { app, json } = await startWithUnreadableKey('cart');
    app.selectFault = createWriteFault('reject', 'cart.backup');
    await changeBothKeys(app);
    await runRetries();
    expect((await readEntries()).cart).toBe(json);
  });
});
