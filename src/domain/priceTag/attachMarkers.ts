import { findMinimum, isBelow, isRightOf, measureGap, selectTallest } from './geometry';
import type { LineContents } from './readNumbers';
import {
  isBasisMarker,
  isEmbedded,
  isNonPriceLabel,
  isPriceMarker,
  type TagNumber,
} from './tagNumber';
import { getFontSize, type Token } from './tokenizeLines';
import type { Rect } from './types';

/** A longer line is a sentence, whose words do not describe the nearest number. */
const MAX_MARKER_LINE_LENGTH = 12;
/** A label's own value is set at most this many times larger than the label. */
const MAX_VALUE_SCALE = 2.2;

function isValueSized(box: Rect, marker: Token): boolean {
  return box.height <= getFontSize(marker.line) * MAX_VALUE_SCALE;
}

function followsLabel(box: Rect, { line }: Token): boolean {
  const isAdjacent = measureGap(line, box) <= getFontSize(line) * 2;
  return isAdjacent && (isRightOf(box, line) || isBelow(box, line));
}

function canMarkPrice(marker: Token, number: TagNumber): boolean {
  // After an unclosed bracket, as in "(税込", the number can only follow.
  const isUnclosed = /^\([^)]*$/.test(marker.line.text);
  return !number.markers.some(isBasisMarker) && (!isUnclosed || isRightOf(number, marker.line));
}

function canAttach(marker: Token, number: TagNumber): boolean {
  const maxGap = Math.max(number.fontSize, getFontSize(marker.line) * 2.5);
  if (measureGap(marker.line, number) > maxGap) return false;
  if (isPriceMarker(marker)) return canMarkPrice(marker, number);
  if (marker.kind === 'pointsLabel') return !number.hasYenSign && number.height >= marker.height;
  // A struck-out former price is often unread, and its label must not pass to the large price.
  const hasFittingSize = marker.kind !== 'nonPriceLabel' || isValueSized(number, marker);
  return hasFittingSize && followsLabel(number, marker);
}

/** A box of the marker's size that continues its text is preferred to one that is nearer. */
function measureCost(marker: Token, box: Rect): number {
  const { line } = marker;
  const continuesText = isNonPriceLabel(marker)
    ? followsLabel(box, marker)
    : isPriceMarker(marker) && isRightOf(box, line);
  const bonus = continuesText && isValueSized(box, marker) ? getFontSize(line) * 2 : 0;
  return measureGap(line, box) - bonus;
}

function findTarget(
  marker: Token,
  numbers: readonly TagNumber[],
  otherValues: readonly Token[],
): TagNumber | undefined {
  const target = findMinimum(numbers, (number) =>
    canAttach(marker, number) ? measureCost(marker, number) : Infinity,
  );
  if (!target || marker.kind !== 'nonPriceLabel') return target;
  // 消費期限 and 内容量 label a date and a size, which may be nearer than any number.
  const labelsOtherValue = otherValues.some(
    (value) =>
      followsLabel(value, marker) && measureCost(marker, value) < measureCost(marker, target),
  );
  return labelsOtherValue ? undefined : target;
}

/** Returns the tallest numbers, with each marker in a box of its own added to one of them. */
export function attachMarkers(contents: LineContents): TagNumber[] {
  const numbers = selectTallest(contents.numbers);
  const otherValues = selectTallest(contents.otherValues);
  const targets = numbers.filter((number) => !isEmbedded(number));
  const attachments = contents.looseMarkers
    .filter((marker) => marker.line.text.length <= MAX_MARKER_LINE_LENGTH)
    .map((marker) => ({ marker, target: findTarget(marker, targets, otherValues) }));
  return numbers.map((number) => {
    const markers = attachments
      .filter(({ target }) => target === number)
      .map(({ marker }) => marker)
      .sort((first, second) => measureGap(first.line, number) - measureGap(second.line, number));
    return markers.length > 0 ? { ...number, markers: [...number.markers, ...markers] } : number;
  });
}
