import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderCameraPreview, sendFrame } from '../testing/renderCameraPreview';
import { completeRecognition, getCrop, recognizers } from '../testing/textRecognitionMock';
import { cameraState, closeCamera, openCamera } from '../testing/visionCameraMock';

const PRICE_LINE = { text: '298円', x: 200, y: 150, width: 240, height: 100 };

async function startScanning(props) {
  const preview = await renderCameraPreview(props);
  act(openCamera);
  sendFrame();
  return preview;
}

function recognizeLines(lines, frame) {
  completeRecognition(lines);
  sendFrame(frame);
}

describe('cached results', () => {
  test('one recognition is one text frame, however often it is returned', async () => {
    const { onTextFrame } = await startScanning();
    completeRecognition([PRICE_LINE]);
    for (let count = 0; count < 10; count++) sendFrame();
    expect(onTextFrame).toHaveBeenCalledTimes(1);
  });

  test('the same text in a shifted box is a second recognition', async () => {
    const { onTextFrame } = await startScanning();
    recognizeLines([PRICE_LINE]);
    recognizeLines([{ ...PRICE_LINE, x: 201 }]);
    expect(onTextFrame).toHaveBeenCalledTimes(2);
  });

  test('an empty recognition is forwarded', async () => {
    const { onTextFrame } = await startScanning();
    recognizeLines([PRICE_LINE]);
    recognizeLines([]);
    expect(onTextFrame).toHaveBeenLastCalledWith(expect.objectContaining({ lines: [] }));
  });

  test('a recognition that completed during a pause is dropped on resume', async () => {
    const preview = await startScanning();
    await preview.updateProps({ isActive: false });
    act(closeCamera);
    completeRecognition([PRICE_LINE]);
    await preview.updateProps({ isActive: true });
    act(openCamera);
    sendFrame();
    sendFrame();
    expect(preview.onTextFrame).not.toHaveBeenCalled();
  });

  test('frames that arrive after deactivation are dropped', async () => {
    const preview = await startScanning();
    await preview.updateProps({ isActive: false });
    sendFrame();
    recognizeLines([PRICE_LINE]);
    expect(preview.onTextFrame).not.toHaveBeenCalled();
  });

  test('a new onTextFrame callback receives the next recognition', async () => {
    const preview = await startScanning();
    const onTextFrame = jest.fn();
    await preview.updateProps({ onTextFrame });
    recognizeLines([PRICE_LINE]);
    expect(onTextFrame).toHaveBeenCalledTimes(1);
  });
});

describe('coordinates', () => {
  test('lines and target frame are in pixels of the upright image', async () => {
    const { onTextFrame } = await startScanning();
    recognizeLines([PRICE_LINE]);
    const crop = getCrop({ width: 1080, height: 1440 });
    expect(onTextFrame).toHaveBeenCalledWith({
      lines: [{ ...PRICE_LINE, x: crop.x + 200, y: crop.y + 150 }],
      targetFrame: { x: 260, y: 320, width: 560, height: 360 },
    });
  });

  test('the crop follows a frame size other than the requested one', async () => {
    const { onTextFrame } = await startScanning();
    recognizeLines([PRICE_LINE], { width: 1280, height: 720, dispose() {} });
    const { targetFrame } = onTextFrame.mock.lastCall[0];
    const crop = getCrop({ width: 720, height: 1280 });
    expect(targetFrame.x - crop.x).toBeGreaterThanOrEqual(targetFrame.width * 0.2);
  });
});

describe('configuration', () => {
  test('uses the Japanese model, which lightweight mode would replace', async () => {
    await startScanning();
    expect(recognizers[0].options.language).toBe('japanese');
    expect(recognizers[0].options.useLightweightMode).toBeUndefined();
  });

  test('uses the pixel format that the platform recognizer can read', async () => {
    await startScanning();
    const expectedFormat = { android: 'rgb', ios: 'yuv' }[Platform.OS];
    expect(cameraState.frameOutputOptions.pixelFormat).toBe(expectedFormat);
  });

  test("requests frames in the aspect ratio of Android's preview", async () => {
    await startScanning();
    const { width, height } = cameraState.frameOutputOptions.targetResolution;
    expect(width / height).toBe(3 / 4);
  });

  test('keeps the recognizer and the frame callback across renders', async () => {
    const preview = await startScanning();
    const { onFrame, targetResolution } = cameraState.frameOutputOptions;
    await preview.updateProps({ targetFrame: { ...preview.targetFrame }, onTextFrame() {} });
    expect(recognizers).toHaveLength(1);
    expect(cameraState.frameOutputOptions.onFrame).toBe(onFrame);
    expect(cameraState.frameOutputOptions.targetResolution).toBe(targetResolution);
  });

  test('the frame callback is compiled to a worklet', async () => {
    await startScanning();
    expect(cameraState.frameOutputOptions.onFrame).toHaveProperty('__workletHash');
  });

  test('disposes of a frame when recognition throws', async () => {
    await startScanning();
    const frame = { width: 1440, height: 1080, dispose: jest.fn() };
    recognizers[0].scanText.mockImplementation(() => {
      throw new Error('No native buffer');
    });
    expect(() => cameraState.frameOutputOptions.onFrame(frame)).toThrow('No native buffer');
    expect(frame.dispose).toHaveBeenCalledTimes(1);
  });
});
