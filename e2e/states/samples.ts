import { createGroceryItems, createSampleCart } from '../../dev/samples/storedData';

/** A cart whose total is ¥4,098. */
export function createGroceryCart({ locale }, changes = {}) {
  return createSampleCart(createGroceryItems(locale), { budgetYen: 8000, ...changes });
}

/** A cart whose total is ¥999,999,999. */
export function createLargestCart(changes = {}) {
  return createSampleCart(
    [
      {
        priceYen: 9_999_999,
        quantity: 99,
        basis: 'included',
        label: 'あ'.repeat(20) + 'W'.repeat(20),
      },
      { priceYen: 9_999_999, basis: 'included', taxRate: 10 },
      { priceYen: 99, basis: 'included' },
    ],
    { budgetYen: 99_999_999, ...changes },
  );
}

export const MEMBER_DAY_DISCOUNTS = {
  cartDiscount: { numerator: 5, denominator: 100, scope: 'food' },
  coupons: [{ id: 'coupon', amountYen: 50, taxRate: 8 }],
};

/** Shrinks the window by the height of a software keyboard. */
export async function openKeyboard({ page }) {
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: height - (height < 700 ? 216 : 290) });
  await page.evaluate(() => document.activeElement.scrollIntoView({ block: 'nearest' }));
}
