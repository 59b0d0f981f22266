import type { CameraPreviewProps } from '@/services/types';
import { useEffect, useSyncExternalStore } from 'react';

import { ShelfPicture } from './ShelfPicture';
import { TAG_FRAME, type Simulator } from './simulator';

export const FRAME_INTERVAL_MS = 200;

/** A camera that draws `SimulatorSettings.tagLines` and recognizes them five times a second. */
export function createFakeCameraPreview({
  getSettings,
  subscribeToSettings,
  setOutput,
}: Simulator) {
  return function FakeCameraPreview({
    isActive,
    isTorchOn,
    viewSize,
    targetFrame,
    onStatusChange,
    onTextFrame,
  }: CameraPreviewProps) {
    const { cameraStatus, tagLines } = useSyncExternalStore(subscribeToSettings, getSettings);
    const isRunning = isActive && cameraStatus === 'running';

    useEffect(() => {
      onStatusChange(
        cameraStatus === 'running' ? { type: 'running', hasTorch: true } : { type: cameraStatus },
      );
    }, [cameraStatus, onStatusChange]);

    useEffect(() => {
      setOutput({ isCameraActive: isRunning, isTorchOn: isRunning && isTorchOn });
      return () => setOutput({ isCameraActive: false, isTorchOn: false });
    }, [isRunning, isTorchOn]);

    useEffect(() => {
      if (!isRunning) return;
      const timer = setInterval(
        () => onTextFrame({ lines: getSettings().tagLines, targetFrame: TAG_FRAME }),
        FRAME_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    }, [isRunning, onTextFrame]);

    return (
      isRunning && (
        <ShelfPicture
          lines={tagLines}
          isLit={isTorchOn}
          viewSize={viewSize}
          targetFrame={targetFrame}
        />
      )
    );
  };
}
