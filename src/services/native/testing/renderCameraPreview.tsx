import { act, render, screen } from '@testing-library/react-native';

import { recognizers } from './textRecognitionMock';
import { cameraState, resetCameraState } from './visionCameraMock';

jest.mock('react-native-vision-camera', () => jest.requireActual('./visionCameraMock'));
jest.mock('react-native-vision-camera-ocr-plus', () => jest.requireActual('./textRecognitionMock'));
jest.mock('react-native-worklets', () => ({
  scheduleOnRN: (callback, ...args) => callback(...args),
}));

export const { camera } = jest.requireActual('../camera/camera');

beforeEach(() => {
  resetCameraState();
  recognizers.length = 0;
});

export async function renderCameraPreview(overrides = {}) {
  let props = {
    isActive: true,
    isTorchOn: false,
    viewSize: { width: 360, height: 720 },
    targetFrame: { x: 40, y: 160, width: 280, height: 180 },
    onStatusChange: jest.fn(),
    onTextFrame: jest.fn(),
    ...overrides,
  };
  render(<camera.Preview {...props} />);
  await act(async () => {});

  async function updateProps(changes) {
    props = { ...props, ...changes };
    await screen.rerenderAsync(<camera.Preview {...props} />);
  }
  return { ...props, updateProps };
}

/** Sends one frame. Its size is in sensor orientation, which is landscape. */
export function sendFrame(frame = { width: 1440, height: 1080, dispose: jest.fn() }) {
  act(() => cameraState.frameOutputOptions.onFrame(frame));
}
