import { Platform } from 'react-native';

const MIN_ANDROID_API_LEVEL = 33;

/**
 * Below API 33, the library uses the default recognizer despite `requiresOnDeviceRecognition`,
 * and that recognizer may send audio to a server.
 */
export function supportsOnDeviceApi(): boolean {
  return Platform.OS !== 'android' || Platform.Version >= MIN_ANDROID_API_LEVEL;
}
