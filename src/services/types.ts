import type { ComponentType } from 'react';

import type { Rect, TextFrame } from '@/domain/priceTag/types';
import type { Locale } from '@/domain/settings';

export interface PermissionService {
  /** Reads the current permission without showing a system dialog. */
  hasPermission(): Promise<boolean>;
  /** Shows the system dialog if the system still allows it, and resolves to the permission. */
  requestPermission(): Promise<boolean>;
}

export type CameraStatus =
  | { type: 'starting' }
  | { type: 'running'; hasTorch: boolean }
  | { type: 'noDevice' }
  | { type: 'failed' };

export interface CameraPreviewProps {
  /** The camera runs only while this is true. */
  isActive: boolean;
  isTorchOn: boolean;
  /** The size of the preview, in points. */
  viewSize: { width: number; height: number };
  /** The drawn target frame, in points from the preview's top left corner. */
  targetFrame: Rect;
  onStatusChange(status: CameraStatus): void;
  /** Called once per completed recognition, also when it found no text. */
  onTextFrame(frame: TextFrame): void;
}

export interface CameraService extends PermissionService {
  /** Fills its parent. Mount it only with permission; mount it again to retry after a failure. */
  Preview: ComponentType<CameraPreviewProps>;
}

export type SpeechAvailability = 'available' | 'unsupported' | 'languagePackMissing';

export type SpeechFailure =
  | 'noSpeech'
  | 'permissionDenied'
  | 'unsupported'
  | 'languagePackMissing'
  /** The system's speech service, such as Dictation on iOS, is switched off. */
  | 'serviceDisabled'
  /** A call or another app holds the microphone or the recognizer. */
  | 'microphoneBusy'
  | 'recognizerFailed';

export interface SpeechListener {
  /** Receives all that was heard so far in this session, most likely alternative first. */
  onTranscripts(alternatives: string[]): void;
  /** Called once, unless the session is aborted. `failure` is null if anything was heard. */
  onEnd(failure: SpeechFailure | null): void;
}

export interface SpeechSession {
  /** Stops listening and keeps the result. */
  stop(): void;
  /** Stops listening. The listener receives no further call. */
  abort(): void;
}

/** On-device speech recognition. */
export interface SpeechInput extends PermissionService {
  /** Never rejects. */
  getAvailability(locale: Locale): Promise<SpeechAvailability>;
  /** Asks the system to download the language pack. Rejects if the system refuses. */
  requestLanguagePack(locale: Locale): Promise<void>;
  startSession(locale: Locale, listener: SpeechListener): SpeechSession;
}

/** The volume keys and the hardware shutter key. */
export interface CaptureKeys {
  /**
   * Takes over the keys until the returned function is called. `onKeyEvent` receives every event,
   * including the repeats of a held key.
   */
  subscribe(onKeyEvent: () => void): () => void;
}

export type VibrationPattern = 'confirmation' | 'refusal' | 'budgetWarning' | 'budgetOver';

export interface HapticsService {
  vibrate(pattern: VibrationPattern): void;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Clock {
  getDate(): Date;
}

export interface DeviceService {
  appVersion: string;
  /** Returns the ISO 639 code of the device's language. */
  getLanguageCode(): string | null;
  /** Opens this app's page in the system settings. */
  openSettings(): void;
  hideSplashScreen(): void;
  /** Queues `message` for screen readers, after what they are reading. */
  announceMessage(message: string): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Sets the appearance of system surfaces: the keyboard, system bars and the root view. */
  setAppearance(appearance: { colorScheme: 'light' | 'dark' | null; pageColor: string }): void;
}

/** Every dependency on hardware or the operating system. The entry point passes it to `App`. */
export interface Services {
  camera: CameraService;
  speechInput: SpeechInput;
  captureKeys: CaptureKeys;
  haptics: HapticsService;
  storage: KeyValueStorage;
  clock: Clock;
  device: DeviceService;
}
