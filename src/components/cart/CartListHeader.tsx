import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { countUnits } from '@/domain/history/purchase';
import { useCartChange } from '@/hooks/useCartChange';
import { useTranslate } from '@/hooks/useTranslate';
import { useIsShortWindow } from '@/hooks/useWindowLayout';
import { cartActions } from '@/store/cartSlice';
import { useAppSelector } from '@/store/hooks';
import { selectDisplayMode } from '@/store/selectors';
import { SPACE } from '@/theme';

import { AppText } from '../AppText';
import { Inline } from '../Layout';
import { BasisControl } from '../TaxControls';

import { FoodRateQuestion } from './FoodRateQuestion';
import { SummaryCard } from './SummaryCard';

function ListTitle() {
  const t = useTranslate();
  const unitCount = useAppSelector((state) => countUnits(state.cart.items));
  return (
    <Inline style={styles.title}>
      <AppText role="heading" variant="bodyBold" isInFixedArea>
        {t('cart.heading')}
      </AppText>
      {unitCount > 0 && (
        <AppText variant="captionBold" color="secondaryText" isInFixedArea>
          {t('common.unitCount', { count: unitCount })}
        </AppText>
      )}
    </Inline>
  );
}

export const CartListHeader = memo(function CartListHeader() {
  const displayMode = useAppSelector(selectDisplayMode);
  const applyChange = useCartChange();
  const gap = useIsShortWindow() ? SPACE.sm : SPACE.md;
  return (
    <View style={{ gap, paddingTop: gap + SPACE.xs, paddingBottom: gap }}>
      <SummaryCard />
      <FoodRateQuestion />
      <Inline>
        <ListTitle />
        <BasisControl
          value={displayMode}
          onChange={(basis) => applyChange(cartActions.optionsChanged({ displayMode: basis }))}
        />
      </Inline>
    </View>
  );
});

const styles = StyleSheet.create({
  title: { flex: 1, flexWrap: 'wrap', alignItems: 'baseline', rowGap: 0, columnGap: 6 },
});
