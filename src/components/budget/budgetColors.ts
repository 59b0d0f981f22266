import type { BudgetState } from '@/domain/cart/budget';
import type { ColorRole } from '@/theme';

/** `total` is for text of 24 points or more. */
export const BUDGET_COLORS: Record<BudgetState, Record<'total' | 'bar', ColorRole>> = {
  none: { total: 'text', bar: 'accent' },
  normal: { total: 'text', bar: 'accent' },
  warning: { total: 'warning', bar: 'warning' },
  over: { total: 'danger', bar: 'danger' },
};
