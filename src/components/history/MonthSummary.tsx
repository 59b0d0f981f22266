import { StyleSheet } from 'react-native';

import { createBudgetStatus } from '@/domain/cart/budget';
import { formatYen } from '@/domain/formatYen';
import { addMonths } from '@/domain/history/months';
import { sumPaidAmounts } from '@/domain/history/purchase';
import type { HistoryMonths } from '@/hooks/useHistoryMonths';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import { formatYearMonth } from '@/i18n/formatDate';
import { useAppSelector } from '@/store/hooks';
import { SPACE } from '@/theme';

import { AppText } from '../AppText';
import { Card, Divider } from '../Card';
import { IconButton } from '../IconButton';
import { Inline } from '../Layout';
import { BudgetOverview } from '../budget/BudgetOverview';

import { MonthChart } from './MonthChart';

/** The month switcher, and the month's total against the monthly budget and five other months. */
export function MonthSummary({ history }: { history: HistoryMonths }) {
  const t = useTranslate();
  const { openScreen } = useScreenNavigation();
  const budgetYen = useAppSelector((state) => state.settings.monthlyBudgetYen);
  const { month, records, selectMonth } = history;
  const sumMonth = (summedMonth: string) => sumPaidAmounts(records[summedMonth]?.purchases ?? []);
  return (
    <>
      <Inline style={styles.switcher}>
        <IconButton
          icon="chevronLeft"
          label={t('history.previousMonth')}
          isDisabled={!history.hasEarlierMonth}
          onPress={() => selectMonth(addMonths(month, -1))}
        />
        <AppText role="heading" variant="title" align="center" isInFixedArea>
          {formatYearMonth(t, month)}
        </AppText>
        <IconButton
          icon="chevronRight"
          label={t('history.nextMonth')}
          isDisabled={!history.hasLaterMonth}
          onPress={() => selectMonth(addMonths(month, 1))}
        />
      </Inline>
      <Card style={styles.card}>
        {history.record?.problem === null && (
          <>
            <BudgetOverview
              testID="month-total"
              title={t(
                month === history.currentMonth ? 'history.thisMonthTotal' : 'history.monthTotal',
              )}
              status={createBudgetStatus(sumMonth(month), budgetYen)}
              budgetText={
                budgetYen === null
                  ? t('history.noMonthlyBudget')
                  : t('history.monthlyBudgetAmount', { amount: formatYen(budgetYen) })
              }
              onEditBudget={() => openScreen('MonthlyBudget')}
            />
            <Divider />
          </>
        )}
        <MonthChart
          bars={history.chartMonths.map((chartMonth) => ({
            month: chartMonth,
            totalYen: sumMonth(chartMonth),
          }))}
          selectedMonth={month}
          onSelect={selectMonth}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  switcher: { justifyContent: 'space-between', marginVertical: -SPACE.sm },
  card: { paddingVertical: SPACE.md },
});
