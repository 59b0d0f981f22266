import { useState } from 'react';

import { formatYen } from '@/domain/formatYen';
import { countUnits } from '@/domain/history/purchase';
import { useCheckout } from '@/hooks/useCheckout';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppStore } from '@/store/hooks';
import { selectTotals } from '@/store/selectors';

import { Button } from '../Button';
import { Dialog } from '../Dialog';

export function ClearCartDialog({ onClose }: { onClose(): void }) {
  const t = useTranslate();
  const { isRecording, clearWithoutRecord, recordAndClear } = useCheckout();
  // The dialog describes the cart as it was on opening, also in the moment after it is emptied.
  const [state] = useState(useAppStore().getState());
  const unitCount = countUnits(state.cart.items);
  const message =
    unitCount === 0
      ? t('cart.clearDiscountsMessage')
      : t('cart.clearMessage', {
          units: t('common.unitCount', { count: unitCount }),
          amount: formatYen(selectTotals(state).totalYen),
        });

  return (
    <Dialog
      icon="trash"
      title={t('cart.clearTitle')}
      message={message}
      onDismiss={() => !isRecording && onClose()}
    >
      {unitCount > 0 && (
        <Button
          title={t('cart.recordAndClear')}
          icon="receiptJapaneseYen"
          isDisabled={isRecording}
          onPress={() => void recordAndClear().then(onClose)}
        />
      )}
      <Button
        title={t('cart.clearOnly')}
        variant="danger"
        isDisabled={isRecording}
        onPress={() => {
          clearWithoutRecord();
          onClose();
        }}
      />
      <Button
        title={t('common.cancel')}
        variant="secondary"
        isDisabled={isRecording}
        onPress={onClose}
      />
    </Dialog>
  );
}
