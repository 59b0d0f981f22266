import type { Size } from 'react-native-vision-camera';

import type { Rect } from '@/domain/priceTag/types';

/** The margin on each side of the target frame, as a fraction of its width or height. */
const SCAN_MARGIN_RATIO = 0.2;

/** The scan region is rounded outwards to this step, so most layout shifts keep the recognizer. */
const SCAN_REGION_STEP_PERCENT = 5;

/** Converts view points to upright image pixels, for a centred image that covers the view. */
export function mapViewRectToImage(rect: Rect, viewSize: Size, imageSize: Size): Rect {
  const scale = Math.max(viewSize.width / imageSize.width, viewSize.height / imageSize.height);
  return {
    x: (rect.x - viewSize.width / 2) / scale + imageSize.width / 2,
    y: (rect.y - viewSize.height / 2) / scale + imageSize.height / 2,
    width: rect.width / scale,
    height: rect.height / scale,
  };
}

/** Returns `targetFrame` (in image pixels) with its margins, in percent of the image. */
export function calculateScanRegion(targetFrame: Rect, imageSize: Size): Rect {
  const [left, right] = calculateScanRange(targetFrame.x, targetFrame.width, imageSize.width);
  const [top, bottom] = calculateScanRange(targetFrame.y, targetFrame.height, imageSize.height);
  return { x: left, y: top, width: right - left, height: bottom - top };
}

function calculateScanRange(start: number, length: number, imageLength: number): [number, number] {
  const margin = length * SCAN_MARGIN_RATIO;
  const stepLength = (imageLength * SCAN_REGION_STEP_PERCENT) / 100;
  return [
    Math.max(0, Math.floor((start - margin) / stepLength) * SCAN_REGION_STEP_PERCENT),
    Math.min(100, Math.ceil((start + length + margin) / stepLength) * SCAN_REGION_STEP_PERCENT),
  ];
}

/** Converts `scanRegion` from percent to upright image pixels. */
export function mapScanRegionToImage(scanRegion: Rect, imageSize: Size): Rect {
  return {
    x: (scanRegion.x * imageSize.width) / 100,
    y: (scanRegion.y * imageSize.height) / 100,
    width: (scanRegion.width * imageSize.width) / 100,
    height: (scanRegion.height * imageSize.height) / 100,
  };
}
