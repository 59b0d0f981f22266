import { TAX_RATES } from '../cart/types';

import { AMBIGUITY, type Statement } from './mentions';
import { type Amount, isAttachedWord, isPlainWord, isWordEnding, type Term } from './tokens';

const INCLUDED: Statement = { type: 'basis', basis: 'included' };
const EXCLUDED: Statement = { type: 'basis', basis: 'excluded' };

function findTaxRate(value: number) {
  return TAX_RATES.find((taxRate) => taxRate === value);
}

function isTaxReference(term: Term | undefined): boolean {
  if (term?.kind !== 'amount') return term?.kind === 'taxLabel';
  return term.unit === 'percent' && findTaxRate(term.value) !== undefined;
}

/** Classifies `terms[index]` when it is a word about tax. */
export function classifyTaxWord(terms: readonly Term[], index: number): Statement | null {
  const next = terms[index + 1];
  const isInsideWord = isWordEnding(terms, index) || isAttachedWord(next);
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
      return isTaxReference(next) ? INCLUDED : null;
    case 'excluding':
      return isTaxReference(next) ? EXCLUDED : null;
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
export function classifyRate(terms: readonly Term[], index: number, amount: Amount): Statement {
  const next = terms[index + 1];
  const taxRate = findTaxRate(amount.value);
  const isLabelled = terms[index - 1]?.kind === 'taxLabel' || next?.kind === 'taxLabel';
  if (taxRate === undefined) return isLabelled ? AMBIGUITY : { type: 'unknownAmount' };
  const modifiesWord = isAttachedWord(next) || (isPlainWord(next) && /^[a-z]/.test(next.text));
  return modifiesWord && !isLabelled ? { type: 'unknownAmount' } : { type: 'rate', taxRate };
}
