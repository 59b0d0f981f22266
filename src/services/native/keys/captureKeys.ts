import type { CaptureKeys } from '../../types';

import { subscribeToShutterKey } from './shutterKey';
import { subscribeToVolumeKeys } from './volumeKeys';

export const captureKeys: CaptureKeys = {
  subscribe(onKeyEvent) {
    const unsubscribeFromVolumeKeys = subscribeToVolumeKeys(onKeyEvent);
    const unsubscribeFromShutterKey = subscribeToShutterKey(onKeyEvent);
    return () => {
      unsubscribeFromVolumeKeys();
      unsubscribeFromShutterKey();
    };
  },
};
