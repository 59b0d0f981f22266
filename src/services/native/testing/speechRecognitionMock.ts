/** Replaces expo-speech-recognition. Tests emit the events that the system decides on. */
import { Platform } from 'react-native';

const listeners = new Set();

export function emitSpeechEvent(eventName, event = null) {
  [...listeners]
    .filter((entry) => entry.eventName === eventName)
    .forEach((entry) => entry.listener(event));
}

export function emitResult(transcripts, { isFinal = false } = {}) {
  const results = transcripts.map((transcript) => ({ transcript, confidence: 0, segments: [] }));
  emitSpeechEvent('result', { isFinal, results });
}

export function emitErrorAndEnd(error) {
  emitSpeechEvent('error', { error, message: error });
  emitSpeechEvent('end');
}

export const getListenerCount = () => listeners.size;

export const ExpoSpeechRecognitionModule = {
  addListener(eventName, listener) {
    const entry = { eventName, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(() => setTimeout(() => emitErrorAndEnd('aborted'), 10)),
  // The Android function takes one argument, and Expo rejects a call with more.
  setAudioSessionActiveIOS: jest.fn((...args) => {
    if (Platform.OS === 'android' && args.length > 1) throw new Error('Too many arguments');
  }),
  getSupportedLocales: jest.fn(),
  androidTriggerOfflineModelDownload: jest.fn(),
  getMicrophonePermissionsAsync: jest.fn(),
  requestMicrophonePermissionsAsync: jest.fn(),
};

export function setAndroidApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}
