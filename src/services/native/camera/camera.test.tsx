import { act } from '@testing-library/react-native';

import { camera, renderCameraPreview } from '../testing/renderCameraPreview';
import { cameraState, closeCamera, openCamera } from '../testing/visionCameraMock';

afterEach(() => jest.restoreAllMocks());

describe('permission', () => {
  test.each([
    ['authorized', true],
    ['not-determined', false],
    ['denied', false],
    ['restricted', false],
  ])('hasPermission maps %s to %s', async (status, expected) => {
    cameraState.permissionStatus = status;
    expect(await camera.hasPermission()).toBe(expected);
  });

  test('a first refusal resolves to false although the status stays not-determined', async () => {
    cameraState.grantsPermission = false;
    expect(await camera.requestPermission()).toBe(false);
  });

  test('a granted request resolves to true', async () => {
    expect(await camera.requestPermission()).toBe(true);
  });
});

describe('status', () => {
  const getStatuses = (preview) => preview.onStatusChange.mock.calls.map(([status]) => status);

  test('is starting until the session has started', async () => {
    const preview = await renderCameraPreview();
    act(openCamera);
    expect(getStatuses(preview)).toEqual([
      { type: 'starting' },
      { type: 'running', hasTorch: true },
    ]);
  });

  test('is not noDevice while the devices are loading', async () => {
    cameraState.findDevice = () => new Promise(() => {});
    expect(getStatuses(await renderCameraPreview())).toEqual([{ type: 'starting' }]);
  });

  test('is noDevice without a back camera', async () => {
    cameraState.findDevice = async () => undefined;
    expect(getStatuses(await renderCameraPreview()).at(-1)).toEqual({ type: 'noDevice' });
  });

  test('is failed when the devices cannot be listed', async () => {
    cameraState.findDevice = () => Promise.reject(new Error('No camera provider'));
    expect(getStatuses(await renderCameraPreview()).at(-1)).toEqual({ type: 'failed' });
  });

  test('stays failed when the session stops after an error', async () => {
    const preview = await renderCameraPreview();
    act(openCamera);
    act(() => cameraState.props.onError(new Error('Fatal camera error')));
    act(closeCamera);
    expect(getStatuses(preview).at(-1)).toEqual({ type: 'failed' });
  });

  test('stays running when the torch fails', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const preview = await renderCameraPreview();
    act(openCamera);
    cameraState.controller.setTorchMode.mockRejectedValue(new Error('Torch is overheated'));
    await preview.updateProps({ isTorchOn: true });
    expect(warn).toHaveBeenCalled();
    expect(getStatuses(preview).at(-1)).toEqual({ type: 'running', hasTorch: true });
  });

  test('is not reported again when only the callback changes', async () => {
    const preview = await renderCameraPreview();
    const onStatusChange = jest.fn();
    await preview.updateProps({ onStatusChange });
    expect(onStatusChange).not.toHaveBeenCalled();
  });
});

describe('session', () => {
  test('stops when isActive becomes false', async () => {
    const preview = await renderCameraPreview();
    await preview.updateProps({ isActive: false });
    expect(cameraState.props.isActive).toBe(false);
  });

  test('has the frame output as its only output', async () => {
    await renderCameraPreview();
    expect(cameraState.props.outputs).toHaveLength(1);
  });

  test('follows the interface orientation, focuses on tap and allows haptics', async () => {
    await renderCameraPreview();
    expect(cameraState.props).toMatchObject({
      orientationSource: 'interface',
      resizeMode: 'cover',
      enableNativeTapToFocusGesture: true,
      allowHapticsAndSystemSoundsPlayback: true,
    });
  });

  test('sets neither torch nor zoom before the camera opens', async () => {
    await renderCameraPreview({ isTorchOn: true });
    expect(cameraState.controller.setTorchMode).not.toHaveBeenCalled();
    expect(cameraState.controller.setZoom).not.toHaveBeenCalled();
  });

  test('sets torch and zoom again after a restart', async () => {
    await renderCameraPreview({ isTorchOn: true });
    act(openCamera);
    act(closeCamera);
    act(openCamera);
    expect(cameraState).toMatchObject({ torchMode: 'on', zoom: 1.5 });
  });

  test('switches the torch off', async () => {
    const preview = await renderCameraPreview({ isTorchOn: true });
    act(openCamera);
    await preview.updateProps({ isTorchOn: false });
    expect(cameraState.torchMode).toBe('off');
  });

  test('does not use the torch of a device without one', async () => {
    cameraState.findDevice = async () => ({ hasTorch: false });
    await renderCameraPreview({ isTorchOn: true });
    act(openCamera);
    expect(cameraState.controller.setTorchMode).not.toHaveBeenCalled();
  });
});
