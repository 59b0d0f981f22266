import type { Rect, TextLine } from '@/domain/priceTag/types';
import type {
  CameraStatus,
  SpeechAvailability,
  SpeechFailure,
  VibrationPattern,
} from '@/services/types';

/** The coordinates of `SimulatorSettings.tagLines`. */
export const TAG_FRAME: Rect = { x: 0, y: 0, width: 320, height: 200 };

/** `pending` is a system dialog that the shopper has not answered. */
export type PermissionAnswer = 'granted' | 'denied' | 'pending';

/** The simulated hardware and operating system. Tests and the control panel change these. */
export interface SimulatorSettings {
  languageCode: string;
  /** An ISO timestamp, or null for the real time. */
  date: string | null;
  cameraPermission: PermissionAnswer;
  cameraStatus: CameraStatus['type'];
  tagLines: TextLine[];
  microphonePermission: PermissionAnswer;
  speechAvailability: SpeechAvailability;
  /** The recognizer's alternatives, most likely first. */
  transcripts: string[];
  speechFailure: SpeechFailure | null;
  failsReads: boolean;
  failsWrites: boolean;
}

/** What the app did to the simulated device. */
interface SimulatorOutput {
  vibrations: VibrationPattern[];
  announcements: string[];
  openSettingsCount: number;
  isScreenAwake: boolean;
  isSplashVisible: boolean;
  isCameraActive: boolean;
  isTorchOn: boolean;
  isListening: boolean;
  colorScheme: 'light' | 'dark' | null;
}

const DEFAULT_SETTINGS: SimulatorSettings = {
  languageCode: 'ja',
  date: null,
  cameraPermission: 'granted',
  cameraStatus: 'running',
  tagLines: [],
  microphonePermission: 'granted',
  speechAvailability: 'available',
  transcripts: [],
  speechFailure: null,
  failsReads: false,
  failsWrites: false,
};

export type Simulator = ReturnType<typeof createSimulator>;

function createListenerSet() {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notify: () => listeners.forEach((listener) => listener()),
  };
}

export function createSimulator(initialSettings: Partial<SimulatorSettings>) {
  let settings = { ...DEFAULT_SETTINGS, ...initialSettings };
  const settingsListeners = createListenerSet();
  const keyListeners = createListenerSet();
  const output: SimulatorOutput = {
    vibrations: [],
    announcements: [],
    openSettingsCount: 0,
    isScreenAwake: false,
    isSplashVisible: true,
    isCameraActive: false,
    isTorchOn: false,
    isListening: false,
    colorScheme: null,
  };

  return {
    output,
    setOutput: (changes: Partial<SimulatorOutput>) => void Object.assign(output, changes),
    getSettings: () => settings,
    changeSettings(changes: Partial<SimulatorSettings>) {
      settings = { ...settings, ...changes };
      settingsListeners.notify();
    },
    subscribeToSettings: settingsListeners.subscribe,
    pressVolumeKey: keyListeners.notify,
    subscribeToKeys: keyListeners.subscribe,
  };
}
