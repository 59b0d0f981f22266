import { TAX_RATES } from '../cart/types';

import { isDiscountAmount } from './classifyDiscount';
import { AMBIGUITY, type Statement, UNKNOWN_AMOUNT } from './mentions';
import { type Amount, isAttachedWord, isEnglishWord, isWordEnding, type Term } from './tokens';

const INCLUDED: Statement = { type: 'basis', basis: 'included' };
const EXCLUDED: Statement = { type: 'basis', basis: 'excluded' };

function findTaxRate(value: number) {
  return TAX_RATES.find((taxRate) => taxRate === value);
}

/** Returns whether `terms[index]` is a tax word or a rate. */
function isTaxReference(terms: readonly Term[], index: number): boolean {
  const term = terms[index];
  if (term?.kind !== 'amount') return term?.kind === 'taxLabel';
  const isRate = term.unit === 'percent' && findTaxRate(term.value) !== undefined;
  return isRate && !isDiscountAmount(terms, index);
}

/** Classifies `terms[index]` when it is a word about tax. */
export function classifyTaxWord(terms: readonly Term[], index: number): Statement | null {
  const isInsideWord = isWordEnding(terms, index) || isAttachedWord(terms[index + 1]);
  switch (terms[index]?.kind) {
    case 'taxIncluded':
      return INCLUDED;
    case 'taxExcluded':
      return EXCLUDED;
    case 'included':
      return isInsideWord ? null : INCLUDED;
    case 'excluded':
      return isInsideWord ? null : EXCLUDED;
    case 'including':
      return isTaxReference(terms, index + 1) ? INCLUDED : null;
    case 'excluding':
      return isTaxReference(terms, index + 1) ? EXCLUDED : null;
    case 'nonTaxable':
      return { type: 'rate', taxRate: 0 };
    case 'standardRate':
      return { type: 'rate', taxRate: 10 };
    case 'reducedRate':
      return { type: 'reducedRate' };
    default:
      return null;
  }
}

/** Returns whether the percentage `terms[index]` describes the product: 果汁10%, 20%増量. */
export function isProductPercentage(terms: readonly Term[], index: number): boolean {
  const next = terms[index + 1];
  if (next?.kind === 'sizeSuffix' || next?.kind === 'ingredient') return true;
  const previous = terms[index - 1];
  // In English the word comes second, so "juice 20% off" is a discount.
  return previous?.kind === 'ingredient' && !/^[a-z]/.test(previous.text);
}

/** Classifies `amount`, which is `terms[index]` and is a percentage or follows a tax word. */
export function classifyRate(
  terms: readonly Term[],
  index: number,
  amount: Amount,
): Statement | null {
  const next = terms[index + 1];
  const taxRate = findTaxRate(amount.value);
  const isLabelled = terms[index - 1]?.kind === 'taxLabel' || next?.kind === 'taxLabel';
  if (isLabelled) return taxRate === undefined ? AMBIGUITY : { type: 'rate', taxRate };
  const modifiesWord = isAttachedWord(next) || isEnglishWord(next);
  if (taxRate === undefined) return modifiesWord ? null : UNKNOWN_AMOUNT;
  return modifiesWord ? UNKNOWN_AMOUNT : { type: 'rate', taxRate };
}
