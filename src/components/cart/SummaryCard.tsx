import { StyleSheet } from 'react-native';

import { isBackCalculated } from '@/domain/cart/calculateLine';
import { listTaxRates } from '@/domain/cart/foodTaxRate';
import { formatYen } from '@/domain/formatYen';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import { describeSubtotal } from '@/i18n/describe';
import { useAppSelector } from '@/store/hooks';
import {
  selectBudgetStatus,
  selectDisplayMode,
  selectFoodTaxRate,
  selectSavings,
  selectTotalBeforeTax,
  selectTotals,
} from '@/store/selectors';
import { SPACE } from '@/theme';

import { Card } from '../Card';
import { MetricColumns, type Metric } from '../MetricColumns';
import { BudgetOverview } from '../budget/BudgetOverview';

import { AffordablePrices } from './AffordablePrices';
import { CertificateStatus } from './CertificateStatus';

function useMetrics(): Metric[] {
  const t = useTranslate();
  const { subtotals, taxYen } = useAppSelector(selectTotals);
  const foodTaxRate = useAppSelector(selectFoodTaxRate);
  const beforeTaxYen = useAppSelector((state) =>
    selectDisplayMode(state) === 'excluded' ? selectTotalBeforeTax(state) : null,
  );
  const isApproximate = useAppSelector((state) => state.cart.items.some(isBackCalculated));

  const rateMetrics = listTaxRates(
    foodTaxRate,
    subtotals.map(({ taxRate }) => taxRate),
  ).map((taxRate) => ({
    title: describeSubtotal(t, taxRate),
    amountYen: subtotals.find((subtotal) => subtotal.taxRate === taxRate)?.totalYen ?? 0,
  }));
  const taxMetric =
    beforeTaxYen === null
      ? { title: t('tax.contained'), amountYen: taxYen }
      : {
          title: t('tax.beforeTax'),
          amountYen: beforeTaxYen,
          note: isApproximate ? t('tax.approximate') : undefined,
        };
  return [...rateMetrics, taxMetric];
}

export function SummaryCard() {
  const t = useTranslate();
  const { openScreen } = useScreenNavigation();
  const status = useAppSelector(selectBudgetStatus);
  const savedYen = useAppSelector(selectSavings);
  const metrics = useMetrics();
  const { budgetYen } = status;
  return (
    <Card style={styles.card}>
      <BudgetOverview
        testID="cart-total"
        title={t('total.withTax')}
        status={status}
        budgetText={
          budgetYen === null
            ? t('total.noBudget')
            : t('total.budget', { amount: formatYen(budgetYen) })
        }
        savedYen={savedYen}
        onEditBudget={() => openScreen('Budget')}
      />
      <CertificateStatus />
      {status.state === 'warning' && <AffordablePrices />}
      <MetricColumns metrics={metrics} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm, paddingVertical: SPACE.md } });
