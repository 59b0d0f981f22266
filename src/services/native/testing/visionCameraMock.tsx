/** Replaces react-native-vision-camera. Tests drive the session through `cameraState`. */
import { useEffect, useImperativeHandle } from 'react';

function createCameraState() {
  return {
    permissionStatus: 'not-determined',
    grantsPermission: true,
    findDevice: async () => ({ hasTorch: true }),
    isOpen: false,
    zoom: 1,
    torchMode: 'off',
    /** The props of the mounted Camera, or null. */
    props: null,
    frameOutputOptions: null,
    controller: {
      setZoom: jest.fn(async (zoom) => applySetting({ zoom })),
      setTorchMode: jest.fn(async (torchMode) => applySetting({ torchMode })),
    },
  };
}

export const cameraState = createCameraState();

export function resetCameraState() {
  Object.assign(cameraState, createCameraState());
}

function applySetting(setting) {
  if (!cameraState.isOpen) throw new Error('Camera is not active.');
  Object.assign(cameraState, setting);
}

export function openCamera() {
  cameraState.isOpen = true;
  cameraState.props.onStarted();
}

/** Closing the camera resets its zoom and torch. */
export function closeCamera() {
  Object.assign(cameraState, { isOpen: false, zoom: 1, torchMode: 'off' });
  cameraState.props.onStopped();
}

export const VisionCamera = {
  get cameraPermissionStatus() {
    return cameraState.permissionStatus;
  },
  // After a first refusal on Android, the status is still not-determined.
  async requestCameraPermission() {
    if (cameraState.grantsPermission) cameraState.permissionStatus = 'authorized';
    return cameraState.grantsPermission;
  },
};

export const getDefaultCameraDevice = () => cameraState.findDevice();

const FRAME_OUTPUT = { mediaType: 'video' };

export function useFrameOutput(options) {
  useEffect(() => {
    cameraState.frameOutputOptions = options;
  });
  return FRAME_OUTPUT;
}

export function Camera({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ controller: cameraState.controller }));
  useEffect(() => {
    cameraState.props = props;
  });
  return null;
}
