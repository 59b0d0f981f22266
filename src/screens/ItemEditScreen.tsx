import { useState } from 'react';

import { Card } from '@/components/Card';
import { DiscardDialog } from '@/components/DiscardDialog';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { DiscountCard } from '@/components/discounts/DiscountCard';
import { ItemEditFooter } from '@/components/itemEdit/ItemEditFooter';
import { ItemFieldsCard } from '@/components/itemEdit/ItemFieldsCard';
import type { CartItem } from '@/domain/cart/types';
import { useItemForm } from '@/hooks/useItemForm';
import { useTranslate } from '@/hooks/useTranslate';
import type { ScreenProps } from '@/navigation/routes';
import { useAppStore } from '@/store/hooks';
import { selectItem } from '@/store/selectors';

function ItemEditForm({
  item,
  opensCustomDiscount,
}: {
  item: CartItem;
  opensCustomDiscount: boolean;
}) {
  const t = useTranslate();
  const form = useItemForm(item, opensCustomDiscount);
  const { draft, refusals, unmetUnitCount, updateDraft } = form;
  const discountCard = (
    <DiscountCard
      draft={draft.discountDraft}
      refusal={refusals.discount}
      warning={
        unmetUnitCount === null ? null : t('discount.multiBuyUnmet', { count: unmetUnitCount })
      }
      onChange={(discountDraft) => updateDraft({ discountDraft })}
    />
  );
  return (
    <Screen title={t('itemEdit.title')} footer={<ItemEditFooter form={form} />}>
      {opensCustomDiscount && discountCard}
      <Card>
        <TextField
          label={t('itemEdit.price')}
          kind="largeYen"
          value={draft.priceText}
          refusal={refusals.price}
          onChangeText={(priceText) => updateDraft({ priceText })}
        />
        <TextField
          label={t('itemEdit.label')}
          placeholder={t('itemEdit.labelPlaceholder')}
          value={draft.labelText}
          refusal={refusals.label}
          onChangeText={(labelText) => updateDraft({ labelText })}
        />
      </Card>
      <ItemFieldsCard form={form} />
      {!opensCustomDiscount && discountCard}
      <DiscardDialog confirmation={form.leaveConfirmation} />
    </Screen>
  );
}

export function ItemEditScreen({ route: { params } }: ScreenProps<'ItemEdit'>) {
  const store = useAppStore();
  // The item as it was on opening, so that the form stays drawn while it closes after Delete.
  const [item] = useState(() => selectItem(store.getState(), params.itemId));
  return (
    item && <ItemEditForm item={item} opensCustomDiscount={params.opensCustomDiscount ?? false} />
  );
}
