import { KeypadFallback } from '@/components/entry/KeypadFallback';
import { VoiceInput } from '@/components/voice/VoiceInput';
import { VoiceUnavailable } from '@/components/voice/VoiceUnavailable';
import { useSpeechAvailability } from '@/hooks/useSpeechAvailability';
import { useTranslate } from '@/hooks/useTranslate';

export function VoiceScreen() {
  const t = useTranslate();
  const support = useSpeechAvailability();
  if (support.availability === 'available') return <VoiceInput />;
  return (
    <KeypadFallback title={t('voice.title')}>
      <VoiceUnavailable support={support} />
    </KeypadFallback>
  );
}
