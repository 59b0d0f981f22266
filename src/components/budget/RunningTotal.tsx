import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatYen } from '@/domain/formatYen';
import { useTranslate } from '@/hooks/useTranslate';
import { useIsShortWindow } from '@/hooks/useWindowLayout';
import { useAppSelector } from '@/store/hooks';
import { selectBudgetStatus } from '@/store/selectors';
import { MAX_FONT_SCALE, SPACE } from '@/theme';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Inline, Spread } from '../Layout';

import { BudgetBadge } from './BudgetBadge';
import { BudgetBar } from './BudgetBar';
import { Remainder } from './Remainder';
import { BUDGET_COLORS } from './budgetColors';

/** The cart's total in its budget colour, with the state's badge. */
export function TotalFigure() {
  const { totalYen, state } = useAppSelector(selectBudgetStatus);
  return (
    <Inline style={styles.figure}>
      <AppText
        testID="running-total"
        variant="largeAmount"
        color={BUDGET_COLORS[state].total}
        isInFixedArea
      >
        {formatYen(totalYen)}
      </AppText>
      <BudgetBadge state={state} />
    </Inline>
  );
}

/** The compact summary card that heads the entry screens. */
export const RunningTotal = memo(function RunningTotal() {
  const t = useTranslate();
  const status = useAppSelector(selectBudgetStatus);
  const isShortWindow = useIsShortWindow();
  // With large text on a short window, the entry below needs the height.
  const showsBudget = useWindowDimensions().fontScale < MAX_FONT_SCALE.fixedArea || !isShortWindow;
  return (
    <Card style={[styles.card, isShortWindow && styles.shortCard]}>
      <Spread>
        <Inline style={styles.total}>
          <AppText variant="caption" color="secondaryText" isInFixedArea style={styles.title}>
            {t('total.short')}
          </AppText>
          <TotalFigure />
        </Inline>
        {showsBudget && <Remainder status={status} />}
      </Spread>
      {showsBudget && <BudgetBar status={status} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md, gap: SPACE.xs },
  shortCard: { paddingVertical: 6, paddingHorizontal: SPACE.md, gap: 0 },
  total: { flexShrink: 1 },
  title: { flexShrink: 0 },
  figure: { flexShrink: 1, flexWrap: 'wrap', rowGap: 0 },
});
