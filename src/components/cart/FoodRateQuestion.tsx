import { memo } from 'react';

import { findUnansweredFoodRateChange } from '@/domain/cart/foodTaxRate';
import { useJapanDate } from '@/hooks/useJapanDate';
import { useTranslate } from '@/hooks/useTranslate';
import { formatFullDate } from '@/i18n/formatDate';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/selectors';
import { setFoodTaxRate } from '@/store/settingsThunks';

import { AppText } from '../AppText';
import { ButtonRow } from '../ButtonRow';
import { Card, CardHeading } from '../Card';

/** Asks whether to follow a dated change of the food rate, until the shopper answers. */
export const FoodRateQuestion = memo(function FoodRateQuestion() {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const change = findUnansweredFoodRateChange(useJapanDate(), settings);
  if (change === null) return null;

  const { taxRate: newRate, date } = change;
  const currentRate = settings.foodTaxRate;
  return (
    <Card>
      <CardHeading icon="percent" title={t('foodRate.title', { rate: newRate })} />
      <AppText variant="caption" color="secondaryText">
        {t('foodRate.message', { rate: newRate, date: formatFullDate(t, date) })}
      </AppText>
      <ButtonRow
        secondary={{
          title: t('foodRate.keep', { rate: currentRate }),
          isCompact: true,
          onPress: () => dispatch(setFoodTaxRate(currentRate)),
        }}
        primary={{
          title: t('foodRate.switchTo', { rate: newRate }),
          isCompact: true,
          onPress: () => dispatch(setFoodTaxRate(newRate)),
        }}
      />
    </Card>
  );
});
