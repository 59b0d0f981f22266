import { formatYen } from '@/domain/formatYen';
import { useTranslate } from '@/hooks/useTranslate';

import { Badge } from './Badge';

export function SavingsBadge({ savedYen }: { savedYen: number }) {
  const t = useTranslate();
  return savedYen > 0 ? (
    <Badge text={t('cart.saved', { amount: formatYen(savedYen) })} tone="accent" />
  ) : null;
}
