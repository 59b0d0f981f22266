import { Platform } from 'react-native';

import {
  emitErrorAndEnd,
  ExpoSpeechRecognitionModule as recognizer,
  setAndroidApiLevel,
} from '../testing/speechRecognitionMock';

import { speechInput } from './speechInput';

jest.mock('expo-speech-recognition', () => jest.requireActual('../testing/speechRecognitionMock'));

const listener = { onTranscripts: jest.fn(), onEnd: jest.fn() };

function setInstalledLocales(installedLocales, locales = ['en-GB', 'en-US', 'ja-JP']) {
  recognizer.getSupportedLocales.mockResolvedValue({ locales, installedLocales });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setAndroidApiLevel(33);
});

test.each([true, false])('the permission is the microphone permission (%s)', async (granted) => {
  recognizer.getMicrophonePermissionsAsync.mockResolvedValue({ granted });
  recognizer.requestMicrophonePermissionsAsync.mockResolvedValue({ granted });
  expect(await speechInput.hasPermission()).toBe(granted);
  expect(await speechInput.requestPermission()).toBe(granted);
});

test('an installed language is available', async () => {
  setInstalledLocales(['ja-JP']);
  expect(await speechInput.getAvailability('ja')).toBe('available');
});

test('another installed language does not make the requested one available', async () => {
  setInstalledLocales(['en-US']);
  const expected = { android: 'languagePackMissing', ios: 'unsupported' }[Platform.OS];
  expect(await speechInput.getAvailability('ja')).toBe(expected);
});

test('a device without an on-device recognizer is unsupported', async () => {
  setInstalledLocales([], []);
  expect(await speechInput.getAvailability('ja')).toBe('unsupported');
});

test('a rejected locale query is unsupported', async () => {
  recognizer.getSupportedLocales.mockRejectedValue(new Error('error_14'));
  expect(await speechInput.getAvailability('ja')).toBe('unsupported');
});

test('a session uses the installed variant of the language', async () => {
  setInstalledLocales(['en-GB']);
  await speechInput.getAvailability('en');
  speechInput.startSession('en', listener);
  await jest.advanceTimersByTimeAsync(0);
  emitErrorAndEnd('no-speech');
  expect(recognizer.start).toHaveBeenCalledWith(expect.objectContaining({ lang: 'en-GB' }));
});

if (Platform.OS === 'android') {
  test('API level 32 is unsupported', async () => {
    setAndroidApiLevel(32);
    setInstalledLocales(['ja-JP']);
    expect(await speechInput.getAvailability('ja')).toBe('unsupported');
  });

  test('a session on API level 32 ends without starting the recognizer', async () => {
    setAndroidApiLevel(32);
    speechInput.startSession('ja', listener);
    await jest.runAllTimersAsync();
    expect(recognizer.start).not.toHaveBeenCalled();
    expect(listener.onEnd).toHaveBeenCalledWith('unsupported');
  });

  test('requestLanguagePack requests the model of the locale', async () => {
    await speechInput.requestLanguagePack('ja');
    expect(recognizer.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'ja-JP' });
  });

  test('requestLanguagePack rejects when the system refuses', async () => {
    recognizer.androidTriggerOfflineModelDownload.mockRejectedValueOnce(new Error('error_2'));
    await expect(speechInput.requestLanguagePack('ja')).rejects.toThrow('error_2');
  });
}
