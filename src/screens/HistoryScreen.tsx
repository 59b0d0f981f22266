import { Button } from '@/components/Button';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { LoadingState, StateMessage } from '@/components/StateMessage';
import { DeleteHistoryButton } from '@/components/history/DeleteHistoryButton';
import { MonthSummary } from '@/components/history/MonthSummary';
import { PurchaseList } from '@/components/history/PurchaseList';
import { formatYen } from '@/domain/formatYen';
import { useHistoryMonths } from '@/hooks/useHistoryMonths';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/store/hooks';

function EmptyHistory() {
  const t = useTranslate();
  const { openScreen } = useScreenNavigation();
  const budgetYen = useAppSelector((state) => state.settings.monthlyBudgetYen);
  const budgetTitle =
    budgetYen === null
      ? t('history.setMonthlyBudget')
      : t('history.monthlyBudgetAmount', { amount: formatYen(budgetYen) });
  return (
    <StateMessage
      icon="receiptJapaneseYen"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
    >
      <Button
        title={budgetTitle}
        icon="wallet"
        variant="tinted"
        onPress={() => openScreen('MonthlyBudget')}
      />
    </StateMessage>
  );
}

function HistoryContent() {
  const t = useTranslate();
  const history = useHistoryMonths();
  if (history.hasListFailed) {
    return (
      <StateMessage icon="triangleAlert" tone="warning" title={t('history.readFailed')}>
        <Button title={t('common.retry')} icon="rotateCw" onPress={history.retryLoading} />
      </StateMessage>
    );
  }
  if (history.isEmpty) return <EmptyHistory />;
  if (history.record === undefined) return <LoadingState />;
  return (
    <>
      <MonthSummary history={history} />
      <PurchaseList month={history.month} record={history.record} onRetry={history.retryLoading} />
      <DeleteHistoryButton />
    </>
  );
}

export function HistoryScreen() {
  const t = useTranslate();
  return (
    <Screen title={t('history.title')}>
      <HistoryContent />
      <Note icon="shieldCheck" text={t('history.privacy')} isCentered />
    </Screen>
  );
}
