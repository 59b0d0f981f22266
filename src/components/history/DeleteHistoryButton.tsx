import { useState } from 'react';

import { useHistoryChanges } from '@/hooks/useHistoryChanges';
import { useTranslate } from '@/hooks/useTranslate';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Dialog } from '../Dialog';

export function DeleteHistoryButton() {
  const t = useTranslate();
  const { deleteEveryPurchase } = useHistoryChanges();
  const [isAsking, setIsAsking] = useState(false);
  const closeDialog = () => setIsAsking(false);

  function confirmDeletion() {
    closeDialog();
    void deleteEveryPurchase();
  }

  return (
    <>
      <Button
        title={t('history.deleteAll')}
        icon="trash"
        variant="quietDanger"
        isCompact
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Dialog
          icon="trash"
          title={t('history.deleteAllTitle')}
          message={t('history.deleteAllMessage')}
          onDismiss={closeDialog}
        >
          <ButtonRow
            secondary={{ title: t('common.cancel'), onPress: closeDialog }}
            primary={{ title: t('common.delete'), variant: 'danger', onPress: confirmDeletion }}
          />
        </Dialog>
      )}
    </>
  );
}
