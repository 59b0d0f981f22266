import type { DeviceService } from '@/services/types';

import appConfig from '../../app.json';

import type { Simulator } from './simulator';

export function createFakeDevice({ getSettings, output, setOutput }: Simulator): DeviceService {
  return {
    appVersion: appConfig.expo.version,
    getLanguageCode: () => getSettings().languageCode,
    openSettings: () => setOutput({ openSettingsCount: output.openSettingsCount + 1 }),
    hideSplashScreen: () => setOutput({ isSplashVisible: false }),
    announceMessage: (message) => output.announcements.push(message),
    keepScreenAwake() {
      setOutput({ isScreenAwake: true });
      return () => setOutput({ isScreenAwake: false });
    },
    setAppearance: ({ colorScheme }) => setOutput({ colorScheme }),
  };
}
