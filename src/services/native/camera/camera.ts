import { VisionCamera } from 'react-native-vision-camera';

import type { CameraService } from '../../types';

import { CameraPreview } from './CameraPreview';

export const camera: CameraService = {
  hasPermission: async () => VisionCamera.cameraPermissionStatus === 'authorized',
  requestPermission: () => VisionCamera.requestCameraPermission(),
  Preview: CameraPreview,
};
