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
}

function isLabel(token: Token): boolean {
  return isNonPriceLabel(token) || token.kind === 'multiBuyLabel';
}

function isMarkerOrLabel(token: Token): boolean {
  return isPriceMarker(token) || isLabel(token) || token.kind === 'pointsLabel';
}

/** Whether markers follow their numbers, as in 298円(税抜) 321円(税込). */
function hasTrailingMarkers(tokens: readonly Token[]): boolean {
  const sequence = tokens.filter((token) => token.kind === 'number' || isBasisMarker(token));
  return sequence[0]?.kind === 'number' && sequence[sequence.length - 1]?.kind !== 'number';
}

/** Returns the labels that `number` shares with `previous`, as in 通常価格398円(税込429円). */
function getSharedLabels(number: TagNumber, previous: TagNumber | undefined): Token[] {
  const isBracketed =
    previous?.token.textAfter.startsWith('(') && /^\)/.test(number.token.textAfter);
  return previous && isBracketed ? previous.markers.filter(isLabel) : [];
}

function readLine(tokens: readonly Token[], contents: LineContents): void {
  const areMarkersTrailing = hasTrailingMarkers(tokens);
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
      const isTrailing = /^[+/]/.test(token.text) || (areMarkersTrailing && isBasisMarker(token));
      (previous && isTrailing ? previous.markers : pendingMarkers).push(token);
    } else if (token.kind === 'size' || token.kind === 'ignored') {
      // This token is the value of the label: 内容量 500g, 賞味期限 27.3.15.
      pendingMarkers = pendingMarkers.filter((marker) => !isValueOf(marker, token));
    }
  }
  if (!previous) contents.looseMarkers.push(...pendingMarkers);
  else previous.markers.push(...pendingMarkers.filter(canEndLine));
}

/** 1個 only qualifies the price that follows: 通常価格 1個 398円. */
function isValueOf(marker: Token, token: Token): boolean {
  return (
    marker.kind === 'pointsLabel' || (marker.kind === 'nonPriceLabel' && !/^1\D/.test(token.text))
  );
}

/** Whether a token at the end of a line describes the number before it. */
function canEndLine(marker: Token): boolean {
  return isPriceMarker(marker) || (isNonPriceLabel(marker) && marker.textBefore.endsWith('('));
}

/** Extracts the numbers, each with the markers and labels that its own line gives it. */
export function readNumbers(tokenLines: readonly Token[][]): LineContents {
  const contents: LineContents = { numbers: [], looseMarkers: [] };
  for (const tokens of tokenLines) readLine(tokens, contents);
  return contents;
}
