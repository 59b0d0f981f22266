import type { ItemDiscount } from '../cart/types';

import { AMBIGUITY, type Statement } from './mentions';
import type { Amount, Term } from './tokens';

const GAP_WIDTHS = { none: 0, space: 1, punctuation: 2 };

function isDiscountValue(term: Term | undefined): term is Amount {
  return term?.kind === 'amount' && ['yen', 'percent', 'tenths', 'none'].includes(term.unit);
}

function isRelative(amount: Amount): boolean {
  return amount.unit === 'percent' || amount.unit === 'tenths';
}

/**
 * Returns the amount that the discount label at `index` describes. Between two amounts that is
 * the percentage, otherwise the nearer one; `298円値引き50円` has no answer.
 */
function findLabelledAmount(terms: readonly Term[], index: number): Amount | null {
  const [before, label, after] = [terms[index - 1], terms[index], terms[index + 1]];
  if (!isDiscountValue(before)) return isDiscountValue(after) ? after : null;
  if (!isDiscountValue(after) || isRelative(before) || label === undefined) return before;
  if (isRelative(after)) return after;
  if (label.gap === after.gap) return null;
  return GAP_WIDTHS[label.gap] < GAP_WIDTHS[after.gap] ? before : after;
}

/** Returns whether `terms[index]` is the amount of a discount. */
export function isDiscountAmount(terms: readonly Term[], index: number): boolean {
  const amount = terms[index];
  if (!isDiscountValue(amount)) return false;
  if (terms[index + 1]?.kind === 'discountSuffix') return true;
  return [index - 1, index + 1].some(
    (labelIndex) =>
      terms[labelIndex]?.kind === 'discountLabel' &&
      findLabelledAmount(terms, labelIndex) === amount,
  );
}

/** Returns the discount, or null when the price after it is already reduced: 半額で149円. */
function stateDiscount(
  terms: readonly Term[],
  endIndex: number,
  discount: ItemDiscount,
): Statement | null {
  const isPrice = (term: Term, index: number) =>
    isDiscountValue(term) && !isRelative(term) && !isDiscountAmount(terms, index);
  const isReflectedInPrice =
    terms[endIndex + 1]?.kind === 'resultsIn' && terms.findIndex(isPrice) > endIndex;
  return isReflectedInPrice ? null : { type: 'discount', discount };
}

export function classifyHalfPrice(terms: readonly Term[], index: number): Statement | null {
  return stateDiscount(terms, index, { type: 'percent', percent: 50 });
}

/** Classifies `amount`, which is `terms[index]` and satisfies `isDiscountAmount`. */
export function classifyDiscount(
  terms: readonly Term[],
  index: number,
  amount: Amount,
): Statement | null {
  const value = Math.abs(amount.value);
  if (Number.isNaN(value)) return AMBIGUITY;
  const discount: ItemDiscount = isRelative(amount)
    ? { type: 'percent', percent: amount.unit === 'tenths' ? value * 10 : value }
    : { type: 'amount', amountYen: value };
  const isLabelAfter = terms[index + 1]?.kind.startsWith('discount') ?? false;
  return stateDiscount(terms, isLabelAfter ? index + 1 : index, discount);
}
