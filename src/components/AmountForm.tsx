import type { IntegerRange } from '@/domain/cart/refusals';
import { useIntegerField } from '@/hooks/useIntegerField';
import { useLeaveConfirmation } from '@/hooks/useLeaveConfirmation';
import { useTranslate } from '@/hooks/useTranslate';

import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import { DiscardDialog } from './DiscardDialog';
import { Note } from './Note';
import { Screen } from './Screen';
import { TextField } from './TextField';

interface AmountFormProps {
  title: string;
  hint: string;
  initialYen: number | null;
  range: IntegerRange;
  /** The title of a button that saves null, or null for no such button. */
  resetTitle: string | null;
  /** Returns whether the amount was saved, which closes the screen. */
  onSave(amountYen: number | null): boolean | Promise<boolean>;
}

/** A screen that edits one amount. */
export function AmountForm({
  title,
  hint,
  initialYen,
  range,
  resetTitle,
  onSave,
}: AmountFormProps) {
  const t = useTranslate();
  const field = useIntegerField(initialYen, range);
  const leaveConfirmation = useLeaveConfirmation(field.isChanged);

  async function saveAmount(amountYen: number | null) {
    if (await onSave(amountYen)) leaveConfirmation.finishEditing();
  }

  function submitField() {
    const amountYen = field.submit();
    if (amountYen !== null) void saveAmount(amountYen);
  }

  return (
    <Screen
      title={title}
      footer={
        <ButtonRow
          secondary={
            resetTitle === null
              ? null
              : { title: resetTitle, variant: 'danger', onPress: () => void saveAmount(null) }
          }
          primary={{ title: t('common.save'), onPress: submitField }}
        />
      }
    >
      <Card>
        <TextField
          label={title}
          kind="largeYen"
          autoFocus
          value={field.text}
          refusal={field.refusal}
          onChangeText={field.setText}
          onSubmitEditing={submitField}
        />
        <Note icon="info" text={hint} />
      </Card>
      <DiscardDialog confirmation={leaveConfirmation} />
    </Screen>
  );
}
