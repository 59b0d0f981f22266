import { useState } from 'react';

import { findCrossedThreshold } from '@/domain/cart/budget';
import type { Refusal } from '@/domain/cart/refusals';
import type { ItemFields, ItemSource } from '@/domain/cart/types';
import { addItem, editItem, removeItem } from '@/store/cartThunks';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectBudgetStatus, selectItem } from '@/store/selectors';

import { useVibration } from './useVibration';

const THRESHOLD_VIBRATIONS = { warning: 'budgetWarning', over: 'budgetOver' } as const;

/** Adds items from one entry screen, and tracks the last one so that it can be edited or removed. */
export function useItemEntry(source: ItemSource) {
  const store = useAppStore();
  const vibrate = useVibration();
  const [lastItemId, setLastItemId] = useState<string | null>(null);
  const lastItem = useAppSelector((state) => selectItem(state, lastItemId));

  function changeWithVibration(change: () => Refusal | null): Refusal | null {
    const previousState = selectBudgetStatus(store.getState()).state;
    const refusal = change();
    const threshold = findCrossedThreshold(
      previousState,
      selectBudgetStatus(store.getState()).state,
    );
    if (refusal !== null) vibrate('refusal');
    else vibrate(threshold === null ? 'confirmation' : THRESHOLD_VIBRATIONS[threshold]);
    return refusal;
  }

  function addEntry(fields: ItemFields): Refusal | null {
    return changeWithVibration(() => {
      const result = store.dispatch(addItem(fields, source));
      if (result.refusal === null) setLastItemId(result.value.id);
      return result.refusal;
    });
  }

  function editLastItem(changes: Partial<ItemFields>): Refusal | null {
    if (lastItem === null) return null;
    return changeWithVibration(() => store.dispatch(editItem(lastItem.id, changes)));
  }

  function undoLastItem() {
    if (lastItem !== null && store.dispatch(removeItem(lastItem.id)) !== null)
      vibrate('confirmation');
  }

  return { lastItem, addEntry, editLastItem, undoLastItem };
}
