import * as fc from 'fast-check';

import { calculateScanRegion, mapScanRegionToImage, mapViewRectToImage } from './geometry';

const IMAGE_SIZE = { width: 900, height: 1200 };

test('a narrow view hides the sides of the image', () => {
  const rect = { x: 0, y: 100, width: 300, height: 100 };
  expect(mapViewRectToImage(rect, { width: 300, height: 600 }, IMAGE_SIZE)).toEqual({
    x: 150,
    y: 200,
    width: 600,
    height: 200,
  });
});

test('a wide view hides the top and bottom of the image', () => {
  const rect = { x: 50, y: 0, width: 200, height: 100 };
  expect(mapViewRectToImage(rect, { width: 300, height: 300 }, IMAGE_SIZE)).toEqual({
    x: 150,
    y: 150,
    width: 600,
    height: 300,
  });
});

test('the scan region ends at the edges of the image', () => {
  const scanRegion = calculateScanRegion({ x: 0, y: 0, ...IMAGE_SIZE }, IMAGE_SIZE);
  expect(scanRegion).toEqual({ x: 0, y: 0, width: 100, height: 100 });
});

test('the crop extends beyond the target frame at any aspect ratio', () => {
  const length = fc.integer({ min: 200, max: 4000 });
  const size = fc.record({ width: length, height: length });
  fc.assert(
    fc.property(size, size, (viewSize, imageSize) => {
      const { width, height } = viewSize;
      const drawnFrame = {
        x: width * 0.1,
        y: height * 0.2,
        width: width * 0.8,
        height: height / 4,
      };
      const target = mapViewRectToImage(drawnFrame, viewSize, imageSize);
      const crop = mapScanRegionToImage(calculateScanRegion(target, imageSize), imageSize);

      expect(target.x - crop.x).toBeGreaterThan(target.width * 0.1);
      expect(target.y - crop.y).toBeGreaterThan(target.height * 0.1);
      expect(crop.x + crop.width - target.x).toBeGreaterThan(target.width * 1.1);
      expect(crop.y + crop.height - target.y).toBeGreaterThan(target.height * 1.1);
    }),
  );
});
