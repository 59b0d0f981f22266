import { useCallback } from 'react';

import { calculateLineTotal } from '@/domain/cart/calculateLine';
import { formatYen } from '@/domain/formatYen';
import { cartActions } from '@/store/cartSlice';
import { removeItem } from '@/store/cartThunks';
import { useAppStore } from '@/store/hooks';

import { useCartChange } from './useCartChange';
import { useToasts } from './useToasts';
import { useTranslate } from './useTranslate';
import { useVibration } from './useVibration';

/** Returns a function that deletes an item and offers Undo. */
export function useItemDeletion(): (itemId: string) => void {
  const t = useTranslate();
  const store = useAppStore();
  const applyChange = useCartChange();
  const { showToast } = useToasts();
  const vibrate = useVibration();
  return useCallback(
    (itemId) => {
      const removedItem = store.dispatch(removeItem(itemId));
      if (removedItem === null) return;
      const { cart } = store.getState();
      const amount = formatYen(calculateLineTotal(removedItem.item, cart, cart.displayMode));
      vibrate('confirmation');
      showToast({
        message: t('cart.deleted', { amount }),
        onUndo: () => applyChange(cartActions.itemRestored(removedItem)),
      });
    },
    [t, store, applyChange, showToast, vibrate],
  );
}
