import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { type Frame, type Size, useFrameOutput } from 'react-native-vision-camera';
import {
  type Text,
  type TextRecognitionOptions,
  useTextRecognition,
} from 'react-native-vision-camera-ocr-plus';
import { scheduleOnRN } from 'react-native-worklets';

import type { Rect } from '@/domain/priceTag/types';

import type { CameraPreviewProps } from '../../types';

import { extractTextLines } from './extractTextLines';
import { calculateScanRegion, mapScanRegionToImage, mapViewRectToImage } from './geometry';

/**
 * Android's preview is 4:3 whatever the frame size. Frames need the same aspect ratio to show the
 * same field of view.
 */
const TARGET_RESOLUTION: Size = { width: 1080, height: 1440 };

/** At 30 frames per second, at most 6 recognitions per second. */
const FRAME_SKIP_THRESHOLD = 5;

type Options = Pick<CameraPreviewProps, 'viewSize' | 'targetFrame' | 'onTextFrame'> & {
  isRunning: boolean;
};

/** Returns a camera output that calls `onTextFrame` once per distinct recognition. */
export function useTextFrameOutput(options: Options) {
  const { isRunning, viewSize, targetFrame } = options;
  const [imageSize, setImageSize] = useState(TARGET_RESOLUTION);
  const imageTargetFrame = mapViewRectToImage(targetFrame, viewSize, imageSize);
  const { x, y, width, height } = calculateScanRegion(imageTargetFrame, imageSize);
  const scanRegion = useMemo(() => ({ x, y, width, height }), [x, y, width, height]);

  // A new options object creates a new native recognizer.
  const recognitionOptions = useMemo(() => createRecognitionOptions(scanRegion), [scanRegion]);
  const { scanText } = useTextRecognition(recognitionOptions);

  const latestOptions = useRef(options);
  useLayoutEffect(() => {
    latestOptions.current = options;
  });

  const previousSignature = useRef<string | null>(null);
  useLayoutEffect(() => {
    previousSignature.current = null;
  }, [isRunning]);

  const receiveResult = useCallback((result: Text, frameSize: Size, frameScanRegion: Rect) => {
    const current = latestOptions.current;
    if (!current.isRunning) return;

    // scanText returns its last completed result for every frame, and keeps it across a pause. So
    // only a changed result is a new recognition, and the first one after a start is stale.
    const signature = JSON.stringify(result.blocks);
    const isNewResult = ![null, signature].includes(previousSignature.current);
    previousSignature.current = signature;
    if (!isNewResult) return;

    setImageSize((size) => (isSameSize(size, frameSize) ? size : frameSize));
    current.onTextFrame({
      lines: extractTextLines(result, mapScanRegionToImage(frameScanRegion, frameSize)),
      targetFrame: mapViewRectToImage(current.targetFrame, current.viewSize, frameSize),
    });
  }, []);

  const onFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        // The buffer is in sensor orientation; recognition runs on the upright portrait image.
        const frameSize = {
          width: Math.min(frame.width, frame.height),
          height: Math.max(frame.width, frame.height),
        };
        scheduleOnRN(receiveResult, scanText(frame), frameSize, scanRegion);
      } finally {
        frame.dispose();
      }
    },
    [receiveResult, scanText, scanRegion],
  );

  return useFrameOutput({
    targetResolution: TARGET_RESOLUTION,
    // The Android recognizer reads every buffer as 4 bytes per pixel.
    pixelFormat: Platform.OS === 'android' ? 'rgb' : 'yuv',
    onFrame,
    // Frames are dropped routinely during recognition; the default handler logs each one.
    onFrameDropped: () => {},
  });
}

function createRecognitionOptions({ x, y, width, height }: Rect): TextRecognitionOptions {
  return {
    language: 'japanese',
    frameSkipThreshold: FRAME_SKIP_THRESHOLD,
    scanRegion: { left: `${x}%`, top: `${y}%`, width: `${width}%`, height: `${height}%` },
  };
}

function isSameSize(first: Size, second: Size): boolean {
  return first.width === second.width && first.height === second.height;
}
