import { findMinimum, getCenterY, isRightOf, measureGap } from './geometry';
import { getSetting, isBasisMarker, isPriceMarker, type TagNumber } from './tagNumber';
import { getFontSize, type Token } from './tokenizeLines';

/** A longer line is a sentence, whose words do not describe the nearest number. */
const MAX_MARKER_LINE_LENGTH = 12;
/** A label's own value is set at most this many times larger than the label. */
const MAX_VALUE_SCALE = 2.2;

function canMarkPrice(marker: Token, number: TagNumber): boolean {
  const hasInlineBasis = number.markers.some(isBasisMarker);
  // After an unclosed bracket, as in "(税込", the number can only follow.
  const isUnclosed = /^\([^)]*$/.test(marker.line.text);
  return !hasInlineBasis && (!isUnclosed || isRightOf(number, marker.line));
}

function canAttach(marker: Token, number: TagNumber): boolean {
  const markerSize = getFontSize(marker.line);
  const gap = measureGap(marker.line, number);
  if (gap > Math.max(number.fontSize, markerSize * 2.5)) return false;
  if (isPriceMarker(marker)) return canMarkPrice(marker, number);
  if (marker.kind === 'pointsLabel') return !number.hasYenSign;
  const precedesNumber = getCenterY(marker) < getCenterY(number) || isRightOf(number, marker.line);
  if (marker.kind === 'multiBuyLabel') return precedesNumber;
  if (number.fontSize <= markerSize * MAX_VALUE_SCALE) return precedesNumber;
  return marker.kind === 'weightPriceLabel' && precedesNumber && gap <= markerSize * 1.5;
}

/** A number of the marker's size that follows it on its row is preferred to one that is nearer. */
function measureAttachmentCost(marker: Token, number: TagNumber): number {
  if (!canAttach(marker, number)) return Infinity;
  const markerSize = getFontSize(marker.line);
  const isSameRun =
    isRightOf(number, marker.line) && number.fontSize <= markerSize * MAX_VALUE_SCALE;
  return measureGap(marker.line, number) - (isSameRun ? markerSize * 2 : 0);
}

/** Returns `numbers` with each marker from a box of its own added to the number that it describes. */
export function attachMarkers(
  numbers: readonly TagNumber[],
  looseMarkers: readonly Token[],
): TagNumber[] {
  const targets = numbers.filter(
    (number) => number.hasYenSign || number.markers.length > 0 || getSetting(number) !== 'embedded',
  );
  const attachments = looseMarkers
    .filter((marker) => marker.line.text.length <= MAX_MARKER_LINE_LENGTH)
    .map((marker) => ({
      marker,
      target: findMinimum(targets, (number) => measureAttachmentCost(marker, number)),
    }));
  return numbers.map((number) => {
    const markers = attachments
      .filter(({ target }) => target === number)
      .map(({ marker }) => marker)
      .sort((first, second) => measureGap(first.line, number) - measureGap(second.line, number));
    return markers.length > 0 ? { ...number, markers: [...number.markers, ...markers] } : number;
  });
}
