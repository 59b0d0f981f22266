import { useRef } from 'react';

import { formatYen } from '@/domain/formatYen';
import { getPaidAmount, type Purchase } from '@/domain/history/purchase';
import type { AppThunk } from '@/store/createStore';
import {
  deleteAllHistory,
  deletePurchase,
  savePurchase,
  type HistoryWriteResult,
} from '@/store/historyThunks';
import { useAppDispatch } from '@/store/hooks';

import { useToasts } from './useToasts';
import { useTranslate } from './useTranslate';
import { useVibration } from './useVibration';

/** Changes of recorded purchases. Each resolves to whether it was stored, and reports a failure. */
export function useHistoryChanges() {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const vibrate = useVibration();
  const { showToast, dismissUndoToasts } = useToasts();
  const isWriting = useRef(false);

  /** Ignores a second call while the first is being written. `onUndo` repeats a failed Undo. */
  async function writeChange(change: AppThunk<Promise<HistoryWriteResult>>, onUndo?: () => void) {
    if (isWriting.current) return false;
    isWriting.current = true;
    const result = await dispatch(change);
    isWriting.current = false;
    vibrate(result === 'saved' ? 'confirmation' : 'refusal');
    if (result !== 'saved') showToast({ message: t(`history.${result}`), onUndo });
    return result === 'saved';
  }

  function restorePurchase(purchase: Purchase) {
    void writeChange(savePurchase(purchase), () => restorePurchase(purchase));
  }

  async function deleteWithUndo(purchase: Purchase) {
    const isDeleted = await writeChange(deletePurchase(purchase));
    if (isDeleted) {
      showToast({
        message: t('purchase.deleted', { amount: formatYen(getPaidAmount(purchase)) }),
        onUndo: () => restorePurchase(purchase),
      });
    }
    return isDeleted;
  }

  async function deleteEveryPurchase() {
    dismissUndoToasts();
    if (await writeChange(deleteAllHistory())) showToast({ message: t('history.deletedAll') });
  }

  function correctPaidAmount(purchase: Purchase, paidYen: number | null) {
    const correctedYen = paidYen === purchase.totalYen ? null : paidYen;
    return writeChange(savePurchase({ ...purchase, correctedYen }));
  }

  return { deleteWithUndo, deleteEveryPurchase, correctPaidAmount };
}
