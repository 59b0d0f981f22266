import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import { DURATION_MS } from '@/theme';

import { useAnimatedNumber } from './useAnimatedNumber';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 96;
/** A fast swipe counts as the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.1;

/** A leftward pan that moves a row, and calls `onDelete` once the row has left the screen. */
export function useSwipeToDelete(testId: string, onDelete: () => void) {
  const { width } = useWindowDimensions();
  const [translateX, animateTo] = useAnimatedNumber(0);
  const [isSwiping, setIsSwiping] = useState(false);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .withTestId(testId)
        .activeOffsetX(-ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => setIsSwiping(true))
        .onUpdate(({ translationX }) => translateX.setValue(Math.min(0, translationX)))
        .onEnd(({ translationX, velocityX }, isCompleted) => {
          const distance = -(translationX + velocityX * PROJECTION_SECONDS);
          if (isCompleted && distance >= DELETE_DISTANCE)
            animateTo(-width, DURATION_MS.fade, onDelete);
          else animateTo(0, DURATION_MS.fade, () => setIsSwiping(false));
        }),
    [testId, translateX, animateTo, width, onDelete],
  );

  return { gesture, translateX, isSwiping };
}
