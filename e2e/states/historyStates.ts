import { createPurchase } from '@/domain/history/purchase';

import { createSampleHistory } from '../../dev/samples/storedData';

import { createGroceryCart, MEMBER_DAY_DISCOUNTS } from './samples';
import type { ScreenStates } from './types';

async function openHistory(app, options = {}) {
  const history = createSampleHistory('2026-12', 7, [2, 6, 9, 13, 17, 20, 24, 28]);
  const latestPurchase = createPurchase(
    createGroceryCart(app, MEMBER_DAY_DISCOUNTS),
    'latest',
    '2027-01-10T11:42:00',
  );
  history['2027-01'] = [latestPurchase, ...createSampleHistory('2027-01', 1, [3, 6, 8])['2027-01']];
  await app.launch({ history, settings: { monthlyBudgetYen: 50_000 }, ...options });
  await app.press(app.t('history.title'));
}

async function openPurchase(app) {
  await openHistory(app);
  await app.page.getByRole('button', { name: /1月10日|10 Jan/ }).click();
}

export const HISTORY_STATES: ScreenStates = {
  'history-empty': (app) => openHistory(app, { history: {}, settings: {} }),
  'history-with-budget': (app) => openHistory(app),
  'history-without-budget': (app) => openHistory(app, { settings: {} }),
  'history-empty-month': (app) =>
    openHistory(app, { device: { date: '2027-02-01T09:00:00+09:00' } }),
  'history-unreadable-month': (app) => openHistory(app, { rawStorage: { 'history.2027-01': '{' } }),
  'history-purchase': openPurchase,
  async 'history-read-failed'(app) {
    await app.launch();
    await app.changeDevice({ failsReads: true });
    await app.press(app.t('history.title'));
  },
  async 'history-monthly-budget'(app) {
    await openHistory(app);
    await app.getText(app.t('history.monthlyBudgetAmount', { amount: '¥50,000' })).click();
  },
  async 'history-paid-amount'(app) {
    await openPurchase(app);
    await app.press(app.t('purchase.correct'));
  },
  async 'history-purchase-deleted'(app) {
    await openPurchase(app);
    await app.press(app.t('common.delete'));
    await app.getText(app.t('common.undo')).waitFor();
  },
  async 'history-delete-all-dialog'(app) {
    await openHistory(app);
    await app.press(app.t('history.deleteAll'));
  },
};
