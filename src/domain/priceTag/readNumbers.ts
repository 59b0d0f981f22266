import {
  createTagNumber,
  isBasisMarker,
  isNonPriceLabel,
  isPriceMarker,
  type TagNumber,
} from './tagNumber';
import type { Token } from './tokenizeLines';

export interface LineContents {
  numbers: TagNumber[];
  /** The markers and labels that have no number in their own line. */
  looseMarkers: Token[];
  /** Sizes, dates and codes. */
  otherValues: Token[];
}

function isLabel(token: Token): boolean {
  return isNonPriceLabel(token) || token.kind === 'multiBuyLabel';
}

function isMarkerOrLabel(token: Token): boolean {
  return isPriceMarker(token) || isLabel(token) || token.kind === 'pointsLabel';
}

/** Whether `marker` belongs to the number before it, as in 298円+税 and 298円税抜 321円税込. */
function isTrailing(marker: Token, previous: TagNumber, tokens: readonly Token[]): boolean {
  if (/^[+/]/.test(marker.text)) return true;
  if (!isBasisMarker(marker) || previous.markers.some(isBasisMarker)) return false;
  const lastToken = tokens.filter((token) => token.kind === 'number' || isBasisMarker(token)).pop();
  return marker.textAfter.startsWith(')') || lastToken?.kind !== 'number';
}

/** Whether `marker` describes `token`, which is no price: 内容量 500g, 賞味期限 27.3.15. */
function isValueOf(marker: Token, token: Token): boolean {
  // In 通常価格 1個 398円, the count only qualifies the number that follows.
  const isSingleCount = /^1\D+$/.test(token.text);
  return token.kind === 'ignored' || (marker.kind === 'nonPriceLabel' && !isSingleCount);
}

/** Whether a token at the end of a line describes the number before it. */
function canEndLine(marker: Token): boolean {
  return isPriceMarker(marker) || (isNonPriceLabel(marker) && marker.textBefore.endsWith('('));
}

/** Returns the labels that `number` shares with `previous`, as in 通常価格398円(税込429円). */
function getSharedLabels(number: TagNumber, previous: TagNumber | undefined): Token[] {
  const isBracketed =
    previous?.token.textAfter.startsWith('(') && /^\)/.test(number.token.textAfter);
  return previous && isBracketed ? previous.markers.filter(isLabel) : [];
}

function readLine(tokens: readonly Token[], contents: LineContents): void {
  let previous: TagNumber | undefined;
  let pendingMarkers: Token[] = [];
  for (const token of tokens) {
    if (token.kind === 'number') {
      const number = createTagNumber(token);
      number.markers = [...pendingMarkers, ...getSharedLabels(number, previous)];
      contents.numbers.push(number);
      previous = number;
      pendingMarkers = [];
    } else if (isMarkerOrLabel(token)) {
      if (previous && isTrailing(token, previous, tokens)) previous.markers.push(token);
      else pendingMarkers.push(token);
    } else if (token.kind === 'size' || token.kind === 'ignored') {
      contents.otherValues.push(token);
      pendingMarkers = pendingMarkers.filter((marker) => !isValueOf(marker, token));
    }
  }
  if (!previous) contents.looseMarkers.push(...pendingMarkers);
  else previous.markers.push(...pendingMarkers.filter(canEndLine));
}

/** Extracts the numbers, each with the markers and labels that its own line gives it. */
export function readNumbers(tokens: readonly Token[]): LineContents {
  const contents: LineContents = { numbers: [], looseMarkers: [], otherValues: [] };
  let startIndex = 0;
  tokens.forEach((token, index) => {
    if (tokens[index + 1]?.line === token.line) return;
    readLine(tokens.slice(startIndex, index + 1), contents);
    startIndex = index + 1;
  });
  return contents;
}
