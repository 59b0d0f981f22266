import { Badge } from './Badge';

import { formatYen } from '@/domain/formatYen';
import { useTranslate } from '@/hooks/useTranslate';

export function SavingsBadge({ savedYen }: { savedYen: number }) {
  const t = useTranslate();
  return savedYen > 0 ? (
    <Badge text={t('cart.saved', { amount: formatYen(savedYen) })} tone="accent" />
  ) : null;
}
