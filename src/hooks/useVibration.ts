import { useCallback } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { VibrationPattern } from '@/services/types';
import { useAppStore } from '@/store/hooks';

/** The only caller of the haptics service, so that the setting holds everywhere. */
export function useVibration(): (pattern: VibrationPattern) => void {
  const { haptics } = useServices();
  const store = useAppStore();
  return useCallback(
    (pattern) => {
      if (store.getState().settings.haptics) haptics.vibrate(pattern);
    },
    [haptics, store],
  );
}
