import { listTaxRates } from '@/domain/cart/foodTaxRate';
import { QUANTITY_RANGE } from '@/domain/cart/refusals';
import { FOOD_TAX_RATES } from '@/domain/cart/types';
import type { ItemForm } from '@/hooks/useItemForm';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/store/hooks';
import { selectFoodTaxRate } from '@/store/selectors';

import { RowCard } from '../Card';
import { FieldRow, SwitchRow } from '../FormRows';
import { Stepper } from '../Stepper';
import { BasisControl, TaxRateControl } from '../TaxControls';

export function ItemFieldsCard({ form: { draft, updateDraft } }: { form: ItemForm }) {
  const t = useTranslate();
  const foodTaxRate = useAppSelector(selectFoodTaxRate);
  const hasCartDiscount = useAppSelector((state) => state.cart.cartDiscount !== null);
  return (
    <RowCard>
      <FieldRow title={t('itemEdit.quantity')}>
        <Stepper
          name={t('itemEdit.quantity')}
          value={draft.quantity}
          range={QUANTITY_RANGE}
          onChange={(quantity) => updateDraft({ quantity })}
        />
      </FieldRow>
      <FieldRow title={t('tax.rate')}>
        <TaxRateControl
          options={listTaxRates(foodTaxRate, [...FOOD_TAX_RATES, 0])}
          value={draft.taxRate}
          onChange={(taxRate) => updateDraft({ taxRate })}
        />
      </FieldRow>
      <FieldRow title={t('itemEdit.basis')}>
        <BasisControl value={draft.basis} onChange={(basis) => updateDraft({ basis })} />
      </FieldRow>
      {hasCartDiscount && (
        <SwitchRow
          title={t('itemEdit.exempt')}
          hint={t('itemEdit.exemptHint')}
          isOn={draft.isCartDiscountExempt}
          onChange={(isCartDiscountExempt) => updateDraft({ isCartDiscountExempt })}
        />
      )}
    </RowCard>
  );
}
