import { calculateReduction } from '@/domain/cart/calculateLine';
import { DISCOUNT_ROUNDINGS } from '@/domain/cart/types';
import { formatSen, formatYen } from '@/domain/formatYen';
import { useCartChange } from '@/hooks/useCartChange';
import { useTranslate } from '@/hooks/useTranslate';
import { cartActions } from '@/store/cartSlice';
import { useAppSelector } from '@/store/hooks';

import { Card, CardHeading } from '../Card';
import { Note } from '../Note';
import { SegmentedControl } from '../SegmentedControl';

const EXAMPLE = { priceYen: 198, percent: 30 };

export function RoundingCard() {
  const t = useTranslate();
  const applyChange = useCartChange();
  const rounding = useAppSelector((state) => state.cart.discountRounding);
  const { priceYen, percent } = EXAMPLE;
  return (
    <Card>
      <CardHeading icon="coins" title={t('cartDiscount.roundingSection')} />
      <SegmentedControl
        label={t('cartDiscount.roundingSection')}
        options={DISCOUNT_ROUNDINGS}
        value={rounding}
        getTitle={(option) => t(`cartDiscount.${option}`)}
        onChange={(discountRounding) =>
          applyChange(cartActions.optionsChanged({ discountRounding }))
        }
      />
      <Note
        icon="info"
        text={t('cartDiscount.roundingExample', {
          price: formatYen(priceYen),
          percent,
          exact: formatSen(priceYen * percent),
          amount: formatYen(calculateReduction(priceYen, percent, 100, rounding)),
        })}
      />
    </Card>
  );
}
