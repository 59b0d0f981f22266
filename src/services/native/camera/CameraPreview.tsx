import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraDevice,
  type CameraRef,
  getDefaultCameraDevice,
} from 'react-native-vision-camera';

import type { CameraPreviewProps, CameraStatus } from '../../types';

import { useTextFrameOutput } from './useTextFrameOutput';

/** Lets a tag fill the target frame at about 20 cm, the minimum focus distance of large sensors. */
const ZOOM_FACTOR = 1.5;

export function CameraPreview({
  isActive,
  isTorchOn,
  viewSize,
  targetFrame,
  onStatusChange,
  onTextFrame,
}: CameraPreviewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [device, setDevice] = useState<CameraDevice>();
  const [statusType, setStatusType] = useState<CameraStatus['type']>('starting');
  const isRunning = isActive && statusType === 'running';
  const hasTorch = statusType === 'running' && device?.hasTorch === true;
  const frameOutput = useTextFrameOutput({ isRunning, viewSize, targetFrame, onTextFrame });

  // useCameraDevice returns undefined both while loading and when there is no camera.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      (backDevice) => (backDevice ? setDevice(backDevice) : setStatusType('noDevice')),
      () => setStatusType('failed'),
    );
  }, []);

  const reportStatus = useEffectEvent((status: CameraStatus) => onStatusChange(status));
  useEffect(() => {
    reportStatus(statusType === 'running' ? { type: statusType, hasTorch } : { type: statusType });
  }, [statusType, hasTorch]);

  // The zoom and torchMode props are applied before the camera opens, which fails on Android, and
  // their errors reach onError, where they cannot be distinguished from a failed session.
  useEffect(() => {
    if (isRunning) cameraRef.current?.controller?.setZoom(ZOOM_FACTOR).catch(console.warn);
  }, [isRunning]);
  useEffect(() => {
    if (!isRunning || !hasTorch) return;
    cameraRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(console.warn);
  }, [isRunning, hasTorch, isTorchOn]);

  if (!device) return null;
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={isActive}
      outputs={[frameOutput]}
      // Otherwise the preview comes first, and selects a format at least as large as the screen.
      constraints={[{ resolutionBias: frameOutput }]}
      resizeMode="cover"
      orientationSource="interface"
      enableNativeTapToFocusGesture
      allowHapticsAndSystemSoundsPlayback
      onStarted={() => setStatusType('running')}
      onStopped={() => setStatusType((type) => (type === 'running' ? 'starting' : type))}
      onError={() => setStatusType('failed')}
    />
  );
}
