import { StyleSheet } from 'react-native';

import { useTranslate } from '@/hooks/useTranslate';
import type { VoiceEntry } from '@/hooks/useVoiceEntry';
import { useIsShortWindow } from '@/hooks/useWindowLayout';
import { describeDiscount } from '@/i18n/describe';
import { SPACE } from '@/theme';

import { Badge } from '../Badge';
import { Card } from '../Card';
import { Inline } from '../Layout';
import { ErrorNote, Note } from '../Note';
import { TextField } from '../TextField';
import { EntryAmount } from '../entry/EntryAmount';
import { LastItemRow } from '../entry/LastItemRow';
import { TotalPreviewNote } from '../entry/TotalPreviewNote';

interface TranscriptCardProps {
  voice: VoiceEntry;
  onTypingChange(isTyping: boolean): void;
}

/** The editable transcript and the item that it gives. */
export function TranscriptCard({ voice, onTypingChange }: TranscriptCardProps) {
  const t = useTranslate();
  const isShortWindow = useIsShortWindow();
  const { speech, fields, errorMessage, lastItem } = voice;
  const isIdle = fields === null && errorMessage === null;
  return (
    <Card style={[styles.card, isShortWindow && styles.shortCard]}>
      <TextField
        label={t('voice.transcript')}
        icon="pencil"
        placeholder={t('voice.example')}
        autoCorrect={false}
        value={speech.transcript}
        onChangeText={speech.replaceTranscript}
        onFocusChange={onTypingChange}
      />
      {fields && (
        <Inline style={styles.amountLine}>
          <EntryAmount
            priceYen={fields.priceYen}
            quantityText={fields.quantity > 1 ? String(fields.quantity) : null}
            fontSize={isShortWindow ? 30 : 44}
          />
          <Badge text={t(`tax.${fields.basis}`)} tone="neutral" />
          {fields.discount && <Badge text={describeDiscount(t, fields.discount)} tone="danger" />}
        </Inline>
      )}
      <ErrorNote message={errorMessage} />
      {fields && errorMessage === null && <TotalPreviewNote item={fields} />}
      {isIdle && lastItem && <LastItemRow item={lastItem} onUndo={voice.undoLastItem} />}
      {isIdle && !lastItem && <Note icon="info" text={t('voice.examples')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  shortCard: { gap: 6, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  amountLine: { flexWrap: 'wrap', rowGap: 0, marginVertical: -SPACE.xs },
});
