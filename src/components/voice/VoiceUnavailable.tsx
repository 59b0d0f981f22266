import type { SpeechSupport } from '@/hooks/useSpeechAvailability';
import { useTranslate } from '@/hooks/useTranslate';

import { Button } from '../Button';
import { LoadingState, StateMessage } from '../StateMessage';

const PACK_MESSAGE_KEYS = {
  none: 'voice.packMissingMessage',
  requested: 'voice.packRequestedMessage',
  failed: 'voice.packFailedMessage',
} as const;

/** Why voice input cannot start on this phone, and what would make it work. */
export function VoiceUnavailable({ support }: { support: SpeechSupport }) {
  const t = useTranslate();
  if (support.availability === 'checking') return <LoadingState />;
  if (support.availability === 'unsupported') {
    return (
      <StateMessage
        icon="micOff"
        tone="warning"
        title={t('voice.unsupportedTitle')}
        message={t('voice.unsupportedMessage')}
      />
    );
  }
  return (
    <StateMessage
      icon="download"
      title={t('voice.packMissingTitle')}
      message={t(PACK_MESSAGE_KEYS[support.packRequestStatus])}
    >
      {support.packRequestStatus !== 'requested' && (
        <Button
          title={t('voice.downloadPack')}
          icon="download"
          onPress={() => void support.requestLanguagePack()}
        />
      )}
      {support.packRequestStatus !== 'none' && (
        <Button
          title={t('common.retry')}
          icon="rotateCw"
          variant="secondary"
          onPress={support.checkAvailability}
        />
      )}
    </StateMessage>
  );
}
