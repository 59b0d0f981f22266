import type { BudgetState } from '@/domain/cart/budget';
import type { ColorRole } from '@/theme';

/** `total` is for text of 24 points or more, and `smallText` for anything smaller. */
export const BUDGET_COLORS: Record<
  BudgetState,
  Record<'total' | 'smallText' | 'bar', ColorRole>
> = {
  none: { total: 'text', smallText: 'text', bar: 'accent' },
  normal: { total: 'text', smallText: 'text', bar: 'accent' },
  warning: { total: 'warning', smallText: 'warningText', bar: 'warning' },
  over: { total: 'danger', smallText: 'danger', bar: 'danger' },
};
