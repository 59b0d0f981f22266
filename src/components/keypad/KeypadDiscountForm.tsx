import { useState } from 'react';

import type { ItemDiscount } from '@/domain/cart/types';
import {
  createDiscountDraft,
  parseDiscountDraft,
  type DiscountDraft,
} from '@/domain/input/discountDraft';
import { getVisibleRefusal } from '@/domain/input/parseIntegerInput';
import { useTranslate } from '@/hooks/useTranslate';

import { ButtonRow } from '../ButtonRow';
import { DiscountCard } from '../discounts/DiscountCard';

interface KeypadDiscountFormProps {
  discount: ItemDiscount | null;
  priceYen: number | null;
  onFinish(discount: ItemDiscount | null): void;
}

/** Takes the place of the keys while a discount is chosen. A preset applies with one tap. */
export function KeypadDiscountForm({ discount, priceYen, onFinish }: KeypadDiscountFormProps) {
  const t = useTranslate();
  const [draft, setDraft] = useState(createDiscountDraft(discount));
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitDraft(submittedDraft: DiscountDraft) {
    const parsed = parseDiscountDraft(submittedDraft, priceYen);
    if (parsed.refusal === null) onFinish(parsed.value);
    else setIsSubmitted(true);
  }

  return (
    <>
      <DiscountCard
        draft={draft}
        refusal={getVisibleRefusal(parseDiscountDraft(draft, priceYen).refusal, isSubmitted)}
        onChange={(newDraft) =>
          newDraft.choice === 'custom' ? setDraft(newDraft) : submitDraft(newDraft)
        }
      />
      <ButtonRow
        secondary={{ title: t('common.cancel'), onPress: () => onFinish(discount) }}
        primary={{ title: t('discount.apply'), onPress: () => submitDraft(draft) }}
      />
    </>
  );
}
