import { classifyCount, classifyUnknownUnit, isImpliedCount } from './classifyCount';
import { classifyDiscount, classifyHalfPrice, isDiscountAmount } from './classifyDiscount';
import { classifyRate, classifyTaxWord, isProductPercentage } from './classifyTax';
import { AMBIGUITY, type Mention, type Statement, UNKNOWN_AMOUNT } from './mentions';
import { type Amount, isWordEnding, type Term } from './tokens';

/** Classifies `amount`, which is `terms[index]` and has no unit. */
function classifyBareNumber(
  terms: readonly Term[],
  index: number,
  amount: Amount,
): Statement | null {
  const previous = terms[index - 1];
  if (previous?.kind === 'sizeLabel') return null;
  if (previous?.kind === 'taxLabel') return classifyRate(terms, index, amount);
  if (isImpliedCount(terms, index, amount)) return classifyCount(terms, index, amount);

  const endsName =
    isWordEnding(terms, index) || (previous?.kind === 'ingredient' && amount.gap === 'none');
  const bareNumber: Statement = { type: 'bareNumber', value: amount.value, endsName };
  if (!endsName) return bareNumber;
  // LG21 is a name, りんご3 may be a quantity, and 牛乳238 may be a price.
  if (/[a-z]$/.test(previous?.text ?? '')) return null;
  if (amount.text.length === 1) {
    return amount.script === 'arabic' ? UNKNOWN_AMOUNT : null;
  }
  const isSyllable = amount.script === 'hiragana' && amount.text.length <= 3;
  return isSyllable ? null : bareNumber;
}

function classifyAmount(terms: readonly Term[], index: number, amount: Amount): Statement | null {
  if (amount.unit === 'percent' && isProductPercentage(terms, index)) return null;
  if (isDiscountAmount(terms, index)) return classifyDiscount(terms, index, amount);
  switch (amount.unit) {
    case 'yen':
      return { type: 'price', value: amount.value };
    case 'count':
      return classifyCount(terms, index, amount);
    case 'percent':
      return classifyRate(terms, index, amount);
    case 'none':
      return classifyBareNumber(terms, index, amount);
    case 'size':
      // 100gあたり198円 is not the price of an item.
      return [terms[index - 1]?.kind, terms[index + 1]?.kind].includes('perUnit')
        ? AMBIGUITY
        : null;
    case 'name':
      return null;
    case 'unknown':
      return classifyUnknownUnit(terms, index, amount);
    case 'tenths':
    case 'invalid':
      return AMBIGUITY;
  }
}

function classifyTerm(terms: readonly Term[], index: number, term: Term): Statement | null {
  switch (term.kind) {
    case 'amount':
      return classifyAmount(terms, index, term);
    case 'halfPrice':
      return classifyHalfPrice(terms, index);
    case 'unsupported':
      return AMBIGUITY;
    default:
      return classifyTaxWord(terms, index);
  }
}

/** Returns what each term states about the item. Product names and sizes state nothing. */
export function findMentions(terms: readonly Term[]): Mention[] {
  return terms.flatMap((term, index) => {
    const statement = classifyTerm(terms, index, term);
    return statement ? [{ ...statement, index }] : [];
  });
}
