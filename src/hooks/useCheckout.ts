import { formatYen } from '@/domain/formatYen';
import { emptyCart } from '@/store/cartThunks';
import { checkOutCart } from '@/store/historyThunks';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectTotals } from '@/store/selectors';

import { useToasts } from './useToasts';
import { useTranslate } from './useTranslate';
import { useVibration } from './useVibration';

/** The two ways to end a shopping trip. Both drop any Undo that belongs to the old cart. */
export function useCheckout() {
  const t = useTranslate();
  const store = useAppStore();
  const vibrate = useVibration();
  const { showToast, dismissUndoToasts } = useToasts();
  const isRecording = useAppSelector((state) => state.cart.pendingCheckout !== null);

  function clearWithoutRecord() {
    store.dispatch(emptyCart());
    dismissUndoToasts();
    vibrate('confirmation');
  }

  async function recordAndClear() {
    const amount = formatYen(selectTotals(store.getState()).totalYen);
    const result = await store.dispatch(checkOutCart());
    if (result === 'saved') {
      dismissUndoToasts();
      vibrate('confirmation');
      // The write may have raised a storage notice, which must stay visible.
      showToast({ message: t('cart.recorded', { amount }), keepsMessages: true });
    } else {
      vibrate('refusal');
      showToast({ message: t(result === 'monthFull' ? 'history.monthFull' : 'cart.recordFailed') });
    }
  }

  return { isRecording, clearWithoutRecord, recordAndClear };
}
