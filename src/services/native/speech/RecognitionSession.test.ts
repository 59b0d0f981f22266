import { Platform } from 'react-native';

import {
  emitErrorAndEnd,
  emitResult,
  emitSpeechEvent,
  ExpoSpeechRecognitionModule as recognizer,
  getListenerCount,
  setAndroidApiLevel,
} from '../testing/speechRecognitionMock';

import { END_TIMEOUT_MS, LISTENING_TIMEOUT_MS, START_TIMEOUT_MS } from './RecognitionSession';
import { speechInput } from './speechInput';

jest.mock('expo-speech-recognition', () => jest.requireActual('../testing/speechRecognitionMock'));

const IS_ANDROID = Platform.OS === 'android';
const advanceTime = (delayMs) => jest.advanceTimersByTimeAsync(delayMs);

async function requestSession() {
  const listener = { onTranscripts: jest.fn(), onEnd: jest.fn() };
  const session = speechInput.startSession('ja', listener);
  await advanceTime(0);
  return { ...session, ...listener };
}

async function startListening() {
  const session = await requestSession();
  emitSpeechEvent('start');
  return session;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setAndroidApiLevel(33);
});

afterEach(() => jest.runAllTimersAsync());

test('starts on the device, without a beep and without recording', async () => {
  await startListening();
  expect(recognizer.start).toHaveBeenCalledWith({
    lang: 'ja-JP',
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
  });
});

test('keeps the interim result when stop causes an error', async () => {
  const session = await startListening();
  emitResult(['298円']);
  session.stop();
  emitErrorAndEnd('client');
  expect(session.onTranscripts).toHaveBeenLastCalledWith(['298円']);
  expect(session.onEnd.mock.calls).toEqual([[null]]);
});

test('delivers a final result that arrives after stop', async () => {
  const session = await startListening();
  session.stop();
  emitResult(['298円'], { isFinal: true });
  expect(session.onTranscripts).toHaveBeenCalledWith(['298円']);
});

test.each(['stop', 'abort'])('defers %s until the recognizer has started', async (command) => {
  const session = await requestSession();
  session[command]();
  expect(recognizer[command]).not.toHaveBeenCalled();
  emitSpeechEvent('start');
  expect(recognizer[command]).toHaveBeenCalledTimes(1);
});

test('calls no listener after abort', async () => {
  const session = await startListening();
  session.abort();
  emitResult(['298円']);
  await jest.runAllTimersAsync();
  expect(session.onTranscripts).not.toHaveBeenCalled();
  expect(session.onEnd).not.toHaveBeenCalled();
});

test('never opens the microphone for a session that is aborted at once', async () => {
  speechInput.startSession('ja', { onTranscripts() {}, onEnd() {} }).abort();
  await advanceTime(0);
  expect(recognizer.start).not.toHaveBeenCalled();
});

test('an ended session cannot abort its successor', async () => {
  const session = await startListening();
  emitSpeechEvent('end');
  await startListening();
  session.abort();
  expect(recognizer.abort).not.toHaveBeenCalled();
});

test('starts a session only after its aborted predecessor has ended', async () => {
  (await startListening()).abort();
  const session = await requestSession();
  expect(recognizer.start).toHaveBeenCalledTimes(1);
  await advanceTime(100);
  expect(recognizer.start).toHaveBeenCalledTimes(2);
  expect(session.onEnd).not.toHaveBeenCalled();
});

test('removes its listeners at the end', async () => {
  await startListening();
  emitSpeechEvent('end');
  expect(getListenerCount()).toBe(0);
});

test.each(['stop', 'abort'])('releases the audio session after %s on iOS only', async (command) => {
  (await startListening())[command]();
  expect(recognizer.setAudioSessionActiveIOS).not.toHaveBeenCalled();
  emitSpeechEvent('end');
  const expectedCalls = IS_ANDROID ? [] : [[false, { notifyOthersOnDeactivation: true }]];
  expect(recognizer.setAudioSessionActiveIOS.mock.calls).toEqual(expectedCalls);
});

describe('timeouts', () => {
  test('stops a session that is left listening', async () => {
    await startListening();
    await advanceTime(LISTENING_TIMEOUT_MS);
    expect(recognizer.stop).toHaveBeenCalledTimes(1);
  });

  test('fails when the recognizer never starts', async () => {
    const session = await requestSession();
    await advanceTime(START_TIMEOUT_MS);
    expect(session.onEnd.mock.calls).toEqual([['recognizerFailed']]);
  });

  test('closes the microphone and keeps the result when no end follows stop', async () => {
    const session = await startListening();
    emitResult(['298円']);
    session.stop();
    await advanceTime(END_TIMEOUT_MS);
    expect(recognizer.abort).toHaveBeenCalled();
    expect(session.onEnd.mock.calls).toEqual([[null]]);
  });

  test('fails when no end follows an error during creation', async () => {
    const session = await requestSession();
    emitSpeechEvent('error', { error: 'not-allowed' });
    await advanceTime(END_TIMEOUT_MS);
    expect(session.onEnd.mock.calls).toEqual([['recognizerFailed']]);
  });

  test('ignores the late end of a predecessor that timed out', async () => {
    (await startListening()).stop();
    const session = await requestSession();
    await advanceTime(END_TIMEOUT_MS + 100);
    expect(session.onEnd).not.toHaveBeenCalled();
  });
});

describe('failures', () => {
  test.each([
    ['no-speech', 'noSpeech'],
    ['speech-timeout', 'noSpeech'],
    ['not-allowed', 'permissionDenied'],
    ['service-not-allowed', IS_ANDROID ? 'permissionDenied' : 'serviceDisabled'],
    ['language-not-supported', IS_ANDROID ? 'languagePackMissing' : 'unsupported'],
    ['audio-capture', 'microphoneBusy'],
    ['busy', 'microphoneBusy'],
    ['interrupted', 'microphoneBusy'],
    ['client', 'recognizerFailed'],
    ['network', 'recognizerFailed'],
    ['too-many-requests', 'recognizerFailed'],
    ['unknown', 'recognizerFailed'],
  ])('maps %s to %s', async (errorCode, expectedFailure) => {
    const session = await requestSession();
    emitErrorAndEnd(errorCode);
    expect(session.onEnd.mock.calls).toEqual([[expectedFailure]]);
  });

  test('a client error after stop is noSpeech', async () => {
    const session = await startListening();
    session.stop();
    emitErrorAndEnd('client');
    expect(session.onEnd).toHaveBeenCalledWith('noSpeech');
  });

  test('nomatch without an error is noSpeech', async () => {
    const session = await startListening();
    emitSpeechEvent('nomatch');
    emitSpeechEvent('end');
    expect(session.onEnd).toHaveBeenCalledWith('noSpeech');
  });
});
