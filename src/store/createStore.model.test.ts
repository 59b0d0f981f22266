import * as fc from 'fast-check';

import { createFieldsArbitrary } from '@/domain/testing/arbitraries';

import { selectTotals } from './selectors';
import { MODEL_STEPS } from './testing/modelSteps';
import { StoreModel } from './testing/storeModel';
import { flushPromises, setUpStorageTests, startTestApp } from './testing/testApp';

setUpStorageTests();

const SEED = 20_270_401;
const TEST_TIMEOUT_MS = 600_000;
const STEP_COUNT = 10_000;
const MIN_COUNT_PER_KIND = 100;
const STEP_INTERVAL_MS = 4 * 60 * 60 * 1000;

const stepArbitrary = fc.record({
  kind: fc.oneof(
    ...Object.entries(MODEL_STEPS).map(([kind, { weight }]) => ({
      arbitrary: fc.constant(kind),
      weight,
    })),
  ),
  fields: createFieldsArbitrary(2000),
  index: fc.nat(599),
  fault: fc.constantFrom('crash', 'crashAfterEffect', 'reject', 'rejectAfterEffect'),
});

/** Resolves to whether `step` applied, after comparing the store with the model. */
async function checkStep(run, step) {
  const { app, model } = run;
  app.date = new Date(app.date.getTime() + STEP_INTERVAL_MS);
  if ((await MODEL_STEPS[step.kind].runStep(run, step)) === false) return false;
  await flushPromises();
  if (run.writeFault === null) model.markSaved();
  expect(app.getState().cart.items).toEqual(model.items);
  expect(selectTotals(app.getState()).totalYen).toBe(model.calculateTotal());
  return true;
}

test(
  '10,000 random steps with storage faults lose no saved item and give no wrong total',
  async () => {
    const run = { app: await startTestApp(), model: new StoreModel(), writeFault: null };
    // Steps that do not apply are not counted, so the sample is larger than STEP_COUNT.
    const steps = fc.sample(stepArbitrary, {
      seed: SEED,
      numRuns: STEP_COUNT * 1.3,
      unbiased: true,
    });
    const appliedKinds = [];

    for (const [index, step] of steps.entries()) {
      try {
        if (await checkStep(run, step)) appliedKinds.push(step.kind);
      } catch (error) {
        error.message = `Step ${index}, ${JSON.stringify(step)}: ${error.message}`;
        throw error;
      }
    }

    await run.app.restart();
    for (const [month, expectedTotals] of Object.entries(run.model.purchaseTotals)) {
      expect(await run.app.listPurchaseTotals(month)).toEqual(expectedTotals);
    }
    expect(appliedKinds.length).toBeGreaterThanOrEqual(STEP_COUNT);
    const rareKinds = Object.keys(MODEL_STEPS).filter(
      (kind) =>
        appliedKinds.filter((appliedKind) => appliedKind === kind).length < MIN_COUNT_PER_KIND,
    );
    expect(rareKinds).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
