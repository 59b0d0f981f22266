import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { SpeechAvailability } from '@/services/types';
import { useAppSelector } from '@/store/hooks';

import { useIsForeground } from './useIsForeground';

type PackRequestStatus = 'none' | 'requested' | 'failed';

export type SpeechSupport = ReturnType<typeof useSpeechAvailability>;

/** Checks on-device recognition for the app's language, again on each return to the foreground. */
export function useSpeechAvailability() {
  const { speechInput } = useServices();
  const locale = useAppSelector((state) => state.settings.locale);
  const isForeground = useIsForeground();
  const [availability, setAvailability] = useState<SpeechAvailability | 'checking'>('checking');
  const [packRequestStatus, setPackRequestStatus] = useState<PackRequestStatus>('none');

  const checkAvailability = useCallback(() => {
    void speechInput.getAvailability(locale).then(setAvailability);
  }, [speechInput, locale]);

  useEffect(() => {
    if (isForeground) checkAvailability();
  }, [checkAvailability, isForeground]);

  async function requestLanguagePack() {
    setPackRequestStatus('requested');
    await speechInput
      .requestLanguagePack(locale)
      .then(checkAvailability, () => setPackRequestStatus('failed'));
  }

  return { availability, packRequestStatus, checkAvailability, requestLanguagePack };
}
