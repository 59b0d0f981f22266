import { useState } from 'react';

import type { CartItem } from '@/domain/cart/types';
import { createDiscountDraft, type DiscountDraft } from '@/domain/input/discountDraft';
import type { Scanner } from '@/hooks/useScanner';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useTranslate } from '@/hooks/useTranslate';

import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { DiscountChips } from '../discounts/DiscountChips';
import { LastItemRow } from '../entry/LastItemRow';

/** The item that was just captured, with a discount, +1 and Undo. */
export function LastScannedItem({ item, scanner }: { item: CartItem; scanner: Scanner }) {
  const t = useTranslate();
  const { openScreen } = useScreenNavigation();
  const [isChoosingDiscount, setIsChoosingDiscount] = useState(false);

  function chooseDiscount(choice: DiscountDraft['choice']) {
    setIsChoosingDiscount(false);
    if (choice === 'custom') openScreen('ItemEdit', { itemId: item.id, opensCustomDiscount: true });
    else
      scanner.changeLastItem({
        discount: choice === 'none' ? null : { type: 'percent', percent: choice },
      });
  }

  if (isChoosingDiscount) {
    return (
      <DiscountChips choice={createDiscountDraft(item.discount).choice} onChoose={chooseDiscount} />
    );
  }
  return (
    <LastItemRow item={item} onUndo={scanner.undoLastItem}>
      <IconButton
        icon="badgePercent"
        label={t('discount.title')}
        isOutlined
        onPress={() => setIsChoosingDiscount(true)}
      />
      <Button
        title="+1"
        label={t('entry.addOne')}
        variant="secondary"
        isCompact
        onPress={() => scanner.changeLastItem({ quantity: item.quantity + 1 })}
      />
    </LastItemRow>
  );
}
