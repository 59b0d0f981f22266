import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, Linking } from 'react-native';

import { device } from './device';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ja' }, { languageCode: 'en' }],
}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

beforeEach(() => jest.clearAllMocks());

test('appVersion is the configured version', () => {
  expect(device.appVersion).toBe('1.2.3');
});

test('getLanguageCode returns the first preferred language', () => {
  expect(device.getLanguageCode()).toBe('ja');
});

test('openSettings opens the system settings', () => {
  device.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('hideSplashScreen hides the splash screen', () => {
  device.hideSplashScreen();
  expect(hide).toHaveBeenCalled();
});

test('announceMessage queues the message', () => {
  device.announceMessage('¥298');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('¥298', {
    queue: true,
  });
});

test('releasing one keep-awake request leaves another active', () => {
  const releaseFirstRequest = device.keepScreenAwake();
  device.keepScreenAwake();
  releaseFirstRequest();
  const [firstTag, secondTag] = activateKeepAwakeAsync.mock.calls.flat();
  expect(firstTag).not.toBe(secondTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});

test('a rejected keep-awake release is handled', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  deactivateKeepAwake.mockRejectedValueOnce(new Error('No current activity'));
  device.keepScreenAwake()();
  await Promise.resolve();
  expect(warn).toHaveBeenCalled();
});

test.each([
  ['dark', 'dark'],
  [null, 'unspecified'],
])('setAppearance passes the scheme %s as %s', (colorScheme, expectedScheme) => {
  device.setAppearance({ colorScheme, pageColor: '#0E1318' });
  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#0E1318');
});
