import { MAX_QUANTITY } from '../cart/limits';

import { isDiscountAmount } from './classifyDiscount';
import { AMBIGUITY, type Statement, UNKNOWN_AMOUNT } from './mentions';
import { type Amount, isEnglishWord, type Term } from './tokens';

const LINK_KINDS: readonly Term['kind'][] = ['times', 'at', 'for', 'resultsIn'];
const DECIMAL_PLACES = /^(?:\d|[〇一二三四五六七八九]+)万?$/;

function isPriceCandidate(term: Term | undefined): term is Amount {
  return term?.kind === 'amount' && (term.unit === 'yen' || term.unit === 'none');
}

/** Returns whether `left` is the count in two linked numbers without units, such as `3 for 298`. */
function isLeftCount(left: Amount, link: Term, right: Amount): boolean {
  if (link.kind === 'times') return left.value < 10 && right.value > MAX_QUANTITY;
  return left.value < right.value;
}

/** Returns whether its neighbours make a count of `amount`, which is `terms[index]` and has no unit. */
export function isImpliedCount(terms: readonly Term[], index: number, amount: Amount): boolean {
  const [left, previous] = [terms[index - 2], terms[index - 1]];
  const [next, right] = [terms[index + 1], terms[index + 2]];
  if (previous?.kind === 'countLabel') return true;
  if (next && LINK_KINDS.includes(next.kind) && isPriceCandidate(right)) {
    return right.unit === 'yen' || isLeftCount(amount, next, right);
  }
  if (previous && LINK_KINDS.includes(previous.kind) && isPriceCandidate(left)) {
    return left.unit === 'yen' || !isLeftCount(left, previous, amount);
  }
  return previous?.kind === 'times' && !(left?.kind === 'amount' && left.unit === 'count');
}

/** Returns whether the count `amount`, which is `terms[index]`, has a second reading. */
function isAmbiguousCount(terms: readonly Term[], index: number, amount: Amount): boolean {
  const [left, previous, next] = [terms[index - 2], terms[index - 1], terms[index + 1]];
  // 298円で3個 is three for ¥298 or three at ¥298.
  if (previous?.kind === 'resultsIn' && isPriceCandidate(left)) return amount.value !== 1;
  // 2個で50円引き is not a discount on each unit.
  if (next?.kind === 'resultsIn') return isDiscountAmount(terms, index + 2);
  // 一点五万円 is one item at ¥50,000, or ¥15,000.
  const mayBeDecimal = amount.unitText === '点' && next?.kind === 'amount' && next.gap === 'none';
  return mayBeDecimal && DECIMAL_PLACES.test(next.text);
}

function hasKind(terms: readonly Term[], kind: Term['kind']): boolean {
  return terms.some((term) => term.kind === kind);
}

/** Returns whether the price covers all the units of the count `terms[index]`. */
function isBundleCount(terms: readonly Term[], index: number): boolean {
  const laterTerms = terms.slice(index + 1);
  const priceOffset = laterTerms.findIndex(isPriceCandidate);
  const isLinked =
    priceOffset === -1
      ? terms[index - 1]?.kind === 'for'
      : laterTerms[0]?.kind === 'resultsIn' || hasKind(laterTerms.slice(0, priceOffset), 'for');
  return hasKind(terms, 'total') || (isLinked && !hasKind(terms, 'perUnit'));
}

/** Classifies the count `amount`, which is `terms[index]`. */
export function classifyCount(
  terms: readonly Term[],
  index: number,
  amount: Amount,
): Statement | null {
  const [left, previous, next] = [terms[index - 2], terms[index - 1], terms[index + 1]];
  if (Number.isNaN(amount.value) || isAmbiguousCount(terms, index, amount)) return AMBIGUITY;
  if (amount.value === 1 && (next?.kind === 'perUnit' || previous?.kind === 'perUnit')) return null;
  // 350ml×6本 describes one package.
  if (previous?.kind === 'times' && left?.kind === 'amount' && left.unit === 'size') {
    return UNKNOWN_AMOUNT;
  }
  const isBundle = isBundleCount(terms, index);
  return { type: 'count', value: amount.value, counter: amount.unitText, isBundle };
}

/** Classifies `amount`, which is `terms[index]` and has a unit that the vocabulary lacks. */
export function classifyUnknownUnit(
  terms: readonly Term[],
  index: number,
  amount: Amount,
): Statement | null {
  const next = terms[index + 1];
  if (terms[index - 1]?.kind === 'times') return classifyCount(terms, index, amount);
  if (amount.value === 1) return null;
  if (!isEnglishWord(next) || next.gap === 'none') return UNKNOWN_AMOUNT;
  // "two milk" is a count and "three cheese pizza" is a name; only a link word tells them apart.
  const isLinked = hasKind(terms, 'at') || hasKind(terms, 'for') || hasKind(terms, 'perUnit');
  return isLinked ? classifyCount(terms, index, amount) : AMBIGUITY;
}
