import { useState } from 'react';

import { ButtonRow } from '@/components/ButtonRow';
import { Screen } from '@/components/Screen';
import { PurchaseDetails } from '@/components/history/PurchaseDetails';
import { useHistoryChanges } from '@/hooks/useHistoryChanges';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import type { ScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectPurchase } from '@/store/selectors';

export function PurchaseScreen({ route: { params } }: ScreenProps<'Purchase'>) {
  const t = useTranslate();
  const { openScreen, closeScreen } = useScreenNavigation();
  const { deleteWithUndo } = useHistoryChanges();
  const storedPurchase = useAppSelector((state) =>
    selectPurchase(state, params.month, params.purchaseId),
  );
  // Keeps the screen drawn while it closes after Delete.
  const [openedPurchase] = useState(storedPurchase);
  const purchase = storedPurchase ?? openedPurchase;
  if (purchase === null) return null;

  async function deleteAndClose() {
    if (storedPurchase !== null && (await deleteWithUndo(storedPurchase))) closeScreen();
  }

  return (
    <Screen
      title={t('purchase.title')}
      footer={
        <ButtonRow
          secondary={{
            title: t('common.delete'),
            icon: 'trash',
            variant: 'danger',
            onPress: () => void deleteAndClose(),
          }}
          primary={{
            title: t('purchase.correct'),
            icon: 'pencil',
            variant: 'secondary',
            onPress: () => openScreen('PaidAmount', params),
          }}
        />
      }
    >
      <PurchaseDetails purchase={purchase} />
    </Screen>
  );
}
