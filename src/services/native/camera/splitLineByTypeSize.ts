import type { TextLine } from '@/domain/priceTag/types';

/** Two numbers whose heights differ by at least this factor have different type sizes. */
const TYPE_SIZE_RATIO = 1.5;

const DIGIT = /[0-9０-９]/;
/** A decimal part or a thousands group, which is often printed smaller than its number. */
const NUMBER_CONTINUATION = /^[.,．，]/;
const OPEN_NUMBER = /[.,．，]$/;

/**
 * Splits `line` between numbers of different type sizes, because the parser ranks prices by box
 * height and a line has the height of its largest element. The split is at the widest gap, so
 * markers and units stay with the nearer number. Any other line is returned unchanged.
 */
export function splitLineByTypeSize(line: TextLine, elements: TextLine[]): TextLine[] {
  const splitIndexes = findSplitIndexes(elements);
  if (splitIndexes.length === 0) return [line];
  return [0, ...splitIndexes].map((startIndex, partIndex) =>
    mergeElements(elements.slice(startIndex, splitIndexes[partIndex])),
  );
}

/** Returns the index of the first element of each part after the first. */
function findSplitIndexes(elements: TextLine[]): number[] {
  const splitIndexes: number[] = [];
  let previousNumber: TextLine | undefined;
  let widestGap = { index: 0, width: -Infinity };

  elements.forEach((element, index) => {
    const neighbour = elements[index - 1];
    const gapWidth = neighbour ? element.x - neighbour.x - neighbour.width : -Infinity;
    if (gapWidth > widestGap.width) widestGap = { index, width: gapWidth };
    if (!DIGIT.test(element.text)) return;

    const continuesNumber =
      NUMBER_CONTINUATION.test(element.text) || OPEN_NUMBER.test(neighbour?.text ?? '');
    if (!continuesNumber) {
      if (previousNumber && differInTypeSize(previousNumber, element)) {
        splitIndexes.push(widestGap.index);
      }
      previousNumber = element;
    }
    widestGap = { index, width: -Infinity };
  });
  return splitIndexes;
}

function differInTypeSize({ height: first }: TextLine, { height: second }: TextLine): boolean {
  return Math.max(first, second) >= Math.min(first, second) * TYPE_SIZE_RATIO;
}

function mergeElements(elements: TextLine[]): TextLine {
  const x = Math.min(...elements.map((element) => element.x));
  const y = Math.min(...elements.map((element) => element.y));
  return {
    text: elements.map((element) => element.text).join(' '),
    x,
    y,
    width: Math.max(...elements.map((element) => element.x + element.width)) - x,
    height: Math.max(...elements.map((element) => element.y + element.height)) - y,
  };
}
