import { useState } from 'react';

import { createItemFields } from '@/domain/cart/createCart';
import { findItemRefusal } from '@/domain/cart/refusals';
import { parseSpokenPrice } from '@/domain/speech/parseSpokenPrice';
import type { SpokenPriceError } from '@/domain/speech/types';
import { describeRefusal } from '@/i18n/describe';
import type { MessageKey } from '@/i18n/translate';
import type { SpeechFailure } from '@/services/types';
import { useAppSelector } from '@/store/hooks';
import { selectFoodTaxRate } from '@/store/selectors';

import { useRefusalToast } from './useCartChange';
import { useItemEntry } from './useItemEntry';
import { useSpeechSession } from './useSpeechSession';
import { useTaxChoice } from './useTaxChoice';
import { useTranslate } from './useTranslate';

const FAILURE_MESSAGE_KEYS: Record<SpeechFailure, MessageKey> = {
  noSpeech: 'voice.noPrice',
  permissionDenied: 'voice.deniedMessage',
  unsupported: 'voice.unsupportedMessage',
  languagePackMissing: 'voice.packFailedMessage',
  serviceDisabled: 'voice.serviceDisabled',
  microphoneBusy: 'voice.microphoneBusy',
  recognizerFailed: 'voice.recognizerFailed',
};

export type VoiceEntry = ReturnType<typeof useVoiceEntry>;

/** Turns the transcript and the shopper's choices into an item to confirm. */
export function useVoiceEntry() {
  const t = useTranslate();
  const showRefusal = useRefusalToast();
  const speech = useSpeechSession();
  const { lastItem, addEntry, undoLastItem } = useItemEntry('voice');

  const result = parseSpokenPrice(speech.transcript, useAppSelector(selectFoodTaxRate));
  const spokenPrice = 'error' in result ? null : result;
  // The same words for the next item are a new input, to which no earlier override applies.
  const [addCount, setAddCount] = useState(0);
  const inputKey = `${addCount}:${speech.transcript}`;
  const taxChoice = useTaxChoice(spokenPrice && { ...spokenPrice, inputKey });
  const fields =
    spokenPrice &&
    createItemFields({ ...spokenPrice, taxRate: taxChoice.taxRate, basis: taxChoice.basis });

  function describeParseError(error: SpokenPriceError): string {
    return error === 'noPrice' ? t('voice.noPrice') : describeRefusal(t, error);
  }

  function getErrorMessage(): string | null {
    if (speech.isListening) return null;
    if (speech.failure !== null) return t(FAILURE_MESSAGE_KEYS[speech.failure]);
    if ('error' in result)
      return speech.transcript === '' ? null : describeParseError(result.error);
    const refusal = fields && findItemRefusal(fields);
    return refusal && describeRefusal(t, refusal);
  }

  function confirmEntry() {
    if (fields === null) return;
    const refusal = addEntry(fields);
    if (refusal !== null) {
      showRefusal(refusal);
      return;
    }
    speech.replaceTranscript('');
    setAddCount(addCount + 1);
  }

  return {
    speech,
    fields,
    isBasisUnstated: spokenPrice?.basis === null,
    errorMessage: getErrorMessage(),
    taxChoice,
    lastItem,
    confirmEntry,
    undoLastItem,
  };
}
