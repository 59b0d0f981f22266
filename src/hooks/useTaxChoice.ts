import { useMemo, useState } from 'react';

import { getDefaultTaxRate, listTaxRates } from '@/domain/cart/foodTaxRate';
import type { PriceBasis, TaxRate } from '@/domain/cart/types';
import { cartActions } from '@/store/cartSlice';
import { useAppSelector } from '@/store/hooks';
import { selectDisplayMode, selectFoodTaxRate } from '@/store/selectors';

import { useCartChange } from './useCartChange';

/** What a tag or a transcript states. Null fields are left to the shopper's choice. */
interface StatedTax {
  /** Changes with each new tag or transcript. */
  inputKey: string;
  taxRate: TaxRate | null;
  basis: PriceBasis | null;
}

export interface TaxChoice {
  taxRate: TaxRate;
  taxRateOptions: TaxRate[];
  basis: PriceBasis;
  selectTaxRate(taxRate: TaxRate): void;
  selectBasis(basis: PriceBasis): void;
}

/**
 * The rate and basis of the next item. What the input states is preselected, and the shopper can
 * override it for that input. A rate chosen by hand also applies to later inputs that state none.
 */
export function useTaxChoice(stated: StatedTax | null): TaxChoice {
  const defaultTaxRate = useAppSelector((state) => getDefaultTaxRate(state.settings));
  const foodTaxRate = useAppSelector(selectFoodTaxRate);
  const displayMode = useAppSelector(selectDisplayMode);
  const applyChange = useCartChange();
  const inputKey = stated?.inputKey;
  const [chosenRate, setChosenRate] = useState<{ taxRate: TaxRate; inputKey?: string } | null>(
    null,
  );
  const [basisOverrideKey, setBasisOverrideKey] = useState<string | undefined>();

  // Another product can have the same key, so an override ends as soon as a different input appears.
  if (
    inputKey !== undefined &&
    chosenRate?.inputKey !== undefined &&
    chosenRate.inputKey !== inputKey
  ) {
    setChosenRate({ taxRate: chosenRate.taxRate });
  }

  const statedRate = chosenRate?.inputKey === inputKey ? null : stated?.taxRate;
  const statedBasis = basisOverrideKey === inputKey ? null : stated?.basis;
  const taxRate = statedRate ?? chosenRate?.taxRate ?? defaultTaxRate;

  const basis = statedBasis ?? displayMode;
  const offeredRate = stated?.taxRate ?? taxRate;

  return useMemo(
    () => ({
      taxRate,
      taxRateOptions: listTaxRates(foodTaxRate, [offeredRate, taxRate]),
      basis,
      selectTaxRate: (selectedRate) => setChosenRate({ taxRate: selectedRate, inputKey }),
      selectBasis(selectedBasis) {
        setBasisOverrideKey(inputKey);
        applyChange(cartActions.optionsChanged({ displayMode: selectedBasis }));
      },
    }),
    [taxRate, foodTaxRate, offeredRate, basis, inputKey, applyChange],
  );
}
