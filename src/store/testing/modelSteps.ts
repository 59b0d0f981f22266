import { cartActions } from '../cartSlice';
import { addItem, changeCart, editItem, emptyCart, removeItem } from '../cartThunks';
import { checkOutCart } from '../historyThunks';
import { settingsChanged } from '../settingsSlice';

import {
  createReadFault,
  createSingleWriteFault,
  createWriteFault,
  readBackups,
  writeEntries,
} from './faultyStorage';
import { flushPromises, runRetries } from './testApp';

// Each step applies one action to `run.app` and to `run.model`. It returns false if it does not
// apply to the current state.

function getCurrentMonth({ date }) {
  return `${date.getFullYear()}-${String(date.getMonth() + 1).padStart(2, '0')}`;
}

function selectItem({ items }, index) {
  return items[index % items.length];
}

function addRandomItem({ app, model }, { fields }) {
  const { id } = app.dispatch(addItem(fields, 'keypad')).value;
  model.addItem({ ...fields, id, source: 'keypad', createdAt: app.date.toISOString() });
}

function editRandomItem({ app, model }, { fields, index }) {
  const item = selectItem(model, index);
  if (!item) return false;
  app.dispatch(editItem(item.id, fields));
  model.editItem({ ...item, ...fields });
}

function deleteRandomItem(run, { index }) {
  const item = selectItem(run.model, index);
  if (!item) return false;
  run.removedItem = run.app.dispatch(removeItem(item.id));
  run.model.deleteItem(item);
}

function undoDeletion({ app, model, removedItem }) {
  if (model.deletedItem === null) return false;
  app.dispatch(changeCart(cartActions.itemRestored(removedItem)));
  model.undoDeletion();
}

function clearCart({ app, model }) {
  app.dispatch(emptyCart());
  model.replaceItems([]);
}

function setWriteFault(run, fault) {
  run.writeFault = fault;
  run.app.selectFault = createWriteFault(fault);
}

async function recoverStorage(run) {
  run.writeFault = null;
  await run.app.recoverStorage();
  run.model.markSaved();
}

/** Checks that `loadedItems` is a restorable list, and continues the model from it. */
function acceptLoadedItems({ model }, loadedItems, addedItems = []) {
  expect(model.restorableLists).toContainEqual(loadedItems);
  model.replaceItems([...addedItems, ...loadedItems]);
  model.markSaved();
}

async function restartApp(run) {
  const { app, model } = run;
  run.writeFault = null;
  await app.restart();
  acceptLoadedItems(run, app.getState().cart.items);
  const month = getCurrentMonth(app);
  expect(await app.listPurchaseTotals(month)).toEqual(model.listPurchaseTotals(month));
}

async function restartWithFailedRead(run, step) {
  const { app, model } = run;
  const { restorableLists } = model;
  await app.restart(createReadFault('reject'));
  model.restorableLists = [];
  model.replaceItems([]);
  if (step.index % 2 === 0) addRandomItem(run, step);
  await flushPromises();
  await recoverStorage(run);
  model.restorableLists = restorableLists;
  acceptLoadedItems(run, app.getState().cart.items.slice(model.items.length), model.items);
}

async function checkOut(run) {
  const { app, model, writeFault } = run;
  if (model.items.length === 0) return false;
  const checkout = app.dispatch(checkOutCart());
  if (writeFault !== null) await runRetries();
  const isWritable = writeFault === null || writeFault === 'slow';
  expect(await checkout).toBe(isWritable ? 'saved' : 'failed');
  if (isWritable) model.recordPurchase(getCurrentMonth(app));
}

async function interruptCheckout(run, { fault, index }) {
  const { app, model } = run;
  if (model.items.length === 0) return false;
  await recoverStorage(run);
  const writeIndex = index % 3;
  app.selectFault = createSingleWriteFault(fault, writeIndex);
  app.dispatch(checkOutCart());
  const effectiveWriteCount = writeIndex + (fault.endsWith('AfterEffect') ? 1 : 0);
  const isCrash = fault.startsWith('crash');
  const isRetriedMarker = !isCrash && writeIndex === 0;
  if (effectiveWriteCount >= 2 || isRetriedMarker) model.recordPurchase(getCurrentMonth(app));
  await (isCrash ? restartApp(run) : flushPromises());
}

async function corruptValue(run, step) {
  const { app, model } = run;
  const month = getCurrentMonth(app);
  const key = ['cart', 'settings', `history.${month}`][step.index % 3];
  const json = `{"corruptedAt":${app.date.getTime()}`;
  addRandomItem(run, step);
  await recoverStorage(run);
  await writeEntries({ [key]: json });
  if (key === 'cart') model.restorableLists = [[]];
  else if (key !== 'settings') model.purchaseTotals[month] = [];
  await restartApp(run);

  addRandomItem(run, step);
  app.dispatch(settingsChanged({ haptics: false }));
  if (key.startsWith('history')) await checkOut(run);
  await flushPromises();
  expect(await readBackups(key)).toContain(json);
}

export const MODEL_STEPS = {
  add: { weight: 30, runStep: addRandomItem },
  edit: { weight: 12, runStep: editRandomItem },
  delete: { weight: 10, runStep: deleteRandomItem },
  undo: { weight: 10, runStep: undoDeletion },
  clear: { weight: 2, runStep: clearCart },
  checkout: { weight: 3, runStep: checkOut },
  interruptedCheckout: { weight: 3, runStep: interruptCheckout },
  restart: { weight: 7, runStep: restartApp },
  slowWrite: { weight: 3, runStep: (run) => setWriteFault(run, 'slow') },
  failedWrite: { weight: 3, runStep: (run) => setWriteFault(run, 'reject') },
  failedWriteWithEffect: { weight: 2, runStep: (run) => setWriteFault(run, 'rejectAfterEffect') },
  recovery: { weight: 4, runStep: recoverStorage },
  failedRead: { weight: 3, runStep: restartWithFailedRead },
  corruptValue: { weight: 2, runStep: corruptValue },
};
