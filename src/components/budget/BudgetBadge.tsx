import { memo } from 'react';

import type { BudgetState } from '@/domain/cart/budget';
import { useTranslate } from '@/hooks/useTranslate';

import { Badge } from '../Badge';

/** Pairs the warning and over-budget colours with an icon and a label. */
export const BudgetBadge = memo(function BudgetBadge({ state }: { state: BudgetState }) {
  const t = useTranslate();
  if (state === 'warning')
    return <Badge text={t('total.warningBadge')} tone="warning" icon="triangleAlert" />;
  if (state === 'over')
    return <Badge text={t('total.overBadge')} tone="danger" icon="circleAlert" />;
  return null;
});
