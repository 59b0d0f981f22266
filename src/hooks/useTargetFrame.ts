import { useMemo } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Rect } from '@/domain/priceTag/types';

/** The heights that Scan's top bar with its notice, and its result card, usually take. */
const RESERVED_HEIGHT = { top: 108, bottom: 276 };
const MAX_FRAME = { width: 340, height: 200 };
const MIN_FRAME_HEIGHT = 120;
const SIDE_MARGIN = 36;

/** The camera preview's size and the target frame in it. Neither moves when the result card changes. */
export function useTargetFrame() {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  return useMemo(() => {
    const freeTop = insets.top + RESERVED_HEIGHT.top;
    const freeHeight = height - insets.bottom - RESERVED_HEIGHT.bottom - freeTop;
    const frameWidth = Math.min(MAX_FRAME.width, width - 2 * SIDE_MARGIN);
    const frameHeight = Math.max(MIN_FRAME_HEIGHT, Math.min(MAX_FRAME.height, freeHeight - 16));
    const targetFrame: Rect = {
      x: (width - frameWidth) / 2,
      y: freeTop + Math.max(0, (freeHeight - frameHeight) * 0.4),
      width: frameWidth,
      height: frameHeight,
    };
    return { viewSize: { width, height }, targetFrame };
  }, [width, height, insets.top, insets.bottom]);
}
