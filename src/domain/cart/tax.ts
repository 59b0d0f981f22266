import type { PriceBasis, TaxRate } from './types';

/** Returns the tax to add to a tax-excluded amount, rounded down. */
export function calculateAddedTax(excludedYen: number, taxRate: TaxRate): number {
  return Math.floor((excludedYen * taxRate) / 100);
}

/** Returns the tax that a tax-included amount contains, rounded down. */
export function calculateContainedTax(includedYen: number, taxRate: TaxRate): number {
  return Math.floor((includedYen * taxRate) / (100 + taxRate));
}

/** Converts `amountYen` from the basis `from` to the basis `to`, rounded down. */
export function convertBasis(
  amountYen: number,
  taxRate: TaxRate,
  from: PriceBasis,
  to: PriceBasis,
): number {
  if (from === to) return amountYen;
  return to === 'included'
    ? amountYen + calculateAddedTax(amountYen, taxRate)
    : Math.floor((amountYen * 100) / (100 + taxRate));
}

export function isFoodRate(taxRate: TaxRate | null): boolean {
  return taxRate === 8 || taxRate === 1;
}
