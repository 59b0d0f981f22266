import { createSampleHistory } from '../../dev/samples/storedData';

import { createGroceryCart, MEMBER_DAY_DISCOUNTS, openKeyboard } from './samples';
import type { ScreenStates } from './types';

async function openItemEdit(app, changes = {}) {
  await app.launch({ cart: createGroceryCart(app, changes) });
  await app.getRow(1).click();
}

async function openBudget(app, changes = {}, options = {}) {
  await app.launch({ cart: createGroceryCart(app, changes), ...options });
  await app.press(app.t('cart.budget'));
}

async function openFromMenu(app, titleKey, changes = {}) {
  await app.launch({ cart: createGroceryCart(app, changes) });
  await app.openMenuEntry(app.t(titleKey));
}

export const FORM_STATES: ScreenStates = {
  'item-edit': (app) => openItemEdit(app),
  'item-edit-exemption': (app) => openItemEdit(app, MEMBER_DAY_DISCOUNTS),
  async 'item-edit-invalid'(app) {
    await openItemEdit(app);
    await app.fill(app.t('itemEdit.label'), 'あ'.repeat(41));
    await app.fill(app.t('itemEdit.price'), '0');
  },
  async 'item-edit-multi-buy-refused'(app) {
    await openItemEdit(app);
    await app.choose(app.t('discount.other'));
    await app.choose(app.t('discount.multiBuy'));
    await app.fill(app.t('discount.unitCountField'), '2');
    await app.fill(app.t('discount.groupPriceField'), '1500');
    await app.getText(app.t('refusal.multiBuyNotCheaper')).scrollIntoViewIfNeeded();
  },
  async 'item-edit-keyboard'(app) {
    await openItemEdit(app);
    await app.fill(app.t('itemEdit.price'), '598');
    await openKeyboard(app);
  },
  async 'item-edit-discard-dialog'(app) {
    await openItemEdit(app);
    await app.choose('10%');
    await app.press(app.t('common.back'));
  },
  budget: (app) => openBudget(app),
  'budget-presets': (app) =>
    openBudget(
      app,
      { budgetYen: null },
      {
        settings: { lastBudgetYen: 5000, monthlyBudgetYen: 40_000 },
        history: createSampleHistory('2027-01', 1, [3, 7]),
      },
    ),
  'budget-certificates': (app) =>
    openBudget(app, { budgetYen: 3000, giftCertificates: { faceValueYen: 1000, count: 3 } }),
  async 'budget-invalid-keyboard'(app) {
    await openBudget(app);
    await app.fill(app.t('budget.amount'), '100000000');
    await openKeyboard(app);
  },
  'discounts-none': (app) => openFromMenu(app, 'cartDiscount.title'),
  'discounts-set': (app) => openFromMenu(app, 'cartDiscount.title', MEMBER_DAY_DISCOUNTS),
  async 'discounts-invalid'(app) {
    await openFromMenu(app, 'cartDiscount.title');
    await app.choose(app.t('discount.other'));
    await app.fill(app.t('discount.percentField'), '100');
  },
  settings: (app) => openFromMenu(app, 'settings.title'),
  about: (app) => openFromMenu(app, 'about.title'),
  async 'about-privacy'(app) {
    await openFromMenu(app, 'about.title');
    await app.getText(app.t('about.licenses')).evaluate((element) => element.scrollIntoView());
  },
  async 'about-licenses'(app) {
    await openFromMenu(app, 'about.title');
    await app.press(app.t('about.licenses'));
  },
  async 'about-full-screen'(app) {
    await openFromMenu(app, 'about.title');
    await app.press(app.t('about.fullScreen'));
  },
};
