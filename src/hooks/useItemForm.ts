import { useState } from 'react';

import { calculateLineTotal } from '@/domain/cart/calculateLine';
import type { Refusal } from '@/domain/cart/refusals';
import type { CartItem } from '@/domain/cart/types';
import { getInitialQuantity } from '@/domain/input/discountDraft';
import { createItemDraft, parseItemDraft, type ItemDraft } from '@/domain/input/itemDraft';
import { getVisibleRefusal } from '@/domain/input/parseIntegerInput';
import { editItem } from '@/store/cartThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectDiscountRules } from '@/store/selectors';

import { useItemDeletion } from './useItemDeletion';
import { useLeaveConfirmation } from './useLeaveConfirmation';
import { useVibration } from './useVibration';

export type ItemForm = ReturnType<typeof useItemForm>;

/** The state of the Item edit screen. The cart changes only on Save or Delete. */
export function useItemForm(item: CartItem, opensCustomDiscount: boolean) {
  const dispatch = useAppDispatch();
  const vibrate = useVibration();
  const deleteWithUndo = useItemDeletion();
  const rules = useAppSelector(selectDiscountRules);
  const [initialDraft] = useState((): ItemDraft => {
    const itemDraft = createItemDraft(item);
    return opensCustomDiscount
      ? { ...itemDraft, discountDraft: { ...itemDraft.discountDraft, choice: 'custom' } }
      : itemDraft;
  });
  const [draft, setDraft] = useState(initialDraft);
  const [saveRefusal, setSaveRefusal] = useState<Refusal | null>(null);
  const leaveConfirmation = useLeaveConfirmation(
    JSON.stringify(draft) !== JSON.stringify(initialDraft),
  );
  const { fields, refusals } = parseItemDraft(draft);
  const isSubmitted = saveRefusal !== null;

  function updateDraft(changes: Partial<ItemDraft>) {
    setDraft((current) => ({ ...current, ...changes }));
    setSaveRefusal(null);
  }

  function saveItem() {
    const refusal = fields
      ? dispatch(editItem(item.id, fields))
      : (refusals.price ?? refusals.label ?? refusals.discount);
    vibrate(refusal === null ? 'confirmation' : 'refusal');
    if (refusal === null) leaveConfirmation.finishEditing();
    else setSaveRefusal(refusal);
  }

  function deleteItem() {
    deleteWithUndo(item.id);
    leaveConfirmation.finishEditing();
  }

  return {
    draft,
    refusals: {
      price: getVisibleRefusal(refusals.price, isSubmitted),
      label: refusals.label,
      discount: getVisibleRefusal(refusals.discount, isSubmitted),
    },
    /** Why the last Save failed. It is repeated above the button, since its field may be out of view. */
    saveRefusal,
    /** The unit count of a multi-buy that the quantity does not reach. */
    unmetUnitCount:
      fields && fields.quantity < getInitialQuantity(fields.discount)
        ? getInitialQuantity(fields.discount)
        : null,
    lineTotalYen: fields && calculateLineTotal(fields, rules, 'included'),
    leaveConfirmation,
    updateDraft,
    saveItem,
    deleteItem,
  };
}
