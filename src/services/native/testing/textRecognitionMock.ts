/** Replaces react-native-vision-camera-ocr-plus, with its result cache and its wrong x and y. */
import { useMemo } from 'react';

/** Every recognizer that was created, oldest first. */
export const recognizers = [];

export function useTextRecognition(options) {
  return useMemo(() => {
    const recognizer = {
      options,
      lastResult: { resultText: '', blocks: [] },
      scanText: jest.fn(() => JSON.parse(JSON.stringify(recognizer.lastResult))),
    };
    recognizers.push(recognizer);
    return recognizer;
  }, [options]);
}

/** Returns the current recognizer's crop in pixels of an upright image. */
export function getCrop(imageSize) {
  const { left, top, width, height } = recognizers.at(-1).options.scanRegion;
  return {
    x: (parseFloat(left) / 100) * imageSize.width,
    y: (parseFloat(top) / 100) * imageSize.height,
    width: (parseFloat(width) / 100) * imageSize.width,
    height: (parseFloat(height) / 100) * imageSize.height,
  };
}

function createBoundingFrame({ x, y, width, height }) {
  const boundingCenterX = x + width / 2;
  const boundingCenterY = y + height / 2;
  return {
    boundingCenterX,
    boundingCenterY,
    width,
    height,
    x: boundingCenterX / 2,
    y: 1.5 * boundingCenterY - height,
  };
}

/** The origin of the boxes in `lines` is the top left corner of the crop. */
export function createResult(lines) {
  return {
    resultText: lines.map((line) => line.text).join('\n'),
    blocks: lines.map((line) => ({
      blockText: line.text,
      blockFrame: createBoundingFrame(line),
      lines: [
        {
          lineText: line.text,
          lineFrame: createBoundingFrame(line),
          elements: (line.elements ?? [line]).map((element) => ({
            elementText: element.text,
            elementFrame: createBoundingFrame(element),
          })),
        },
      ],
    })),
  };
}

/** Replaces the cached result, which scanText then returns for every frame. */
export function completeRecognition(lines) {
  recognizers.at(-1).lastResult = createResult(lines);
}
