import type { BudgetStatus } from '@/domain/cart/budget';
import { useTranslate } from '@/hooks/useTranslate';
import { describeRemainder } from '@/i18n/describe';
import { TEXT_VARIANTS } from '@/theme';

import { AppText } from '../AppText';

const AMOUNT_PATTERN = /(¥[\d,]+)/;

/** "¥902 left" or "Over by ¥1", with the amount emphasized wherever the language puts it. */
export function Remainder({ status: { totalYen, budgetYen, state } }: { status: BudgetStatus }) {
  const t = useTranslate();
  if (budgetYen === null) return null;
  const isOver = state === 'over';
  const [prefix, amount, suffix] = describeRemainder(t, totalYen, budgetYen).split(AMOUNT_PATTERN);
  return (
    <AppText
      variant={isOver ? 'bodyBold' : 'caption'}
      color={isOver ? 'danger' : 'secondaryText'}
      isInFixedArea
      style={{ lineHeight: TEXT_VARIANTS.bodyBold.lineHeight }}
    >
      {prefix}
      <AppText variant="amount" color={isOver ? 'danger' : 'text'} isInFixedArea>
        {amount}
      </AppText>
      {suffix}
    </AppText>
  );
}
