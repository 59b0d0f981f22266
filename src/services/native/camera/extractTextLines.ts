import type { FrameType, LineData, Text } from 'react-native-vision-camera-ocr-plus';

import type { Rect, TextLine } from '@/domain/priceTag/types';

import { splitLineByTypeSize } from './splitLineByTypeSize';

/**
 * The minimum distance from a box to the crop's edges, as a fraction of its glyph size. In 1,980
 * cut after the comma, 980 starts up to a comma's width from the edge.
 */
const HORIZONTAL_CLEARANCE_RATIO = 0.5;
const VERTICAL_CLEARANCE_RATIO = 0.1;

/** Returns the lines of `result` in image pixels, without those that `crop` may have cut. */
export function extractTextLines(result: Text, crop: Rect): TextLine[] {
  return result.blocks
    .flatMap((block) => block.lines)
    .flatMap(convertLine)
    .filter((line) => isClearOfCropEdges(line, crop))
    .map((line) => ({ ...line, x: line.x + crop.x, y: line.y + crop.y }));
}

function convertLine({ lineText, lineFrame, elements }: LineData): TextLine[] {
  return splitLineByTypeSize(
    createTextLine(lineText, lineFrame),
    elements.map(({ elementText, elementFrame }) => createTextLine(elementText, elementFrame)),
  );
}

/** The library miscalculates `frame.x` and `frame.y`; the centre and the size are correct. */
function createTextLine(text: string, frame: FrameType): TextLine {
  const { boundingCenterX, boundingCenterY, width, height } = frame;
  return { text, x: boundingCenterX - width / 2, y: boundingCenterY - height / 2, width, height };
}

/** The origin of `box` is the top left corner of `crop`. */
function isClearOfCropEdges(box: Rect, crop: Rect): boolean {
  const glyphSize = Math.min(box.width, box.height);
  return (
    Math.min(box.x, crop.width - box.x - box.width) > glyphSize * HORIZONTAL_CLEARANCE_RATIO &&
    Math.min(box.y, crop.height - box.y - box.height) > glyphSize * VERTICAL_CLEARANCE_RATIO
  );
}
