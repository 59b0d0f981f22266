import { selectTotals } from '../selectors';
import { writeEntries } from '../testing/faultyStorage';
import { setUpStorageTests, startTestApp } from '../testing/testApp';

import storedCart from './testing/fixtures/v1/cart.json';
import storedMonth from './testing/fixtures/v1/history.2027-04.json';
import storedSettings from './testing/fixtures/v1/settings.json';

// The fixtures are what shoppers' phones hold. Never edit them: add a migration instead.

setUpStorageTests();

function omitVersion({ schemaVersion: _schemaVersion, ...content }) {
  return content;
}

describe('version 1', () => {
  let app;

  beforeEach(async () => {
    await writeEntries({
      cart: JSON.stringify(storedCart),
      settings: JSON.stringify(storedSettings),
      'history.2027-04': JSON.stringify(storedMonth),
    });
    app = await startTestApp();
  });

  test('the cart loads whole, with its unrecorded checkout cancelled', () => {
    expect(app.getState().cart).toMatchObject({
      ...omitVersion(storedCart),
      pendingCheckout: null,
    });
  });

  test('the cart keeps its total', () => {
    expect(selectTotals(app.getState()).totalYen).toBe(220 + 466 + 392 + 358);
  });

  test('the settings load whole', () => {
    expect(app.getState().settings).toMatchObject(omitVersion(storedSettings));
  });

  test('a history month loads whole', async () => {
    expect(await app.loadMonth('2027-04')).toMatchObject({
      ...omitVersion(storedMonth),
      problem: null,
    });
  });
});
