import { Platform } from 'react-native';
import type { VolumeManager } from 'react-native-volume-manager';

const IS_ANDROID = Platform.OS === 'android';

/** The change per key press. Android devices have 15 steps or more. */
const VOLUME_STEP = IS_ANDROID ? 1 / 15 : 1 / 16;

/** Android reports exact steps. iOS may round the level that was set, by less than half a step. */
const ECHO_TOLERANCE = IS_ANDROID ? 0.001 : VOLUME_STEP / 2;

/** Android truncates `level * stepCount`, so a rounding error would lose a whole step. */
const TRUNCATION_OFFSET = IS_ANDROID ? 0.001 : 0;

/** setVolume resolves before the system applies the level and reports the change. */
const VOLUME_SETTLE_MS = 300;

/** Subscriptions run in sequence, so each one reads the level that its predecessor restored. */
let subscriptionQueue = Promise.resolve();

export function subscribeToVolumeKeys(onKeyEvent: () => void): () => void {
  const controller = new AbortController();
  subscriptionQueue = subscriptionQueue
    .then(() => interceptVolumeKeys(onKeyEvent, controller.signal))
    .catch(console.warn);
  return () => controller.abort();
}

/**
 * The library reports volume changes, not key presses. This holds the level at a baseline and
 * treats each deviation as a key event, until `signal` aborts.
 */
async function interceptVolumeKeys(onKeyEvent: () => void, signal: AbortSignal): Promise<void> {
  if (signal.aborted) return;
  const abortPromise = new Promise((resolve) => signal.addEventListener('abort', resolve));
  const volumeManager = loadVolumeManager();
  const setLevel = (level: number) => volumeManager.setVolume(level + TRUNCATION_OFFSET);

  // iOS reports changes only in an active audio session, and voice input deactivates it. This
  // activates a session that mixes with other apps' audio.
  await volumeManager.enable(true, false);
  const originalLevel = (await volumeManager.getVolume()).volume;

  // At the minimum or the maximum, one of the keys changes nothing and causes no event.
  let baseline = Math.min(Math.max(originalLevel, VOLUME_STEP), 1 - VOLUME_STEP);
  await setLevel(baseline);
  // Android applies the level synchronously, truncated to the device's own steps.
  if (IS_ANDROID) baseline = (await volumeManager.getVolume()).volume;
  await volumeManager.showNativeVolumeUI({ enabled: false });

  const subscription = volumeManager.addVolumeListener(({ volume, type = 'music' }) => {
    const isEcho = Math.abs(volume - baseline) < ECHO_TOLERANCE;
    if (signal.aborted || isEcho || type !== 'music') return;
    void setLevel(baseline);
    onKeyEvent();
  });
  await abortPromise;
  subscription.remove();

  await setLevel(originalLevel);
  await new Promise((resolve) => setTimeout(resolve, VOLUME_SETTLE_MS));
  // This comes last because setVolume hides the volume indicator on iOS.
  await volumeManager.showNativeVolumeUI({ enabled: true });
}

/** Loads the library on first use, because its initialization activates the iOS audio session. */
function loadVolumeManager(): typeof VolumeManager {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('react-native-volume-manager').VolumeManager;
}
