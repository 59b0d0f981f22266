import type { TaxRate } from '@/domain/cart/types';
import { useTranslate } from '@/hooks/useTranslate';
import { describeTaxRate } from '@/i18n/describe';
import type { Tone } from '@/theme';

import { Badge } from './Badge';

const RATE_TONES: Record<TaxRate, Tone> = { 0: 'neutral', 1: 'accent', 8: 'accent', 10: 'info' };

export function TaxRateBadge({ taxRate }: { taxRate: TaxRate }) {
  const t = useTranslate();
  return <Badge text={describeTaxRate(t, taxRate)} tone={RATE_TONES[taxRate]} />;
}
