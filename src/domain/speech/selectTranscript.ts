import { parseSpokenPrice } from './parseSpokenPrice';

/**
 * Returns the first of the recognizer's `alternatives` that holds a price, otherwise the first
 * one. An out-of-range price or quantity also ends the search, so that the shopper sees the cause
 * and not a less likely amount.
 */
export function selectTranscript(alternatives: readonly string[]): string {
  const selected = alternatives.find((alternative) => {
    const result = parseSpokenPrice(alternative);
    return !('error' in result) || result.error !== 'noPrice';
  });
  return selected ?? alternatives[0] ?? '';
}
