import type { PricedItem } from '@/domain/cart/types';
import { formatYen } from '@/domain/formatYen';
import { useTotalPreview } from '@/hooks/useTotalPreview';
import { useTranslate } from '@/hooks/useTranslate';

import { Note } from '../Note';

/** The total that adding `item` would give. */
export function TotalPreviewNote({ item }: { item: PricedItem }) {
  const t = useTranslate();
  const { totalYen, isOverBudget } = useTotalPreview(item);
  const amount = formatYen(totalYen);
  return isOverBudget ? (
    <Note
      icon="circleAlert"
      color="danger"
      text={t('total.afterAddingOver', { amount })}
      isInFixedArea
    />
  ) : (
    <Note icon="shoppingBasket" text={t('total.afterAdding', { amount })} isInFixedArea />
  );
}
