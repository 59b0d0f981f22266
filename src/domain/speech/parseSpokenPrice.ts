import type { FoodTaxRate } from '../cart/types';

import { attachUnits } from './attachUnits';
import { findMentions } from './findMentions';
import { groupNumerals } from './groupNumerals';
import { normalizeTranscript } from './normalizeTranscript';
import { resolveMentions } from './resolveMentions';
import { tokenizeTranscript } from './tokenizeTranscript';
import type { SpokenPriceResult } from './types';

/** Bounds the work for any input. A phrase about one item is far shorter. */
export const MAX_TRANSCRIPT_LENGTH = 300;

/**
 * Reads one item from a Japanese or English `transcript`. The discount is returned as spoken and
 * is not validated against the price. `foodTaxRate` is the rate that 軽減税率 stands for.
 */
export function parseSpokenPrice(
  transcript: string,
  foodTaxRate: FoodTaxRate = 8,
): SpokenPriceResult {
  if (transcript.length > MAX_TRANSCRIPT_LENGTH) return { error: 'noPrice' };
  const tokens = tokenizeTranscript(normalizeTranscript(transcript));
  const terms = attachUnits(groupNumerals(tokens));
  return resolveMentions(findMentions(terms), foodTaxRate);
}
