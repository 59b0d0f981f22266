import { MAX_QUANTITY } from '../cart/limits';

import { AMBIGUITY, type Statement } from './mentions';
import type { Amount, Term } from './tokens';

const LINK_KINDS: readonly Term['kind'][] = ['times', 'at', 'for', 'resultsIn'];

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

/** Classifies the count `amount`, which is `terms[index]`. */
export function classifyCount(
  terms: readonly Term[],
  index: number,
  amount: Amount,
): Statement | null {
  const [left, previous, next] = [terms[index - 2], terms[index - 1], terms[index + 1]];
  if (Number.isNaN(amount.value)) return AMBIGUITY;
  if (amount.value === 1 && (next?.kind === 'perUnit' || previous?.kind === 'perUnit')) return null;
  // 298円で3個 means either three for ¥298 or three at ¥298.
  if (previous?.kind === 'resultsIn' && isPriceCandidate(left) && amount.value !== 1) {
    return AMBIGUITY;
  }
  // 350ml×6本 describes one package.
  if (previous?.kind === 'times' && left?.kind === 'amount' && left.unit === 'size') {
    return { type: 'unknownAmount' };
  }

  const laterTerms = terms.slice(index + 1);
  const isLinked = laterTerms.some(isPriceCandidate)
    ? next?.kind === 'resultsIn' || laterTerms.some((term) => term.kind === 'for')
    : previous?.kind === 'for';
  const hasTerm = (kind: Term['kind']) => terms.some((term) => term.kind === kind);
  const isBundle = hasTerm('total') || (isLinked && !hasTerm('perUnit'));
  return { type: 'count', value: amount.value, counter: amount.unitText, isBundle };
}
