import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { Locale } from '@/domain/settings';

import type { SpeechAvailability, SpeechInput } from '../../types';

import { RecognitionSession } from './RecognitionSession';
import { supportsOnDeviceApi } from './supportsOnDeviceApi';

const DEFAULT_LANGUAGE_TAGS: Record<Locale, string> = { ja: 'ja-JP', en: 'en-US' };

/** The installed variant of each language, such as en-GB, as last found by getAvailability. */
const installedLanguageTags: Partial<Record<Locale, string>> = {};

/** Native events carry no session ID, so a session starts only after its predecessor has ended. */
let sessionQueue = Promise.resolve();

/** On iOS, `installedLocales` means on-device support only with this library's patch applied. */
async function readAvailability(locale: Locale): Promise<SpeechAvailability> {
  if (!supportsOnDeviceApi()) return 'unsupported';
  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  const defaultTag = DEFAULT_LANGUAGE_TAGS[locale];

  installedLanguageTags[locale] = installedLocales.includes(defaultTag)
    ? defaultTag
    : installedLocales.find((tag) => tag.startsWith(`${locale}-`));
  if (installedLanguageTags[locale]) return 'available';

  const isDownloadable = Platform.OS === 'android' && locales.includes(defaultTag);
  return isDownloadable ? 'languagePackMissing' : 'unsupported';
}

export const speechInput: SpeechInput = {
  // Only the microphone: the iOS speech recognition permission authorizes server recognition.
  hasPermission: async () =>
    (await ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync()).granted,
  requestPermission: async () =>
    (await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync()).granted,

  getAvailability: (locale) => readAvailability(locale).catch(() => 'unsupported'),

  async requestLanguagePack(locale) {
    await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({
      locale: DEFAULT_LANGUAGE_TAGS[locale],
    });
  },

  startSession(locale, listener) {
    const languageTag = installedLanguageTags[locale] ?? DEFAULT_LANGUAGE_TAGS[locale];
    const session = new RecognitionSession(languageTag, listener);
    sessionQueue = sessionQueue.then(() => session.run()).catch(console.warn);
    return { stop: () => session.stop(), abort: () => session.abort() };
  },
};
