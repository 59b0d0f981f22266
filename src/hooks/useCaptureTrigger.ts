import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';

const REPEAT_INTERVAL_MS = 600;

/**
 * Calls `capture` for the hardware keys and for the returned button handler, except within 600 ms of
 * the previous trigger. Every key event restarts that interval, so a held key captures once.
 */
export function useCaptureTrigger(isActive: boolean, capture: () => void): () => void {
  const { captureKeys } = useServices();
  const isVolumeCaptureOn = useAppSelector((state) => state.settings.volumeCapture);
  const intervalTimer = useRef<ReturnType<typeof setTimeout> | null>(null);

  const restartInterval = useCallback(() => {
    if (intervalTimer.current !== null) clearTimeout(intervalTimer.current);
    intervalTimer.current = setTimeout(() => (intervalTimer.current = null), REPEAT_INTERVAL_MS);
  }, []);

  const handleKeyEvent = useEffectEvent(() => {
    if (intervalTimer.current === null) capture();
    restartInterval();
  });

  useEffect(() => {
    if (isActive && isVolumeCaptureOn) return captureKeys.subscribe(() => handleKeyEvent());
  }, [captureKeys, isActive, isVolumeCaptureOn]);

  return () => {
    if (intervalTimer.current !== null) return;
    capture();
    restartInterval();
  };
}
