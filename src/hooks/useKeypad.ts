import { useCallback, useState } from 'react';

import { createItemFields } from '@/domain/cart/createCart';
import { findItemRefusal, type Refusal } from '@/domain/cart/refusals';
import type { ItemDiscount } from '@/domain/cart/types';
import { getInitialQuantity } from '@/domain/input/discountDraft';
import {
  applyKey,
  createKeypadEntry,
  EMPTY_ENTRY,
  type EntryKey,
} from '@/domain/input/keypadEntry';
import type { SpokenPrice } from '@/domain/speech/types';

import { useItemEntry } from './useItemEntry';
import { useTaxChoice } from './useTaxChoice';

export type Keypad = ReturnType<typeof useKeypad>;

/** The state of the Keypad screen. `spokenPrice` prefills the first entry. */
export function useKeypad(spokenPrice: SpokenPrice | undefined) {
  const [prefill, setPrefill] = useState(spokenPrice);
  const [entry, setEntry] = useState(
    prefill ? createKeypadEntry(prefill.priceYen, prefill.quantity) : EMPTY_ENTRY,
  );
  const [discount, setDiscount] = useState(prefill?.discount ?? null);
  const [addRefusal, setAddRefusal] = useState<Refusal | null>(null);
  const taxChoice = useTaxChoice(prefill ? { ...prefill, inputKey: 'prefill' } : null);
  const { lastItem, addEntry, undoLastItem } = useItemEntry('keypad');

  const fields =
    entry.priceDigits === ''
      ? null
      : createItemFields({
          priceYen: Number(entry.priceDigits),
          quantity:
            entry.quantityDigits === ''
              ? getInitialQuantity(discount)
              : Number(entry.quantityDigits),
          taxRate: taxChoice.taxRate,
          basis: taxChoice.basis,
          discount,
        });

  const pressKey = useCallback((key: EntryKey) => {
    setEntry((current) => applyKey(current, key));
    setAddRefusal(null);
  }, []);

  function selectDiscount(selectedDiscount: ItemDiscount | null) {
    setDiscount(selectedDiscount);
    setAddRefusal(null);
  }

  function submitEntry() {
    if (fields === null) return;
    const refusal = addEntry(fields);
    setAddRefusal(refusal);
    if (refusal !== null) return;
    setEntry(EMPTY_ENTRY);
    setDiscount(null);
    setPrefill(undefined);
  }

  return {
    entry,
    discount,
    fields,
    refusal: addRefusal ?? (fields && findItemRefusal(fields)),
    taxChoice,
    lastItem,
    pressKey,
    selectDiscount,
    submitEntry,
    undoLastItem,
  };
}
