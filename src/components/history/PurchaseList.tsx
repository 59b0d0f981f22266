import { formatYen } from '@/domain/formatYen';
import { countUnits, getPaidAmount, type Purchase } from '@/domain/history/purchase';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import { describeRemainder, joinDetails } from '@/i18n/describe';
import { formatDay } from '@/i18n/formatDate';
import type { Translate } from '@/i18n/translate';
import type { MonthRecord } from '@/store/historySlice';

import { Button } from '../Button';
import { Card, RowCard } from '../Card';
import { LinkRow } from '../FormRows';
import { Note } from '../Note';

export function describePurchase(t: Translate, purchase: Purchase): string {
  const { budgetYen } = purchase;
  const paidYen = getPaidAmount(purchase);
  return joinDetails(t, [
    t('common.unitCount', { count: countUnits(purchase.rows) }),
    budgetYen !== null &&
      (paidYen > budgetYen ? describeRemainder(t, paidYen, budgetYen) : t('history.withinBudget')),
    purchase.correctedYen !== null && t('history.corrected'),
  ]);
}

interface PurchaseListProps {
  month: string;
  record: MonthRecord;
  onRetry(): void;
}

export function PurchaseList({ month, record, onRetry }: PurchaseListProps) {
  const t = useTranslate();
  const { openScreen } = useScreenNavigation();

  if (record.problem !== null) {
    return (
      <Card>
        <Note icon="triangleAlert" color="warningText" text={t(`history.${record.problem}`)} />
        {record.problem === 'readFailed' && (
          <Button title={t('common.retry')} variant="secondary" isCompact onPress={onRetry} />
        )}
      </Card>
    );
  }
  if (record.purchases.length === 0) {
    return (
      <Card>
        <Note icon="receiptJapaneseYen" text={t('history.emptyMonth')} isCentered />
      </Card>
    );
  }
  return (
    <RowCard>
      {record.purchases.map((purchase) => (
        <LinkRow
          key={purchase.id}
          icon="receiptJapaneseYen"
          title={formatDay(t, purchase.localDateTime)}
          hint={describePurchase(t, purchase)}
          value={formatYen(getPaidAmount(purchase))}
          onPress={() => openScreen('Purchase', { month, purchaseId: purchase.id })}
        />
      ))}
    </RowCard>
  );
}
