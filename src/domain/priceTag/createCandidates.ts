import { MAX_PRICE_YEN } from '../cart/limits';
import { FOOD_TAX_RATES, type PriceBasis } from '../cart/types';

import type { NumberPair } from './findPricePairs';
import { SAME_SIZE_RATIO } from './geometry';
import { findExactRates, type RateMatch } from './matchTaxRates';
import {
  getBasisKind,
  getSetting,
  hasMarker,
  isNonPriceLabel,
  isPriceMarker,
  type TagNumber,
} from './tagNumber';
import { readInteger } from './tokenizeLines';
import type { PricePair } from './types';

/** What shows that a number is a price. */
export type Evidence =
  'pair' | 'decimals' | 'taxMarker' | 'priceSign' | 'alone' | 'unreadableGlyph';

export interface Candidate {
  /** The number in the largest type. It gives the candidate's position and size. */
  anchor: TagNumber;
  evidence: Evidence;
  priceYen: number;
  basis: PriceBasis | null;
  pair: PricePair | null;
  /** The tax rates that fit the pair. */
  matches: RateMatch[];
  /** More than 1 for the price of a multi-buy offer. */
  unitCount: number;
}

function getUnitCount(numbers: readonly TagNumber[]): number {
  const label = numbers
    .flatMap(({ markers }) => markers)
    .find(({ kind }) => kind === 'multiBuyLabel');
  return label ? readInteger(label) : 1;
}

/** 税込 wins over 本体 and an unmarked number. Otherwise the larger type wins. */
function prefersBasePrice({ base, included }: NumberPair): boolean {
  // The arithmetic decides which number a marker belongs to.
  const isMarked = (kind: 'included' | 'excluded' | 'base') =>
    hasMarker(base, kind) || hasMarker(included, kind);
  const competesBySize = isMarked('excluded') || !(isMarked('included') || isMarked('base'));
  return competesBySize && base.fontSize > included.fontSize * SAME_SIZE_RATIO;
}

function createPairCandidate(numberPair: NumberPair): Candidate {
  const { base, included, matches } = numberPair;
  const pair = { excludedYen: base.valueSen / 100, includedSen: matches[0].includedSen };
  const usesBasePrice = pair.includedSen % 100 !== 0 || prefersBasePrice(numberPair);
  return {
    anchor: included.fontSize > base.fontSize ? included : base,
    evidence: 'pair',
    priceYen: usesBasePrice ? pair.excludedYen : pair.includedSen / 100,
    basis: usesBasePrice ? 'excluded' : 'included',
    pair,
    matches,
    unitCount: getUnitCount([base, included]),
  };
}

function getEvidence(number: TagNumber): Evidence | null {
  const basisKind = getBasisKind(number);
  if (basisKind === 'included' || basisKind === 'excluded') return 'taxMarker';
  if (number.hasYenSign || basisKind === 'base') return 'priceSign';
  const setting = getSetting(number);
  if (setting === 'embedded') return null;
  return number.markers.some(isPriceMarker) ? 'priceSign' : setting;
}

/** Recovers the unread base price of a tax-included price with decimals: 321.84 is 298 at 8%. */
function recoverBasePrice(candidate: Candidate): Candidate | null {
  const { valueSen: includedSen, markers, token } = candidate.anchor;
  const isTaxFigure = markers.some(isPriceMarker) || /\d{2}[.,]\d{2}円?$/.test(token.text);
  const [rate, otherRate] = findExactRates(includedSen);
  if (rate === undefined || candidate.basis === 'excluded' || !isTaxFigure) return null;
  if (otherRate !== undefined) {
    return { ...candidate, priceYen: Math.floor(includedSen / 100), basis: 'included' };
  }
  const excludedYen = includedSen / (100 + rate);
  return {
    ...candidate,
    evidence: 'decimals',
    priceYen: excludedYen,
    basis: 'excluded',
    pair: { excludedYen, includedSen },
    matches: [{ rate, fit: 'exact', includedSen }],
  };
}

/** 14904 without a thousands separator is more likely 149.04 (138 at 8%) than ¥14,904. */
function mayHaveLostPoint({ token, valueSen }: TagNumber): boolean {
  return (
    /\d{5}/.test(token.text) && FOOD_TAX_RATES.some((rate) => (valueSen / 100) % (100 + rate) === 0)
  );
}

function createSingleCandidate(number: TagNumber): Candidate | null {
  const evidence = getEvidence(number);
  const isPoints = hasMarker(number, 'pointsLabel') && !number.hasYenSign;
  if (!evidence || isPoints || number.markers.some(isNonPriceLabel)) return null;
  const basisKind = getBasisKind(number);
  const candidate: Candidate = {
    anchor: number,
    evidence,
    priceYen: number.valueSen / 100,
    basis: basisKind === undefined ? null : basisKind === 'included' ? 'included' : 'excluded',
    pair: null,
    matches: [],
    unitCount: getUnitCount([number]),
  };
  if (number.valueSen % 100 > 0) return recoverBasePrice(candidate);
  return candidate.basis !== 'excluded' && mayHaveLostPoint(number) ? null : candidate;
}

function isInRange({ priceYen, pair }: Candidate): boolean {
  return priceYen >= 1 && Math.max(priceYen, (pair?.includedSen ?? 0) / 100) <= MAX_PRICE_YEN;
}

/** Returns a candidate for each pair and each unpaired number that can be a price. */
export function createCandidates(
  numbers: readonly TagNumber[],
  pairs: readonly NumberPair[],
): Candidate[] {
  const pairedNumbers = new Set(pairs.flatMap(({ base, included }) => [base, included]));
  return [
    ...pairs.filter(({ base }) => !base.markers.some(isNonPriceLabel)).map(createPairCandidate),
    ...numbers.filter((number) => !pairedNumbers.has(number)).map(createSingleCandidate),
  ].filter((candidate): candidate is Candidate => candidate !== null && isInRange(candidate));
}
