import { useEffect, useRef, useState } from 'react';

import { selectTranscript } from '@/domain/speech/selectTranscript';
import { useServices } from '@/services/ServicesContext';
import type { SpeechFailure, SpeechSession } from '@/services/types';
import { useAppSelector } from '@/store/hooks';

import { useIsForeground } from './useIsForeground';

/** Runs one recognition session at a time and holds its editable transcript. */
export function useSpeechSession() {
  const { speechInput } = useServices();
  const locale = useAppSelector((state) => state.settings.locale);
  const isForeground = useIsForeground();
  const session = useRef<SpeechSession | null>(null);
  const [isListening, setIsListening] = useState(false);
  const [transcript, setTranscript] = useState('');
  const [failure, setFailure] = useState<SpeechFailure | null>(null);

  /** Ends any session, so that a late result cannot replace `text`. */
  function replaceTranscript(text: string) {
    session.current?.abort();
    session.current = null;
    setIsListening(false);
    setFailure(null);
    setTranscript(text);
  }

  function startListening() {
    replaceTranscript('');
    setIsListening(true);
    session.current = speechInput.startSession(locale, {
      onTranscripts: (alternatives) => setTranscript(selectTranscript(alternatives)),
      onEnd(endFailure) {
        session.current = null;
        setIsListening(false);
        setFailure(endFailure);
      },
    });
  }

  useEffect(() => {
    if (!isForeground) session.current?.stop();
  }, [isForeground]);

  useEffect(() => () => session.current?.abort(), []);

  return {
    isListening,
    transcript,
    failure,
    startListening,
    stopListening: () => session.current?.stop(),
    replaceTranscript,
  };
}
