import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, Linking } from 'react-native';

import type { DeviceService } from '../types';

let keepAwakeRequestCount = 0;

export const device: DeviceService = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguageCode: () => getLocales()[0].languageCode,
  openSettings: () => void Linking.openSettings(),
  hideSplashScreen: () => hide(),
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),

  keepScreenAwake() {
    // One tag per request, so that releasing one request does not release another.
    const tag = `request-${++keepAwakeRequestCount}`;
    // On Android, both calls reject when the activity no longer exists.
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => void deactivateKeepAwake(tag).catch(console.warn);
  },

  setAppearance({ colorScheme, pageColor }) {
    Appearance.setColorScheme(colorScheme ?? 'unspecified');
    void setBackgroundColorAsync(pageColor);
  },
};
