import { StyleSheet, View } from 'react-native';

import { MAX_ITEM_COUNT } from '@/domain/cart/limits';
import { formatYen } from '@/domain/formatYen';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/store/hooks';
import { selectDisplayMode, selectMaxAffordablePrices } from '@/store/selectors';

import { AppText } from '../AppText';

import { SummaryStrip } from './SummaryStrip';

/** The highest tag price of one more item that still fits the budget, at each rate. */
export function AffordablePrices() {
  const t = useTranslate();
  const basis = t(`tax.${useAppSelector(selectDisplayMode)}`).toLowerCase();
  const prices = useAppSelector(selectMaxAffordablePrices).filter(({ priceYen }) => priceYen > 0);
  const isCartFull = useAppSelector((state) => state.cart.items.length >= MAX_ITEM_COUNT);
  if (isCartFull) return null;

  const priceTexts = prices.map(({ priceYen }) =>
    t('total.upTo', { basis, amount: formatYen(priceYen) }),
  );
  const isSameAtEachRate = priceTexts.length > 1 && new Set(priceTexts).size === 1;
  const lines = isSameAtEachRate
    ? priceTexts.slice(0, 1)
    : prices.map(({ taxRate }, index) => `${taxRate}%${t('common.separator')}${priceTexts[index]}`);

  return (
    <SummaryStrip tone="warning">
      <AppText variant="caption" color="warningText">
        {t(prices.length > 0 ? 'total.stillFits' : 'total.nothingFits')}
      </AppText>
      <View style={styles.prices}>
        {lines.map((line) => (
          <AppText key={line} variant="captionBold" color="warningText" align="right">
            {line}
          </AppText>
        ))}
      </View>
    </SummaryStrip>
  );
}

const styles = StyleSheet.create({ prices: { flexGrow: 1, flexShrink: 1 } });
