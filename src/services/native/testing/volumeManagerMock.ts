/** Replaces react-native-volume-manager, with the behaviour of each platform's native module. */
import { Platform } from 'react-native';

const IS_ANDROID = Platform.OS === 'android';
const SYSTEM_DELAY_MS = 20;

export const volumeState = {};

export function resetVolumeState({ level = 0.4, stepCount = IS_ANDROID ? 15 : 16 } = {}) {
  Object.assign(volumeState, {
    level,
    stepCount,
    isIndicatorVisible: true,
    isAudioSessionActive: false,
    listeners: new Set(),
  });
}

export function emitVolumeEvent(event) {
  volumeState.listeners.forEach((listener) => listener(event));
}

/** Every change causes an event, including one made by setVolume. No change causes none. */
function changeLevel(level) {
  if (level === volumeState.level) return;
  volumeState.level = level;
  setTimeout(() => {
    if (IS_ANDROID) emitVolumeEvent({ volume: volumeState.level, type: 'music' });
    else if (volumeState.isAudioSessionActive) {
      emitVolumeEvent({ volume: Math.round(level * 20) / 20 });
    }
  }, SYSTEM_DELAY_MS);
}

export function pressVolumeKey(direction) {
  const { level, stepCount } = volumeState;
  const step = Math.round(level * stepCount) + (direction === 'up' ? 1 : -1);
  changeLevel(Math.min(Math.max(step, 0), stepCount) / stepCount);
}

export const VolumeManager = {
  async enable(isEnabled) {
    volumeState.isAudioSessionActive = isEnabled;
  },

  async getVolume() {
    return { volume: IS_ANDROID ? Math.fround(volumeState.level) : volumeState.level };
  },

  async setVolume(level) {
    if (IS_ANDROID) {
      const { stepCount } = volumeState;
      changeLevel(Math.trunc(Math.fround(Math.fround(level) * stepCount)) / stepCount);
    } else {
      volumeState.isIndicatorVisible = false;
      setTimeout(() => changeLevel(level), SYSTEM_DELAY_MS);
    }
  },

  async showNativeVolumeUI({ enabled }) {
    volumeState.isIndicatorVisible = enabled;
  },

  addVolumeListener(listener) {
    const { listeners } = volumeState;
    listeners.add(listener);
    // On Android, removing one listener stops the events of all.
    return { remove: () => (IS_ANDROID ? listeners.clear() : listeners.delete(listener)) };
  },
};
