import { useState } from 'react';

import { createItemFields } from '@/domain/cart/createCart';
import type { ItemFields, PriceBasis } from '@/domain/cart/types';
import { getInitialQuantity } from '@/domain/input/discountDraft';
import { resolveScanCandidate } from '@/domain/input/resolveScanCandidate';
import type { ScanCandidate } from '@/domain/priceTag/types';
import { cartActions } from '@/store/cartSlice';
import { useAppSelector } from '@/store/hooks';
import { selectFoodTaxRate } from '@/store/selectors';

import { useCaptureTrigger } from './useCaptureTrigger';
import { useCartChange, useRefusalToast } from './useCartChange';
import { useItemEntry } from './useItemEntry';
import { useJapanDate } from './useJapanDate';
import { useScanCandidate } from './useScanCandidate';
import { useTaxChoice } from './useTaxChoice';
import { useToasts } from './useToasts';
import { useTranslate } from './useTranslate';
import { useVibration } from './useVibration';

export type Scanner = ReturnType<typeof useScanner>;

function getTagKey({ pair, valueYen }: ScanCandidate): string {
  return String(pair?.excludedYen ?? valueYen);
}

/** Turns the camera's candidate and the shopper's choices into items, while `isReading`. */
export function useScanner(isReading: boolean) {
  const t = useTranslate();
  const { showToast } = useToasts();
  const vibrate = useVibration();
  const showRefusal = useRefusalToast();
  const applyChange = useCartChange();
  const pairBasis = useAppSelector((state) => state.cart.pairBasis);
  const foodTaxRate = useAppSelector(selectFoodTaxRate);
  const japanDate = useJapanDate();
  const { candidate, priceReader } = useScanCandidate(isReading);
  const { lastItem, addEntry, editLastItem, undoLastItem } = useItemEntry('camera');

  const tagKey = candidate && getTagKey(candidate);
  const price = candidate && resolveScanCandidate(candidate, { pairBasis, foodTaxRate, japanDate });
  const taxChoice = useTaxChoice(
    price && { inputKey: `${tagKey}:${price.taxRate}`, taxRate: price.taxRate, basis: null },
  );

  // Many tags share a price, so an accepted offer holds only for that price with that discount,
  // and only until an item is captured without it.
  const offer = price?.suggestedDiscount ?? null;
  const offerKey = JSON.stringify([tagKey, offer]);
  const [acceptedOfferKey, setAcceptedOfferKey] = useState<string | null>(null);
  const discount = offerKey === acceptedOfferKey ? offer : null;

  const fields =
    price &&
    createItemFields({
      priceYen: price.priceYen,
      quantity: getInitialQuantity(discount),
      taxRate: taxChoice.taxRate,
      basis: price.basis ?? taxChoice.basis,
      discount,
    });

  function capturePrice() {
    // The chip stays through one unclear frame, but the reader may already see another tag.
    const capturableCandidate = priceReader.getCapturableCandidate();
    if (
      fields === null ||
      capturableCandidate === null ||
      getTagKey(capturableCandidate) !== tagKey
    ) {
      vibrate('refusal');
      showToast({ message: t('scan.noPrice') });
      return;
    }
    if (discount === null) setAcceptedOfferKey(null);
    const refusal = addEntry(fields);
    if (refusal !== null) showRefusal(refusal);
  }

  function changeLastItem(changes: Partial<ItemFields>) {
    const refusal = editLastItem(changes);
    if (refusal !== null) showRefusal(refusal);
  }

  return {
    candidate,
    price,
    fields,
    taxChoice,
    lastItem,
    onTextFrame: priceReader.onFrame,
    pressCapture: useCaptureTrigger(isReading, capturePrice),
    selectPairBasis: (basis: PriceBasis) =>
      applyChange(cartActions.optionsChanged({ pairBasis: basis })),
    toggleSuggestedDiscount: () => setAcceptedOfferKey(discount === null ? offerKey : null),
    changeLastItem,
    undoLastItem,
  };
}
