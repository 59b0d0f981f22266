import {
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionErrorEvent,
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { SpeechFailure, SpeechListener, SpeechSession } from '../../types';

import { TranscriptBuffer } from './TranscriptBuffer';
import { mapSpeechError } from './mapSpeechError';
import { supportsOnDeviceApi } from './supportsOnDeviceApi';

export const START_TIMEOUT_MS = 5_000;
/** A continuous session has no time limit of its own. */
export const LISTENING_TIMEOUT_MS = 15_000;
/** The `end` event does not follow every stop or error. */
export const END_TIMEOUT_MS = 2_000;

type Command = 'stop' | 'abort';

/** One use of the native recognizer, from `start` to `end`. */
export class RecognitionSession implements SpeechSession {
  private readonly transcripts = new TranscriptBuffer();
  private phase: 'starting' | 'listening' | 'ending' | 'ended' = 'starting';
  private hasStarted = false;
  private command: Command | null = null;
  private errorCode: ExpoSpeechRecognitionErrorCode | null = null;
  private timer?: ReturnType<typeof setTimeout>;
  private subscriptions: { remove(): void }[] = [];
  private resolveRun?: () => void;

  constructor(
    private readonly languageTag: string,
    private readonly listener: SpeechListener,
  ) {}

  /** Starts the recognizer, and resolves when it is free again. */
  async run(): Promise<void> {
    if (this.command === 'abort') return;
    if (!supportsOnDeviceApi()) return this.finish('unsupported');

    await new Promise<void>((resolve) => {
      this.resolveRun = resolve;
      this.subscriptions = [
        recognizer.addListener('start', () => this.handleStart()),
        recognizer.addListener('result', (event) => this.handleResult(event)),
        recognizer.addListener('error', (event) => this.handleError(event)),
        recognizer.addListener('end', () => this.handleEnd()),
      ];
      this.setTimer(() => this.handleTimeout(), START_TIMEOUT_MS);
      recognizer.start({
        lang: this.languageTag,
        requiresOnDeviceRecognition: true,
        // Continuous mode is the only one without a start and stop beep on Android.
        continuous: true,
        // Android often delivers no final result after stop().
        interimResults: true,
      });
    });
  }

  stop(): void {
    if (this.command === null) this.sendCommand('stop');
  }

  abort(): void {
    this.sendCommand('abort');
  }

  /** Defers `command` until `start`: before it, iOS would go on to open the microphone. */
  private sendCommand(command: Command): void {
    this.command = command;
    if (!this.hasStarted || this.phase === 'ended') return;
    this.waitForEnd();
    recognizer[command]();
  }

  private handleStart(): void {
    if (this.phase !== 'starting') return;
    this.phase = 'listening';
    this.hasStarted = true;
    if (this.command) this.sendCommand(this.command);
    else this.setTimer(() => this.stop(), LISTENING_TIMEOUT_MS);
  }

  private handleResult(event: ExpoSpeechRecognitionResultEvent): void {
    if (this.command === 'abort' || !this.transcripts.addResult(event)) return;
    this.listener.onTranscripts(this.transcripts.getAlternatives());
  }

  private handleError({ error }: ExpoSpeechRecognitionErrorEvent): void {
    if (error === 'aborted') return;
    this.errorCode ??= error;
    this.waitForEnd();
  }

  private handleEnd(): void {
    // An `end` before any `start` or `error` belongs to a predecessor that timed out.
    if (this.phase !== 'starting') this.finish(this.getFailure());
  }

  private handleTimeout(): void {
    recognizer.abort();
    // iOS reports a recognizer that cannot be created as `not-allowed`, with no `end`.
    this.finish(this.hasStarted ? this.getFailure() : 'recognizerFailed');
  }

  private getFailure(): SpeechFailure {
    return mapSpeechError(this.errorCode, this.command === 'stop');
  }

  private waitForEnd(): void {
    this.phase = 'ending';
    this.setTimer(() => this.handleTimeout(), END_TIMEOUT_MS);
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private finish(failure: SpeechFailure): void {
    this.phase = 'ended';
    clearTimeout(this.timer);
    this.subscriptions.forEach((subscription) => subscription.remove());
    releaseAudioSession();
    this.resolveRun?.();
    if (this.command !== 'abort') this.listener.onEnd(this.transcripts.isEmpty ? failure : null);
  }
}

/** The library leaves its iOS recording session active, which keeps other apps' audio paused. */
function releaseAudioSession(): void {
  if (Platform.OS !== 'ios') return;
  try {
    recognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch (error) {
    console.warn(error);
  }
}
