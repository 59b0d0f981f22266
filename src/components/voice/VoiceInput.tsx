import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { usePermission } from '@/hooks/usePermission';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import { useVoiceEntry } from '@/hooks/useVoiceEntry';
import { useServices } from '@/services/ServicesContext';

import { ButtonRow } from '../ButtonRow';
import { PermissionMessage } from '../PermissionMessage';
import { Screen } from '../Screen';
import { TaxControls } from '../TaxControls';
import { RunningTotal } from '../budget/RunningTotal';
import { KeypadFallback } from '../entry/KeypadFallback';

import { MicrophoneButton } from './MicrophoneButton';
import { TranscriptCard } from './TranscriptCard';

/** The Voice screen on a phone that can recognize speech on the device. */
export function VoiceInput() {
  const t = useTranslate();
  const { replaceScreen } = useScreenNavigation();
  const { status, requestPermission } = usePermission(useServices().speechInput);
  const voice = useVoiceEntry();
  const { speech, fields } = voice;
  const startListening = useLatestCallback(speech.startListening);
  const stopListening = useLatestCallback(speech.stopListening);
  // The microphone button is hidden while the keyboard is open, so that the amount stays visible.
  const [isTyping, setIsTyping] = useState(false);

  useEffect(() => {
    // Android's back button hides the keyboard but leaves the field focused.
    const subscription = Keyboard.addListener('keyboardDidHide', Keyboard.dismiss);
    return () => subscription.remove();
  }, []);

  function confirmEntry() {
    Keyboard.dismiss();
    voice.confirmEntry();
  }

  if (status !== 'granted') {
    return (
      <KeypadFallback title={t('voice.title')}>
        <PermissionMessage feature="voice" status={status} onRetry={requestPermission} />
      </KeypadFallback>
    );
  }

  return (
    <Screen
      title={t('voice.title')}
      isFooterOnPage
      footer={
        <>
          {!isTyping && (
            <MicrophoneButton
              isListening={speech.isListening}
              onStart={startListening}
              onStop={stopListening}
            />
          )}
          <ButtonRow
            secondary={{
              title: t('common.useKeypad'),
              onPress: () => replaceScreen('Keypad', fields ? { spokenPrice: fields } : undefined),
            }}
            primary={{
              title: t('common.addToBasket'),
              icon: 'plus',
              isDisabled: fields === null,
              onPress: confirmEntry,
            }}
          />
        </>
      }
    >
      <RunningTotal />
      <TranscriptCard voice={voice} onTypingChange={setIsTyping} />
      <TaxControls
        choice={voice.taxChoice}
        basisEmphasis={voice.isBasisUnstated ? 'high' : 'normal'}
      />
    </Screen>
  );
}
