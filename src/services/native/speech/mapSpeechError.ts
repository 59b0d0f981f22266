import type { ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { SpeechFailure } from '../../types';

/** Returns the cause of a session that ended without a transcript. */
export function mapSpeechError(
  errorCode: ExpoSpeechRecognitionErrorCode | null,
  wasStopped: boolean,
): SpeechFailure {
  switch (errorCode) {
    case null:
    case 'no-speech':
    case 'speech-timeout':
      return 'noSpeech';
    case 'client':
      // Android often answers stop() with this error in continuous mode.
      return wasStopped ? 'noSpeech' : 'recognizerFailed';
    case 'not-allowed':
      return 'permissionDenied';
    case 'service-not-allowed':
      // On Android, this code stands for ERROR_INSUFFICIENT_PERMISSIONS.
      return Platform.OS === 'android' ? 'permissionDenied' : 'serviceDisabled';
    case 'language-not-supported':
      return Platform.OS === 'android' ? 'languagePackMissing' : 'unsupported';
    case 'audio-capture':
    case 'busy':
    case 'interrupted':
      return 'microphoneBusy';
    default:
      return 'recognizerFailed';
  }
}
