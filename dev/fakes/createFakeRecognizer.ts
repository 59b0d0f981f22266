import type { PermissionService, SpeechInput } from '@/services/types';

import type { Simulator } from './simulator';

const TRANSCRIPT_DELAY_MS = 300;

/** Hears `SimulatorSettings.transcripts` shortly after it starts, and listens until it is stopped. */
export function createFakeRecognizer(
  simulator: Simulator,
): Omit<SpeechInput, keyof PermissionService> {
  const { getSettings, changeSettings, setOutput } = simulator;
  return {
    getAvailability: async () => getSettings().speechAvailability,
    requestLanguagePack: async () => changeSettings({ speechAvailability: 'available' }),
    startSession(_locale, listener) {
      const { transcripts, speechFailure } = getSettings();
      const hasSpeech = transcripts.length > 0 && speechFailure === null;
      const emitTranscripts = () => hasSpeech && listener.onTranscripts(transcripts);
      const timer = setTimeout(emitTranscripts, TRANSCRIPT_DELAY_MS);
      setOutput({ isListening: true });

      function abort() {
        clearTimeout(timer);
        setOutput({ isListening: false });
      }

      function stop() {
        abort();
        emitTranscripts();
        listener.onEnd(hasSpeech ? null : (speechFailure ?? 'noSpeech'));
      }

      return { stop, abort };
    },
  };
}
