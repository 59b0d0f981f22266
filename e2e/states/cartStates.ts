import { createSampleCart, createSampleItems } from '../../dev/samples/storedData';

import { createGroceryCart, createLargestCart, MEMBER_DAY_DISCOUNTS } from './samples';
import type { ScreenStates } from './types';

const launchGroceries = (app, changes = {}, options = {}) =>
  app.launch({ cart: createGroceryCart(app, changes), ...options });
const launchCertificates = (app, faceValueYen, count) =>
  launchGroceries(app, {
    budgetYen: faceValueYen * count,
    giftCertificates: { faceValueYen, count },
  });

export const CART_STATES: ScreenStates = {
  'cart-empty': (app) => app.launch(),
  'cart-no-budget': (app) => launchGroceries(app, { budgetYen: null }),
  'cart-normal': (app) => launchGroceries(app),
  'cart-warning': (app) => launchGroceries(app, { budgetYen: 5000 }),
  'cart-warning-tax-excluded': (app) =>
    launchGroceries(app, { budgetYen: 5000, displayMode: 'excluded' }),
  'cart-exactly-100-percent': (app) => launchGroceries(app, { budgetYen: 4098 }),
  'cart-over': (app) => launchGroceries(app, { budgetYen: 4000 }),
  'cart-tax-excluded': (app) => launchGroceries(app, { displayMode: 'excluded' }),
  'cart-certificates-unused': (app) => launchCertificates(app, 1000, 5),
  'cart-certificates-cash-due': (app) => launchCertificates(app, 500, 8),
  'cart-certificates-exact': (app) => launchCertificates(app, 2049, 2),
  'cart-largest-total': (app) => app.launch({ cart: createLargestCart() }),
  'cart-four-rates': (app) =>
    app.launch({
      cart: createSampleCart([0, 1, 8, 10].map((taxRate) => ({ priceYen: 398, taxRate }))),
    }),
  'cart-food-rate-question': (app) =>
    launchGroceries(app, {}, { device: { date: '2027-04-01T09:00:00+09:00' } }),
  'cart-unreadable': (app) => app.launch({ rawStorage: { cart: '{"items":' } }),
  async 'cart-discounts'(app) {
    await launchGroceries(app, MEMBER_DAY_DISCOUNTS);
    await app.getText(app.t('cartDiscount.title')).evaluate((element) => element.scrollIntoView());
  },
  async 'cart-200-items'(app) {
    await app.launch({ cart: createSampleCart(createSampleItems(200), { budgetYen: 80_000 }) });
    await app.getRow(3).evaluate((element) => element.scrollIntoView());
    await app.runningTotal.waitFor();
  },
  async 'cart-swipe'(app) {
    await launchGroceries(app);
    await app.dragRow(0, 110);
  },
  async 'cart-undo'(app) {
    await launchGroceries(app);
    await app.dragRow(0, 200);
    await app.page.mouse.up();
    await app.getText(app.t('common.undo')).waitFor();
  },
  async 'cart-clear-dialog'(app) {
    await launchGroceries(app);
    await app.press(app.t('cart.clearLabel'));
  },
  async 'cart-write-failed'(app) {
    await launchGroceries(app, {}, { device: { failsWrites: true } });
    await app.choose(app.t('tax.excluded'));
    await app.getText(app.t('storage.writeFailed')).waitFor();
  },
  async 'cart-menu'(app) {
    await launchGroceries(app);
    await app.press(app.t('cart.menu'));
  },
  async crash(app) {
    await launchGroceries(app);
    await app.changeDevice({ date: 'not a date' });
    await app.press(app.t('history.title'));
    await app.getText(app.t('crash.title')).waitFor();
  },
};
