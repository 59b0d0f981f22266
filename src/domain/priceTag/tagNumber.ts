import { getFontSize, type Token } from './tokenizeLines';
import type { Rect } from './types';
import type { TokenKind } from './vocabulary';

/** A number that may be a price. */
export interface TagNumber extends Rect {
  token: Token;
  fontSize: number;
  /** The digits without separators: '14904' for 149.04円. */
  digits: string;
  /** In sen (1/100 yen). NaN if the separators are malformed or the number has a leading zero. */
  valueSen: number;
  hasDecimals: boolean;
  hasYenSign: boolean;
  /** The markers and labels of the number: those in its own line, then the others, nearest first. */
  markers: Token[];
}

const BASIS_KINDS: readonly TokenKind[] = ['included', 'excluded', 'base'];
const PRICE_MARKER_KINDS: readonly TokenKind[] = [...BASIS_KINDS, 'priceLabel'];
const NON_PRICE_KINDS: readonly TokenKind[] = ['nonPriceLabel', 'weightPriceLabel'];

export function isBasisMarker(token: Token): boolean {
  return BASIS_KINDS.includes(token.kind);
}

export function isPriceMarker(token: Token): boolean {
  return PRICE_MARKER_KINDS.includes(token.kind);
}

export function isNonPriceLabel(token: Token): boolean {
  return NON_PRICE_KINDS.includes(token.kind);
}

export function hasMarker(number: TagNumber, kind: TokenKind): boolean {
  return number.markers.some((marker) => marker.kind === kind);
}

export function getBasisKind(number: TagNumber): TokenKind | undefined {
  return number.markers.find(isBasisMarker)?.kind;
}

/** Either separator groups thousands before three digits, and starts decimals before fewer. */
function parseSen(text: string): number {
  const match = /^([1-9]\d{0,2}(?:[.,]\d{3})+|[1-9]\d*)(?:[.,](\d{1,2}))?$/.exec(text);
  if (!match) return NaN;
  const [, yenText = '', senText = ''] = match;
  return Number(yenText.replace(/[.,]/g, '') + senText.padEnd(2, '0'));
}

export function createTagNumber(token: Token): TagNumber {
  const text = token.text.replace(/[¥円]/g, '');
  return {
    token,
    x: token.x,
    y: token.y,
    width: token.width,
    height: token.height,
    fontSize: getFontSize(token.line),
    digits: text.replace(/[.,]/g, ''),
    valueSen: parseSen(text),
    hasDecimals: /[.,]\d{1,2}$/.test(text),
    hasYenSign: text !== token.text,
    markers: [],
  };
}

function countGlyphs(text: string): number {
  return text.replace(/[ ()!*※:.,~-]/g, '').length;
}

/**
 * Tells how a number is set in its line: `alone`, beside one `unreadableGlyph` on either side (often
 * a misread 円 or ¥), or `embedded` in a name or code.
 */
export function getSetting({ token, digits }: TagNumber): 'alone' | 'unreadableGlyph' | 'embedded' {
  const glyphCount = Math.max(countGlyphs(token.textBefore), countGlyphs(token.textAfter));
  const isCode = /^\d{6,}$/.test(token.text) || /[A-Za-z]$/.test(token.textBefore);
  if (isCode || glyphCount > 1 || digits.length === 1) return 'embedded';
  if (glyphCount === 0) return 'alone';
  return /\d{2}/.test(token.line.text.replace(token.text, '')) ? 'embedded' : 'unreadableGlyph';
}

/** Whether `number` is part of a name or code, with no sign or marker that shows otherwise. */
export function isEmbedded(number: TagNumber): boolean {
  return !number.hasYenSign && number.markers.length === 0 && getSetting(number) === 'embedded';
}
