import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Keypad } from '@/hooks/useKeypad';
import { useTranslate } from '@/hooks/useTranslate';
import { useIsShortWindow } from '@/hooks/useWindowLayout';
import { describeDiscount, describeRefusal } from '@/i18n/describe';
import { SIZE, SPACE } from '@/theme';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Inline } from '../Layout';
import { Note } from '../Note';
import { EntryAmount } from '../entry/EntryAmount';
import { LastItemRow } from '../entry/LastItemRow';
import { TotalPreviewNote } from '../entry/TotalPreviewNote';

function getQuantityText({ entry, fields }: Keypad): string | null {
  if (entry.activeField === 'quantity') return entry.quantityDigits || '_';
  return fields !== null && fields.quantity !== 1
    ? String(fields.quantity)
    : entry.quantityDigits || null;
}

function StatusLine({ keypad: { refusal, fields, lastItem, undoLastItem } }: { keypad: Keypad }) {
  const t = useTranslate();
  const refusalMessage = refusal && describeRefusal(t, refusal);
  useAnnouncement(refusalMessage);
  if (refusalMessage !== null)
    return <Note icon="circleAlert" color="danger" text={refusalMessage} isInFixedArea />;
  if (fields !== null) return <TotalPreviewNote item={fields} />;
  if (lastItem !== null) return <LastItemRow item={lastItem} onUndo={undoLastItem} />;
  return (
    <AppText variant="caption" color="secondaryText" isInFixedArea>
      {t('keypad.prompt')}
    </AppText>
  );
}

export function KeypadDisplay({ keypad }: { keypad: Keypad }) {
  const t = useTranslate();
  const isShortWindow = useIsShortWindow();
  const { fields, discount } = keypad;
  return (
    <View style={styles.display}>
      <Inline style={styles.amountLine}>
        {discount && <Badge text={describeDiscount(t, discount)} tone="danger" />}
        <EntryAmount
          priceYen={fields?.priceYen ?? null}
          quantityText={getQuantityText(keypad)}
          fontSize={isShortWindow ? 34 : 60}
        />
      </Inline>
      <View style={styles.statusLine}>
        <StatusLine keypad={keypad} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.xs },
  amountLine: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  statusLine: { minHeight: SIZE.touchTarget, alignItems: 'flex-end', justifyContent: 'center' },
});
