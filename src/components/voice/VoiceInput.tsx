import { ButtonRow } from '../ButtonRow';
import { PermissionMessage } from '../PermissionMessage';
import { Screen } from '../Screen';
import { RunningTotal } from '../budget/RunningTotal';
import { KeypadFallback } from '../entry/KeypadFallback';

import { MicrophoneButton } from './MicrophoneButton';
import { TranscriptCard } from './TranscriptCard';

import { usePermission } from '@/hooks/usePermission';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import { useVoiceEntry } from '@/hooks/useVoiceEntry';
import { useServices } from '@/services/ServicesContext';

/** The Voice screen on a phone that can recognize speech on the device. */
export function VoiceInput() {
  const t = useTranslate();
  const { replaceScreen } = useScreenNavigation();
  const { status, requestPermission } = usePermission(useServices().speechInput);
  const voice = useVoiceEntry();
  const { speech, fields } = voice;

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
      footer={
        <>
          <MicrophoneButton
            isListening={speech.isListening}
            onStart={speech.startListening}
            onStop={speech.stopListening}
          />
          <ButtonRow
            secondary={{
              title: t('common.useKeypad'),
              onPress: () => replaceScreen('Keypad', fields ? { spokenPrice: fields } : undefined),
            }}
            primary={{
              title: t('common.addToBasket'),
              icon: 'plus',
              isDisabled: fields === null,
              onPress: voice.confirmEntry,
            }}
          />
        </>
      }
    >
      <RunningTotal />
      <TranscriptCard voice={voice} />
    </Screen>
  );
}
