import { StyleSheet, View } from 'react-native';

import { formatYen } from '@/domain/formatYen';
import { getPaidAmount, type Purchase } from '@/domain/history/purchase';
import { useTranslate } from '@/hooks/useTranslate';
import { useCardContentWidth } from '@/hooks/useWindowLayout';
import { describeCartDiscountOf, describeSubtotal } from '@/i18n/describe';
import { formatDay } from '@/i18n/formatDate';
import { SPACE } from '@/theme';

import { AdjustmentNotes } from '../AdjustmentNotes';
import { AppText } from '../AppText';
import { Card, RowCard } from '../Card';
import { FittedAmount } from '../FittedAmount';
import { describeItem, ItemSummary } from '../ItemSummary';
import { Inline, Spread } from '../Layout';
import { MetricColumns } from '../MetricColumns';
import { SavingsBadge } from '../SavingsBadge';

import { describePurchase } from './PurchaseList';

/** A recorded purchase: its amounts, per-rate subtotals and rows, as they were at checkout. */
export function PurchaseDetails({ purchase }: { purchase: Purchase }) {
  const t = useTranslate();
  const contentWidth = useCardContentWidth();
  const { localDateTime, subtotals, rows } = purchase;
  const metrics = [
    ...subtotals.map(({ taxRate, totalYen }) => ({
      title: describeSubtotal(t, taxRate),
      amountYen: totalYen,
    })),
    { title: t('tax.contained'), amountYen: purchase.taxYen },
  ];
  return (
    <>
      <Card>
        <View>
          <Spread>
            <AppText variant="captionBold" color="secondaryText">
              {`${formatDay(t, localDateTime)} ${localDateTime.slice(11, 16)}`}
            </AppText>
            <SavingsBadge savedYen={purchase.savedYen} />
          </Spread>
          <FittedAmount
            testID="purchase-total"
            text={formatYen(getPaidAmount(purchase))}
            fontSize={44}
            maxWidth={contentWidth}
          />
          <AppText variant="caption" color="secondaryText">
            {describePurchase(t, purchase)}
          </AppText>
          {purchase.correctedYen !== null && (
            <AppText variant="caption" color="secondaryText">
              {t('purchase.calculated', { amount: formatYen(purchase.totalYen) })}
            </AppText>
          )}
        </View>
        <MetricColumns metrics={metrics} />
      </Card>
      <RowCard>
        {rows.map((row, index) => {
          const cartDiscountNote = describeCartDiscountOf(t, row, purchase.cartDiscount);
          const summary = {
            item: row,
            totalYen: row.totalYen,
            isApproximate: false,
            cartDiscountNote,
          };
          return (
            <Inline
              key={index}
              gap="md"
              accessible
              role="group"
              aria-label={describeItem(t, summary)}
              style={styles.row}
            >
              <ItemSummary {...summary} />
            </Inline>
          );
        })}
      </RowCard>
      <AdjustmentNotes roundingYen={purchase.roundingYen} couponYen={purchase.couponYen} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingHorizontal: 14, paddingVertical: SPACE.sm },
});
